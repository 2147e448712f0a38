const REFRESH_MS = 300_000;
const BACKOFF_MS = [5000, 15_000, 60_000];
const IN_CALL_RETRY_MS = 500;
// PBXs ban an address that fails to authenticate often.
const REJECTED_RETRY_MS = 300_000;

/** Decides when to register. `attempt` resolves to the seconds granted. */
export const keepRegistered = ({ attempt, isInCall, report }) => {
  let status = { state: 'offline', reason: null };
  let failures = 0;
  let timer = null;
  let latestTry = 0;

  const setStatus = (state, reason = null) => {
    if (state === status.state && reason === status.reason) return;
    status = { state, reason };
    report(status);
  };

  const fail = ({ code = 'pbx_unreachable' }) => {
    if (code !== 'pbx_unreachable') {
      timer = setTimeout(tryNow, REJECTED_RETRY_MS);
      return setStatus('failed', code);
    }
    const wait = isInCall()
      ? IN_CALL_RETRY_MS
      : BACKOFF_MS[Math.min(failures++, BACKOFF_MS.length - 1)];
    timer = setTimeout(tryNow, wait);
    setStatus('offline', code);
  };

  const succeed = grantedSec => {
    failures = 0;
    timer = setTimeout(refresh, Math.min(REFRESH_MS, grantedSec * 800));
    setStatus('registered');
  };

  const cancel = () => {
    clearTimeout(timer);
    return ++latestTry;
  };

  const refresh = () => {
    const thisTry = cancel();
    attempt().then(
      grantedSec => thisTry === latestTry && succeed(grantedSec),
      error => thisTry === latestTry && fail(error)
    );
  };

  const tryNow = () => {
    setStatus('connecting');
    refresh();
  };

  return {
    tryNow,
    state: () => status.state,
    stop: () => {
      cancel();
      setStatus('offline');
    }
  };
};
