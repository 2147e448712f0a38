import { useTranslation } from 'react-i18next';

import { TaskButton } from './TaskButton';
import { useContacts } from '../../store/contacts';

export const ExportContactsButton = () => {
  const { t } = useTranslation();
  const hasContacts = useContacts(state => state.contacts.length > 0);
  const exportCards = useContacts(state => state.exportCards);
  if (!hasContacts) return null;
  return (
    <TaskButton icon="share" label={t('contacts.export')} task={exportCards} />
  );
};
