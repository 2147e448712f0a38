import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useRowKeys } from './useRowKeys';
import { size, space } from '../theme';

const PAGE_ROWS = 200;
// FlashList would fill its first frame two rows at a time, measuring between.
const A_SCREEN_AT_ONCE = { initialDrawBatchSize: 11 };
const CLEAR_OF_ADD_BUTTON = { paddingBottom: size.row + space.wide };

const keyOf = item => item.id;

const SheetScroller = props => <BottomSheetScrollView {...props} />;

/** FlashList lays out every item that it is given, so it gets them by pages. */
const usePages = (items, subject, firstCount) => {
  const [grown, setGrown] = useState({ subject, count: firstCount });
  if (grown.subject !== subject) setGrown({ subject, count: firstCount });
  const { count } = grown;
  const data = useMemo(
    () => (count < items.length ? items.slice(0, count) : items),
    [items, count]
  );
  if (data === items) return { data };
  return {
    data,
    onEndReachedThreshold: 5,
    onEndReached: () => setGrown({ subject, count: count + PAGE_ROWS })
  };
};

/**
 * Every long list: draws `<Row item {...rowProps} />` for the items in view,
 * and returns to the top when `subject` changes. A list that fetches its own
 * pages is `whole`.
 */
export const RowList = ({
  ref,
  items,
  Row,
  rowProps,
  empty,
  subject,
  whole = false,
  inSheet = false,
  underAddButton = false,
  ...props
}) => {
  const ownRef = useRef(null);
  const list = ref ?? ownRef;
  const firstCount = whole
    ? Infinity
    : (props.initialScrollIndex ?? 0) + PAGE_ROWS;
  const pages = usePages(items, subject, firstCount);
  const isDrawn = items.length > 0 || !empty;

  useRowKeys(list, isDrawn);
  useEffect(() => {
    if (subject === undefined) return;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list, subject]);

  if (!isDrawn) return empty;
  return (
    <FlashList
      ref={list}
      keyExtractor={keyOf}
      overrideProps={A_SCREEN_AT_ONCE}
      // As on phones. A browser's default keeps twice as many unseen rows.
      drawDistance={250}
      keyboardShouldPersistTaps="handled"
      // keyboardDismissMode would fire on a browser's automatic scrolls too.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      // Otherwise a new first row arrives out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <Row item={item} {...rowProps} />}
      renderScrollComponent={inSheet ? SheetScroller : undefined}
      contentContainerStyle={underAddButton ? CLEAR_OF_ADD_BUTTON : undefined}
      {...pages}
      {...props}
    />
  );
};
