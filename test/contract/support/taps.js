import { expect } from '@playwright/test';

import { secondsOfTone } from '../../support/tones.js';

/** Taps a call, and gives the function that reads one side's audio so far. */
export const tap = async ({ page }, id) => {
  await page.evaluate(id => {
    window.tapped = { local: { samples: [] }, remote: { samples: [] } };
    window.phones[0].engine.tapAudio(id, ({ side, samples, sampleRate }) => {
      // 8 kHz holds every tone here, and is quick to hand over.
      const step = Math.round(sampleRate / 8000);
      const audio = window.tapped[side];
      audio.sampleRate = sampleRate / step;
      for (const sample of samples) {
        audio.count = (audio.count ?? 0) + 1;
        if (audio.count % step === 0) audio.samples.push(sample / 32768);
      }
    });
  }, id);
  return async side =>
    JSON.parse(
      await page.evaluate(side => JSON.stringify(window.tapped[side]), side)
    );
};

export const expectTapped = (read, side, hertz) =>
  expect
    .poll(async () => secondsOfTone(await read(side), hertz))
    .toBeGreaterThan(0.2);
