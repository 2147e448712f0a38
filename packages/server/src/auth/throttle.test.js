import {
  httpClient,
  spawnServer,
  startTestServer
} from '../../../../test/support/server.js';

let server, second;
beforeAll(async () => {
  server = await startTestServer({ TRUST_PROXY: 'loopback' });
  second = await spawnServer(server.settings);
});
afterAll(async () => {
  await second.stop();
  await server.close();
});

test.each([
  ['passwords', 'POST /auth/login', { password: 'wrong' }],
  [
    'codes',
    'POST /auth/password',
    { code: '00000000', password: 'long enough' }
  ]
])(
  'wrong %s are slowed within ten tries, across processes',
  async (_, route, guess) => {
    const { username, extension } = await server.addUser();
    const replies = [];
    for (let round = 0; round < 5; round++) {
      replies.push(
        await server.request(route, { body: { ...guess, username } }),
        await httpClient(second.url)(route, {
          body: { ...guess, username: extension }
        })
      );
    }
    expect(replies.map(reply => reply.status)).toEqual([
      ...Array(8).fill(401),
      429,
      429
    ]);
    expect(Number(replies.at(-1).headers.get('retry-after'))).toBeGreaterThan(
      0
    );
  }
);

test('a burst of guesses is counted too, and shuts out neither the office nor the owner', async () => {
  const [victim, neighbour] = [await server.addUser(), await server.addUser()];
  const replies = await Promise.all(
    Array.from({ length: 20 }, () =>
      server.logIn({ ...victim, password: 'wrong' })
    )
  );
  expect(replies.filter(reply => reply.status === 401)).toHaveLength(8);
  expect((await server.logIn(victim)).status).toBe(429);

  expect((await server.logIn(neighbour)).status).toBe(200);
  const fromHome = await server.request('POST /auth/login', {
    body: victim,
    headers: { 'X-Forwarded-For': '192.0.2.7' }
  });
  expect(fromHome.status).toBe(200);
});
