import keyBy from 'lodash/keyBy';
import { createStore } from 'zustand';

import { sessionHook } from '../storeHooks';

/** Unsent text as `{ id, recipientIds, text }`, by the id of its thread. */
export const createDrafts = ({ rows, onFailure }) =>
  createStore((set, get) => {
    const show = ({ id, recipientIds }, text) => {
      const { [id]: _, ...others } = get().drafts;
      const draft = { id, recipientIds, text };
      set({ drafts: text ? { ...others, [id]: draft } : others });
    };

    const store = ({ id }) => {
      const draft = get().drafts[id];
      (draft ? rows.put(draft) : rows.remove(id)).catch(onFailure);
    };

    return {
      drafts: {},

      load: () =>
        rows.load().then(stored => {
          set({ drafts: { ...keyBy(stored, 'id'), ...get().drafts } });
        }, onFailure),

      write: (thread, text) => {
        show(thread, text);
        store(thread);
      },

      /** Adds a line after whatever is typed already. */
      append: (thread, text) => {
        const typed = get().drafts[thread.id]?.text.trimEnd();
        get().write(thread, typed ? `${typed}\n${text}` : text);
      },

      /** Empties the draft at once, but keeps it stored until `take` resolves. */
      handOver: (thread, take) => {
        const draft = get().drafts[thread.id];
        if (!draft) return;
        show(thread, '');
        take().then(
          () => store(thread),
          error => {
            get().append(thread, draft.text);
            onFailure(error);
          }
        );
      }
    };
  });

export const useDrafts = sessionHook('drafts');
