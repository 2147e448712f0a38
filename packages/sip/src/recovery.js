import { isConnected } from '@jarang/shared/calls.js';

const GIVE_UP_MS = 30_000;
const RETRY_MS = { unreachable: 500, agreed: 4000, refused: 4000 };

/**
 * Brings a call back after its socket or its audio path broke. The re-INVITE
 * tells the PBX of our new socket, and offers a new connection: after a mere ICE
 * restart, audio through rtpengine dies within seconds.
 */
export const createRecovery = ({ record, media, line, reconnect, end }) => {
  let deadline = null;
  let retry = null;
  let isTrying = false;
  let isSocketKnown = true;

  const stopTimers = () => {
    clearTimeout(deadline);
    clearTimeout(retry);
    deadline = null;
  };

  const begin = () => {
    deadline ??= setTimeout(() => end('connection_lost'), GIVE_UP_MS);
    record.update({ reconnecting: true });
  };

  const finishIfWell = () => {
    if (isTrying || !isSocketKnown) return;
    if (media.peer().state() !== 'connected') return;
    stopTimers();
    record.update({ reconnecting: false });
  };

  const attempt = async () => {
    if (!deadline || isTrying || !line.isConnected()) return;
    if (!isConnected(record.describe())) return;
    clearTimeout(retry);
    isTrying = true;
    isSocketKnown = true;
    const outcome = await reconnect();
    isTrying = false;
    if (outcome === 'unreachable') isSocketKnown = false;
    if (deadline) retry = setTimeout(attempt, RETRY_MS[outcome]);
    finishIfWell();
  };

  const onLineLost = () => {
    // The answer to our INVITE could come only over the socket that is gone.
    if (['dialing', 'ringing'].includes(record.describe().state)) {
      return end('connection_lost');
    }
    isSocketKnown = false;
    begin();
  };

  const onAudioPath = state => {
    if (state === 'connected') return finishIfWell();
    if (state !== 'disconnected' && state !== 'failed') return;
    if (!isConnected(record.describe())) return;
    begin();
    line.suspect();
    attempt();
  };

  const stops = [
    stopTimers,
    line.on('lost', onLineLost),
    line.on('registered', attempt),
    media.on('connection', onAudioPath)
  ];
  record.on('ended', () => stops.forEach(stop => stop()));

  return {
    /** A call that lost its socket while it rang gets its full time now. */
    onConnected: () => {
      if (!deadline) return;
      stopTimers();
      begin();
      attempt();
    }
  };
};
