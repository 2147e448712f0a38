/** A disk in memory. A test shrinks it by setting `capacity`, in bytes. */
const createMemoryFiles = () => {
  const sampleCounts = new Map();
  const freeBytes = () =>
    [...sampleCounts.values()].reduce(
      (free, count) => free - count * 2,
      files.capacity
    );
  const files = {
    capacity: 1e9,
    sampleCounts,
    pathFor: id => `${id}.wav`,
    freeBytes: async () => freeBytes(),
    append: async (path, samples) => {
      if (samples.byteLength > freeBytes()) throw new Error('No space left');
      sampleCounts.set(path, (sampleCounts.get(path) ?? 0) + samples.length);
    },
    sampleCount: async path => sampleCounts.get(path) ?? 0,
    open: async path => ({ uri: path, close: () => {} }),
    remove: async path => {
      sampleCounts.delete(path);
    },
    eraseAll: async () => sampleCounts.clear()
  };
  return files;
};

const openSilentPlayer = (uri, onStatus) => {
  const status = { positionSec: 0, isPlaying: false };
  const report = changes => onStatus(Object.assign(status, changes));
  return {
    play: () => report({ isPlaying: true }),
    pause: () => report({ isPlaying: false }),
    seek: async positionSec => report({ positionSec }),
    close: () => {}
  };
};

export const scriptRecordings = ({ adapters }) => {
  adapters.recordingFiles = createMemoryFiles();
  adapters.openPlayer = openSilentPlayer;
};
