import { useTranslation } from 'react-i18next';

import { PreferenceSwitch } from './PreferenceSwitch';
import { Banner } from '../../components/Notices';
import { useAlertPermission } from '../../store/alertPermission';
import { BatteryHint } from '../telephony/BatteryHint';

const PermissionWarning = () => {
  const { t } = useTranslation();
  const { answer, ask, openSettings } = useAlertPermission();
  if (answer === 'granted') return null;

  const action =
    answer === 'askable'
      ? { label: t('alerts.allow'), onPress: ask }
      : openSettings && {
          label: t('common.openSystemSettings'),
          onPress: openSettings
        };
  return (
    <Banner
      icon="bell-off"
      text={t(action ? 'alerts.denied' : 'alerts.deniedBySite')}
      action={action}
    />
  );
};

export const NotificationsSection = () => (
  <>
    <PermissionWarning />
    <BatteryHint />
    <PreferenceSwitch name="notifyCalls" />
    <PreferenceSwitch name="notifyMessages" />
  </>
);
