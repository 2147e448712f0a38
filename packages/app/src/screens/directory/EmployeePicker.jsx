import { numberFault, stripNumber } from '@jarang/shared/numbers.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmployeeRow } from './EmployeeRow';
import { NobodyFound } from './NobodyFound';
import { useSearchText } from './useSearchText';
import { SearchField } from '../../components/Fields';
import { Portrait } from '../../components/Portraits';
import { RowList } from '../../components/RowList';
import { ListRow } from '../../components/Rows';
import { SheetInput } from '../../components/SheetInput';
import { Glyph } from '../../components/Typography';
import { useAccount } from '../../store/account';
import { useDirectory } from '../../store/directory';

const PickerRow = ({ item, selectedIds, onPick }) => {
  const isTicked = selectedIds?.includes(item.id);
  const tick = selectedIds && {
    role: 'checkbox',
    'aria-checked': isTicked,
    mark: (
      <Glyph
        name={isTicked ? 'check-circle' : 'circle'}
        color={isTicked ? 'accent' : 'outline'}
      />
    )
  };
  return <EmployeeRow employee={item} onPress={() => onPick(item)} {...tick} />;
};

/**
 * A search box over the user's colleagues. `onPick` gets the employee. With
 * `selectedIds` the rows are checkboxes, and with `onPickNumber` a typed number
 * gets a row of its own.
 */
export const EmployeePicker = ({
  onPick,
  onPickNumber,
  selectedIds,
  onlyAccounts = false,
  inSheet = false
}) => {
  const { t } = useTranslation();
  const { text, query, onChangeText } = useSearchText();
  const ownId = useAccount(account => account.id);
  const search = useDirectory(state => state.search);
  const found = useMemo(
    () =>
      search(query).filter(
        ({ id, hasAccount }) => id !== ownId && (hasAccount || !onlyAccounts)
      ),
    [search, query, ownId, onlyAccounts]
  );
  const number = stripNumber(text);
  const offersNumber = Boolean(onPickNumber) && !numberFault(number);

  return (
    <>
      <SearchField
        as={inSheet ? SheetInput : undefined}
        placeholder={t('directory.searchHint')}
        value={text}
        onChangeText={onChangeText}
      />
      {offersNumber && (
        <ListRow
          leading={<Portrait icon="hash" />}
          title={number}
          subtitle={t('directory.typedNumber')}
          onPress={() => onPickNumber(number)}
        />
      )}
      <RowList
        inSheet={inSheet}
        subject={query}
        items={found}
        Row={PickerRow}
        rowProps={{ selectedIds, onPick }}
        empty={!offersNumber && <NobodyFound />}
      />
    </>
  );
};
