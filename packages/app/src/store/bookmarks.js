import PQueue from 'p-queue';
import { createStore } from 'zustand';

import { sessionHook } from '../storeHooks';

const KEY = 'bookmarks';

/** Bookmarks, oldest first. One outlasts its employee, who may come back. */
export const createBookmarks = ({ storage, onFailure }) =>
  createStore(set => {
    const turns = new PQueue({ concurrency: 1 });
    const read = async () => (await storage.get(KEY)) ?? [];
    const showAfter = step =>
      turns.add(step).then(bookmarks => set({ bookmarks }), onFailure);

    return {
      bookmarks: [],
      load: () => showAfter(read),
      toggle: employeeId =>
        showAfter(async () => {
          const stored = await read();
          const next = stored.filter(mark => mark.employeeId !== employeeId);
          if (next.length === stored.length) {
            next.push({ employeeId, createdAt: new Date().toISOString() });
          }
          await storage.set(KEY, next);
          return next;
        })
    };
  });

export const useBookmarks = sessionHook('bookmarks');
