import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { json } from 'node:stream/consumers';
import WebSocket from 'ws';

import { spawnServer, startTestServer } from '../../../test/support/server.js';

let office;
beforeAll(async () => {
  office = await startTestServer();
});
afterAll(() => office.close());

test('a request under way is answered, however often the signal comes', async () => {
  const { username, password } = await office.addUser();
  const server = await spawnServer(office.settings);
  const request = http.request(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' }
  });
  await once(request, 'continue');

  server.stop('SIGINT');
  await server.waitFor(/"stopping"/);
  server.stop('SIGINT');
  request.end(JSON.stringify({ username, password }));

  const [response] = await once(request, 'response');
  expect(await json(response)).toMatchObject({ username });
  expect(await server.ended).toMatchObject({ code: 0, stderr: '' });
});

test('neither a silent connection nor a phone out of reach holds up the stop', async () => {
  const server = await spawnServer(office.settings);
  const silent = net.connect(server.port, '127.0.0.1').on('error', () => {});
  await once(silent, 'connect');
  const phone = new WebSocket(
    `${server.url}/socket.io/?EIO=4&transport=websocket`
  );
  await once(phone, 'message');
  phone.pause();

  expect(await server.stop()).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('"stopped"')
  });
  phone.terminate();
  silent.destroy();
});
