import { isConnected } from '@jarang/shared/calls.js';
import CallKeep, { CONSTANTS } from 'react-native-callkeep';

const NO_CONFERENCE = {
  ios: { supportsGrouping: false, supportsUngrouping: false }
};

/**
 * A switch that both sides may turn. CallKit reports our own requests back
 * just as it reports the user's, and those must not turn ours again.
 */
const createSharedSwitch = ({ turnTheirs, turnOurs }) => {
  const echoes = [];
  let ours = false;
  let theirs = false;
  return {
    show: value => {
      if (value === ours) return;
      ours = value;
      if (value === theirs) return;
      theirs = value;
      echoes.push(value);
      turnTheirs(value);
    },
    onTurned: value => {
      if (echoes.shift() === value) return;
      theirs = value;
      turnOurs(value);
    }
  };
};

/** Keeps one call and its copy in CallKit in step. */
export const createCallKitCall = (firstSeen, actions) => {
  const { id, uuid } = firstSeen;
  let call = firstSeen;
  // CallKit's view: unknown, ringing, refused, starting, dialing, connected
  // or ended.
  let stage = 'unknown';
  let shownName = null;

  const mute = createSharedSwitch({
    turnTheirs: isMuted => CallKeep.setMutedCall(uuid, isMuted),
    turnOurs: isMuted => actions.mute(id, isMuted)
  });
  const hold = createSharedSwitch({
    turnTheirs: isHeld => CallKeep.setOnHold(uuid, isHeld),
    turnOurs: isHeld => actions.hold(id, isHeld)
  });
  const handle = () => call.number || call.name;

  const ring = () => {
    stage = 'ringing';
    shownName = call.name;
    CallKeep.displayIncomingCall(
      uuid,
      handle(),
      call.name,
      'generic',
      false,
      NO_CONFERENCE
    );
  };

  // Also for an answered call that CallKit never rang, as under a Focus: only
  // a call that it knows gets audio.
  const start = () => {
    stage = 'starting';
    CallKeep.startCall(uuid, handle(), call.name, 'generic');
  };

  const connect = () => {
    const wasRinging = stage === 'ringing';
    stage = 'connected';
    if (wasRinging) CallKeep.answerIncomingCall(uuid);
    else CallKeep.reportConnectedOutgoingCallWithUUID(uuid);
  };

  const update = () => {
    if (call.name !== shownName) {
      shownName = call.name;
      CallKeep.updateDisplay(uuid, call.name, handle(), NO_CONFERENCE);
    }
    if (isConnected(call) && stage !== 'connected') connect();
    mute.show(call.muted);
    if (call.state !== 'transferring') hold.show(call.state === 'held');
  };

  return {
    show: (latest, mayRing) => {
      call = latest;
      if (stage === 'starting' || stage === 'ended') return;
      if (stage !== 'unknown' && stage !== 'refused') return update();
      if (call.state !== 'incoming') return start();
      if (stage === 'unknown' && mayRing) ring();
    },

    end: () => {
      if (['unknown', 'refused', 'ended'].includes(stage)) return;
      const { REMOTE_ENDED } = CONSTANTS.END_CALL_REASONS;
      CallKeep.reportEndCallWithUUID(uuid, REMOTE_ENDED);
    },

    onRingRefused: () => {
      stage = 'refused';
    },
    onStarted: () => {
      stage = 'dialing';
      CallKeep.reportConnectingOutgoingCallWithUUID(uuid);
      update();
    },
    onAnswer: () => {
      if (stage !== 'ringing') return;
      stage = 'connected';
      actions.answer(id);
    },
    onEnd: () => {
      stage = 'ended';
      actions.hangup(id);
    },
    onMute: mute.onTurned,
    onHold: hold.onTurned,
    onDigits: digits => actions.sendDtmf(id, digits)
  };
};
