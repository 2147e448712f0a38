import { createStore, del, get, keys, set } from 'idb-keyval';

// AsyncStorage is localStorage here, which a large directory overflows.
const store = createStore('jarang-data', 'values');

export const storage = {
  getItem: async key => (await get(key, store)) ?? null,
  setItem: (key, text) => set(key, text, store),
  removeItem: key => del(key, store),
  getAllKeys: () => keys(store)
};
