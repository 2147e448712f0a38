import { createStore } from 'zustand';

import { refusalKeys } from '../rules/refusalKeys';
import { runtimeHook } from '../storeHooks';

/** The one passing message on the screen, as a locale key. */
export const createNotices = () =>
  createStore((set, get) => ({
    notice: null,
    show: (key, values) => set({ notice: { key, values } }),
    showFailure: error => get().show(refusalKeys(error)),
    dismiss: () => set({ notice: null })
  }));

export const useNotices = runtimeHook('notices');
