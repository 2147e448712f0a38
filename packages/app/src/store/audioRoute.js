import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { sessionHook } from '../storeHooks';

/** Where a call can be heard. Only the device's reports change the state. */
export const createAudioRoute = ({ select }) =>
  createStore(
    subscribeWithSelector(() => ({
      // Each is { id, kind, name }, of the kind earpiece, speaker, bluetooth,
      // wired or device. `name` is null where the system tells none.
      routes: [],
      currentId: null,
      select
    }))
  );

export const useAudioRoute = sessionHook('audioRoute');
