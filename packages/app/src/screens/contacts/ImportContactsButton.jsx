import { useTranslation } from 'react-i18next';

import { TaskButton } from './TaskButton';
import { useContacts } from '../../store/contacts';

export const ImportContactsButton = ({ onImported, ...props }) => {
  const { t } = useTranslation();
  const importCards = useContacts(state => state.importCards);
  return (
    <TaskButton
      icon="download"
      label={t('contacts.import')}
      task={() => importCards().then(onImported)}
      {...props}
    />
  );
};
