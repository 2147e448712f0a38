import { RECORDING_RATE } from '@jarang/shared/wav.js';

/** Averaging takes out most of the pitches that the lower rate cannot hold. */
const thin = (samples, output, start, step) => {
  const width = Math.round(step);
  for (let index = 0; index < output.length; index++) {
    const from = (start + index * step) | 0;
    const to = from + width < samples.length ? from + width : samples.length;
    let sum = 0;
    for (let at = from; at < to; at++) sum += samples[at];
    output[index] = sum / (to - from);
  }
};

const stretch = (samples, output, start, step, lastSample) => {
  for (let index = 0; index < output.length; index++) {
    const position = start + index * step;
    const at = position | 0;
    const before = at === 0 ? lastSample : samples[at - 1];
    output[index] = before + (samples[at] - before) * (position - at);
  }
};

/** Turns one stream's chunks, at any rates, into the recording's rate. */
export const createResampler = () => {
  let start = 0;
  let lastSample = 0;
  return (samples, sampleRate) => {
    const step = sampleRate / RECORDING_RATE;
    const output = new Int16Array(Math.ceil((samples.length - start) / step));
    (step < 1 ? stretch : thin)(samples, output, start, step, lastSample);
    start += output.length * step - samples.length;
    lastSample = samples[samples.length - 1];
    return output;
  };
};
