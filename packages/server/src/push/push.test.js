import { sql } from 'drizzle-orm';

import { startTestServer } from '../../../../test/support/server.js';
import { connectSocket } from '../../../../test/support/socket.js';
import { setDisabled } from '../accounts/lifecycle.js';

const GATEWAY_SECRET = 'a-secret-for-the-gateway';

let server, db;
beforeAll(async () => {
  server = await startTestServer({ GATEWAY_SECRET });
  ({ db } = server.services);
});
afterAll(() => server.close());

const addPhone = async details => {
  const user = await server.addSignedInUser({
    device: { id: 'phone' },
    ...details
  });
  await server.request('POST /push/register', {
    token: user.token,
    body: { token: 'socket' }
  });
  return user;
};

const miss = ({ extension }, callId) =>
  server.request('POST /push/calls', {
    token: GATEWAY_SECRET,
    body: { event: 'missed', callId, extension, from: '2045' }
  });

const callsWaitingFor = async user => {
  const { token } = (await server.logIn(user)).body;
  const socket = await connectSocket(server.url, token);
  const { calls } = await socket.emitWithAck('push:listen', {});
  socket.close();
  return calls.map(call => call.callId);
};

test("a long unused phone hears nothing of the calls to its extension's next holder", async () => {
  const earlier = await addPhone();
  await db.execute(
    sql`update devices set expires_at = now() - interval '1 day'`
  );
  await setDisabled(db, earlier.id, true);
  const next = await addPhone({
    username: 'next',
    extension: earlier.extension
  });
  await miss(next, 'private');
  expect(await callsWaitingFor(next)).toEqual(['private']);

  await setDisabled(db, next.id, true);
  await setDisabled(db, earlier.id, false);
  expect(await callsWaitingFor(earlier)).toEqual([]);
});

test('calls do not pile up for a phone that never comes back', async () => {
  const user = await addPhone();
  for (const callId of ['forgotten', 'kept']) {
    await miss(user, callId);
    await db.execute(
      sql`update pushed_calls set started_at = started_at - interval '50 days'`
    );
  }
  await miss(user, 'new');
  expect(await callsWaitingFor(user)).toEqual(['kept', 'new']);
});
