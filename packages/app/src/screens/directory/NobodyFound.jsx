import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState } from '../../components/Notices';
import { useDirectory } from '../../store/directory';

const reasonFor = ({
  employees,
  status,
  isIndexing,
  isRefreshing,
  updatedAt
}) => {
  if (isIndexing) return 'loading';
  if (employees.length > 0) return 'noMatch';
  if (status === 'loading' || isRefreshing) return 'loading';
  return updatedAt ? 'empty' : 'notLoaded';
};

const ICONS = { noMatch: 'search', empty: 'book-open', notLoaded: 'wifi-off' };

/** Says why a list of employees is empty. `action` may widen a search. */
export const NobodyFound = ({ action }) => {
  const { t } = useTranslation();
  const reason = useDirectory(reasonFor);
  const refresh = useDirectory(state => state.refresh);
  if (reason === 'loading') return <LoadingState />;
  const retry = { label: t('common.retry'), onPress: refresh };
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`directory.${reason}`)}
      hint={t(`directory.${reason}Hint`)}
      action={reason === 'noMatch' ? action : retry}
    />
  );
};
