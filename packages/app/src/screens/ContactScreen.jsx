import { useTranslation } from 'react-i18next';

import { ContactDetails } from './contacts/ContactDetails';
import { TitledPage } from '../components/Headers';

export const ContactScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  return (
    <TitledPage title={t('contacts.contact')} onBack={navigation.goBack}>
      <ContactDetails id={route.params.id} onDeleted={navigation.goBack} />
    </TitledPage>
  );
};
