import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchText } from './useSearchText';
import { SearchField } from '../../components/Fields';
import { EmptyState, LoadingState } from '../../components/Notices';
import { RowList } from '../../components/RowList';
import { ListRow } from '../../components/Rows';
import { SheetInput } from '../../components/SheetInput';
import { Sheet } from '../../components/Sheets';
import { Caption, Glyph } from '../../components/Typography';
import { choicesFor } from '../../rules/directoryFilters';
import { createLabelSearch } from '../../rules/directorySearch';
import { useDirectory } from '../../store/directory';

const ChoiceRow = ({ item, chosen, onChoose }) => {
  const value = item.id || null;
  return (
    <ListRow
      role="radio"
      aria-label={item.label}
      aria-checked={value === chosen}
      title={item.label}
      titleProps={{ numberOfLines: 3 }}
      trailing={
        value === chosen ? (
          <Glyph name="check" color="accent" />
        ) : (
          <Caption>{item.count}</Caption>
        )
      }
      onPress={() => onChoose(value)}
    />
  );
};

const useChoiceSearch = (field, filters) => {
  const employees = useDirectory(state => state.employees);
  const [built, setBuilt] = useState(null);
  useEffect(() => {
    createLabelSearch(choicesFor(employees, filters, field)).then(setBuilt);
  }, [employees, filters, field]);
  return built?.search;
};

const Choices = ({ field, filters, onChoose }) => {
  const { t } = useTranslation();
  const { text, query, onChangeText } = useSearchText();
  const search = useChoiceSearch(field, filters);
  const items = useMemo(() => {
    const any = { id: '', label: t(`directory.any.${field}`) };
    return search && (query ? search(query) : [any, ...search('')]);
  }, [search, query, field, t]);

  return (
    <>
      <SearchField
        as={SheetInput}
        placeholder={t('common.search')}
        value={text}
        onChangeText={onChangeText}
      />
      <RowList
        inSheet
        subject={query}
        items={items ?? []}
        Row={ChoiceRow}
        rowProps={{ chosen: filters[field], onChoose }}
        empty={
          items ? (
            <EmptyState
              icon="search"
              title={t('directory.noChoice')}
              hint={t('directory.noChoiceHint')}
            />
          ) : (
            <LoadingState />
          )
        }
      />
    </>
  );
};

/** Chooses a department or position. There may be hundreds, so it searches. */
export const FilterSheet = ({ field, filters, onFilter, onClose }) => {
  const { t } = useTranslation();
  const choose = value => {
    onFilter({ ...filters, [field]: value });
    onClose();
  };
  return (
    <Sheet title={t(`directory.${field}`)} onClose={onClose}>
      <Choices field={field} filters={filters} onChoose={choose} />
    </Sheet>
  );
};
