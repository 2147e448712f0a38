import chunk from 'lodash/chunk';

const HEAD = 'directory/head';
const CHUNKS = 'directory/chunks/';
// With every field at its longest, a chunk stays under Android's 2 MB.
const ROWS_PER_CHUNK = 500;

/**
 * The offline copy of the directory. A head names the chunks and the cursor that
 * belong together. Changed chunks are written under new numbers and the head
 * last, so a save that is cut off leaves the previous copy whole.
 */
export const openDirectoryCache = storage => {
  let chunks = [];

  const allRows = () => [].concat(...chunks.map(({ rows }) => rows));

  const removeUnused = async () => {
    const used = new Set(chunks.map(({ number }) => CHUNKS + number));
    const unused = (await storage.keys(CHUNKS)).filter(key => !used.has(key));
    await Promise.all(unused.map(storage.remove));
  };

  /** Splits into chunks that stay as they are, and rows to write again. */
  const takeOut = changes => {
    const kept = [];
    const loose = [];
    for (const old of chunks) {
      const rows = old.rows.filter(row => !changes.has(row.id));
      if (rows.length === ROWS_PER_CHUNK) kept.push(old);
      else loose.push(...rows);
    }
    return { kept, loose };
  };

  const writeChunks = async ({ changes, full }) => {
    const { kept, loose } = full ? { kept: [], loose: [] } : takeOut(changes);
    changes.forEach(row => row && loose.push(row));
    // A head that could not be read may name the numbers about to be used.
    if (chunks.length === 0) await storage.remove(HEAD);
    let number = Math.max(0, ...chunks.map(old => old.number));
    for (const rows of chunk(loose, ROWS_PER_CHUNK)) {
      await storage.set(CHUNKS + ++number, rows);
      kept.push({ number, rows });
    }
    return kept;
  };

  return {
    /** Gives `{ employees, cursor, updatedAt }`, or null without a whole copy. */
    load: async () => {
      const head = await storage.get(HEAD);
      if (!head) return null;
      const read = [];
      // One at a time, so that each is parsed in a task of its own.
      for (const number of head.chunks) {
        const rows = await storage.get(CHUNKS + number);
        if (!rows) return null;
        read.push({ number, rows });
      }
      chunks = read;
      const { cursor, updatedAt } = head;
      return { employees: allRows(), cursor, updatedAt };
    },

    /**
     * `changes` maps an id to its employee, or to null for a deletion. Gives all
     * the employees, or null if they are as before.
     */
    save: async ({ changes, full, cursor, updatedAt }) => {
      const isChanged = full || changes.size > 0;
      const next = isChanged ? await writeChunks({ changes, full }) : chunks;
      const numbers = next.map(({ number }) => number);
      await storage.set(HEAD, { cursor, updatedAt, chunks: numbers });
      if (!isChanged) return null;
      chunks = next;
      // What cannot be removed now goes with the next change.
      await removeUnused().catch(() => {});
      return allRows();
    }
  };
};
