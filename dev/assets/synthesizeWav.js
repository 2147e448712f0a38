import { WAV_HEADER_BYTES, wavHeader } from '@jarang/shared/wav.js';

/** A whole file of `levelAt(second)`, which gives -1 to 1. */
export const synthesizeWav = (sampleRate, seconds, levelAt) => {
  const samples = Int16Array.from(
    { length: Math.round(sampleRate * seconds) },
    (_, index) => levelAt(index / sampleRate) * 32767
  );
  const file = new Uint8Array(WAV_HEADER_BYTES + samples.byteLength);
  file.set(wavHeader(sampleRate, samples.length));
  file.set(new Uint8Array(samples.buffer), WAV_HEADER_BYTES);
  return file;
};
