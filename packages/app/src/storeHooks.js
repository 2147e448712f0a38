import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);
export const SessionContext = createContext(null);

export const useRuntime = () => useContext(RuntimeContext);
export const useSession = () => useContext(SessionContext);

/** Makes the selector hook for a store that lives as long as the app. */
export const runtimeHook = name => selector =>
  useStore(useRuntime()[name], selector);

/** Makes the selector hook for a store that lives while signed in. */
export const sessionHook = name => selector =>
  useStore(useSession()[name], selector);
