import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/Controls';
import { PillHeader } from '../components/Headers';
import { useAccount } from '../store/account';
import { usePreferences } from '../store/preferences';

const BADGES = {
  registered: { word: 'calls.line.registered', color: 'positive' },
  silenced: { word: 'settings.doNotDisturb', color: 'negative' },
  connecting: { word: 'calls.line.connecting', color: 'caution' },
  offline: { word: 'calls.line.offline', color: 'negative' },
  failed: { word: 'calls.line.offline', color: 'negative' }
};

export const AccountHeader = ({ onOpenSettings }) => {
  const { t } = useTranslation();
  const name = useAccount(account => account.displayName);
  const extension = useAccount(account => account.extension);
  const state = useAccount(account => account.registrationState);
  const doNotDisturb = usePreferences(choices => choices.doNotDisturb);
  const badge =
    BADGES[state === 'registered' && doNotDisturb ? 'silenced' : state];
  return (
    <PillHeader
      name={name}
      detail={extension}
      status={t(badge.word)}
      statusColor={badge.color}
    >
      <IconButton
        icon="settings"
        label={t('settings.title')}
        onPress={onOpenSettings}
      />
    </PillHeader>
  );
};
