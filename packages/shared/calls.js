export const MAX_CALLS = 2;

const NEXT_STATES = {
  idle: ['dialing', 'incoming'],
  // A call connects as held if the user has turned to the other one meanwhile.
  dialing: ['ringing', 'active', 'held', 'ended'],
  ringing: ['active', 'held', 'ended'],
  incoming: ['active', 'held', 'ended'],
  active: ['held', 'transferring', 'ended'],
  held: ['active', 'transferring', 'ended'],
  // A refused transfer gives the caller back.
  transferring: ['active', 'held', 'ended'],
  ended: []
};

export const canMove = (from, to) => NEXT_STATES[from].includes(to);

export const isConnected = ({ state }) =>
  state === 'active' || state === 'held' || state === 'transferring';

/** A call as every engine reports it, before anything has happened to it. */
export const describeNewCall = ({
  id,
  direction,
  remoteNumber,
  remoteName
}) => ({
  id,
  direction,
  state: direction === 'in' ? 'incoming' : 'dialing',
  remoteNumber,
  remoteName: remoteName || null,
  muted: false,
  heldByRemote: false,
  earlyMedia: false,
  reconnecting: false,
  // good, weak or silent
  quality: 'good',
  // By its end: { codec, lossPercent, jitterMs, roundTripMs }
  stats: null,
  endReason: null
});
