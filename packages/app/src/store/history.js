import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { sessionHook } from '../context';

/** CallRecords, newest first. */
export const createHistory = ({ list, onFailure }) =>
  createStore(
    subscribeWithSelector(set => {
      const show = records => set({ records, status: 'ready' });
      return {
        records: [],
        status: 'loading',
        load: () => list.load().then(show, () => set({ status: 'failed' })),
        save: record => list.put(record).then(show, onFailure),
        remove: id => list.remove(id).then(show, onFailure),
        clear: () => list.clear().then(show, onFailure)
      };
    })
  );

export const useHistory = sessionHook('history');
