import { expect, test } from './support/fixtures.js';
import { SIPP_HERTZ } from './support/sipp.js';
import { expectToHear } from '../support/chromium.js';

test('an announcement is heard before the call is refused', async ({
  network,
  softphone,
  others
}) => {
  const pbx = await others.sipp('announcement');
  const aziz = await softphone('2040');
  const id = await aziz.do('call', '2900');
  await aziz.expectCall(id, { earlyMedia: true });
  await expectToHear(aziz.page, SIPP_HERTZ);
  await aziz.expectCall(id, { endReason: 'unavailable' });
  await pbx.expectSuccess();
  expect(await network.mediaLegs()).toBe(0);
});

for (const [scenario, when] of [
  ['otherBranchAnswers', 'another branch answers after early media'],
  ['twoAnswers', 'two branches answer at once']
]) {
  test(`a call is heard when ${when}`, async ({
    network,
    softphone,
    others
  }) => {
    const pbx = await others.sipp(scenario);
    const aziz = await softphone('2040');
    const id = await aziz.do('call', '2900');
    await aziz.expectCall(id, { state: 'active' });
    await expectToHear(aziz.page, SIPP_HERTZ);
    await aziz.do('hangup', id);
    await pbx.expectSuccess();
    expect(await network.mediaLegs()).toBe(0);
  });
}

test('a call is still heard after the PBX refuses to hold it', async ({
  softphone,
  others
}) => {
  const pbx = await others.sipp('refusedHold');
  const aziz = await softphone('2040');
  const id = await aziz.do('call', '2900');
  await aziz.expectCall(id, { state: 'active' });
  await expect(aziz.do('hold', id, true)).rejects.toThrow('hold_failed');
  await expectToHear(aziz.page, SIPP_HERTZ);
  await aziz.do('hangup', id);
  await pbx.expectSuccess();
});

test('a PBX that calls without SDP and lacks RFC 4733 has audio and keys', async ({
  softphone,
  others
}) => {
  const aziz = await softphone('2040');
  const pbx = await others.sipp('lateOffer', { app: `2040-${aziz.device}` });
  const id = await aziz.pickUp();
  await expectToHear(aziz.page, SIPP_HERTZ);
  await aziz.do('sendDtmf', id, '1#');
  await aziz.expectCall(id, { endReason: 'remote' });
  await pbx.expectSuccess();
});

test('callers ring however the PBX writes them', async ({
  softphone,
  others
}) => {
  const aziz = await softphone('2040');
  const app = `2040-${aziz.device}`;
  for (const [caller, remoteNumber, remoteName] of [
    ['<sip:2046@01ab23cd45ef>', '2046', null],
    ['"Anonymous" <sip:anonymous@anonymous.invalid>', '', null],
    ['<sip:pbx.local>', '', null],
    ['"Ўткир \\"ака\\"" <tel:+998710000001>', '+998710000001', 'Ўткир "ака"']
  ]) {
    const pbx = await others.sipp('callGivenUp', { app, caller });
    expect(await aziz.ringing()).toMatchObject({ remoteNumber, remoteName });
    await pbx.expectSuccess();
  }
});
