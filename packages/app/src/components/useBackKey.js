import { useEffect } from 'react';

import { useIsConcealed } from './Layers';
import { onBackKey } from './backKey';

/** Calls `onBack` on Android's back button, or Escape in a browser. */
export const useBackKey = onBack => {
  const isConcealed = useIsConcealed();
  useEffect(() => {
    if (onBack && !isConcealed) return onBackKey(onBack);
  }, [onBack, isConcealed]);
};
