import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';

import { CallLayer } from './CallLayer';
import { Stack } from './Stack';

export const SignedIn = () => (
  <CallLayer>
    <BottomSheetModalProvider>
      <Stack />
    </BottomSheetModalProvider>
  </CallLayer>
);
