import { isConnected } from '@jarang/shared/calls.js';

/** Which call rings, which the controls act on, and which waits behind it. */
export const arrangeCalls = ({ calls, frontId }) => {
  const ours = calls.filter(call => call.state !== 'incoming');
  const front = ours.find(call => call.id === frontId) ?? ours[0];
  return {
    incoming: calls.find(call => call.state === 'incoming'),
    front,
    other: ours.find(call => call !== front)
  };
};

/** What the user is told that the call is doing. */
export const shownState = call => {
  if (call.reconnecting) return 'reconnecting';
  const isHeldByThem = call.state === 'active' && call.heldByRemote;
  return isHeldByThem ? 'heldByRemote' : call.state;
};

/** 'weak' or 'silent', unless the call's state explains it already. */
export const qualityFault = call =>
  shownState(call) === 'active' && call.quality !== 'good'
    ? call.quality
    : null;

/** Connected, and not in the middle of a transfer. */
export const isSteady = call =>
  isConnected(call) && call.state !== 'transferring';

/** Some menus ask for keys before they answer. */
export const takesKeys = call => call.state === 'active' || call.earlyMedia;

/** The two calls of an attended transfer, if one is under way. */
export const consultationOf = calls => {
  const target = calls.find(call => call.consultsFor);
  const caller = calls.find(call => call.id === target?.consultsFor);
  return caller ? { caller, target } : null;
};
