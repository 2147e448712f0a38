import { RECORDING_RATE } from '@jarang/shared/wav.js';

import { createMixer } from './mixer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const LEVELS = { local: 100, remote: 2000 };

const openMixer = (sampleRate = 48_000) => {
  const output = [];
  const mixer = createMixer(piece => output.push(piece));
  const send = side => {
    const samples = new Int16Array(sampleRate / 100).fill(LEVELS[side]);
    mixer.add({ side, samples, sampleRate });
  };
  const play = (seconds, sides = ['local', 'remote'], paceMs = 10) => {
    for (let count = 0; count < seconds * 100; count++) {
      jest.advanceTimersByTime(paceMs);
      sides.forEach(send);
    }
  };
  /** The output as `[level, seconds]`, less steps too short to hear. */
  const finish = () => {
    mixer.finish();
    const runs = [];
    for (const level of output.flatMap(piece => [...piece])) {
      if (runs.at(-1)?.[0] !== level) runs.push([level, 0]);
      runs.at(-1)[1] += 1 / RECORDING_RATE;
    }
    return runs
      .map(([level, seconds]) => [level, Number(seconds.toFixed(3))])
      .filter(([, seconds]) => seconds > 0);
  };
  return { mixer, output, play, finish };
};

test.each([8000, 16_000, 44_100, 48_000, 96_000])(
  'audio at %d Hz keeps its length and level',
  sampleRate => {
    const { play, finish } = openMixer(sampleRate);
    play(5);
    expect(finish()).toEqual([[2100, 5]]);
  }
);

test('a gap in one side or both is padded in its place', () => {
  const { play, finish } = openMixer();
  play(1);
  play(2, ['local']);
  play(3, []);
  play(1);
  expect(finish()).toEqual([
    [2100, 1],
    [100, 2],
    [0, 3],
    [2100, 1]
  ]);
});

test('audio that a busy thread delivers late, a side at a time, has no gap', () => {
  const { play, finish } = openMixer();
  play(2);
  jest.advanceTimersByTime(3000);
  play(3, ['local'], 0);
  play(3, ['remote'], 0);
  play(2);
  expect(finish()).toEqual([[2100, 7]]);
});

test('a night asleep does not become a night of silence', () => {
  const { play, finish } = openMixer();
  play(1);
  jest.advanceTimersByTime(8 * 3600 * 1000);
  play(1);
  expect(finish()[1]).toEqual([0, expect.closeTo(30, 1)]);
});

test('no more than a few seconds ever wait in memory', () => {
  const { output, play } = openMixer(8000);
  play(600, ['remote']);
  const written = output.reduce((sum, piece) => sum + piece.length, 0);
  expect(600 - written / RECORDING_RATE).toBeLessThan(2.5);
});

test('two loud voices clip and do not wrap around', () => {
  const { mixer, finish } = openMixer();
  const samples = new Int16Array(160).fill(30_000);
  mixer.add({ side: 'local', samples, sampleRate: 16_000 });
  mixer.add({ side: 'remote', samples, sampleRate: 16_000 });
  expect(finish()).toEqual([[32_767, 0.01]]);
});
