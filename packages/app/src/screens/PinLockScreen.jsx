import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { EnterPin } from './pin/EnterPin';
import { SignOutDialog } from './settings/SignOutDialog';
import { ActionButton } from '../components/Controls';
import { Page } from '../components/Panes';
import { useBackKey } from '../components/goingBack';

export const PinLockScreen = () => {
  const { t } = useTranslation();
  const [isLeaving, setLeaving] = useState(false);
  // Otherwise Back would work the screens behind the lock.
  useBackKey(BackHandler.exitApp);
  return (
    <Page>
      <EnterPin title={t('pin.lockTitle')}>
        <ActionButton
          kind="plain"
          label={t('pin.forgot')}
          onPress={() => setLeaving(true)}
        />
      </EnterPin>
      {isLeaving && <SignOutDialog onClose={() => setLeaving(false)} />}
    </Page>
  );
};
