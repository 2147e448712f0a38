import { expect, test } from './support/fixtures.js';
import { expectAudioBothWays, expectPhoneToHear } from './support/hearing.js';

const TRANSFERRED = { state: 'ended', endReason: 'transferred' };

test('a blind transfer joins the caller to a colleague', async ({
  softphone,
  deskPhone
}) => {
  const [aziz, dilnoza] = [await softphone('2040'), await softphone('2045')];
  deskPhone.dial('2040');
  const id = await aziz.pickUp();

  await Promise.all([
    aziz.do('transfer', id, { mode: 'blind', number: '2045' }),
    dilnoza.pickUp()
  ]);
  await aziz.expectCall(id, TRANSFERRED);
  await expectAudioBothWays(dilnoza, deskPhone);
});

test('a failed transfer gives the caller back, and a second one works', async ({
  softphone,
  others
}) => {
  const [aziz, dilnoza] = [await softphone('2040'), await softphone('2045')];
  const caller = await others.linphone('2101');
  caller.dial('2040');
  const id = await aziz.pickUp();
  const transfer = () =>
    aziz.do('transfer', id, { mode: 'blind', number: '2045' });

  // linphonec resumes by itself, and gives up if our own resume crosses that.
  await aziz.do('hold', id, true);
  await Promise.all([
    expect(transfer()).rejects.toThrow('busy'),
    caller
      .waitFor(/is now paused/)
      .then(dilnoza.ringing)
      .then(call => dilnoza.do('hangup', call.id))
  ]);
  await caller.waitFor(/Resuming call.*(paused by|established)/s);
  await aziz.do('hold', id, false);
  await expectAudioBothWays(aziz, caller);

  await Promise.all([transfer(), dilnoza.pickUp()]);
  await expectAudioBothWays(dilnoza, caller);
});

test('an attended transfer joins linphone to a colleague’s app', async ({
  softphone,
  others
}) => {
  const [aziz, dilnoza] = [await softphone('2040'), await softphone('2045')];
  const caller = await others.linphone('2101');
  caller.dial('2040');
  const id = await aziz.pickUp();
  const targetCallId = await aziz.do('call', '2045');
  await dilnoza.pickUp();
  await aziz.expectCall(targetCallId, { state: 'active' });

  await aziz.do('transfer', id, { mode: 'attended', targetCallId });
  await aziz.expectCall(id, TRANSFERRED);
  await aziz.expectCall(targetCallId, TRANSFERRED);
  await expectAudioBothWays(dilnoza, caller);
});

test('an attended transfer joins two linphones, and frees the gateway', async ({
  network,
  softphone,
  others
}) => {
  const aziz = await softphone('2040');
  const caller = await others.linphone('2101');
  const target = await others.linphone('2100');
  caller.dial('2040');
  const id = await aziz.pickUp();
  const targetCallId = await aziz.connectTo(target);

  await aziz.do('transfer', id, { mode: 'attended', targetCallId });
  await expect.poll(network.mediaLegs).toBe(0);
  await expectPhoneToHear(caller, target.hertz);
  await expectPhoneToHear(target, caller.hertz);
});

test('the app follows when a desk phone transfers it', async ({
  softphone,
  others,
  deskPhone
}) => {
  const aziz = await softphone('2040');
  const target = await others.baresip('2101');
  const id = await aziz.connectTo(deskPhone);

  deskPhone.command('transfer', 'sip:2101@127.0.0.1');
  await target.ringing();
  target.answer();
  await aziz.expectCall(id, { state: 'ended' });
  await expectAudioBothWays(aziz, target);
});
