import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { runtimeHook } from '../storeHooks';

/** Who may use the app now. */
export const createAccess = () =>
  createStore(
    subscribeWithSelector(set => ({
      // starting, openElsewhere, broken, signedOut or signedIn
      phase: 'starting',
      session: null,
      // The account whose data waits here, with the refusal that sealed it.
      sealed: null,
      isFirstRun: false,
      endFirstRun: () => set({ isFirstRun: false })
    }))
  );

export const useAccess = runtimeHook('access');
