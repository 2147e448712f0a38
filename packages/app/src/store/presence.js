import { MAX_FOLLOWED, PRESENCE_EVENTS } from '@jarang/shared/presence.js';
import pick from 'lodash/pick';
import throttle from 'lodash/throttle';
import { createStore } from 'zustand';

import { sessionHook } from '../storeHooks';

// Scrolling changes who is on screen with every frame.
const ASK_EVERY_MS = 250;

/** The states of the colleagues on screen, by id. Empty while we are offline. */
export const createPresence = ({ realtime }) =>
  createStore((set, get) => {
    const viewers = new Map();
    let followed = [];

    const take = states =>
      set({ states: pick({ ...get().states, ...states }, followed) });

    const ask = throttle(
      () => {
        if (!realtime.isConnected()) return;
        followed = [...viewers.keys()].slice(-MAX_FOLLOWED);
        realtime.request(PRESENCE_EVENTS.follow, { ids: followed }).then(
          reply => take(reply.states),
          () => set({ states: {} })
        );
      },
      ASK_EVERY_MS,
      { leading: false }
    );

    return {
      states: {},
      take,
      resume: ask,
      suspend: () => {
        ask.cancel();
        followed = [];
        set({ states: {} });
      },

      /** Gives the function that stops following. */
      follow: id => {
        viewers.set(id, (viewers.get(id) ?? 0) + 1);
        ask();
        return () => {
          if (viewers.get(id) > 1) viewers.set(id, viewers.get(id) - 1);
          else viewers.delete(id);
          if (realtime.isConnected()) ask();
        };
      }
    };
  });

export const usePresence = sessionHook('presence');
