import { Layered } from '../components/Panes';
import { InCallScreen, IncomingCallScreen } from '../screens';
import { useCalls } from '../store/calls';

/** Shows the call over whatever the user was doing. */
export const CallLayer = ({ children }) => {
  const call = useCalls(state => state.calls.at(-1));
  const CallScreen =
    call?.state === 'incoming' ? IncomingCallScreen : InCallScreen;
  return (
    <Layered cover={call && <CallScreen call={call} />}>{children}</Layered>
  );
};
