import { openLine } from './line.js';
import { formatSip, parseSip, responseTo } from '../../../dev/pbx/sipText.js';

const ACCOUNT = {
  transport: 'ws',
  host: '127.0.0.1',
  port: 1,
  path: '/ws',
  domain: '127.0.0.1',
  username: '2040',
  secret: 'anor',
  displayName: 'Aziz',
  deviceId: 'device'
};

const PLEASE_REGISTER = [
  'NOTIFY sip:2040@127.0.0.1 SIP/2.0',
  'Via: SIP/2.0/WS 127.0.0.1;branch=z9hG4bK1',
  'From: <sip:2040@127.0.0.1>;tag=1',
  'To: <sip:2040@127.0.0.1>',
  'Call-ID: 1',
  'CSeq: 1 NOTIFY',
  'Event: jarang-register',
  '\r\n'
].join('\r\n');

const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

/** A line on sockets in memory, with the second of everything that it does. */
const startLine = async settings => {
  const world = {
    network: 'up',
    status: 200,
    grant: 375,
    isInCall: false,
    ...settings,
    socketsAt: [],
    registersAt: []
  };

  const openSocket = () => {
    world.socketsAt.push(Date.now() / 1000);
    const soon = (handler, event) =>
      Promise.resolve().then(() => socket[handler]?.(event));
    const socket = {
      close: jest.fn(),
      send: text => {
        const request = parseSip(text);
        const isRegister = request.method === 'REGISTER';
        if (isRegister) world.registersAt.push(Date.now() / 1000);
        if (world.network !== 'up' || !request.method) return;
        const status = isRegister ? world.status : 405;
        const response = responseTo(request, status, 'So', [
          ['Expires', world.grant]
        ]);
        soon('onmessage', { data: formatSip(response) });
      }
    };
    world.socket = socket;
    if (world.network === 'up') soon('onopen');
    if (world.network === 'refusing') soon('onclose');
    return socket;
  };

  world.line = openLine({
    account: ACCOUNT,
    platform: { openSocket },
    isInCall: () => world.isInCall,
    emit: (event, status) => Object.assign(world, status)
  });
  await pass(0);
  return world;
};

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test.each([
  [375, [0, 300, 600]],
  [3600, [0, 300, 600]],
  [300, [0, 240, 480]]
])('refreshes a grant of %i s in time', async (grant, seconds) => {
  const world = await startLine({ grant });
  await pass(601);
  expect(world).toMatchObject({ registersAt: seconds, socketsAt: [0] });
});

test('tries at once after a loss, then after 5, 15 and 60 s, and starts over', async () => {
  const world = await startLine();
  world.network = 'refusing';
  world.socket.onclose();
  await pass(139);
  expect(world).toMatchObject({ state: 'offline', reason: 'pbx_unreachable' });
  world.network = 'up';
  await pass(1);
  expect(world.state).toBe('registered');

  world.network = 'refusing';
  world.socket.onclose();
  await pass(5);
  expect(world.socketsAt).toEqual([0, 0, 5, 20, 80, 140, 140, 145]);
});

test.each([
  [true, 10],
  [false, 45]
])(
  'notices a half-open socket (in a call: %s) within %i s',
  async (isInCall, seconds) => {
    const world = await startLine({ isInCall });
    world.network = 'silent';
    await pass(seconds);
    expect(world.state).not.toBe('registered');
  }
);

test('when audio stops, gives up a silent socket within a second, and no other', async () => {
  const world = await startLine({ isInCall: true });
  world.line.suspect();
  await pass(1);
  world.network = 'silent';
  world.line.suspect();
  world.network = 'up';
  await pass(1);
  expect(world).toMatchObject({ state: 'registered', socketsAt: [0, 1.5] });
});

test('frequent checks do not put off noticing silence', async () => {
  const world = await startLine();
  world.network = 'silent';
  for (let second = 0; second < 11; second += 1) {
    world.line.check();
    await pass(1);
  }
  expect(world.state).not.toBe('registered');
});

test.each(['refusing', 'silent'])(
  'in a call, is back within a second of a %s network',
  async network => {
    const world = await startLine({ isInCall: true });
    world.network = network;
    await pass(20);
    world.network = 'up';
    await pass(1);
    expect(world.state).toBe('registered');
  }
);

test('leaves Registered when a short grant runs out unrefreshed', async () => {
  const world = await startLine({ grant: 10 });
  world.network = 'silent';
  await pass(10);
  expect(world.state).toBe('connecting');
});

test('tries a rejected secret every 5 minutes, whatever the network does', async () => {
  const world = await startLine({ status: 403 });
  world.line.check({ hasNetworkChanged: true });
  await pass(601);
  expect(world).toMatchObject({
    state: 'failed',
    reason: 'secret_rejected',
    registersAt: [0, 300, 600]
  });
});

test.each([
  [100, { registersAt: [0], socketsAt: [0] }],
  [310, { registersAt: [0, 310], socketsAt: [0] }],
  [900, { registersAt: [0, 900], socketsAt: [0, 900] }]
])('catches up by the clock after %i s asleep', async (seconds, expected) => {
  const world = await startLine();
  jest.setSystemTime(seconds * 1000);
  world.line.check();
  await pass(0);
  expect(world).toMatchObject({ ...expected, state: 'registered' });
});

test('wakes on a new socket, unless a call is using the old one', async () => {
  const world = await startLine();
  for (const keepsSocket of [true, false]) {
    await pass(1);
    world.line.wake({ keepsSocket });
  }
  await pass(0);
  expect(world).toMatchObject({ registersAt: [0, 1, 2], socketsAt: [0, 2] });
});

test.each([
  ['registered', 200, [0, 1]],
  ['offline', 408, [0, 1]],
  ['failed', 403, [0]]
])(
  'when %s, is asked to register, and does unless its secret is wrong',
  async (state, status, registersAt) => {
    const world = await startLine({ status });
    await pass(1);
    world.socket.onmessage({ data: PLEASE_REGISTER });
    await pass(1);
    expect(world).toMatchObject({ state, registersAt, socketsAt: [0] });
  }
);

test('does not register again on request once it is leaving', async () => {
  const world = await startLine();
  const closing = world.line.close();
  world.socket.onmessage({ data: PLEASE_REGISTER });
  await Promise.all([closing, pass(1)]);
  expect(world).toMatchObject({ state: 'offline', registersAt: [0, 0] });
});

test('closes a socket that opens after it was given up', async () => {
  const { socket } = await startLine({ network: 'silent' });
  await pass(6);
  socket.close.mockClear();
  socket.onopen();
  expect(socket.close).toHaveBeenCalled();
});

test('closes on a dead network, and then stays quiet', async () => {
  const world = await startLine();
  world.network = 'silent';
  await Promise.all([world.line.close(), pass(10)]);
  expect(world).toMatchObject({ state: 'offline', socketsAt: [0] });
  expect(jest.getTimerCount()).toBe(0);
});
