import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallDetails } from './history/CallDetails';
import { HistoryRow } from './history/HistoryRow';
import { useSeeingMissedCalls } from './history/useSeeingMissedCalls';
import { ChipTabs } from '../components/Choices';
import { ActionButton } from '../components/Controls';
import { ConfirmDialog } from '../components/Dialogs';
import { EmptyState, FailedState, LoadingState } from '../components/Notices';
import { SplitPanes } from '../components/Panes';
import { RowList } from '../components/RowList';
import { FILTERS, listCalls } from '../rules/historyList';
import { useHistory } from '../store/history';
import { BAR_TEXT_SCALE, space, useIsWide } from '../theme';

// Grouping every call by day would be slow, so the list grows by pages.
const PAGE_ROWS = 200;

const rowType = item => (item.day ? 'day' : 'call');

export const HistoryScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { records, status, load, remove, clear } = useHistory();
  const [filter, setFilter] = useState('all');
  const [selectedId, select] = useState(null);
  const [isClearing, setClearing] = useState(false);
  const [count, setCount] = useState(PAGE_ROWS);
  const items = useMemo(
    () => listCalls(records, filter, count),
    [records, filter, count]
  );
  useSeeingMissedCalls();

  const open = useCallback(
    id => (isWide ? select(id) : navigation.navigate('CallDetails', { id })),
    [isWide, navigation]
  );

  if (status === 'loading') return <LoadingState />;
  if (status === 'failed') return <FailedState onRetry={load} />;

  const list = (
    <>
      <View style={styles.tools}>
        <ChipTabs
          value={filter}
          onChange={setFilter}
          options={Object.keys(FILTERS).map(value => ({
            value,
            label: t(`history.filters.${value}`)
          }))}
        />
        {records.length > 0 && (
          <ActionButton
            kind="plain"
            label={t('history.clear')}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            onPress={() => setClearing(true)}
          />
        )}
      </View>
      <RowList
        subject={filter}
        whole
        items={items}
        Row={HistoryRow}
        getItemType={rowType}
        onEndReachedThreshold={5}
        onEndReached={() => items.length > count && setCount(count + PAGE_ROWS)}
        rowProps={{
          selectedId: isWide ? selectedId : null,
          onDelete: remove,
          onOpen: open
        }}
        empty={
          <EmptyState
            icon="clock"
            title={t(`history.empty.${filter}`)}
            hint={t('history.emptyHint')}
          />
        }
      />
      {isClearing && (
        <ConfirmDialog
          title={t('history.clearTitle')}
          message={t('history.clearMessage')}
          confirmLabel={t('history.clear')}
          onConfirm={clear}
          onClose={() => setClearing(false)}
        />
      )}
    </>
  );
  if (records.length === 0) return list;
  return <SplitPanes list={list} detail={<CallDetails id={selectedId} />} />;
};

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: space.gutter,
    paddingRight: space.near
  }
});
