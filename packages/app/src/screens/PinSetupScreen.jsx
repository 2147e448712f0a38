import { useTranslation } from 'react-i18next';

import { ChoosePin } from './pin/ChoosePin';
import { ActionButton } from '../components/Controls';
import { Page } from '../components/Panes';
import { useAccess } from '../store/access';

export const PinSetupScreen = () => {
  const { t } = useTranslation();
  const endFirstRun = useAccess(state => state.endFirstRun);
  return (
    <Page>
      <ChoosePin onDone={endFirstRun}>
        <ActionButton
          kind="plain"
          label={t('pin.skip')}
          onPress={endFirstRun}
        />
      </ChoosePin>
    </Page>
  );
};
