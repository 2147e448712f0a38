import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoosePin } from './pin/ChoosePin';
import { EnterPin } from './pin/EnterPin';
import { TitledPage } from '../components/Headers';
import { useLock } from '../store/lock';

/** Sets or changes the PIN, or with the parameter `turnOff` removes it. */
export const PinChangeScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { pinEnabled, removePin } = useLock();
  const [mayChoose, setMayChoose] = useState(!pinEnabled);
  const leave = () => navigation.goBack();
  const onRight = route.params?.turnOff
    ? () => removePin().then(leave)
    : () => setMayChoose(true);
  return (
    <TitledPage title={t('pin.lock')} onBack={leave}>
      {mayChoose ? (
        <ChoosePin onDone={leave} />
      ) : (
        <EnterPin title={t('pin.currentTitle')} onRight={onRight} />
      )}
    </TitledPage>
  );
};
