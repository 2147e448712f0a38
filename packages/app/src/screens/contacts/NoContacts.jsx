import { useTranslation } from 'react-i18next';

import { ImportContactsButton } from './ImportContactsButton';
import { EmptyState } from '../../components/Notices';

export const NoContacts = ({ onAdd, onImported }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="users"
      title={t('contacts.empty')}
      hint={t('contacts.emptyHint')}
      action={{ label: t('contacts.add'), onPress: onAdd }}
    >
      <ImportContactsButton kind="plain" onImported={onImported} />
    </EmptyState>
  );
};
