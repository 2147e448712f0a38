const IDLE = { quietMs: 30_000, answerMs: 10_000 };
const IN_CALL = { quietMs: 4000, answerMs: 4000 };

/** Pings a quiet connection, and reports one that stays silent. */
export const createHeartbeat = ({ ping, isInCall, onSilence }) => {
  let timer = null;
  let isProbing = false;
  const pace = () => (isInCall() ? IN_CALL : IDLE);

  const stop = () => {
    clearTimeout(timer);
    isProbing = false;
  };

  const probeWithin = answerMs => {
    stop();
    isProbing = true;
    timer = setTimeout(onSilence, answerMs);
    ping();
  };

  const probe = () => {
    if (!isProbing) probeWithin(pace().answerMs);
  };

  const noteTraffic = () => {
    stop();
    timer = setTimeout(probe, pace().quietMs);
  };

  return { probe, probeWithin, noteTraffic, stop };
};
