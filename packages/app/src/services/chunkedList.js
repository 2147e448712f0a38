import PQueue from 'p-queue';

const ROWS_PER_CHUNK = 500;

/**
 * Rows with ids, newest first, stored in chunks: a change writes one chunk, and
 * no value nears the 2 MB that Android can read back. Call `load` first; other
 * calls wait for it. Each resolves to all the rows once they are stored.
 */
export const openChunkedList = (storage, name) => {
  const turns = new PQueue({ concurrency: 1 });
  const keyOf = number => `${name}/${number}`;
  let chunks = [];

  const inTurn =
    step =>
    (...args) =>
      turns.add(async () => {
        await step(...args);
        return [].concat(...chunks.map(chunk => chunk.rows));
      });

  const store = async (chunk, rows) => {
    await (rows.length > 0
      ? storage.set(keyOf(chunk.number), rows)
      : storage.remove(keyOf(chunk.number)));
    chunk.rows = rows;
  };

  const holderOf = id =>
    chunks.find(chunk => chunk.rows.some(row => row.id === id));

  const chunkWithRoom = () => {
    if (!chunks[0] || chunks[0].rows.length >= ROWS_PER_CHUNK) {
      chunks.unshift({ number: (chunks[0]?.number ?? 0) + 1, rows: [] });
    }
    return chunks[0];
  };

  const add = async newRows => {
    const waiting = [...newRows];
    while (waiting.length > 0) {
      const chunk = chunkWithRoom();
      const oldest = waiting.splice(chunk.rows.length - ROWS_PER_CHUNK);
      await store(chunk, [...oldest, ...chunk.rows]);
    }
  };

  return {
    load: inTurn(async () => {
      // Until this succeeds every change throws, so none overwrites a chunk.
      chunks = null;
      const numbers = (await storage.keys(keyOf('')))
        .map(key => Number(key.slice(keyOf('').length)))
        .sort((a, b) => b - a);
      const read = [];
      // One at a time, so that a long list does not hold up the line's secret.
      for (const number of numbers) {
        read.push({ number, rows: await storage.get(keyOf(number)) });
      }
      chunks = read;
    }),

    /** Takes rows that are not in the list yet, newest first. */
    add: inTurn(add),

    /** Replaces the row with this id, or adds it. */
    put: inTurn(row => {
      const chunk = holderOf(row.id);
      if (!chunk) return add([row]);
      const replace = old => (old.id === row.id ? row : old);
      return store(chunk, chunk.rows.map(replace));
    }),

    remove: inTurn(id => {
      const chunk = holderOf(id);
      const isKept = row => row.id !== id;
      return chunk && store(chunk, chunk.rows.filter(isKept));
    }),

    clear: inTurn(() => Promise.all(chunks.map(chunk => store(chunk, []))))
  };
};
