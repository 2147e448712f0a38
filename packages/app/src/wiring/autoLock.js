import { LOCK_AFTER_MS, readClocks, wasAwayTooLong } from '../rules/pinPolicy';

/** Locks the app once it has been in the background for long enough. */
export const wireAutoLock = ({ adapters, lock }) => {
  const { engage } = lock.getState();
  let left = null;
  let timer = null;

  adapters.foreground.subscribe(isActive => {
    if (isActive) {
      clearTimeout(timer);
      if (left && wasAwayTooLong(left, readClocks())) engage();
      left = null;
    } else if (!left) {
      left = readClocks();
      // Where timers run, the lock is up before the first frame on return.
      timer = setTimeout(engage, LOCK_AFTER_MS);
    }
  });
};
