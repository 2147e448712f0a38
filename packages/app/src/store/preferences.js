import { createStore } from 'zustand';
import {
  createJSONStorage,
  persist,
  subscribeWithSelector
} from 'zustand/middleware';

import { defaultLanguage } from '../rules/language';
import { runtimeHook } from '../storeHooks';

const PERSONAL_CHOICES = {
  notifyCalls: true,
  notifyMessages: true,
  doNotDisturb: false
};

/** Settings, less the PIN. Language and theme outlast a sign-out. */
export const createPreferences = ({ storage, locales }) =>
  createStore(
    subscribeWithSelector(
      persist(
        set => ({
          language: defaultLanguage(locales),
          theme: 'system',
          ...PERSONAL_CHOICES,
          resetPersonalChoices: () => set(PERSONAL_CHOICES),
          choose: choices => set(choices)
        }),
        {
          name: 'preferences',
          version: 1,
          storage: createJSONStorage(() => storage),
          // A second browser tab must not touch the storage.
          skipHydration: true
        }
      )
    )
  );

export const usePreferences = runtimeHook('preferences');
