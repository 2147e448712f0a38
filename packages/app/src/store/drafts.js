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

    write: draft => {
      const { [draft.id]: _, ...others } = get().drafts;
      const isEmpty = draft.text === '';
      set({ drafts: isEmpty ? others : { ...others, [draft.id]: draft } });
      (isEmpty ? rows.remove(draft.id) : rows.put(draft)).catch(onFailure);
    }
  }));

export const useDrafts = sessionHook('drafts');
