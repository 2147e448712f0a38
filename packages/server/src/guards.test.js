import { INBOX_ID } from '@jarang/shared/messages.js';
import mapValues from 'lodash/mapValues.js';
import { randomUUID } from 'node:crypto';

import { createLogger } from './logger.js';
import { startTestServer } from '../../../test/support/server.js';
import { connectSocket, nextEvent } from '../../../test/support/socket.js';

const GATEWAY_SECRET = 'a-secret-for-the-gateway';
const ID = randomUUID();
const MESSAGE = { id: ID, recipientIds: [ID], body: 'Salom' };
const TEMPLATE = { title: 'Title', body: 'Body' };
const READ = { threadId: ID, upTo: 1 };

// Each with a well-formed input, which the tests then spoil.
const OPEN_ROUTES = {
  'POST /auth/login': { username: 'someone', password: 'password' },
  'POST /auth/code': { username: 'someone' },
  'POST /auth/password': {
    username: 'someone',
    code: '1',
    password: 'password'
  }
};
const GUARDED_ROUTES = {
  'POST /auth/logout': null,
  'GET /account': null,
  'GET /directory': null,
  'GET /messages': null,
  'GET /messages/threads': null,
  'GET /messages/threads/:id': null,
  'POST /messages': MESSAGE,
  'POST /messages/read': READ,
  'PUT /messages/:id': { categoryId: INBOX_ID },
  'GET /templates': null,
  'POST /templates': TEMPLATE,
  'PUT /templates/:id': TEMPLATE,
  'DELETE /templates/:id': null,
  'GET /categories': null,
  'POST /categories': { name: 'Name' },
  'PUT /categories/:id': { name: 'Name' },
  'DELETE /categories/:id': null,
  'POST /push/register': { token: 'token' },
  'POST /push/calls': { event: 'missed', callId: 'call', extension: '2040' }
};
const ROUTES = { ...OPEN_ROUTES, ...GUARDED_ROUTES };
const EVENTS = {
  'message:send': MESSAGE,
  'message:read': READ,
  'message:catch-up': null,
  'presence:set': { state: 'dnd' },
  'presence:follow': { ids: [ID] },
  'push:listen': null,
  'push:settle': { id: ID }
};

const BAD_VALUES = [null, true, { $gt: '' }, [[]], 'nul\0', 'x'.repeat(5000)];

const spoilt = input => [
  {},
  [],
  ...Object.keys(input).flatMap(name =>
    BAD_VALUES.map(value => ({ ...input, [name]: value }))
  )
];

const taking = table => Object.entries(table).filter(([, input]) => input);

let server, owner, stranger;
let log = '';

beforeAll(async () => {
  const write = line => (log += line);
  const logger = createLogger('debug', { write });
  server = await startTestServer({ GATEWAY_SECRET }, { logger });
  owner = await server.addSignedInUser();
  stranger = await server.addSignedInUser();
});
afterAll(() => server.close());

const expectRefusal = async (route, request, status) => {
  const reply = await server.request(route.replace(':id', request.id ?? ID), {
    token: route.endsWith('/push/calls') ? GATEWAY_SECRET : stranger.token,
    ...request
  });
  expect({ request, status: reply.status, ...reply.body }).toMatchObject({
    request,
    status,
    error: { code: expect.any(String), message: expect.any(String) }
  });
};

test.each(Object.keys(GUARDED_ROUTES))('%s needs a token', async route => {
  await expectRefusal(route, { token: null }, 401);
  await expectRefusal(route, { token: 'made-up' }, 401);
});

test.each(taking(ROUTES))(
  '%s refuses bad and oversized bodies',
  async (route, input) => {
    for (const body of [...spoilt(input), '{"cut', 'null', undefined]) {
      await expectRefusal(route, { body }, 400);
    }
    await expectRefusal(
      route,
      { body: { ...input, pad: 'x'.repeat(70_000) } },
      413
    );
  }
);

test.each(Object.keys(ROUTES).filter(route => route.includes(':id')))(
  '%s refuses a malformed id',
  async route => {
    for (const id of ['1', '%00', '%E0%A4%A']) {
      await expectRefusal(route, { id, body: ROUTES[route] ?? undefined }, 400);
    }
  }
);

test("another user's ids lead nowhere", async () => {
  const { token } = owner;
  const make = async (path, body) =>
    (await server.request(`POST ${path}`, { token, body })).body;
  const recipientIds = [(await server.addUser()).id];
  const made = {
    messages: await make('/messages', {
      ...MESSAGE,
      id: randomUUID(),
      recipientIds
    }),
    templates: await make('/templates', TEMPLATE),
    categories: await make('/categories', { name: 'Private' })
  };

  for (const route of Object.keys(ROUTES).filter(it =>
    /^(PUT|DELETE)/.test(it)
  )) {
    const { id } = made[route.split('/')[1]];
    await expectRefusal(route, { id, body: ROUTES[route] ?? undefined }, 404);
  }
  const forward = {
    ...MESSAGE,
    recipientIds,
    forwardedFromId: made.messages.id
  };
  await expectRefusal('POST /messages', { body: forward }, 404);
  await expectRefusal('POST /push/calls', { token }, 401);
  const thread = `GET /messages/threads/${made.messages.threadId}`;
  expect((await server.request(thread, stranger)).body.messages).toEqual([]);
});

test.each([undefined, 'made-up', { $ne: null }])(
  'a socket with the token %j is refused',
  token =>
    expect(connectSocket(server.url, token)).rejects.toMatchObject({
      status: 401
    })
);

test.each(taking(EVENTS))(
  '%s refuses bad and oversized input',
  async (event, input) => {
    const socket = await connectSocket(server.url, stranger.token);
    socket.emit(event);
    for (const bad of [...spoilt(input), null, 'text', Buffer.from('bytes')]) {
      const reply = await socket.emitWithAck(event, bad);
      expect({ bad, ...reply }).toMatchObject({ bad, status: 400 });
    }
    const padded = { ...input, pad: 'x'.repeat(70_000) };
    expect(await socket.emitWithAck(event, padded)).toMatchObject({
      status: 413,
      error: { code: 'too_large' }
    });
    socket.emit(
      event,
      mapValues(input, () => 'x'.repeat(2_000_000))
    );
    await nextEvent(socket, 'disconnect');
  }
);

test('the table names every event, and any other is refused', async () => {
  expect(server.services.events.names().sort()).toEqual(
    Object.keys(EVENTS).sort()
  );
  const socket = await connectSocket(server.url, stranger.token);
  const reply = await socket.emitWithAck('message:sned', MESSAGE);
  socket.close();
  expect(reply).toMatchObject({ status: 404 });
});

test('no secret reaches the log, even from a failed query or the wrong field', async () => {
  await server.logIn({
    username: owner.password.slice(0, 32),
    password: owner.password
  });
  await server.services.db.$client.query(
    'alter table devices add check (push_token is null)'
  );
  const body = { token: 'a-push-token' };
  await expectRefusal('POST /push/register', { body }, 500);

  expect(log).toMatch(/wrong password[^]*request failed/);
  for (const secret of [
    owner.password.slice(0, 32),
    owner.token,
    owner.sipSecret,
    body.token
  ]) {
    expect(log).not.toContain(secret);
  }
});

test('replies carry a content security policy and are not cached', async () => {
  const { headers } = await server.request('GET /health');
  expect(headers.get('content-security-policy')).toContain(
    "default-src 'self'"
  );
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('cache-control')).toBe('no-store');
});
