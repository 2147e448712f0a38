import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';

import { FirstPageState, NextPageState } from './PageStates';
import { ThreadRow } from './ThreadRow';
import { SYSTEM_WORDS, useOwnId } from './names';
import { useOnDemand } from './useOnDemand';
import { EmptyState } from '../../components/Notices';
import { RowList } from '../../components/RowList';
import { floorOf } from '../../rules/mailbox';
import { threadRows } from '../../rules/messageRows';
import { useAccount } from '../../store/account';
import { useDrafts } from '../../store/drafts';
import { useMailbox } from '../../store/mailbox';
import { useOutbox } from '../../store/outbox';

const useThreadRows = (categoryId, floor) => {
  const userId = useOwnId();
  const threads = useMailbox(state => state.threads);
  const reads = useMailbox(state => state.reads);
  const unsent = useOutbox(state => state.messages);
  const draftRecipients = useDrafts(
    useShallow(({ drafts }) =>
      Object.values(drafts).map(draft => draft.recipientIds)
    )
  );
  return useMemo(() => {
    const own = { userId, unsent, draftRecipients };
    return threadRows({ categoryId, threads, reads, floor, ...own });
  }, [categoryId, threads, reads, floor, userId, unsent, draftRecipients]);
};

/** What stands in for an empty list until the device has its first threads. */
const FirstLoadState = () => {
  const isConnected = useAccount(account => account.isServerConnected);
  const catchUp = useMailbox(state => state.catchUp);
  const status = useMailbox(({ isLoaded, isStalled }) => {
    if (isLoaded && !isConnected) return 'offline';
    return isStalled ? 'failed' : 'loading';
  });
  return <FirstPageState status={status} retry={catchUp} />;
};

const NoThreads = ({ categoryId }) => {
  const { t } = useTranslation();
  const word = SYSTEM_WORDS[categoryId];
  if (useMailbox(state => state.cursor === null)) return <FirstLoadState />;
  return (
    <EmptyState
      icon={word ? 'message-square' : 'folder'}
      title={t(`messages.empty.${word ?? 'own'}`)}
      hint={t(word ? 'messages.emptyHint' : 'messages.emptyCategoryHint')}
    />
  );
};

export const ThreadList = ({ categoryId, selectedId, onOpen }) => {
  const isConnected = useAccount(account => account.isServerConnected);
  const loadMoreThreads = useMailbox(state => state.loadMoreThreads);
  const floor = useMailbox(state => floorOf(state, categoryId));
  // Offline, every stored thread is worth more than a list without gaps.
  const rows = useThreadRows(categoryId, isConnected ? floor : 0);
  const earlier = useOnDemand(
    useCallback(
      () => loadMoreThreads(categoryId),
      [loadMoreThreads, categoryId]
    ),
    { hasMore: floor > 0, count: rows.length }
  );
  return (
    <RowList
      whole
      underAddButton
      items={rows}
      Row={ThreadRow}
      rowProps={{ selectedId, onOpen }}
      onEndReached={earlier.load}
      ListFooterComponent={<NextPageState {...earlier} />}
      empty={
        floor > 0 ? (
          <FirstPageState {...earlier} />
        ) : (
          <NoThreads categoryId={categoryId} />
        )
      }
    />
  );
};
