import { map } from 'lodash';

import { keptJson, startOnKeptDatabase } from '../support/earlierData.js';

const { passwords, codes, revokedToken } = keptJson('logins.json');
const { token } = keptJson('device.json').secrets;

let server;

const get = async path => (await server.request(`GET ${path}`, { token })).body;
const logIn = (username, password = passwords[username]) =>
  server.logIn({ username, password });

beforeAll(async () => {
  server = await startOnKeptDatabase();
});

afterAll(() => server?.close());

test('a kept password signs in, and the SIP secret unseals', async () => {
  expect((await logIn('dilnoza')).body).toMatchObject({
    displayName: 'Dilnoza Karimova',
    sip: { username: '2045', secret: 'secret-2045' }
  });
});

test('a kept token and a printed code still work', async () => {
  expect(await get('/account')).toMatchObject({ username: 'aziz' });

  const password = 'behi-oʻrik-shaftoli';
  const body = { username: 'sardor', code: codes.sardor, password };
  await server.request('POST /auth/password', { body });
  expect((await logIn('sardor', password)).status).toBe(200);
});

test('a disabled account and a revoked device stay shut out', async () => {
  expect((await logIn('ulugbek')).body.error.code).toBe('account_disabled');
  const reply = await server.request('GET /account', { token: revokedToken });
  expect(reply.body.error.code).toBe('device_revoked');
});

test('the directory is whole', async () => {
  const { employees } = await get('/directory');
  expect(map(employees, 'extension').sort()).toEqual([
    '2040',
    '2042',
    '2045',
    '2101',
    '2900'
  ]);
  expect(employees.find(one => one.extension === '2042')).toMatchObject({
    fullName: 'Ольга Петрова',
    department: 'Yuridik boʻlim',
    position: 'Maslahatchi',
    phones: ['+998710002042'],
    email: '2042@ministry.example'
  });
});

test('messages keep their order, marks, categories and origin', async () => {
  const { categories } = await get('/categories');
  expect(map(categories, 'name')).toEqual(['Inbox', 'Sent', 'Муҳим']);
  const [inbox, sent, important] = map(categories, 'id');

  const { threads } = await get('/messages/threads');
  const [group, olga, dilnoza] = await Promise.all(
    threads.map(({ id }) => get(`/messages/threads/${id}`))
  );
  expect(group.messages).toMatchObject([
    { body: 'Договор подписан', read: false, categoryId: inbox }
  ]);
  expect(dilnoza.messages).toMatchObject([
    { body: 'Hisobot tayyor', read: true, categoryId: important },
    { body: 'Rahmat, koʻrib chiqaman 👍', categoryId: sent }
  ]);
  const [{ id, senderId }] = dilnoza.messages;
  expect(olga.messages).toMatchObject([
    { body: 'Hisobot tayyor', forwardedFromId: id, originalSenderId: senderId }
  ]);
});

test('templates are kept', async () => {
  expect((await get('/templates')).templates).toMatchObject([
    { title: 'Majlis', body: 'Majlis soat 10:00 da boshlanadi' }
  ]);
});
