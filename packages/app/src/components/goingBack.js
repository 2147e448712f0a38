import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useIsConcealed } from './Layers';

/** Calls `onBack` on Android's back button, or a browser's Back or Escape. */
export const useBackKey = onBack => {
  const isConcealed = useIsConcealed();
  useEffect(() => {
    if (isConcealed) return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listening.remove();
  }, [onBack, isConcealed]);
};

/** For navigators and Modals, which hear a phone's back button by themselves. */
export const useBrowserBack = () => {};
