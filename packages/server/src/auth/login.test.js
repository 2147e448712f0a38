import { sql } from 'drizzle-orm';

import { startTestServer } from '../../../../test/support/server.js';
import { connectSocket, nextEvent } from '../../../../test/support/socket.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('an administrator adds an account, which signs in by name or extension', async () => {
  const added = await server.admin(
    [
      'add',
      'Aziz',
      '--name',
      'Aziz Rahimov',
      '--extension',
      '2040',
      '--password-stdin'
    ],
    'uzun parol\r\n'
  );
  expect(added).toMatchObject({ code: 0, stderr: '' });
  await server.admin(['sip-secret', 'aziz'], 'anor\n');

  for (const username of [' AZIZ ', '2040']) {
    const { body } = await server.logIn({ username, password: 'uzun parol' });
    expect(body).toMatchObject({
      token: expect.any(String),
      displayName: 'Aziz Rahimov',
      extension: '2040',
      sip: { username: '2040', secret: 'anor', path: '/ws', iceServers: [] }
    });
  }

  const { stdout } = await server.admin(['list', '--json']);
  expect(JSON.parse(stdout)).toContainEqual(
    expect.objectContaining({ username: 'aziz', disabled: false })
  );
  expect(stdout).not.toMatch(/secret|password|anor/i);
});

test('a taken username or extension is refused in one line', async () => {
  const { username, extension } = await server.addUser();
  const add = (name, number) =>
    server.admin(['add', name, '--name', 'Other', '--extension', number]);
  expect(await add(username, '2900')).toMatchObject({
    code: 1,
    stderr: `The username "${username}" is taken.\n`
  });
  expect((await add('other', extension)).stderr).toBe(
    `Extension ${extension} belongs to ${username}.\n`
  );
});

test('a wrong password and an unknown name get the same 401', async () => {
  const user = await server.addUser();
  const wrong = await server.logIn({ ...user, password: 'wrong' });
  const unknown = await server.logIn({ username: 'nobody', password: 'wrong' });
  expect([wrong.status, unknown.status]).toEqual([401, 401]);
  expect(wrong.body).toEqual(unknown.body);
});

test('a disabled account gets 403, but only with the right password', async () => {
  const user = await server.addUser();
  await server.services.db.execute(
    sql`update accounts set disabled = true where id = ${user.id}`
  );
  expect((await server.logIn(user)).status).toBe(403);
  expect((await server.logIn({ ...user, password: 'wrong' })).status).toBe(401);
});

test('the database holds no password, token or SIP secret as text', async () => {
  const user = await server.addSignedInUser();
  const { rows } = await server.services.db.execute(
    sql`select * from accounts join devices on user_id = accounts.id`
  );
  const stored = JSON.stringify(rows);
  expect(stored).toContain('$argon2id$');
  for (const secret of [user.password, user.token, user.sipSecret]) {
    expect(stored).not.toContain(secret);
  }
});

test('signing out ends the token', async () => {
  const { token } = await server.addSignedInUser();
  const signOut = () => server.request('POST /auth/logout', { token });
  expect((await signOut()).status).toBe(204);
  expect((await signOut()).status).toBe(401);
});

test("a device's new sign-in closes the socket of its old token", async () => {
  const user = await server.addSignedInUser({ device: { id: 'phone' } });
  const old = await connectSocket(server.url, user.token);
  const closed = nextEvent(old, 'disconnect');
  const { token } = (await server.logIn(user)).body;
  const current = await connectSocket(server.url, token);

  expect(await closed).toBe('io server disconnect');
  expect(await current.emitWithAck('presence:set', { state: 'dnd' })).toEqual(
    {}
  );
  current.close();
});

test('a password that is voided while it is being checked gets no token', async () => {
  const user = await server.addUser();
  const { db } = server.services;
  const isWaitedFor = async tx =>
    (
      await tx.execute(
        sql`select from pg_locks where relation = 'throttles'::regclass and not granted`
      )
    ).rowCount > 0;

  // The lock holds the sign-in up after it has read the account.
  const [signingIn] = await db.transaction(async tx => {
    await tx.execute(sql`lock table throttles`);
    const reply = server.logIn(user);
    while (!(await isWaitedFor(tx)));
    await tx.execute(
      sql`update accounts set password_hash = null where id = ${user.id}`
    );
    return [reply];
  });
  expect((await signingIn).body.error?.code).toBe('wrong_credentials');
});
