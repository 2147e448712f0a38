import { INBOX_ID, SENT_ID } from '@jarang/shared/messages.js';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../store/account';
import { useDirectory } from '../../store/directory';
import { useCategories } from '../../store/messageLists';

const NAMES_IN_TITLE = 5;

export const SYSTEM_WORDS = { [INBOX_ID]: 'inbox', [SENT_ID]: 'sent' };

export const useOwnId = () => useAccount(account => account.id);

/** Gives `nameOf(id)`, which has words for a leaver too. */
export const useNameOf = () => {
  const { t } = useTranslation();
  const find = useDirectory(state => state.find);
  return id => find(id)?.fullName ?? t('messages.unknownPerson');
};

export const useThreadTitle = recipientIds => {
  const names = recipientIds.slice(0, NAMES_IN_TITLE).map(useNameOf());
  const rest = recipientIds.length - names.length;
  return names.sort().join(', ') + (rest > 0 ? ` +${rest}` : '');
};

/** The user's categories, with Inbox and Sent in their language. */
export const useNamedCategories = () => {
  const { t } = useTranslation();
  return useCategories(state => state.items).map(category =>
    category.system
      ? { ...category, name: t(`messages.${SYSTEM_WORDS[category.id]}`) }
      : category
  );
};
