import { expect, test } from './support/fixtures.js';
import { expectAudioBothWays } from './support/hearing.js';
import { expectNotToHear, expectToHear } from '../support/chromium.js';

const CONNECT = {
  placed: (aziz, other) => aziz.connectTo(other),
  taken: (aziz, other) => {
    other.dial(aziz.extension);
    return aziz.pickUp();
  }
};

// With linphonec, because baresip stops recording what it hears after a hold.
for (const [how, connect] of Object.entries(CONNECT)) {
  test(`each side holds and resumes a call that the app has ${how}`, async ({
    network,
    softphone,
    others
  }) => {
    const aziz = await softphone('2040');
    const other = await others.linphone('2100');
    const id = await connect(aziz, other);
    await expectAudioBothWays(aziz, other);

    await aziz.do('hold', id, true);
    await expectNotToHear(aziz.page, other.hertz);
    await aziz.do('hold', id, false);
    await expectAudioBothWays(aziz, other);

    await other.hold();
    await aziz.expectCall(id, { heldByRemote: true });
    other.command('resume');
    await aziz.expectCall(id, { heldByRemote: false });
    await expectAudioBothWays(aziz, other);

    await aziz.do('hangup', id);
    await expect.poll(network.mediaLegs).toBe(0);
  });
}

for (const way of ['RFC 4733', 'INFO']) {
  test(`keys sent by ${way} arrive once each, as RFC 4733`, async ({
    softphone,
    deskPhone
  }) => {
    const aziz = await softphone('2040');
    if (way === 'INFO') await aziz.sendKeysAsPhonesDo();
    const id = await aziz.connectTo(deskPhone);
    await expectAudioBothWays(aziz, deskPhone);

    for (const key of '1123#') await aziz.do('sendDtmf', id, key);
    await expect.poll(deskPhone.keysHeard).toBe('1123#');
    await expectAudioBothWays(aziz, deskPhone);

    await aziz.do('hold', id, true);
    await aziz.do('hold', id, false);
    await expectToHear(aziz.page, deskPhone.hertz);
    await aziz.do('mute', id, true);
    await aziz.do('sendDtmf', id, '*00');
    await expect.poll(deskPhone.keysHeard).toBe('1123#*00');
    expect(deskPhone.output()).not.toMatch(/^INFO /m);
  });

  test(`keys sent by ${way} reach a menu that has not answered yet`, async ({
    softphone,
    others
  }) => {
    const aziz = await softphone('2040');
    if (way === 'INFO') await aziz.sendKeysAsPhonesDo();
    const menu = await others.baresip('2100', { answerMode: 'early' });
    const id = await aziz.do('call', '2100');
    await aziz.expectCall(id, { earlyMedia: true });
    // It plays nothing yet, but says when it begins to hear us.
    await menu.waitFor(/audio: player started/);

    await aziz.do('sendDtmf', id, '12#');
    await expect.poll(menu.keysHeard).toBe('12#');
    menu.answer();
    await aziz.expectCall(id, { state: 'active' });
    await aziz.do('sendDtmf', id, '3');
    await expect.poll(menu.keysHeard).toBe('12#3');
  });
}

test('an extension with a desk phone rings both, and either can answer', async ({
  network,
  softphone,
  others,
  deskPhone
}) => {
  const [aziz, tablet] = [await softphone('2040'), await softphone('2040')];
  const ownDesk = await others.baresip('2040');
  const elsewhere = { endReason: 'answered_elsewhere' };

  deskPhone.dial('2040');
  await Promise.all([tablet.ringing(), ownDesk.ringing()]);
  const first = await aziz.pickUp();
  await tablet.expectCall(first, elsewhere);
  await expectAudioBothWays(aziz, deskPhone);
  await aziz.do('hangup', first);
  await deskPhone.waitFor(/terminated/);

  const dilnoza = await softphone('2045');
  const rang = ownDesk.ringing(ownDesk.output().length);
  const second = await dilnoza.do('call', '2040');
  await Promise.all([aziz.ringing(), rang]);
  ownDesk.answer();
  await aziz.expectCall(second, elsewhere);
  await expectAudioBothWays(dilnoza, ownDesk);
  await expect.poll(network.mediaLegs).toBe(1);
});
