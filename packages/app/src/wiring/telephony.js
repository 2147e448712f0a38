import { createAudioRoute } from '../store/audioRoute';
import { createBattery } from '../store/battery';

const hasAudio = ({ calls }) => calls.some(call => call.state !== 'incoming');

export const wireTelephony = (session, { adapters }) => {
  const { callAudio, callEngine, foreground } = adapters;
  const audioRoute = createAudioRoute(callAudio);
  const battery = createBattery(adapters.battery);

  session.onClose(
    callAudio.on('routes', routes => audioRoute.setState(routes)),
    audioRoute.subscribe(
      state => state.currentId,
      id => callEngine.setAudioOutput?.(id)
    ),
    session.calls.subscribe(hasAudio, isOn =>
      isOn ? callAudio.start() : callAudio.stop()
    ),
    foreground.subscribe(isActive => isActive && battery.getState().check()),
    callAudio.stop
  );
  battery.getState().check();

  return { audioRoute, battery };
};
