import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/shallow';

import { Layered } from '../components/Layers';
import { arrangeCalls } from '../rules/callScreen';
import { InCallScreen, IncomingCallScreen } from '../screens';
import { ReturnBar } from '../screens/calls/ReturnBar';
import { useCalls } from '../store/calls';

/** Shows the call over whatever the user was doing, and a ringing one over that. */
export const CallLayer = ({ children }) => {
  const { incoming, front, other } = useCalls(useShallow(arrangeCalls));
  const isScreenShown = useCalls(state => state.isScreenShown);
  const showScreen = useCalls(state => state.showScreen);

  const ringing = incoming && (
    <IncomingCallScreen call={incoming} current={front} />
  );
  const inCall = front && isScreenShown && (
    <BottomSheetModalProvider>
      <InCallScreen key={front.id} call={front} other={other} />
    </BottomSheetModalProvider>
  );
  return (
    <Layered cover={ringing}>
      <Layered cover={inCall}>
        {front && !isScreenShown && (
          <ReturnBar call={front} onPress={showScreen} />
        )}
        {/* The bar takes the status bar's room, so screens measure anew. */}
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </Layered>
    </Layered>
  );
};
