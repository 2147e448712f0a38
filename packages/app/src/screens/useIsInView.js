import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useIsConcealed } from '../components/Layers';
import { useRuntime } from '../storeHooks';

/** False behind another screen, a call or the lock, and in the background. */
export const useIsInView = () => {
  const { subscribe, isActive } = useRuntime().adapters.foreground;
  const isInForeground = useSyncExternalStore(subscribe, isActive);
  const isFocused = useIsFocused();
  return !useIsConcealed() && isFocused && isInForeground;
};
