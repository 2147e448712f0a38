import keyBy from 'lodash/keyBy';
import { createStore } from 'zustand';

import { sessionHook } from '../context';

/** Unsent text as `{ id, recipientIds, text }`, by the id of its thread. */
export const createDrafts = ({ rows, onFailure }) =>
  createStore((set, get) => ({
    drafts: {},

    load: () =>
      rows.load().then(stored => {
        set({ drafts: { ...keyBy(stored, 'id'), ...get().drafts } });
      }, onFailure),

    write: ({ id, recipientIds }, text) => {
      const { [id]: _, ...others } = get().drafts;
      const draft = text !== '' && { id, recipientIds, text };
      set({ drafts: draft ? { ...others, [id]: draft } : others });
      (draft ? rows.put(draft) : rows.remove(id)).catch(onFailure);
    },

    /** Adds a line after whatever is typed already. */
    append: (thread, text) => {
      const typed = get().drafts[thread.id]?.text.trimEnd();
      get().write(thread, typed ? `${typed}\n${text}` : text);
    }
  }));

export const useDrafts = sessionHook('drafts');
