import { useEffect } from 'react';

import { useMissedCalls } from '../../store/missedCalls';
import { useIsInView } from '../useIsInView';

export const useSeeingMissedCalls = () => {
  const isInView = useIsInView();
  const { ids, markSeen } = useMissedCalls();
  useEffect(() => {
    if (isInView && ids.length > 0) markSeen();
  }, [isInView, ids, markSeen]);
};
