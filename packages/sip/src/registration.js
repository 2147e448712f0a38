import { Refusal } from '@jarang/shared/errors.js';

const REFRESH_MS = 300_000;
const BACKOFF_MS = [5000, 15_000, 60_000];
const IN_CALL_RETRY_MS = 500;
// PBXs ban an address that fails to authenticate often.
const REJECTED_RETRY_MS = 300_000;

/** Decides when to register. `attempt` resolves to the seconds granted. */
export const keepRegistered = ({ attempt, isInCall, report }) => {
  let status = { state: 'offline', reason: null };
  let failures = 0;
  let latestTry = 0;
  let next = null;
  let expiry = null;

  const setStatus = (state, reason = null) => {
    if (state !== 'registered') clearTimeout(expiry?.timer);
    if (state === status.state && reason === status.reason) return;
    status = { state, reason };
    report(status);
  };

  const after = (wait, step) => ({
    step,
    dueAt: Date.now() + wait,
    timer: setTimeout(step, wait)
  });

  const fail = (error, startedAt) => {
    const code = error instanceof Refusal ? error.code : 'pbx_unreachable';
    if (code !== 'pbx_unreachable') {
      next = after(REJECTED_RETRY_MS, tryNow);
      return setStatus('failed', code);
    }
    const wait = isInCall()
      ? Math.max(0, startedAt + IN_CALL_RETRY_MS - Date.now())
      : BACKOFF_MS[Math.min(failures++, BACKOFF_MS.length - 1)];
    next = after(wait, tryNow);
    setStatus('offline', code);
  };

  const succeed = grantedSec => {
    failures = 0;
    clearTimeout(expiry?.timer);
    // Timers overflow after 24 days, and a refresh comes long before.
    const grantedMs = Math.min(grantedSec, 86_400) * 1000;
    expiry = after(grantedMs, () => setStatus('connecting'));
    next = after(Math.min(REFRESH_MS, grantedMs * 0.8), refresh);
    setStatus('registered');
  };

  const cancel = () => {
    clearTimeout(next?.timer);
    next = null;
    return ++latestTry;
  };

  const refresh = () => {
    const thisTry = cancel();
    const startedAt = Date.now();
    attempt().then(
      grantedSec => thisTry === latestTry && succeed(grantedSec),
      error => thisTry === latestTry && fail(error, startedAt)
    );
  };

  const tryNow = () => {
    setStatus('connecting');
    refresh();
  };

  return {
    tryNow,
    refresh,
    state: () => status.state,

    // Timers stand still while a phone sleeps, so these two ask the clock.
    hasLapsed: () =>
      status.state === 'registered' && expiry.dueAt <= Date.now(),
    catchUp: () => {
      if (next?.dueAt <= Date.now()) next.step();
    },

    stop: () => {
      cancel();
      setStatus('offline');
    }
  };
};
