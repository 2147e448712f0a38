import { useState } from 'react';

import { useDirectory } from '../../store/directory';
import { useNotices } from '../../store/notices';

/** A refresh that the user asked for, and so waits for and hears the end of. */
export const useManualRefresh = () => {
  const refresh = useDirectory(state => state.refresh);
  const show = useNotices(state => state.show);
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = async () => {
    setRefreshing(true);
    const failure = await refresh();
    setRefreshing(false);
    if (failure) show('directory.refreshFailed');
  };
  return { refreshing, onRefresh };
};
