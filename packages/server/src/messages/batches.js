import { Refusal } from '@jarang/shared/errors.js';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { isDatabaseDown } from '../db/faults.js';

const MAX_COPIES = 500;

// An id that comes twice waits for the next batch, which finds it stored.
const takeBatch = waiting => {
  const ids = new Set();
  let copies = 0;
  for (const { draft } of waiting) {
    copies += draft.recipientIds.length + 1;
    if (copies > MAX_COPIES || ids.has(draft.id)) break;
    ids.add(draft.id);
  }
  return waiting.splice(0, ids.size);
};

/**
 * Commits together the drafts that arrive during the commit before, so a lone
 * message waits for nothing and a crowd shares each write to disk.
 * `onStored(outcomes)` hears of each batch, in order, after its commit.
 */
export const createBatches = ({ storeDrafts, onStored }) => {
  const waiting = [];
  let working = null;
  let isClosed = false;

  const settle = (batch, outcomes) => {
    for (const { draft, socketId, resolve } of batch) {
      const outcome = outcomes.get(draft.id);
      if (outcome) outcome.socketId = socketId;
      resolve(outcome);
    }
    onStored([...outcomes.values()]);
  };

  const commit = async batch => {
    try {
      const outcomes = await storeDrafts(batch.map(job => job.draft));
      // The next batch leaves first, so the database works while we deliver.
      setImmediate(settle, batch, outcomes);
    } catch (error) {
      if (isDatabaseDown(error)) {
        // Those behind fail too, or they would overtake their senders' retries.
        for (const job of [...batch, ...waiting.splice(0)]) job.reject(error);
      } else if (batch.length === 1) {
        batch[0].reject(error);
      } else {
        for (const job of batch) await commit([job]);
      }
    }
  };

  const work = async () => {
    await nextTurn();
    while (waiting.length > 0) await commit(takeBatch(waiting));
    working = null;
  };

  return {
    /** Resolves to the draft's outcome, or to nothing if it was left out. */
    add: (draft, socketId) =>
      new Promise((resolve, reject) => {
        if (isClosed) {
          throw new Refusal('unavailable', 'The server is stopping.', {
            status: 503
          });
        }
        waiting.push({ draft, socketId, resolve, reject });
        working ??= work();
      }),

    close: async () => {
      isClosed = true;
      await working;
      // The last batch is answered in the next turn.
      await nextTurn();
    }
  };
};
