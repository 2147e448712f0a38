import { useCallback, useEffect, useState } from 'react';

import { useAccount } from '../../store/account';

const ROWS_OF_A_SCREEN = 20;

/**
 * Fetches a list's next page with `fetchPage`, which must be stable: when asked
 * through `load`, and by itself while `count` rows may not fill the screen.
 * After a failure it waits for `retry` or a new connection. `status` is idle,
 * loading, failed or offline.
 */
export const useOnDemand = (fetchPage, { hasMore, count }) => {
  const isConnected = useAccount(account => account.isServerConnected);
  const [{ isAsked, hasFailed, round }, setState] = useState({ round: 0 });
  if (hasFailed && !isConnected) setState({ round });
  const isWanted = isAsked || count < ROWS_OF_A_SCREEN;
  const isLoading = isConnected && hasMore && !hasFailed && isWanted;

  useEffect(() => {
    if (!isLoading) return;
    fetchPage().then(
      () => setState({ round: round + 1 }),
      () => setState({ round, hasFailed: true })
    );
  }, [isLoading, round, fetchPage]);

  const load = useCallback(
    () =>
      setState(state => (state.isAsked ? state : { ...state, isAsked: true })),
    []
  );

  let status = isLoading ? 'loading' : 'idle';
  if (hasMore && !isConnected) status = 'offline';
  else if (hasMore && hasFailed) status = 'failed';
  return {
    status,
    hasMore,
    load,
    retry: () => setState({ round, isAsked: true })
  };
};
