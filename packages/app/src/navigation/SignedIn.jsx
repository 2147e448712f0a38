import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState } from 'react';

import { CallLayer } from './CallLayer';
import { Stack } from './Stack';
import { Layered } from '../components/Layers';
import { PinLockScreen, PinSetupScreen } from '../screens';
import { useAccess } from '../store/access';
import { useLock } from '../store/lock';

/** Once opened, the screens stay mounted behind the lock and keep typed text. */
const PinLayer = ({ children }) => {
  const isLocked = useLock(state => state.isLocked);
  const isFirstRun = useAccess(state => state.isFirstRun);
  const [wasOpened, setOpened] = useState(false);
  const cover = isLocked ? <PinLockScreen /> : isFirstRun && <PinSetupScreen />;
  if (!cover && !wasOpened) setOpened(true);
  return <Layered cover={cover}>{wasOpened && children}</Layered>;
};

export const SignedIn = () => (
  <CallLayer>
    <PinLayer>
      <BottomSheetModalProvider>
        <Stack />
      </BottomSheetModalProvider>
    </PinLayer>
  </CallLayer>
);
