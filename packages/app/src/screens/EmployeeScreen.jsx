import { useTranslation } from 'react-i18next';

import { EmployeeDetails } from './directory/EmployeeDetails';
import { TitledPage } from '../components/Headers';

export const EmployeeScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  return (
    <TitledPage title={t('directory.employee')} onBack={navigation.goBack}>
      <EmployeeDetails id={route.params.id} />
    </TitledPage>
  );
};
