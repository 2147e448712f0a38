import { registerRootComponent } from 'expo';
import { useEffect } from 'react';

import { App } from './App';
import { createRuntime } from './src/runtime';
import { createDeviceAdapters } from './src/services/device';
import { windowLife } from './src/services/windowLife';

/** Starts the app on this device's adapters and those that the caller adds. */
export const launch = adapters => {
  const runtime = createRuntime({ ...createDeviceAdapters(), ...adapters });
  runtime.start();
  const Root = () => {
    useEffect(() => windowLife.track(), []);
    return <App runtime={runtime} />;
  };
  registerRootComponent(Root);
};
