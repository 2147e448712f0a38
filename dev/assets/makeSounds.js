// Writes the app's ringtone and call tones: node dev/assets/makeSounds.js
import { writeFileSync } from 'node:fs';

import { synthesizeWav } from './synthesizeWav.js';

const sine = (hertz, time) => Math.sin(2 * Math.PI * hertz * time);
const sum = values => values.reduce((total, value) => total + value, 0);

/** Bursts of the 425 Hz that Uzbekistan's exchanges use, eased at both ends. */
const beeps = (starts, length) => time =>
  sum(
    starts.map(start => {
      const edge = Math.min(time - start, start + length - time);
      return Math.max(0, Math.min(1, edge / 0.01)) * 0.25 * sine(425, time);
    })
  );

const bell = (hertz, age) =>
  age < 0
    ? 0
    : Math.min(1, age / 0.004) *
      Math.exp(-5 * age) *
      (0.32 * sine(hertz, age) + 0.08 * sine(hertz * 3, age));

const MELODY = [784, 988, 1175, 988, 0, 784, 988, 1568];
const ringtone = time =>
  sum(MELODY.map((hertz, beat) => bell(hertz, time - beat * 0.16)));

// Nine bits a sample are as clean as a phone line, and they compress well.
const coarsened = levelAt => time => Math.round(levelAt(time) * 256) / 256;

const SOUNDS = {
  ringtone: synthesizeWav(11_025, 2.8, coarsened(ringtone)),
  ringback: synthesizeWav(8000, 4.5, beeps([0.3], 1)),
  waiting: synthesizeWav(8000, 4, beeps([0, 0.35], 0.15)),
  ended: synthesizeWav(8000, 1.1, beeps([0, 0.4, 0.8], 0.22))
};

for (const [name, file] of Object.entries(SOUNDS)) {
  const path = `../../packages/app/assets/sounds/${name}.wav`;
  writeFileSync(new URL(path, import.meta.url), file);
}
