import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmployeeRow } from './EmployeeRow';
import { NobodyFound } from './NobodyFound';
import { useManualRefresh } from './useManualRefresh';
import { IconButton } from '../../components/Controls';
import { PullToRefresh } from '../../components/PullToRefresh';
import { RowList } from '../../components/RowList';
import { SectionHeading } from '../../components/Rows';
import { Glyph } from '../../components/Typography';
import { numbersOfEmployee } from '../../rules/callerName';
import {
  applyFilters,
  isFiltered,
  NO_FILTERS
} from '../../rules/directoryFilters';
import { useBookmarks } from '../../store/bookmarks';
import { useCalls } from '../../store/calls';
import { useDirectory } from '../../store/directory';

const BookmarkRow = ({ employee, onOpen }) => {
  const { t } = useTranslation();
  const dial = useCalls(state => state.dial);
  const [number] = numbersOfEmployee(employee);
  const open = () => onOpen(employee.id);
  if (!number) return <EmployeeRow employee={employee} onPress={open} />;
  return (
    <EmployeeRow
      employee={employee}
      verb={t('calls.call')}
      mark={<Glyph name="phone" size={18} color="positive" />}
      onPress={() => dial(number)}
      actions={
        <IconButton
          icon="info"
          color="accent"
          label={t('common.details')}
          onPress={open}
        />
      }
    />
  );
};

const Row = memo(({ item, selectedId, onOpen }) => {
  const { t } = useTranslation();
  if (item.type === 'heading') {
    return <SectionHeading>{t(`directory.${item.id}`)}</SectionHeading>;
  }
  if (item.type === 'bookmark') {
    return <BookmarkRow employee={item.employee} onOpen={onOpen} />;
  }
  return (
    <EmployeeRow
      employee={item}
      selected={item.id === selectedId}
      onPress={() => onOpen(item.id)}
    />
  );
});

const typeOf = item => item.type ?? 'employee';

const pinnedRows = (bookmarks, find) => {
  const rows = bookmarks
    .map(({ employeeId }) => find(employeeId))
    .filter(Boolean)
    .map(employee => ({ type: 'bookmark', id: `*${employee.id}`, employee }));
  if (rows.length === 0) return [];
  return [
    { type: 'heading', id: 'bookmarks' },
    ...rows,
    { type: 'heading', id: 'everyone' }
  ];
};

/** The matches, or everyone under the user's Bookmarks. */
export const DirectoryList = memo(
  ({ query, filters, selectedId, onFilter, onOpen }) => {
    const { t } = useTranslation();
    const search = useDirectory(state => state.search);
    const find = useDirectory(state => state.find);
    const bookmarks = useBookmarks(state => state.bookmarks);
    const items = useMemo(() => {
      const found = search(query);
      if (isFiltered(filters)) return applyFilters(found, filters);
      return query ? found : pinnedRows(bookmarks, find).concat(found);
    }, [search, query, filters, bookmarks, find]);

    const widen = isFiltered(filters) && {
      label: t('directory.clearFilters'),
      onPress: () => onFilter(NO_FILTERS)
    };
    return (
      <RowList
        subject={JSON.stringify([query, filters])}
        items={items}
        Row={Row}
        rowProps={{ selectedId, onOpen }}
        getItemType={typeOf}
        refreshControl={<PullToRefresh {...useManualRefresh()} />}
        empty={<NobodyFound action={widen} />}
      />
    );
  }
);
