import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DirectoryList } from './directory/DirectoryList';
import { DirectoryTools } from './directory/DirectoryTools';
import { EmployeeDetails } from './directory/EmployeeDetails';
import { NobodyFound } from './directory/NobodyFound';
import { useSearchText } from './directory/useSearchText';
import { SearchField } from '../components/Fields';
import { EmptyState } from '../components/Notices';
import { SplitPanes } from '../components/Panes';
import { NO_FILTERS } from '../rules/directoryFilters';
import { useDirectory } from '../store/directory';
import { useIsWide } from '../theme';

export const DirectoryScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isEmpty = useDirectory(state => state.employees.length === 0);
  const { text, query, onChangeText } = useSearchText();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [selectedId, select] = useState(null);

  const open = useCallback(
    id => {
      Keyboard.dismiss();
      if (isWide) select(id);
      else navigation.navigate('Employee', { id });
    },
    [isWide, navigation]
  );

  if (isEmpty) return <NobodyFound />;
  return (
    <SplitPanes
      list={
        <>
          <SearchField
            placeholder={t('directory.searchHint')}
            value={text}
            onChangeText={onChangeText}
          />
          <DirectoryTools filters={filters} onFilter={setFilters} />
          <DirectoryList
            query={query}
            filters={filters}
            selectedId={isWide ? selectedId : null}
            onFilter={setFilters}
            onOpen={open}
          />
        </>
      }
      detail={
        selectedId ? (
          <EmployeeDetails id={selectedId} />
        ) : (
          <EmptyState icon="user" title={t('directory.choose')} />
        )
      }
    />
  );
};
