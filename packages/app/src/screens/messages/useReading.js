import { useEffect, useState } from 'react';

import { unreadCountOf } from '../../rules/mailbox';
import { useMailbox } from '../../store/mailbox';
import { useIsInView } from '../useIsInView';

/**
 * Marks an open thread read while its newest message is before the user's eyes.
 * `firstUnreadId` is where the unread ones began when it was opened.
 */
export const useReading = (threadId, isAtEnd) => {
  const isReading = useIsInView() && isAtEnd;
  const view = useMailbox(state => state.view);
  const markRead = useMailbox(state => state.markRead);
  const messages = useMailbox(state => state.histories[threadId]?.messages);
  const readUpTo = useMailbox(state => state.reads[threadId] ?? 0);
  const hasUnread = useMailbox(
    ({ threads, reads }) =>
      threadId in threads && unreadCountOf(threads[threadId], reads) > 0
  );
  const [firstUnreadId] = useState(
    () => messages?.find(({ read, order }) => !read && order > readUpTo)?.id
  );
  const newestOrder = messages?.at(-1)?.order;

  useEffect(() => {
    if (isReading) return view(threadId);
  }, [isReading, view, threadId]);

  useEffect(() => {
    if (isReading && hasUnread && newestOrder) markRead(threadId, newestOrder);
  }, [isReading, hasUnread, markRead, threadId, newestOrder]);

  return { firstUnreadId };
};
