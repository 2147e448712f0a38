import { expect, test } from './support/fixtures.js';
import {
  connectRawClient,
  OFFER,
  requestText,
  startBystander
} from './support/rawSip.js';

const CALL = { method: 'INVITE', uri: 'sip:2100@127.0.0.1', sdp: OFFER };
// With a number in it, because the gateway itself answers a ping without one.
const PING = { method: 'OPTIONS', uri: CALL.uri };

const registeredClient = async network => {
  const client = await connectRawClient(network);
  expect(await client.askWithSecret({ method: 'REGISTER' })).toBe(200);
  return client;
};

test('the gateway relays to no address but the PBX’s', async ({ network }) => {
  const bystander = await startBystander();
  const client = await registeredClient(network);
  const uri = `sip:2100@${bystander.address}`;
  const own = `<sip:127.0.0.1:${network.ports.apps};transport=ws;lr>`;

  client.send(
    requestText({
      method: 'OPTIONS',
      via: `WSS 127.0.0.1:${network.ports.apps}`,
      headers: [`Via: SIP/2.0/UDP ${bystander.address};branch=z9hG4bK1`]
    }).replace(/^.*/, 'SIP/2.0 200 OK')
  );
  // The PBX answers every OPTIONS itself, so a 200 shows where each one went.
  for (const request of [
    { uri },
    { headers: [`Route: <${uri};lr>`] },
    { uri, to: `<${uri}>;tag=1`, headers: [`Route: ${own}`] },
    { to: `<${uri}>;tag=1`, headers: [`Route: ${own}, <${uri};lr>`] }
  ]) {
    expect(await client.ask({ ...PING, ...request })).toBe(200);
  }
  expect(bystander.received).toEqual([]);
});

test('the gateway ignores SIP from any address but the PBX’s', async ({
  network
}) => {
  const bystander = await startBystander();
  const client = await registeredClient(network);
  const uri = 'sip:2040-raw@127.0.0.1';
  const via = `UDP ${bystander.address}`;
  bystander.send(requestText({ ...CALL, uri, via }), network.ports.gateway);

  // This reply passes the same socket later.
  expect(await client.ask(PING)).toBe(200);
  expect(bystander.received).toEqual([]);
});

test('a client that has not registered reaches neither PBX nor media ports', async ({
  network
}) => {
  const client = await connectRawClient(network);
  expect(await client.ask({ method: 'REGISTER' })).toBe(401);
  expect(await client.ask(CALL)).toBe(403);
  expect(await client.ask({ ...CALL, to: `<${CALL.uri}>;tag=1` })).toBe(403);
  expect(await network.mediaLegs()).toBe(0);
  expect(network.programs.rtpengine.output()).not.toContain("'offer'");
});

test('a registered client cannot pose as someone else', async ({
  network,
  deskPhone
}) => {
  const client = await registeredClient(network);
  expect(await client.ask({ ...CALL, from: '2045' })).toBe(403);

  const headers = ['P-Asserted-Identity: "Minister" <sip:1000@127.0.0.1>'];
  const status = client.askWithSecret({ ...CALL, headers });
  await deskPhone.ringing();
  deskPhone.hangUp();
  expect(await status).toBe(486);
  expect(deskPhone.output()).not.toContain('Minister');
  expect(await network.mediaLegs()).toBe(0);
});

test('ten wrong secrets shut out that extension, and no other', async ({
  network
}) => {
  const client = await connectRawClient(network);
  const register = details =>
    client.askWithSecret({ method: 'REGISTER', ...details });
  for (let guess = 0; guess < 10; guess++) {
    expect(await register({ secret: `guess-${guess}` })).toBe(401);
    expect(await register({ from: '2045' })).toBe(200);
  }
  expect(await register()).toBe(503);
  expect(await register({ from: '2045' })).toBe(200);
});

test.describe('with a PBX that trusts the gateway’s address', () => {
  test.use({ pbxSettings: { TRUSTS_EVERYONE: '1' } });

  test('nobody gets in without a password', async ({ network }) => {
    const client = await connectRawClient(network);
    expect(await client.ask({ method: 'REGISTER' })).toBe(403);
    expect(await client.ask(CALL)).toBe(403);
    await network.programs.gateway.waitFor(/the PBX asked for no password/);
  });
});
