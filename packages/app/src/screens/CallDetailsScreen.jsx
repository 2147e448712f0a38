import { useTranslation } from 'react-i18next';

import { CallDetails } from './history/CallDetails';
import { TitledPage } from '../components/Headers';

export const CallDetailsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  return (
    <TitledPage title={t('common.details')} onBack={navigation.goBack}>
      <CallDetails id={route.params.id} onDeleted={navigation.goBack} />
    </TitledPage>
  );
};
