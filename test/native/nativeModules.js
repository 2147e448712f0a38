import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import {
  hasNativeEvent,
  NATIVE_MODULES,
  nativeMethodsOf
} from '../support/librarySource.js';

const INHERITED = ['addListener', 'removeListeners', 'getConstants'];

/**
 * Stands in for a native module, under its library's real JavaScript. It has
 * only the methods and events that the installed source has on this platform.
 * Call it before the library loads.
 */
export const standInFor = name => {
  const library = NATIVE_MODULES[name];
  const methods = nativeMethodsOf(library, Platform.OS);
  NativeModules[name] = Object.fromEntries(
    [...INHERITED, ...methods].map(key => [key, jest.fn()])
  );
  return {
    ...NativeModules[name],
    emit: (event, payload) => {
      if (!hasNativeEvent(library, Platform.OS, event)) {
        throw new Error(`${library} never sends ${event} on ${Platform.OS}`);
      }
      DeviceEventEmitter.emit(event, payload);
    }
  };
};
