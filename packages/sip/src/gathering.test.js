import { enoughCandidates } from './gathering.js';

const waitAfter = async (kinds, hasIceServers) => {
  const connection = new EventTarget();
  const waited = enoughCandidates(connection, hasIceServers).then(Date.now);
  for (const kind of kinds) {
    const candidate = kind && {
      candidate: `candidate:1 1 udp 1 127.0.0.1 9 typ ${kind}`
    };
    connection.dispatchEvent(
      Object.assign(new Event('icecandidate'), { candidate })
    );
  }
  await jest.runAllTimersAsync();
  return waited;
};

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('gives a silent STUN server half a second', async () => {
  expect(await waitAfter(['host'], true)).toBe(500);
});

test('does not wait once gathering is complete', async () => {
  expect(await waitAfter(['host', 'srflx', null], true)).toBe(0);
});

test('with no servers, sends just after its own addresses', async () => {
  expect(await waitAfter(['host', 'host'], false)).toBe(5);
});
