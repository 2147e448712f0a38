import { test } from './support/fixtures.js';
import { expectAudioBothWays } from './support/hearing.js';
import { button } from '../support/screens.js';

test('the Keypad follows a subscribed mailbox, and calls it', async ({
  openApp,
  organisation: { olga },
  others,
  deskPhone: mailbox
}) => {
  const pbx = await others.sipp('mailbox');
  const page = await openApp(olga);
  await button(page, 'Voicemail, 3 new messages').click();
  await pbx.expectSuccess();

  await mailbox.ringing();
  mailbox.answer();
  await expectAudioBothWays({ page, ...olga }, mailbox);
});

test('a PBX that refuses the subscription can still tell of messages', async ({
  softphone,
  others
}) => {
  const aziz = await softphone('2040');
  const pbx = await others.sipp('unsolicitedNotify', {
    app: `2040-${aziz.device}`
  });
  await aziz.expectVoicemail({ isWaiting: true, newCount: 5, mailbox: '2100' });
  await pbx.expectSuccess();
});
