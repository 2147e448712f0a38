import {
  RECORDING_RATE,
  WAV_HEADER_BYTES,
  wavHeader,
  wavSampleCount
} from '@jarang/shared/wav.js';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

const FOLDER = 'recordings';

// Paths are relative, because iOS moves the document folder at each update.
const fileAt = path => new File(Paths.document, path);

const withHandle = (file, step) => {
  const handle = file.open(FileMode.ReadWrite);
  try {
    return step(handle);
  } finally {
    handle.close();
  }
};

const countSamples = handle =>
  handle.size < WAV_HEADER_BYTES
    ? 0
    : wavSampleCount(handle.readBytes(WAV_HEADER_BYTES));

const deleteIfThere = entry => {
  if (entry.exists) entry.delete();
};

/** WAV files that can be played after every `append`. */
export const recordingFiles = {
  pathFor: id => `${FOLDER}/${id}.wav`,

  freeBytes: async () => Paths.availableDiskSpace,

  append: async (path, samples) => {
    const file = fileAt(path);
    if (!file.exists) file.create({ intermediates: true });
    withHandle(file, handle => {
      const count = countSamples(handle);
      handle.offset = WAV_HEADER_BYTES + count * samples.BYTES_PER_ELEMENT;
      handle.writeBytes(new Uint8Array(samples.buffer));
      // Last, so that it never declares samples that a full disk refused.
      handle.offset = 0;
      handle.writeBytes(wavHeader(RECORDING_RATE, count + samples.length));
    });
  },

  sampleCount: async path => {
    const file = fileAt(path);
    return file.exists ? withHandle(file, countSamples) : 0;
  },

  /** Gives a `uri` that can be played until `close` is called. */
  open: async path => ({ uri: fileAt(path).uri, close: () => {} }),

  remove: async path => deleteIfThere(fileAt(path)),

  eraseAll: async () => deleteIfThere(new Directory(Paths.document, FOLDER))
};
