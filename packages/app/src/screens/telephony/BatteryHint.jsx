import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Notices';
import { useBattery } from '../../store/battery';

export const BatteryHint = () => {
  const { t } = useTranslation();
  const isRestricted = useBattery(state => state.isRestricted);
  const openSettings = useBattery(state => state.openSettings);
  if (!isRestricted) return null;

  return (
    <Banner
      icon="battery"
      text={t('telephony.batteryHint')}
      action={{ label: t('common.openSystemSettings'), onPress: openSettings }}
    />
  );
};
