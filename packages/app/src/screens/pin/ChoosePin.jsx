import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinPad } from './PinPad';
import { useLock } from '../../store/lock';

/** Asks for a new PIN twice, and sets it. */
export const ChoosePin = ({ onDone, children }) => {
  const { t } = useTranslation();
  const setPin = useLock(state => state.setPin);
  const [chosen, setChosen] = useState(null);
  const [hasMismatch, setMismatch] = useState(false);

  const confirm = async pin => {
    if (pin === chosen) return setPin(pin).then(onDone);
    setMismatch(true);
    setChosen(null);
  };

  const step = chosen
    ? {
        title: t('pin.confirmTitle'),
        hint: t('pin.confirmHint'),
        length: chosen.length,
        onSubmit: confirm
      }
    : {
        title: t('pin.chooseTitle'),
        hint: t('pin.chooseHint'),
        error: hasMismatch && t('pin.mismatch'),
        onSubmit: setChosen
      };
  return (
    <PinPad key={step.title} {...step}>
      {children}
    </PinPad>
  );
};
