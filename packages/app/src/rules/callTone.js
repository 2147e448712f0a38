/** The tone that these calls ask for, or null. */
export const toneFor = calls => {
  const isIncoming = call => call.state === 'incoming';
  if (calls.some(isIncoming)) {
    return calls.every(isIncoming) ? 'ringtone' : 'waiting';
  }
  // Also while dialing: some phones' 180 never gets through sip.js.
  const awaitsAnswer = ({ state, earlyMedia }) =>
    (state === 'dialing' || state === 'ringing') && !earlyMedia;
  return calls.some(awaitsAnswer) ? 'ringback' : null;
};
