import { RECORDING_RATE, wavHeader } from '@jarang/shared/wav.js';
import { clear, createStore, del, promisifyRequest, set } from 'idb-keyval';

// A browser's own files keep nothing until they are closed, so a recording is
// stored in pieces, each under [path, the sample count at its end].
const store = createStore('jarang-recordings', 'pieces');

const piecesOf = path => IDBKeyRange.bound([path, 0], [path, Infinity]);

const read = ask => store('readonly', pieces => promisifyRequest(ask(pieces)));

const sampleCount = async path => {
  const last = await read(all => all.openKeyCursor(piecesOf(path), 'prev'));
  return last?.key[1] ?? 0;
};

export const recordingFiles = {
  pathFor: id => `${id}.wav`,

  freeBytes: async () => {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },

  append: async (path, samples) => {
    const end = (await sampleCount(path)) + samples.length;
    // A Blob stays on the disk when it is read back.
    await set([path, end], new Blob([samples]), store);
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
