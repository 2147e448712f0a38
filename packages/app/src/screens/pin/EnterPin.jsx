import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { PinPad } from './PinPad';
import {
  waitLeftMs,
  WRONG_PINS_TO_WAIT,
  WRONG_PINS_TO_WIPE
} from '../../rules/pinPolicy';
import { useLock } from '../../store/lock';

const describeFailures = ({ failedPinCount, lockUntil }, t) => {
  if (lockUntil) {
    return t('pin.wait', { seconds: Math.ceil(waitLeftMs(lockUntil) / 1000) });
  }
  if (failedPinCount > WRONG_PINS_TO_WAIT) {
    return t('pin.triesLeft', { count: WRONG_PINS_TO_WIPE - failedPinCount });
  }
  return failedPinCount > 0 ? t('pin.wrong') : null;
};

/** Asks for the current PIN. Every wrong one counts toward the wipe. */
export const EnterPin = ({ title, onRight, children }) => {
  const { t } = useTranslation();
  const lock = useLock();
  const [, redraw] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (!lock.lockUntil) return;
    const countdown = setInterval(redraw, 1000);
    return () => clearInterval(countdown);
  }, [lock.lockUntil]);

  return (
    <PinPad
      title={title}
      error={describeFailures(lock, t)}
      length={lock.pinLength}
      disabled={lock.lockUntil !== null}
      onSubmit={async pin => (await lock.tryPin(pin)) && onRight?.()}
    >
      {children}
    </PinPad>
  );
};
