import union from 'lodash/union';

const MAILBOX = 'messages/mailbox';
const HISTORY = 'messages/history/';
const HISTORIES_KEPT = 100;

/**
 * The mailbox for reading offline: one value with the cursor and the threads,
 * and one for each recent thread's history. The first names the histories that
 * count and is written last, so no history is ever behind the stored cursor.
 */
export const openMailboxCache = storage => {
  const unsaved = new Map();
  const dropped = new Set();
  let historyIds = [];

  const drop = id => {
    unsaved.delete(id);
    dropped.add(id);
  };

  return {
    load: async () => {
      const stored = await storage.get(MAILBOX);
      historyIds = stored?.historyIds ?? [];
      return stored?.mailbox;
    },

    historyOf: async id =>
      historyIds.includes(id)
        ? (unsaved.get(id) ?? storage.get(HISTORY + id).catch(() => null))
        : null,

    dropHistories: () => historyIds.splice(0).forEach(drop),

    /** One call at a time. What a failed one left is written by the next. */
    save: async (mailbox, histories) => {
      for (const [id, history] of Object.entries(histories)) {
        unsaved.set(id, history);
        dropped.delete(id);
      }
      historyIds = union(Object.keys(histories), historyIds);
      historyIds.splice(HISTORIES_KEPT).forEach(drop);

      await Promise.all(
        [...unsaved].map(([id, history]) => storage.set(HISTORY + id, history))
      );
      unsaved.clear();
      await storage.set(MAILBOX, { mailbox, historyIds });
      await Promise.all([...dropped].map(id => storage.remove(HISTORY + id)));
      dropped.clear();
    }
  };
};
