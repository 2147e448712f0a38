import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { sessionHook } from '../storeHooks';

/** The Account, less its password, which only the secure store holds. */
export const createAccount = saved =>
  createStore(
    subscribeWithSelector(() => ({
      ...saved,
      registrationState: 'connecting',
      registrationReason: null,
      isServerConnected: false
    }))
  );

export const useAccount = sessionHook('account');
