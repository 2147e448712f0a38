import { createPresence } from '../store/presence';

export const wirePresence = (session, { preferences }) => {
  const { calls, realtime } = session;
  const presence = createPresence({ realtime });
  const { take, resume, suspend } = presence.getState();
  let published = null;

  const ownState = () => {
    if (preferences.getState().doNotDisturb) return 'dnd';
    const isTalking = call => call.state !== 'incoming';
    return calls.getState().calls.some(isTalking) ? 'on_call' : 'available';
  };

  const publish = () => {
    const state = ownState();
    if (state === published || !realtime.isConnected()) return;
    published = state;
    realtime.request('presence:set', { state }).catch(() => (published = null));
  };

  session.onClose(
    realtime.on('connect', () => {
      published = null;
      publish();
      resume();
    }),
    realtime.on('disconnect', suspend),
    realtime.on('presence:changed', ({ states }) => take(states)),
    calls.subscribe(publish),
    preferences.subscribe(publish),
    suspend
  );
  return { presence };
};
