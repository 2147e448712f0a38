import { randomUUID } from 'node:crypto';

import { createApi } from '@jarang/app/src/services/api.js';
import { createRealtime } from '@jarang/app/src/services/realtime.js';
import { createPushChannel } from '@jarang/push';
import { contactNameOf } from '@jarang/shared/push.js';

import { createScriptedPushChannel } from '../../dev/scripted/pushChannel.js';
import { startTestServer } from '../support/server.js';

const GATEWAY_SECRET = 'a-secret-for-the-gateway';

let server;
beforeAll(async () => {
  server = await startTestServer({ GATEWAY_SECRET });
});
afterAll(() => server.close());

const openReal = async () => {
  const user = await server.addSignedInUser({ device: { id: randomUUID() } });
  const link = { baseUrl: server.url, getToken: async () => user.token };
  const channel = createPushChannel();
  return {
    ...channel,
    // Resolves once the server has taken the registration.
    register: () =>
      new Promise(resolve => {
        const realtime = createRealtime(link);
        const leave = () => [stop, realtime.close].forEach(step => step());
        const request = async (...args) => {
          const reply = await realtime.request(...args);
          if (reply.isRegistered) resolve(leave);
          return reply;
        };
        const post = (...args) =>
          createApi(link)
            .post(...args)
            .then(() => resolve(leave));
        const stop = channel.register({
          token: 'token',
          api: { post },
          realtime: { ...realtime, request }
        });
        realtime.connect();
      }),
    pushCall: ({ callId, state, remoteNumber }) =>
      server.request('POST /push/calls', {
        token: GATEWAY_SECRET,
        body: {
          callId,
          event: state,
          from: remoteNumber,
          extension: user.extension,
          device: contactNameOf(user.device.id)
        }
      }),
    pushMessage: async id =>
      server.request('POST /messages', {
        token: (await server.addSignedInUser()).token,
        body: { id, recipientIds: [user.id], body: 'Salom' }
      })
  };
};

const next = subscribe => new Promise(resolve => subscribe(resolve));

describe.each([
  ['real', openReal],
  ['scripted', createScriptedPushChannel]
])('the %s push channel', (_, open) => {
  test('tells of a call, of its end and of a message', async () => {
    const channel = await open();
    const leave = await channel.register();
    const call = { callId: 'first', remoteNumber: '2045' };

    const [ringing] = await Promise.all([
      next(channel.onCall),
      channel.pushCall({ ...call, state: 'ringing' })
    ]);
    expect(ringing).toMatchObject({
      ...call,
      state: 'ringing',
      remoteName: null,
      ageMs: expect.any(Number)
    });
    const [missed] = await Promise.all([
      next(channel.onCall),
      channel.pushCall({ ...call, state: 'missed' })
    ]);
    expect(missed).toMatchObject({
      id: ringing.id,
      startedAt: ringing.startedAt,
      state: 'missed'
    });

    const id = randomUUID();
    const [message] = await Promise.all([
      next(channel.onMessage),
      channel.pushMessage(id)
    ]);
    expect(message).toEqual({ id });
    leave();
  });

  test('keeps a call for an absent phone until it is settled', async () => {
    const channel = await open();
    (await channel.register())();
    for (const callId of ['first', 'second']) {
      await channel.pushCall({ callId, state: 'missed', remoteNumber: '2045' });
    }

    for (const callId of ['first', 'second']) {
      const [call, leave] = await Promise.all([
        next(channel.onCall),
        channel.register()
      ]);
      expect(call.callId).toBe(callId);
      await call.settle();
      leave();
    }
  });
});
