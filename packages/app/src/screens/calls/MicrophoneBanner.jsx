import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Notices';
import { useCalls } from '../../store/calls';
import { space } from '../../theme';

export const MicrophoneBanner = () => {
  const { t } = useTranslation();
  const access = useCalls(state => state.microphoneAccess);
  const openSettings = useCalls(state => state.openMicrophoneSettings);
  if (access !== 'denied' && access !== 'missing') return null;

  const fault = access === 'denied' && !openSettings ? 'deniedBySite' : access;
  return (
    <Banner
      icon="mic-off"
      tone="negative"
      text={t(`calls.microphone.${fault}`)}
      action={
        fault === 'denied' && {
          label: t('common.openSystemSettings'),
          onPress: openSettings
        }
      }
      style={{ marginHorizontal: space.gutter }}
    />
  );
};
