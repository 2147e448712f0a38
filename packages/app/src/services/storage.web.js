import { createStore, del, get, keys, set } from 'idb-keyval';
import once from 'lodash/once';

import { isAccountKey } from './accountStorage';

// AsyncStorage is localStorage here, which a large directory overflows.
const store = createStore('jarang-data', 'values');

// Otherwise a browser that is short of room may drop contacts and recordings.
// Firefox asks the user, so this waits until there is an account to keep.
const askToKeep = once(() =>
  navigator.storage?.persist?.().catch(console.warn)
);

export const storage = {
  getItem: async key => (await get(key, store)) ?? null,
  setItem: (key, text) => {
    if (isAccountKey(key)) askToKeep();
    return set(key, text, store);
  },
  removeItem: key => del(key, store),
  getAllKeys: () => keys(store)
};
