import { createQualityMeter } from './quality.js';

const startMeter = () => {
  const call = { state: 'active', quality: 'good' };
  const inbound = {
    type: 'inbound-rtp',
    codecId: 'codec',
    jitter: 0.004,
    packetsReceived: 0,
    packetsLost: 0
  };
  const report = new Map(
    Object.entries({
      inbound,
      codec: { mimeType: 'audio/PCMA' },
      transport: { type: 'transport', selectedCandidatePairId: 'path' },
      path: { currentRoundTripTime: 0.03 }
    })
  );
  const meter = createQualityMeter({
    getStats: async () => report,
    record: {
      describe: () => call,
      update: fields => Object.assign(call, fields),
      on: () => {}
    }
  });
  meter.start();

  const play = async (seconds, { received = 0, lost = 0 }) => {
    for (let second = 0; second < seconds; second += 1) {
      inbound.packetsReceived += received;
      inbound.packetsLost += lost;
      await jest.advanceTimersByTimeAsync(1000);
    }
    return call.quality;
  };
  return { call, inbound, meter, play };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('judges the last seconds, and sums up the whole call', async () => {
  const { meter, play } = startMeter();
  expect(await play(10, { received: 50 })).toBe('good');
  expect(await play(5, { received: 40, lost: 10 })).toBe('weak');
  expect(await play(5, { received: 50 })).toBe('good');
  expect(await play(5, {})).toBe('silent');
  expect(meter.stats()).toEqual({
    codec: 'PCMA',
    lossPercent: 5,
    jitterMs: 4,
    roundTripMs: 30
  });
});

test.each([{ state: 'held' }, { heldByRemote: true }, { reconnecting: true }])(
  'expects no audio while %j',
  async fields => {
    const { call, play } = startMeter();
    Object.assign(call, fields);
    expect(await play(10, {})).toBe('good');
  }
);

test('keeps its count across a new connection', async () => {
  const { inbound, meter, play } = startMeter();
  await play(5, { received: 40, lost: 10 });
  Object.assign(inbound, { packetsReceived: 0, packetsLost: 0 });
  expect(await play(5, { received: 50 })).toBe('good');
  expect(meter.stats().lossPercent).toBe(10);
});
