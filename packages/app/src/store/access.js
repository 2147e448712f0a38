import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { runtimeHook } from '../context';

/** Who may use the app now. */
export const createAccess = () =>
  createStore(
    subscribeWithSelector(() => ({
      // starting, openElsewhere, broken, signedOut or signedIn
      phase: 'starting',
      session: null
    }))
  );

export const useAccess = runtimeHook('access');
