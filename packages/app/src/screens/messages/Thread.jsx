import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { FirstPageState, OfflineBanner } from './PageStates';
import { ThreadHeader } from './ThreadHeader';
import { useOnDemand } from './useOnDemand';
import { EmptyState } from '../../components/Notices';
import { isNewThread } from '../../rules/mailbox';
import { messageRows } from '../../rules/messageRows';
import { useMailbox } from '../../store/mailbox';
import { useOutbox } from '../../store/outbox';

const Conversation = ({ id, isGroup }) => {
  const { t } = useTranslation();
  const open = useMailbox(state => state.open);
  const loadEarlier = useMailbox(state => state.loadEarlier);
  const history = useMailbox(state => state.histories[id]);
  const isNew = useMailbox(state => isNewThread(state, id));
  const unsent = useOutbox(
    useShallow(({ messages }) => messages.filter(it => it.threadId === id))
  );
  const rows = useMemo(
    () => messageRows(history?.messages ?? [], unsent),
    [history, unsent]
  );
  const earlier = useOnDemand(
    useCallback(() => loadEarlier(id), [loadEarlier, id]),
    {
      hasMore: history === null ? !isNew : Boolean(history?.more),
      count: history?.messages.length ?? 0
    }
  );
  useEffect(() => open(id), [open, id]);

  if (history === undefined) return null;
  if (rows.length > 0) {
    return (
      <MessageList
        threadId={id}
        rows={rows}
        isGroup={isGroup}
        earlier={earlier}
      />
    );
  }
  if (earlier.status !== 'idle') return <FirstPageState {...earlier} />;
  return (
    <EmptyState
      icon="message-square"
      title={t('messages.empty.inbox')}
      hint={t('messages.firstHint')}
    />
  );
};

/** A whole thread, on a screen of its own or in a tablet's pane. */
export const Thread = ({ thread, onBack }) => (
  <>
    <ThreadHeader recipientIds={thread.recipientIds} onBack={onBack} />
    {onBack && <OfflineBanner />}
    <View style={styles.conversation}>
      <Conversation
        key={thread.id}
        id={thread.id}
        isGroup={thread.recipientIds.length > 1}
      />
    </View>
    <Composer key={thread.id} thread={thread} />
  </>
);

const styles = StyleSheet.create({
  conversation: { flex: 1, overflow: 'hidden' }
});
