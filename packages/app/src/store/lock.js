import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { runtimeHook } from '../context';

export const createLock = () =>
  createStore(
    subscribeWithSelector(() => ({ isLocked: false, pinEnabled: false }))
  );

export const useLock = runtimeHook('lock');
