import { createStore } from 'zustand';

import { sessionHook } from '../storeHooks';

export const createAlertPermission = alerts =>
  createStore(set => {
    const note = answer => set({ answer });
    return {
      // granted, askable or denied
      answer: 'granted',
      check: () => alerts.permission().then(note),
      ask: () => alerts.requestPermission().then(note),
      openSettings: alerts.openSettings
    };
  });

export const useAlertPermission = sessionHook('alertPermission');
