import { PAGE_SIZES, prepareQueries } from './queries.js';
import { cursorOf, FIRST_CURSOR, readCursor } from './versions.js';

const NEWEST = Number.MAX_SAFE_INTEGER;

const stateAt = ({ version, stamp }, { unreadCounts, listsTag }) => ({
  cursor: cursorOf(version, stamp),
  unreadCounts,
  listsTag
});

/** What a user's devices read of their mailbox. */
export const createPages = db => {
  const queries = prepareQueries(db);

  return {
    catchUp: async (userId, { since }) => {
      const cursor = since || FIRST_CURSOR;
      const [found] = await queries.selectChanges({
        userId,
        ...readCursor(cursor)
      });
      const last = found.last ?? found;
      return {
        messages: found.messages,
        threads: found.threads,
        more: last.version < found.version,
        reset: found.since === 0 && cursor !== FIRST_CURSOR,
        ...stateAt(last, found)
      };
    },

    listThreads: async (userId, { categoryId, before = NEWEST }) => {
      const select = categoryId
        ? queries.selectCategory
        : queries.selectThreads;
      const [found] = await select({ userId, categoryId, before });
      return {
        threads: found.threads.slice(0, PAGE_SIZES.threads),
        more: found.threads.length > PAGE_SIZES.threads,
        ...stateAt(found, found)
      };
    },

    listHistory: async (userId, { threadId, before = NEWEST }) => {
      const rows = await queries.selectHistory({ userId, threadId, before });
      return {
        messages: rows.slice(-PAGE_SIZES.history).map(row => row.message),
        more: rows.length > PAGE_SIZES.history
      };
    },

    findMessage: async (userId, id) =>
      (await queries.selectMessage({ userId, id }))[0]?.message
  };
};
