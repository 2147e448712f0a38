import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { RowList } from '../../components/Rows';

const PAGE_ROWS = 300;

const SheetScroller = props => <BottomSheetScrollView {...props} />;

/**
 * A RowList that grows as it is scrolled, because FlashList lays out every item
 * that it is given. It returns to the top when `subject` changes.
 */
export const PagedList = ({ items, subject, inSheet = false, ...props }) => {
  const list = useRef(null);
  const [grown, setGrown] = useState({ subject, count: PAGE_ROWS });
  if (grown.subject !== subject) setGrown({ subject, count: PAGE_ROWS });
  const { count } = grown;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  return (
    <RowList
      ref={list}
      renderScrollComponent={inSheet ? SheetScroller : undefined}
      items={useMemo(() => items.slice(0, count), [items, count])}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onEndReachedThreshold={5}
      onEndReached={() =>
        count < items.length && setGrown({ subject, count: count + PAGE_ROWS })
      }
      {...props}
    />
  );
};
