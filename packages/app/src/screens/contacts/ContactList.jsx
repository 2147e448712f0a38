import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddButton, IconButton } from '../../components/Controls';
import { SearchField } from '../../components/Fields';
import { EmptyState } from '../../components/Notices';
import { Portrait } from '../../components/Portraits';
import { RowList } from '../../components/RowList';
import { ListRow } from '../../components/Rows';
import { spokenName } from '../../components/spokenName';
import { formatNumber } from '../../rules/formatNumber';
import { space } from '../../theme';
import { useContactSearch } from '../directory/useContactSearch';
import { useSearchText } from '../directory/useSearchText';

const unbroken = number => number.replaceAll(' ', '\u00A0');

const ContactRow = ({ item: { id, name, phones }, selectedId, onOpen }) => {
  const numbers = phones.map(phone => formatNumber(phone.number));
  return (
    <ListRow
      aria-label={spokenName(name, ...numbers)}
      leading={<Portrait name={name} />}
      title={name}
      subtitle={numbers.map(unbroken).join(' · ')}
      selected={id === selectedId}
      onPress={() => onOpen(id)}
    />
  );
};

export const ContactList = ({ selectedId, onOpen, onAdd, onExchange }) => {
  const { t } = useTranslation();
  const { text, query, onChangeText } = useSearchText();
  const { search } = useContactSearch();
  const found = useMemo(() => search(query), [search, query]);
  return (
    <>
      <View style={styles.tools}>
        <SearchField
          placeholder={t('contacts.searchHint')}
          value={text}
          onChangeText={onChangeText}
          style={styles.search}
        />
        <IconButton
          icon="more-vertical"
          label={t('contacts.exchange')}
          onPress={onExchange}
        />
      </View>
      <AddButton label={t('contacts.add')} onPress={onAdd} />
      <RowList
        underAddButton
        items={found}
        subject={query}
        Row={ContactRow}
        rowProps={{ selectedId, onOpen }}
        empty={
          <EmptyState
            icon="search"
            title={t('contacts.noMatch')}
            hint={t('contacts.noMatchHint')}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.near,
    marginBottom: space.tight
  },
  search: { flex: 1, marginRight: space.near }
});
