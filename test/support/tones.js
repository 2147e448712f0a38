import once from 'lodash/once.js';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { synthesizeWav } from '../../dev/assets/synthesizeWav.js';

const WINDOW_S = 0.05;

const scratchRoot = once(() => {
  const root = mkdtempSync(path.join(os.tmpdir(), 'jarang-'));
  process.on('exit', () => rmSync(root, { recursive: true, force: true }));
  return root;
});

export const scratchFolder = () => mkdtempSync(scratchRoot() + path.sep);

/** Pulsed, because noise suppression takes a steady tone for noise. */
export const writeToneFile = (
  hertz,
  { sampleRate = 48_000, seconds = 2 } = {}
) => {
  const file = path.join(scratchFolder(), `${hertz}.wav`);
  const levelAt = time =>
    time % 0.5 < 0.3 ? 0.5 * Math.sin(2 * Math.PI * hertz * time) : 0;
  writeFileSync(file, synthesizeWav(sampleRate, seconds, levelAt));
  return file;
};

const holdsTone = (window, turnPerSample) => {
  let real = 0;
  let imaginary = 0;
  let energy = 0;
  window.forEach((sample, index) => {
    real += sample * Math.cos(turnPerSample * index);
    imaginary += sample * Math.sin(turnPerSample * index);
    energy += sample ** 2;
  });
  const amplitude = (2 * Math.hypot(real, imaginary)) / window.length;
  const share = amplitude ** 2 / 2 / (energy / window.length);
  return amplitude > 0.005 && share > 0.1;
};

/** For how many seconds `hertz` sounds in samples of -1 to 1. */
export const secondsOfTone = ({ samples, sampleRate }, hertz) => {
  const length = Math.round(sampleRate * WINDOW_S);
  let windows = 0;
  for (let start = 0; start + length <= samples.length; start += length) {
    const window = samples.slice(start, start + length);
    if (holdsTone(window, (2 * Math.PI * hertz) / sampleRate)) windows += 1;
  }
  return windows * WINDOW_S;
};
