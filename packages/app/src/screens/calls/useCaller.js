import { useTranslation } from 'react-i18next';

import { identifyCaller } from '../../rules/callerName';
import { formatNumber } from '../../rules/formatNumber';
import { useAccount } from '../../store/account';
import { useContacts } from '../../store/contacts';
import { useDirectory } from '../../store/directory';

/**
 * The other party of a call or CallRecord: a `title`, and their `name`,
 * `employee` and `contact` where known.
 */
export const useCaller = call => {
  const { t } = useTranslation();
  const caller = identifyCaller(call, {
    findByNumber: useDirectory(state => state.findByNumber),
    contacts: useContacts(state => state.contacts),
    dialPlan: useAccount(account => account.dialPlan)
  });
  const title =
    caller.name || formatNumber(call.remoteNumber) || t('calls.unknownCaller');
  return { ...caller, title };
};
