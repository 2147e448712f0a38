import { expect, test } from './support/fixtures.js';
import { expectAudioBothWays } from './support/hearing.js';

const LISTEN_MS = 20_000;

const loseConnection = async (aziz, id, link, how) => {
  link[how]();
  await aziz.expectCall(id, { reconnecting: true });
  link.restore();
  await aziz.expectCall(id, { reconnecting: false, state: 'active' });
};

test('audio is still there 20 s after a cut connection comes back', async ({
  network,
  softphone,
  deskPhone
}) => {
  const aziz = await softphone('2040');
  const id = await aziz.connectTo(deskPhone);
  await expectAudioBothWays(aziz, deskPhone);
  await loseConnection(aziz, id, network.link, 'cut');

  const eventsSoFar = (await aziz.log()).length;
  const end = Date.now() + LISTEN_MS;
  while (Date.now() < end) await expectAudioBothWays(aziz, deskPhone);
  await expectAudioBothWays(aziz, deskPhone);
  const since = (await aziz.log()).slice(eventsSoFar);
  expect(since.filter(event => event.reconnecting)).toEqual([]);

  deskPhone.hangUp();
  await aziz.expectCall(id, { endReason: 'remote' });
});

test('a call that we took outlives a half-open connection, keys included', async ({
  network,
  softphone,
  deskPhone
}) => {
  const aziz = await softphone('2040');
  await aziz.sendKeysAsPhonesDo();
  deskPhone.dial('2040');
  const id = await aziz.pickUp();
  await expectAudioBothWays(aziz, deskPhone);
  await loseConnection(aziz, id, network.link, 'freeze');

  await expectAudioBothWays(aziz, deskPhone);
  await aziz.do('sendDtmf', id, '1123#');
  await expect.poll(deskPhone.keysHeard).toBe('1123#');
  await aziz.do('hangup', id);
  await deskPhone.waitFor(/terminated/);
});

test('a call that ended while the connection was down ends here too', async ({
  network,
  softphone,
  deskPhone
}) => {
  const aziz = await softphone('2040');
  const id = await aziz.connectTo(deskPhone);
  network.link.cut();
  await aziz.expectCall(id, { reconnecting: true });
  deskPhone.hangUp();
  await deskPhone.waitFor(/480 Temporarily Unavailable/);

  network.link.restore();
  await aziz.expectCall(id, { state: 'ended' });
  await expect.poll(network.mediaLegs).toBe(0);
});

test('a conversation outlives a restart of the whole gateway', async ({
  network,
  softphone,
  deskPhone
}) => {
  const aziz = await softphone('2040');
  const id = await aziz.connectTo(deskPhone);
  await expectAudioBothWays(aziz, deskPhone);
  await network.stop('gateway', 'rtpengine');
  await aziz.expectCall(id, { reconnecting: true });

  await network.start('rtpengine', 'gateway');
  await aziz.expectCall(id, { reconnecting: false, state: 'active' });
  await expectAudioBothWays(aziz, deskPhone);
  deskPhone.hangUp();
  await aziz.expectCall(id, { endReason: 'remote' });
});

test('an answer is acknowledged although a restart of the gateway took our ACK', async ({
  network,
  softphone,
  deskPhone
}) => {
  const aziz = await softphone('2040');
  const id = await aziz.do('call', '2100');
  const [, sequence] = await deskPhone.waitFor(/CSeq: (\d+) INVITE/);
  await deskPhone.ringing();
  network.link.stall();
  deskPhone.answer();
  // baresip 1.0 can stay deaf to a stream that changes in its first 100 ms.
  await expectAudioBothWays(aziz, deskPhone);
  network.link.cut();
  await network.stop('gateway', 'rtpengine');
  await aziz.expectCall(id, { reconnecting: true });

  await network.start('rtpengine', 'gateway');
  network.link.restore();
  await aziz.expectCall(id, { reconnecting: false, state: 'active' });
  await expectAudioBothWays(aziz, deskPhone);
  expect(deskPhone.output()).toContain(`CSeq: ${sequence} ACK`);
});
