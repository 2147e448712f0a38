import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/Controls';
import { SearchField } from '../../components/Fields';
import { EmptyState } from '../../components/Notices';
import { Portrait } from '../../components/Portraits';
import { ListRow } from '../../components/Rows';
import { formatNumber } from '../../rules/formatNumber';
import { space } from '../../theme';
import { PagedList } from '../directory/PagedList';
import { useContactSearch } from '../directory/useContactSearch';
import { useSearchText } from '../directory/useSearchText';

const ContactRow = ({ item: { id, name, phones }, selectedId, onOpen }) => {
  const numbers = phones.map(phone => formatNumber(phone.number));
  return (
    <ListRow
      aria-label={[name, ...numbers].join(', ')}
      leading={<Portrait name={name} />}
      title={name}
      subtitle={numbers.join(' · ')}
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
          icon="user-plus"
          color="accent"
          label={t('contacts.add')}
          onPress={onAdd}
        />
        <IconButton
          icon="more-vertical"
          label={t('contacts.exchange')}
          onPress={onExchange}
        />
      </View>
      <PagedList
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
