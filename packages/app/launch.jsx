import { registerRootComponent } from 'expo';

import { App } from './App';
import { createRuntime } from './src/runtime';
import { createDeviceAdapters } from './src/services/device';

/** Starts the app on this device's adapters and those that the caller adds. */
export const launch = adapters => {
  const runtime = createRuntime({ ...createDeviceAdapters(), ...adapters });
  runtime.start();
  registerRootComponent(() => <App runtime={runtime} />);
};
