import { expect } from '@playwright/test';
import { existsSync, readFileSync } from 'node:fs';

import { WAV_HEADER_BYTES } from '@jarang/shared/wav.js';

import { expectToHear } from '../../support/chromium.js';
import { secondsOfTone } from '../../support/tones.js';

export const SAMPLE_RATE = 8000;

/** The samples so far of a WAV file that a phone is still writing. */
export const samplesIn = file => {
  const bytes = existsSync(file) ? readFileSync(file) : Buffer.alloc(0);
  const samples = [];
  for (let at = WAV_HEADER_BYTES; at + 1 < bytes.length; at += 2) {
    samples.push(bytes.readInt16LE(at) / 32768);
  }
  return samples;
};

/** From now on, whatever the phone has heard before. */
export const expectPhoneToHear = (phone, hertz) => {
  let from = phone.heard().length;
  const heardSince = () => {
    const samples = phone.heard();
    // A phone may begin its file again when a call changes.
    if (samples.length < from) from = 0;
    return { samples: samples.slice(from), sampleRate: SAMPLE_RATE };
  };
  return expect
    .poll(() => secondsOfTone(heardSince(), hertz), {
      message: `seconds of ${hertz} Hz at ${phone.extension}`
    })
    .toBeGreaterThan(0.4);
};

export const expectAudioBothWays = ({ page, hertz }, phone) =>
  Promise.all([
    expectToHear(page, phone.hertz),
    expectPhoneToHear(phone, hertz)
  ]);
