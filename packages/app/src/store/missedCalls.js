import union from 'lodash/union';
import PQueue from 'p-queue';
import { createStore } from 'zustand';

import { sessionHook } from '../storeHooks';

const KEY = 'unseenMissedCalls';

/** The ids of the missed calls' History rows that the user has yet to see. */
export const createMissedCalls = ({ storage, onSeen }) =>
  createStore((set, get) => {
    const turns = new PQueue({ concurrency: 1 });
    // History has the calls, so a full disk costs only their count.
    const inTurn = step => turns.add(step).catch(console.warn);
    const keep = ids => {
      set({ ids });
      return storage.set(KEY, ids);
    };

    return {
      ids: [],
      load: () =>
        inTurn(async () => set({ ids: (await storage.get(KEY)) ?? [] })),
      add: id => inTurn(() => keep(union(get().ids, [id]))),
      markSeen: () =>
        inTurn(() => {
          for (const id of get().ids) onSeen(id);
          return keep([]);
        })
    };
  });

export const useMissedCalls = sessionHook('missedCalls');
