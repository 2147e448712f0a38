import { useTranslation } from 'react-i18next';

import { ContactDetails } from './contacts/ContactDetails';
import { TitleHeader } from '../components/Headers';
import { Page } from '../components/Panes';

export const ContactScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  return (
    <Page>
      <TitleHeader title={t('contacts.contact')} onBack={navigation.goBack} />
      <ContactDetails id={route.params.id} onDeleted={navigation.goBack} />
    </Page>
  );
};
