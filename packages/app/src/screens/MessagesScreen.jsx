import { INBOX_ID } from '@jarang/shared/messages.js';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTabs } from './messages/CategoryTabs';
import { OfflineBanner } from './messages/PageStates';
import { Thread } from './messages/Thread';
import { ThreadList } from './messages/ThreadList';
import { useThreadWith } from './messages/useThreadWith';
import { AddButton, IconButton } from '../components/Controls';
import { Dialog, MenuRows } from '../components/Dialogs';
import { KeyboardClearPane } from '../components/KeyboardClearPane';
import { EmptyState } from '../components/Notices';
import { SplitPanes } from '../components/Panes';
import { useCategories } from '../store/messageLists';
import { space, useIsWide } from '../theme';

const MANAGED = [
  { screen: 'Templates', icon: 'file-text', word: 'messages.templates.title' },
  { screen: 'Categories', icon: 'folder', word: 'messages.categories.title' }
];

const ManageButton = ({ navigation }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const choices = MANAGED.map(({ screen, icon, word }) => ({
    icon,
    label: t(word),
    onPress: () => {
      close();
      navigation.navigate(screen);
    }
  }));
  return (
    <>
      <IconButton
        icon="more-vertical"
        label={t('messages.manage')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('messages.manage')}
          closeLabel={t('common.close')}
          onClose={close}
        >
          <MenuRows choices={choices} />
        </Dialog>
      )}
    </>
  );
};

/** The route's `recipientIds` name the open thread. */
export const MessagesScreen = ({ navigation, route }) => {
  const { t } = useTranslation();

  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const thread = useThreadWith(route.params?.recipientIds);
  const [chosenId, choose] = useState(INBOX_ID);
  const categoryId = useCategories(({ items }) =>
    items.some(({ id }) => id === chosenId) ? chosenId : INBOX_ID
  );

  // Without a pane to show it in, the thread moves to a screen of its own.
  useEffect(() => {
    if (!thread || isWide || !isFocused) return;
    navigation.setParams({ recipientIds: undefined });
    navigation.navigate('Thread', { recipientIds: thread.recipientIds });
  }, [thread, isWide, isFocused, navigation]);

  const open = useCallback(
    recipientIds =>
      isWide
        ? navigation.setParams({ recipientIds })
        : navigation.navigate('Thread', { recipientIds }),
    [isWide, navigation]
  );

  const list = (
    <>
      <View style={styles.tools}>
        <CategoryTabs value={categoryId} onChange={choose} />
        <ManageButton navigation={navigation} />
      </View>
      <OfflineBanner />
      <AddButton
        label={t('messages.new')}
        onPress={() => navigation.navigate('NewMessage')}
      />
      <ThreadList
        key={categoryId}
        categoryId={categoryId}
        selectedId={thread?.id}
        onOpen={open}
      />
    </>
  );
  const detail = thread ? (
    <KeyboardClearPane>
      <Thread thread={thread} />
    </KeyboardClearPane>
  ) : (
    <EmptyState icon="message-square" title={t('messages.choose')} />
  );
  return <SplitPanes list={list} detail={detail} />;
};

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', paddingRight: space.near }
});
