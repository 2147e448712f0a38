import { useTranslation } from 'react-i18next';

import { PreferenceSwitch } from './PreferenceSwitch';
import { LinkOption } from '../../components/Options';
import { useRuntime } from '../../storeHooks';

export const CallsSection = ({ navigation }) => {
  const { t } = useTranslation();
  const { claim } = useRuntime().adapters.links;
  return (
    <>
      <PreferenceSwitch
        name="doNotDisturb"
        hint={t('settings.doNotDisturbHint')}
      />
      <LinkOption
        label={t('recordings.title')}
        onPress={() => navigation.navigate('Recordings')}
      />
      {claim && (
        <LinkOption
          icon="link"
          label={t('settings.claimLinks')}
          onPress={claim}
        />
      )}
    </>
  );
};
