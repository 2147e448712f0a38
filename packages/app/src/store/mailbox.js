import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';
import PQueue from 'p-queue';
import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import {
  EMPTY_MAILBOX,
  afterChanges,
  afterThreadPage,
  changesFromLive,
  floorOf,
  freshMailbox,
  isNewThread,
  keptMailbox,
  newestThreads
} from '../rules/mailbox';
import {
  keptHistory,
  withChanges,
  withEarlierPage
} from '../rules/threadHistory';
import { sessionHook } from '../storeHooks';

/**
 * The user's threads, and the histories of those that are open. Whatever asks
 * the server takes its turn, so that an older answer never replaces a newer.
 * `events` hears of messages that `arrived` or are now `known`, of the
 * `listsTag`, and that keeping up `stalled`.
 */
export const createMailbox = ({ server, cache, events }) =>
  createStore(
    subscribeWithSelector((set, get) => {
      const turns = new PQueue({ concurrency: 1 });
      const openIds = [];
      const live = [];
      let isBehind = true;
      let isDue = false;

      const show = (changes, histories) =>
        set({
          ...changes,
          histories: pick({ ...get().histories, ...histories }, openIds)
        });

      // The server has it all, so a full disk costs only reading offline.
      const commit = (changes, histories = {}) => {
        show(changes, histories);
        return cache
          .save(keptMailbox(get()), mapValues(histories, keptHistory))
          .catch(console.warn);
      };

      const historyOf = async id => get().histories[id] ?? cache.historyOf(id);

      const fetchEarlier = async id => {
        const history = await historyOf(id);
        if (history && !history.more) return;
        const page = await server.history(id, history?.messages[0]?.order);
        await commit({}, { [id]: withEarlierPage(history, page) });
        events.emit('known', page.messages);
      };

      const fetchForOffline = async ids => {
        const { newestOrder } = get();
        const fetchOnce = async id => {
          // A message that came meanwhile begins a history without its past.
          const oldest = (await historyOf(id))?.messages[0];
          if (!oldest || oldest.order > newestOrder) await fetchEarlier(id);
        };
        for (const id of ids) {
          if (server.isConnected()) await turns.add(() => fetchOnce(id));
        }
      };

      const startAfresh = async () => {
        const page = await server.threads();
        cache.dropHistories();
        set({ histories: mapValues(get().histories, () => null) });
        await commit(freshMailbox(page));
        events.emit('listsTag', page.listsTag);
        const newestIds = newestThreads(get()).map(thread => thread.id);
        // A thread that this misses is fetched when it is opened.
        fetchForOffline([...openIds, ...newestIds]).catch(() => {});
      };

      const takeIn = async changes => {
        const { newestOrder } = get();
        // The last word on each message, and the latest threads first.
        const messages = uniqBy([...changes.messages].reverse(), 'id');
        const update = async ([id, changed]) => {
          const empty = { messages: [], more: !isNewThread(get(), id) };
          const history = (await historyOf(id)) ?? empty;
          return [id, withChanges(history, changed, newestOrder)];
        };
        const histories = await Promise.all(
          Object.entries(groupBy(messages, 'threadId')).map(update)
        );
        const news = messages
          .filter(({ order, read }) => order > newestOrder && !read)
          .sort((a, b) => a.order - b.order);
        const saved = commit(
          afterChanges(get(), changes),
          Object.fromEntries(histories)
        );
        for (const message of news) events.emit('arrived', message);
        await saved;
        events.emit('known', messages);
      };

      const catchUp = async () => {
        const { cursor } = get();
        const changes = cursor && (await server.changesSince(cursor));
        if (!changes) return startAfresh();
        if (changes.cursor !== cursor) await takeIn(changes);
        events.emit('listsTag', changes.listsTag);
      };

      const tellReads = async () => {
        const toldReads = get().reads;
        const reads = Object.entries(toldReads);
        if (reads.length === 0) return;
        await Promise.all(reads.map(read => server.markRead(...read)));
        isBehind = false;
        await catchUp();
        await commit({
          reads: omitBy(get().reads, (upTo, id) => toldReads[id] === upTo)
        });
      };

      const keepUp = async () => {
        const arrivals = [...live];
        const changes = !isBehind && changesFromLive(get(), arrivals);
        isBehind = false;
        if (!changes) await catchUp();
        else if (arrivals.length > 0) await takeIn(changes);
        const taken = live.splice(0, arrivals.length);
        events.emit(
          'known',
          taken.map(arrival => arrival.message)
        );
        // Only now: after a restored backup they would name other messages.
        await tellReads();
      };

      const keepUpSoon = () => {
        if (isDue) return;
        isDue = true;
        turns.add(async () => {
          isDue = false;
          try {
            if (server.isConnected()) await keepUp();
            set({ isStalled: false });
          } catch {
            isBehind = true;
            set({ isStalled: true });
            events.emit('stalled');
          }
        });
      };

      const loaded = turns.add(async () => {
        const stored = await cache.load().catch(console.warn);
        set({ ...stored, isLoaded: true });
      });

      const showStored = async id => {
        await loaded;
        const history = await cache.historyOf(id);
        if (!get().histories[id]) show({}, { [id]: history });
      };

      return {
        ...EMPTY_MAILBOX,
        histories: {},
        isLoaded: false,
        isStalled: false,
        // The thread whose newest message the user is looking at.
        viewedId: null,

        catchUp: () => {
          isBehind = true;
          keepUpSoon();
        },

        receive: (message, step) => {
          live.push({ message, step });
          keepUpSoon();
        },

        loadMoreThreads: categoryId =>
          turns.add(async () => {
            const before = floorOf(get(), categoryId);
            if (before === 0) return;
            const page = await server.threads({ categoryId, before });
            await commit(afterThreadPage(get(), categoryId, page));
          }),

        /** Holds a history in `histories` (null if none is stored) until closed. */
        open: id => {
          openIds.push(id);
          showStored(id);
          return () => {
            openIds.splice(openIds.indexOf(id), 1);
            show();
          };
        },

        loadEarlier: id => turns.add(() => fetchEarlier(id)),

        view: id => {
          set({ viewedId: id });
          return () => {
            if (get().viewedId === id) set({ viewedId: null });
          };
        },

        markRead: (id, upTo) => {
          set({ reads: { ...get().reads, [id]: upTo } });
          turns.add(() => commit());
          keepUpSoon();
        },

        move: (id, categoryId) => server.move(id, categoryId)
      };
    })
  );

export const useMailbox = sessionHook('mailbox');
