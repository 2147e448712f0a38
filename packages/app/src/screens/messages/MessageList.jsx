import isEqual from 'lodash/isEqual';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageBubble } from './MessageBubble';
import { MessageMenu } from './MessageMenu';
import { NextPageState } from './PageStates';
import { useReading } from './useReading';
import { IconButton } from '../../components/Controls';
import { RowList } from '../../components/RowList';
import { Caption } from '../../components/Typography';
import { useDayNames } from '../../components/useDayNames';
import { size, space, themedStyles } from '../../theme';

// As a share of the list's height.
const NEAR_THE_END = 0.2;

const FOLLOWS_THE_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_THE_END,
  animateAutoScrollToBottom: false
};

const isNearTheEnd = ({ contentOffset, contentSize, layoutMeasurement }) =>
  contentSize.height - contentOffset.y <=
  layoutMeasurement.height * (1 + NEAR_THE_END);

// Headings are part of a message's row: the list keeps its place by the first
// row in view, and a heading of its own would go when an earlier page came.
const MessageRow = memo(({ item, isGroup, firstUnreadId, onOpenMenu }) => {
  const { t } = useTranslation();
  const { dayOf } = useDayNames();
  const styles = useStyles();
  return (
    <View style={[styles.row, item.startsRun && styles.firstOfRun]}>
      {item.day && (
        <Caption role="heading" centered weight="medium" style={styles.day}>
          {dayOf(item.day)}
        </Caption>
      )}
      {item.id === firstUnreadId && (
        <View style={styles.unread}>
          <Caption role="heading" centered color="accent" weight="medium">
            {t('messages.unreadFromHere')}
          </Caption>
        </View>
      )}
      <MessageBubble
        message={item.message}
        showsSender={isGroup && item.startsRun}
        onOpenMenu={onOpenMenu}
      />
    </View>
  );
}, isEqual);

export const MessageList = ({ threadId, rows, isGroup, earlier }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef(null);
  const [isAtEnd, setAtEnd] = useState(true);
  const [menuId, openMenu] = useState(null);
  const { firstUnreadId } = useReading(threadId, isAtEnd);
  const menuRow = menuId && rows.find(row => row.id === menuId);

  // Only a message from this device's outbox has a position.
  const { position } = rows.at(-1).message;
  const toNewest = () => list.current?.scrollToEnd({ animated: false });
  useEffect(() => {
    if (position) toNewest();
  }, [position]);

  return (
    <>
      <RowList
        whole
        ref={list}
        items={rows}
        Row={MessageRow}
        rowProps={{ isGroup, firstUnreadId, onOpenMenu: openMenu }}
        maintainVisibleContentPosition={FOLLOWS_THE_NEWEST}
        onStartReached={earlier.load}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setAtEnd(isNearTheEnd(nativeEvent))}
        ListHeaderComponent={<NextPageState {...earlier} />}
      />
      {!isAtEnd && (
        <IconButton
          icon="chevron-down"
          label={t('messages.toNewest')}
          onPress={toNewest}
          style={styles.toNewest}
        />
      )}
      {menuRow && (
        <MessageMenu message={menuRow.message} onClose={() => openMenu(null)} />
      )}
    </>
  );
};

const useStyles = themedStyles(colors => ({
  row: { paddingTop: 3, paddingHorizontal: 15 },
  firstOfRun: { paddingTop: space.near },
  day: { paddingTop: space.tight, paddingBottom: space.near },
  unread: {
    marginBottom: space.near,
    paddingVertical: space.tight,
    borderBottomWidth: 1,
    borderColor: colors.divider
  },
  toNewest: {
    position: 'absolute',
    right: space.near,
    bottom: space.near,
    borderRadius: size.touch / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page
  }
}));
