import { afterPressing, inSettings, scene } from './scenes';
import { Navigation } from '../src/Navigation';

export default { title: 'Screens/Telephony', component: Navigation };

const inCall = arrange =>
  scene(async world => {
    const { phones, session } = world;
    await session.calls.getState().answer(phones.dilnoza.call('2040'));
    arrange(world.adapters.callAudio);
  });

export const OnSpeaker = inCall(audio => audio.select('speaker'));

export const OnBluetooth = inCall(audio => audio.connect('bluetooth'));

export const ChoosingRoute = afterPressing(
  OnBluetooth,
  'telephony.routes.speaker'
);

export const BatteryRestricted = inSettings('notifications', ({ session }) =>
  session.battery.setState({ isRestricted: true })
);
