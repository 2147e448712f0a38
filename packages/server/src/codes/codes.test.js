import { sql } from 'drizzle-orm';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

import { issueCode, privateAddresses } from './queries.js';
import { startMailbox } from '../../../../test/support/mailbox.js';
import { startTestServer } from '../../../../test/support/server.js';

let server, mailbox, smsGateway;
beforeAll(async () => {
  mailbox = await startMailbox();
  smsGateway = http.createServer().listen(0, '127.0.0.1');
  await once(smsGateway, 'listening');
  server = await startTestServer({
    ...mailbox.settings,
    SMS_GATEWAY_URL: `http://jarang:p%40ss@127.0.0.1:${smsGateway.address().port}/send`
  });
});
afterAll(async () => {
  await server.close();
  await mailbox.close();
  smsGateway.close();
});

const askForCode = (username, language) =>
  server.request('POST /auth/code', { body: { username, language } });

const redeem = async ({ username }, code) => {
  const body = { username, code, password: 'yangi parol' };
  return (await server.request('POST /auth/password', { body })).status;
};

test('a mailed code sets a password once, and ends the other tokens', async () => {
  const user = await server.addSignedInUser({ email: 'aziz@ministry.example' });
  const [mail] = await Promise.all([
    mailbox.nextMail(),
    askForCode(user.username)
  ]);
  const [, code] = /code is (\d{8})/.exec(mail.raw);
  const stored = await server.services.db.execute(
    sql`select * from sign_in_codes`
  );
  expect(JSON.stringify(stored.rows)).not.toContain(code);

  expect([await redeem(user, code), await redeem(user, code)]).toEqual([
    204, 401
  ]);
  expect(
    (await server.logIn({ ...user, password: 'yangi parol' })).status
  ).toBe(200);
  const { body } = await server.request('GET /directory', user);
  expect(body.error.code).toBe('invalid_token');
});

test("an SMS goes to the recovery mobile, in the user's language", async () => {
  const user = await server.addUser({
    recoveryMobile: '+998900000001',
    phones: ['+998900000002']
  });
  const [[request, response]] = await Promise.all([
    once(smsGateway, 'request'),
    askForCode(user.extension, 'ru')
  ]);
  expect(request.headers.authorization).toBe(`Basic ${btoa('jarang:p@ss')}`);
  expect(await json(request)).toEqual({
    to: '+998900000001',
    text: expect.stringMatching(/^Ваш код.*\d{8}/)
  });
  response.end();
});

test('the reply is the same whether or not the account exists', async () => {
  const known = await askForCode((await server.addUser()).username);
  const { status, body } = await askForCode('nobody');
  expect(known).toMatchObject({ status, body });
  expect(status).toBe(202);
});

test('an address that two accounts share gets no code', async () => {
  const user = await server.addUser({
    email: 'desk@ministry.example',
    recoveryMobile: '+998900000003'
  });
  await server.addUser({
    email: 'Desk@ministry.example',
    recoveryMobile: '900000003'
  });
  expect(await privateAddresses(server.services.db, user)).toEqual({
    email: null,
    mobile: null
  });
});

test('a code dies after five wrong attempts', async () => {
  const user = await server.addUser();
  const code = await issueCode(server.services, user.id, 'sent');
  for (let tries = 0; tries < 5; tries++) await redeem(user, '1');
  expect(await redeem(user, code)).toBe(401);
});

test('after ten minutes a sent code is dead and a printed one works', async () => {
  const user = await server.addUser();
  const printed = await issueCode(server.services, user.id, 'printed');
  const sent = await issueCode(server.services, user.id, 'sent');
  await server.services.db.execute(
    sql`update sign_in_codes set expires_at = expires_at - interval '10 minutes'`
  );
  expect([await redeem(user, sent), await redeem(user, printed)]).toEqual([
    401, 204
  ]);
});
