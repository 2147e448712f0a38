import sum from 'lodash/sum';

import { unreadCountsOf } from '../../rules/mailbox';
import { useMailbox } from '../../store/mailbox';

export const useUnreadCount = () =>
  useMailbox(state => sum(Object.values(unreadCountsOf(state))));
