import { useTranslation } from 'react-i18next';

import { EmployeeDetails } from './directory/EmployeeDetails';
import { TitleHeader } from '../components/Headers';
import { Page } from '../components/Panes';

export const EmployeeScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  return (
    <Page>
      <TitleHeader title={t('directory.employee')} onBack={navigation.goBack} />
      <EmployeeDetails id={route.params.id} />
    </Page>
  );
};
