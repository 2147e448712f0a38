import { RECORDING_RATE, wavHeader } from '@jarang/shared/wav.js';
import { clear, createStore, del, promisifyRequest, set } from 'idb-keyval';

// A browser's own files keep nothing until they are closed, so a recording is
// stored in pieces, each under [path, the sample count at its end].
const store = createStore('jarang-recordings', 'pieces');

const MINUTE = 60 * RECORDING_RATE;
const minuteOf = end => Math.ceil(end / MINUTE);

const piecesOf = path => IDBKeyRange.bound([path, 0], [path, Infinity]);

const read = ask => store('readonly', pieces => promisifyRequest(ask(pieces)));

const sampleCount = async path => {
  const last = await read(all => all.openKeyCursor(piecesOf(path), 'prev'));
  return last?.key[1] ?? 0;
};

/** Opening a recording takes time for each piece, so a minute becomes one. */
const joinMinute = async (path, end) => {
  const start = (minuteOf(end) - 1) * MINUTE;
  const minute = IDBKeyRange.bound([path, start], [path, end], true);
  const pieces = await read(all => all.getAll(minute));
  // A copy, because the files that hold these pieces are about to go.
  const joined = new Blob([await new Blob(pieces).arrayBuffer()]);
  await store('readwrite', all => {
    all.delete(minute);
    all.put(joined, [path, end]);
    return promisifyRequest(all.transaction);
  });
};

export const recordingFiles = {
  pathFor: id => `${id}.wav`,

  freeBytes: async () => {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },

  append: async (path, samples) => {
    const start = await sampleCount(path);
    const end = start + samples.length;
    // A Blob stays on the disk when it is read back.
    await set([path, end], new Blob([samples]), store);
    if (start > 0 && minuteOf(end) > minuteOf(start)) {
      await joinMinute(path, start);
    }
  },

  sampleCount,

  open: async path => {
    const header = wavHeader(RECORDING_RATE, await sampleCount(path));
    const pieces = await read(all => all.getAll(piecesOf(path)));
    const file = new Blob([header, ...pieces], { type: 'audio/wav' });
    const uri = URL.createObjectURL(file);
    return { uri, close: () => URL.revokeObjectURL(uri) };
  },

  remove: path => del(piecesOf(path), store),

  eraseAll: () => clear(store)
};
