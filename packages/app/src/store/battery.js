import { createStore } from 'zustand';

import { sessionHook } from '../storeHooks';

/** Whether the system may cut Jarang's connections off to save power. */
export const createBattery = ({ isRestricted, openSettings }) =>
  createStore(set => ({
    isRestricted: false,
    openSettings,
    check: async () => set({ isRestricted: await isRestricted() })
  }));

export const useBattery = sessionHook('battery');
