import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutDialog } from './SignOutDialog';
import { Fact, LinkOption } from '../../components/Options';
import { formatServerAddress } from '../../rules/serverAddress';
import { useAccount } from '../../store/account';
import { useRuntime, useSession } from '../../storeHooks';
import { ExportContactsButton } from '../contacts/ExportContactsButton';

export const AccountSection = () => {
  const { t } = useTranslation();
  const account = useAccount();
  const [isLeaving, setLeaving] = useState(false);
  return (
    <>
      <Fact label={t('account.name')} value={account.displayName} />
      <Fact label={t('account.login')} value={account.username} />
      <Fact label={t('account.extension')} value={account.extension} />
      <Fact label={t('account.server')} value={formatServerAddress(account)} />
      <Fact
        label={t('settings.version')}
        value={useRuntime().adapters.appVersion}
      />
      <LinkOption
        icon="share"
        label={t('settings.diagnostics')}
        hint={t('settings.diagnosticsHint')}
        onPress={useSession().shareDiagnostics}
      />
      <LinkOption
        icon="log-out"
        color="negative"
        label={t('account.signOut')}
        onPress={() => setLeaving(true)}
      />
      {isLeaving && (
        <SignOutDialog onClose={() => setLeaving(false)}>
          <ExportContactsButton />
        </SignOutDialog>
      )}
    </>
  );
};
