import isMatch from 'lodash/isMatch';
import PQueue from 'p-queue';
import { createStore } from 'zustand';

import { sessionHook } from '../storeHooks';

/**
 * The user's `templates` or `categories`, by `name`. The server keeps them, and
 * the device keeps a copy to read offline. Changes reject with a Refusal.
 */
export const createMessageList = ({ name, api, storage, builtIn = [] }) =>
  createStore((set, get) => {
    const turns = new PQueue({ concurrency: 1 });
    const key = `messages/${name}`;
    const inTurn = step => input => turns.add(() => step(input));

    const keep = (items, tag = get().tag) => {
      set({ items, tag });
      return storage.set(key, { items, tag }).catch(console.warn);
    };

    const put = ({ id, ...values }) => api.put(`/${name}/${id}`, values);
    const others = id => get().items.filter(item => item.id !== id);

    return {
      items: builtIn,
      // The server's `listsTag` for this copy, and null before the first.
      tag: null,

      load: inTurn(async () => set({ ...(await storage.get(key)) })),

      refresh: inTurn(async tag => {
        if (tag !== get().tag)
          await keep((await api.get(`/${name}`))[name], tag);
      }),

      /** Takes the new item's id too, so that a second try makes no twin. */
      add: inTurn(async values => {
        const stored = await api.post(`/${name}`, values);
        // A try whose answer was lost may have stored an earlier wording.
        const added = isMatch(stored, values) ? stored : await put(values);
        await keep([...others(added.id), added]);
        return added;
      }),

      change: inTurn(async values => {
        const changed = await put(values);
        const replace = item => (item.id === changed.id ? changed : item);
        await keep(get().items.map(replace));
        return changed;
      }),

      remove: inTurn(async id => {
        await api.delete(`/${name}/${id}`);
        await keep(others(id));
      })
    };
  });

export const useTemplates = sessionHook('templates');
export const useCategories = sessionHook('categories');
