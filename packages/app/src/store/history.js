import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { sessionHook } from '../storeHooks';

/** CallRecords, newest first. */
export const createHistory = ({ list, onFailure }) =>
  createStore(
    subscribeWithSelector((set, get) => {
      let lastChange = null;
      const change = (stored, onError = onFailure) => {
        const show = records => set({ records, status: 'ready' });
        lastChange = stored.then(show, onError);
        return lastChange;
      };

      return {
        records: [],
        status: 'loading',
        load: () => change(list.load(), () => set({ status: 'failed' })),
        save: record => change(list.put(record)),
        remove: id => change(list.remove(id)),
        clear: () => change(list.clear()),
        linkRecording: async (id, recordingId) => {
          // The call may have ended only a moment ago.
          await lastChange;
          const record = get().records.find(row => row.id === id);
          if (record) await get().save({ ...record, recordingId });
        }
      };
    })
  );

export const useHistory = sessionHook('history');
