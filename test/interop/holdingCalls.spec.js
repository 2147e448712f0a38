// What the gateway does with a call for a phone whose connection is gone.
import { expect, test } from './support/fixtures.js';
import { expectAudioBothWays } from './support/hearing.js';

const expectEvents = (reports, events) =>
  expect.poll(() => reports.map(report => report.event)).toEqual(events);

const LOSSES = {
  closed: ({ link }) => link.cut(),
  'half-open': ({ link }) => link.freeze(),
  'lost in a restart of the gateway': async network => {
    network.link.freeze();
    await network.stop('gateway');
    await network.start('gateway');
  }
};

for (const [loss, lose] of Object.entries(LOSSES)) {
  test(`a call waits for a phone whose connection is ${loss}`, async ({
    network,
    reports,
    softphone,
    deskPhone
  }) => {
    const aziz = await softphone('2040');
    await lose(network);
    deskPhone.dial('2040');
    await expectEvents(reports, ['ringing']);
    await deskPhone.waitFor(/180 Ringing/);
    expect(await network.mediaLegs()).toBe(0);

    network.link.restore();
    await aziz.do('wake');
    const callId = await aziz.pickUp();
    await expectAudioBothWays(aziz, deskPhone);
    deskPhone.hangUp();
    await aziz.expectCall(callId, { endReason: 'remote' });
    expect(reports).toEqual([
      {
        event: 'ringing',
        callId,
        extension: '2040',
        device: aziz.device,
        from: '2100',
        fromName: ''
      }
    ]);
  });
}

test('a phone on a slow network rings although no push reaches it', async ({
  network,
  softphone,
  deskPhone
}) => {
  const aziz = await softphone('2040');
  const letThrough = network.link.stall();
  deskPhone.dial('2040');
  await deskPhone.waitFor(/180 Ringing/);
  letThrough();
  await aziz.pickUp();
  await expectAudioBothWays(aziz, deskPhone);
});

test('two waiting calls both ring, and one that was given up does not', async ({
  network,
  reports,
  softphone,
  others,
  deskPhone
}) => {
  const aziz = await softphone('2040');
  const secondPhone = await others.baresip('2101');
  network.link.cut();
  deskPhone.dial('2040');
  await expectEvents(reports, ['ringing']);
  deskPhone.hangUp();
  await expectEvents(reports, ['ringing', 'missed']);
  deskPhone.dial('2040');
  secondPhone.dial('2040');
  await expectEvents(reports, ['ringing', 'missed', 'ringing', 'ringing']);

  network.link.restore();
  await aziz.do('wake');
  const ids = async () =>
    new Set((await aziz.log()).flatMap(it => it.id ?? []));
  await expect
    .poll(ids)
    .toEqual(new Set(reports.slice(2).map(report => report.callId)));
});

test('a call that the desk phone takes is reported as answered elsewhere', async ({
  network,
  reports,
  softphone,
  others,
  deskPhone
}) => {
  await softphone('2040');
  const ownDesk = await others.baresip('2040');
  network.link.cut();
  deskPhone.dial('2040');
  await expectEvents(reports, ['ringing']);
  await ownDesk.ringing();
  ownDesk.answer();
  await expectEvents(reports, ['ringing', 'answered_elsewhere']);
});

test('a call waits 30 s at most, and one that was delivered rings on', async ({
  network,
  reports,
  softphone,
  others,
  deskPhone
}) => {
  const [aziz, dilnoza] = [await softphone('2040'), await softphone('2045')];
  const secondPhone = await others.baresip('2101');
  await aziz.page.close();
  secondPhone.dial('2045');
  const { id } = await dilnoza.ringing();

  deskPhone.dial('2040');
  await deskPhone.waitFor(/480 Temporarily Unavailable/);
  await expectEvents(reports, ['ringing', 'missed']);

  await dilnoza.do('answer', id);
  await expectAudioBothWays(dilnoza, secondPhone);
  expect(await network.mediaLegs()).toBe(1);
});

test('a call that reached its phone is not reported, however it ends', async ({
  network,
  reports,
  softphone,
  deskPhone
}) => {
  const aziz = await softphone('2040');
  deskPhone.dial('2040');
  await aziz.do('hangup', (await aziz.ringing()).id);
  await deskPhone.waitFor(/session closed: 486/);

  deskPhone.dial('2040');
  const { id } = await aziz.ringing();
  deskPhone.hangUp();
  await aziz.expectCall(id, { endReason: 'remote' });
  await expect.poll(network.mediaLegs).toBe(0);
  expect(reports).toEqual([]);
});

test('a phone that has unregistered is not waited for', async ({
  reports,
  softphone,
  others,
  deskPhone
}) => {
  const aziz = await softphone('2040');
  await aziz.do('unregister');
  deskPhone.dial('2040');
  await deskPhone.waitFor(/404 Not Found/);

  const pbx = await others.sipp('staleBinding', { app: `2040-${aziz.device}` });
  await pbx.expectSuccess();
  expect(reports).toEqual([]);
});

test('the PBX’s pings are answered for a sleeping phone, and names stay text', async ({
  network,
  reports,
  softphone,
  others
}) => {
  const aziz = await softphone('2040');
  network.link.cut();
  const pbx = await others.sipp('callGivenUp', {
    app: `2040-${aziz.device}`,
    caller: String.raw`"Ўткир \",\"event\":\"x\\ $ci %s" <sip:*21%23@pbx>`
  });
  await pbx.expectSuccess();
  await expectEvents(reports, ['ringing', 'missed']);
  expect(reports[1]).toMatchObject({
    from: '*21#',
    fromName: String.raw`Ўткир ","event":"x\ $ci %s`
  });
});
