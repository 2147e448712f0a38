import { useTranslation } from 'react-i18next';

import { LinkOption, SwitchOption } from '../../components/Options';
import { useLock } from '../../store/lock';

export const SecuritySection = ({ navigation }) => {
  const { t } = useTranslation();
  const pinEnabled = useLock(state => state.pinEnabled);
  const openPin = turnOff => navigation.navigate('PinChange', { turnOff });
  return (
    <>
      <SwitchOption
        label={t('pin.lock')}
        hint={t('pin.lockHint')}
        value={pinEnabled}
        onChange={() => openPin(pinEnabled)}
      />
      {pinEnabled && (
        <LinkOption label={t('pin.change')} onPress={() => openPin(false)} />
      )}
    </>
  );
};
