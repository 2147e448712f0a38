import { useTranslation } from 'react-i18next';

import { CallDetails } from './history/CallDetails';
import { TitleHeader } from '../components/Headers';
import { Page } from '../components/Panes';

export const CallDetailsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  return (
    <Page>
      <TitleHeader title={t('history.details')} onBack={navigation.goBack} />
      <CallDetails id={route.params.id} onDeleted={navigation.goBack} />
    </Page>
  );
};
