import { sql } from 'drizzle-orm';

import { startTestServer } from '../../../../test/support/server.js';
import { connectSocket, nextEvent } from '../../../../test/support/socket.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const codeOf = async reply => (await reply).body.error?.code;
const tokenFault = token => codeOf(server.request('GET /templates', { token }));

test('disabling closes sockets, refuses the token and sign-in, and can be undone', async () => {
  const user = await server.addSignedInUser();
  const closed = nextEvent(
    await connectSocket(server.url, user.token),
    'disconnect'
  );
  const { stdout } = await server.admin(['disable', user.username]);

  expect(stdout).toContain('Change the SIP secret');
  expect(await closed).toBe('io server disconnect');
  expect(await tokenFault(user.token)).toBe('invalid_token');
  expect(await codeOf(server.logIn(user))).toBe('account_disabled');
  await expect(server.addUser({ username: user.username })).rejects.toThrow(
    'enable it'
  );

  await server.admin(['enable', user.username]);
  expect((await server.logIn(user)).status).toBe(200);
});

test('an account is not enabled on an extension that has passed on, though it is its username', async () => {
  await server.addUser({ username: '2040', extension: '2040' });
  await server.admin(['disable', '2040']);
  await server.addUser({ username: 'successor', extension: '2040' });

  expect(await server.admin(['enable', '2040'])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('now belongs to successor')
  });
});

test('a revoked device is told so for ever, and the other device goes on', async () => {
  const user = await server.addSignedInUser({
    device: { id: 'lost', name: 'Pixel' }
  });
  const kept = await server.logIn({ ...user, device: { id: 'desk' } });
  await server.admin(['revoke', user.username, 'lost']);
  await server.services.db.execute(
    sql`update devices set expires_at = now() - interval '1 year' where id = 'lost'`
  );

  expect(await tokenFault(user.token)).toBe('device_revoked');
  expect(await codeOf(server.logIn(user))).toBe('device_revoked');
  expect(await codeOf(server.logIn({ ...user, device: { id: 'new' } }))).toBe(
    'wrong_credentials'
  );
  expect(await tokenFault(kept.body.token)).toBeUndefined();
  expect((await server.admin(['devices', user.username])).stdout).toMatch(
    /lost +Pixel .* revoked/
  );
});

test('removing wipes every device and frees the name and extension', async () => {
  const user = await server.addSignedInUser({ device: { id: 'phone' } });
  await server.admin(['remove', user.username]);
  expect(await tokenFault(user.token)).toBe('device_revoked');
  expect(await codeOf(server.logIn(user))).toBe('device_revoked');

  const { username, extension } = user;
  const successor = await server.addUser({ username, extension });
  expect((await server.logIn(successor)).body.id).toBe(successor.id);
});

test('an unknown account or device is named in one line', async () => {
  const user = await server.addUser();
  expect(await server.admin(['disable', 'nobody'])).toMatchObject({
    code: 1,
    stderr: 'There is no account named "nobody".\n'
  });
  expect(
    (await server.admin(['revoke', user.username, 'typo'])).stderr
  ).toContain('no device "typo"');
  expect((await server.logIn(user)).status).toBe(200);
});
