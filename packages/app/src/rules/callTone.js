/** The tone that these calls ask for, or null. */
export const toneFor = calls => {
  if (calls.some(call => call.state === 'incoming')) {
    return calls.length > 1 ? 'waiting' : 'ringtone';
  }
  // Also while dialing: some phones' 180 never gets through sip.js.
  const awaitsAnswer = ({ state, earlyMedia }) =>
    (state === 'dialing' || state === 'ringing') && !earlyMedia;
  return calls.some(awaitsAnswer) ? 'ringback' : null;
};
