import { createStore } from 'zustand';

import { runtimeHook } from '../storeHooks';

/** Where an alert or link leads. It waits here until screens can be shown. */
export const createDestination = () =>
  createStore(set => ({
    route: null,
    open: (name, params) => set({ route: { name, params } }),
    openTab: (screen, params) =>
      set({ route: { name: 'Tabs', params: { screen, params } } }),
    arrive: () => set({ route: null })
  }));

export const useDestination = runtimeHook('destination');
