// The PBX alone restarts, and forgets every registration.
import times from 'lodash/times.js';

import { expect, test } from './support/fixtures.js';
import { expectAudioBothWays } from './support/hearing.js';
import { connectRawClient } from './support/rawSip.js';

const restartPbx = async (network, whileDown) => {
  const { gateway } = network.programs;
  const from = gateway.output().length;
  await network.stop('pbx');
  await gateway.waitFor(/The PBX does not answer/, from);
  await whileDown?.();
  await network.start('pbx');
  return (await gateway.waitFor(/The PBX is back.*/, from))[0];
};

for (const transport of ['udp', 'tls']) {
  test.describe(`with a PBX on ${transport}`, () => {
    test.use({ transport });

    test('a phone rings after the restart, and its call goes on', async ({
      network,
      softphone,
      others,
      deskPhone
    }) => {
      const aziz = await softphone('2040');
      await aziz.connectTo(deskPhone);
      const eventsSoFar = (await aziz.log()).length;
      const events = async () => (await aziz.log()).slice(eventsSoFar);

      await restartPbx(network);
      await expect
        .poll(events)
        .toContainEqual(expect.objectContaining({ state: 'registered' }));
      await expectAudioBothWays(aziz, deskPhone);
      expect((await events()).filter(it => it.reconnecting)).toEqual([]);

      (await others.baresip('2101')).dial('2040');
      expect(await aziz.ringing()).toMatchObject({ remoteNumber: '2101' });
    });
  });
}

test('every app is asked to register, also one that found the PBX down', async ({
  network
}) => {
  const register = (client, index) =>
    client.askWithSecret({ method: 'REGISTER', from: String(3000 + index) });
  const [latecomer, ...clients] = await Promise.all(
    times(151, () => connectRawClient(network))
  );
  await Promise.all(clients.map(register));

  const statuses = [...clients, latecomer].map(async (client, index) => {
    await client.next('NOTIFY');
    return register(client, index);
  });
  await restartPbx(network, async () =>
    expect(await latecomer.ask({ method: 'REGISTER' })).toBe(408)
  );
  expect(new Set(await Promise.all(statuses))).toEqual(new Set([200]));
});

test('a PBX that keeps falling silent is spared a fourth round', async ({
  network
}) => {
  const client = await connectRawClient(network);
  await client.askWithSecret({ method: 'REGISTER' });
  for (let round = 0; round < 3; round++) {
    expect(await restartPbx(network)).toContain('asking every app');
  }
  expect(await restartPbx(network)).toContain('at their usual time');
});

test('the gateway answers the apps’ pings only while the PBX answers its own', async ({
  network
}) => {
  const client = await connectRawClient(network);
  await client.askWithSecret({ method: 'REGISTER' });
  const ping = () => client.finalReply({ method: 'OPTIONS' });
  await expect.poll(ping).toContain('200 PBX Is Up');

  let reply;
  await restartPbx(network, () => {
    reply = ping();
  });
  expect(await reply).toContain('200 OK');
});
