import { afterPressing, onScreen, scene } from './scenes';
import { Navigation } from '../src/Navigation';

export default { title: 'Screens/PIN', component: Navigation };

const setPin = ({ runtime }) => runtime.lock.getState().setPin('1234');

const locked = failures =>
  scene(async world => {
    await setPin(world);
    world.runtime.lock.setState({ isLocked: true, ...failures?.() });
  });

export const Setup = scene(({ runtime }) =>
  runtime.access.setState({ isFirstRun: true })
);
export const Confirming = afterPressing(
  Setup,
  /^1$/,
  /^2$/,
  /^3$/,
  /^4$/,
  'pin.continue'
);
export const Locked = locked();
export const Waiting = locked(() => ({
  lockUntil: new Date(Date.now() + 30_000).toISOString()
}));
export const LastTries = locked(() => ({ failedPinCount: 8 }));
export const Change = onScreen('PinChange', setPin);
