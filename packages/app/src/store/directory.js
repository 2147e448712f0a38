import PQueue from 'p-queue';
import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { buildLookups } from '../rules/directoryLookups';
import { createDirectorySearch } from '../rules/directorySearch';
import { runInSlices } from '../rules/slices';
import { sessionHook } from '../storeHooks';

/**
 * The DirectoryEmployees. `find`, `findByNumber`, `search` and
 * `suggest` are replaced whenever their answers change.
 */
export const createDirectory = ({ cache, fetchChanges, getDialPlan }) =>
  createStore(
    subscribeWithSelector((set, get) => {
      const turns = new PQueue({ concurrency: 1 });
      let cursor;
      let lastRefresh = null;

      const show = async ({ employees, updatedAt }) => {
        set(await runInSlices(buildLookups(employees, getDialPlan())));
        // An earlier copy serves until this one can be searched.
        const listMeanwhile = sorted => {
          if (get().employees.length > 0) return;
          const search = query => (query ? [] : sorted);
          set({ employees, updatedAt, search, isIndexing: true });
        };
        const searches = await createDirectorySearch(employees, listMeanwhile);
        set({ employees, updatedAt, ...searches, isIndexing: false });
      };

      const load = async () => {
        // A copy that cannot be read is fetched again.
        const copy = await cache.load().catch(() => null);
        if (copy) await show(copy);
        cursor = copy?.cursor;
        set({ status: 'ready' });
      };

      const update = async () => {
        const { failure, ...fetched } = await fetchChanges(cursor);
        // Part of a new copy is worth having, but not in place of an old one.
        const wouldShrink = fetched.full && get().employees.length > 0;
        if (failure && (wouldShrink || fetched.cursor === cursor))
          throw failure;

        const updatedAt = failure ? get().updatedAt : new Date().toISOString();
        const employees = await cache.save({ ...fetched, updatedAt });
        cursor = fetched.cursor;
        if (employees) await show({ employees, updatedAt });
        else set({ updatedAt });
        if (failure) throw failure;
      };

      const refresh = async () => {
        set({ isRefreshing: true });
        const failure = await update().then(
          () => null,
          error => error
        );
        set({ isRefreshing: false });
        return failure;
      };

      return {
        status: 'loading',
        employees: [],
        updatedAt: null,
        isRefreshing: false,
        // Everyone is listed, but a search finds nobody yet.
        isIndexing: false,
        find: () => undefined,
        findByNumber: () => undefined,
        search: () => [],
        suggest: () => [],

        load: () => turns.add(load),
        /** Resolves to the reason why it failed, or to null. */
        refresh: () => {
          // One that still waits for its turn will see every change so far.
          if (turns.size === 0) lastRefresh = turns.add(refresh);
          return lastRefresh;
        }
      };
    })
  );

export const useDirectory = sessionHook('directory');
