import { RECORDING_RATE } from '@jarang/shared/wav.js';

import { createResampler } from './resampler';

// Lengths and times are in samples.
const PIECE = RECORDING_RATE;
const JITTER = 0.15 * RECORDING_RATE;
// No call outlasts a longer silence: the device was asleep.
const LONGEST_GAP = 30 * RECORDING_RATE;

/** One side's chunks, which wait here for their place in time. */
const createLane = () => {
  const resample = createResampler();
  const chunks = [];
  let end = 0;

  // Chunks carry no time. Late ones that catch up were only delayed, and those
  // that stay late follow a gap, so each is dated by all that came after it.
  const date = () =>
    chunks.reduceRight((nextStart, chunk) => {
      chunk.start = Math.min(chunk.arrival, nextStart) - chunk.samples.length;
      return chunk.start;
    }, Infinity);

  return {
    add: ({ samples, sampleRate }, arrival) =>
      chunks.push({ samples: resample(samples, sampleRate), arrival }),

    /** Takes out what sounds between two times, as `{ at, samples }`. */
    take: (from, to) => {
      date();
      const placed = [];
      while (chunks.length > 0) {
        const [chunk] = chunks;
        const isAfterGap = chunk.start - end > JITTER;
        const at = Math.max(from, isAfterGap ? chunk.start : end);
        if (at >= to) break;
        const samples = chunk.samples.subarray(0, to - at);
        placed.push({ at: at - from, samples });
        end = at + samples.length;
        chunk.samples = chunk.samples.subarray(samples.length);
        if (chunk.samples.length === 0) chunks.shift();
      }
      return placed;
    }
  };
};

const blend = (placed, length) => {
  const mix = new Int16Array(length);
  for (const { at, samples } of placed) {
    for (let index = 0; index < samples.length; index++) {
      const sum = mix[at + index] + samples[index];
      mix[at + index] = sum > 32767 ? 32767 : sum < -32768 ? -32768 : sum;
    }
  }
  return mix;
};

/**
 * Mixes a call's two sides, and gives `onPiece` about a second at a time. The
 * audio itself drives it, since a phone stops timers in the background.
 */
export const createMixer = onPiece => {
  const lanes = { local: createLane(), remote: createLane() };
  const readClock = () =>
    Math.round((performance.now() * RECORDING_RATE) / 1000);
  let lastReading = readClock();
  let now = 0;
  let lastPieceAt = 0;
  let written = 0;

  const takeUntil = to =>
    Object.values(lanes).flatMap(lane => lane.take(written, to));

  const give = (placed, length) => {
    if (length <= 0) return;
    written += length;
    onPiece(blend(placed, length));
  };

  return {
    add: chunk => {
      const reading = readClock();
      now += Math.min(reading - lastReading, LONGEST_GAP);
      lastReading = reading;
      if (chunk.samples.length > 0) lanes[chunk.side].add(chunk, now);
      if (now - lastPieceAt < PIECE) return;
      // The newest second waits, in case more of it is still on its way.
      const to = lastPieceAt - JITTER;
      lastPieceAt = now;
      give(takeUntil(to), to - written);
    },

    finish: () => {
      const placed = takeUntil(Infinity);
      const ends = placed.map(({ at, samples }) => at + samples.length);
      give(placed, Math.max(0, ...ends));
    }
  };
};
