import { expect, test } from './support/fixtures.js';
import { connect, expectConversation, ring } from './support/phones.js';

for (const kind of ['sip', 'scripted']) {
  // Only the real engine has audio.
  const expectTalk = (...phones) =>
    kind === 'sip' && expectConversation(...phones);

  test.describe(`the ${kind} engine`, () => {
    test.use({ kind });

    test('holds from either side, and from both', async ({ aziz, dilnoza }) => {
      const id = await connect(aziz, dilnoza);
      await dilnoza.do('hold', id, true);
      await aziz.expectCall(id, { state: 'active', heldByRemote: true });
      await aziz.do('hold', id, true);
      await dilnoza.expectCall(id, { state: 'held', heldByRemote: true });

      await dilnoza.do('hold', id, false);
      await dilnoza.expectCall(id, { state: 'active', heldByRemote: true });
      await aziz.expectCall(id, { state: 'held', heldByRemote: false });
      await aziz.do('hold', id, false);
      await dilnoza.expectCall(id, { state: 'active', heldByRemote: false });
      await expectTalk(aziz, dilnoza);
    });

    test('takes a second call, refuses a third, and resumes the first', async ({
      aziz,
      dilnoza,
      olga
    }) => {
      const first = await connect(dilnoza, aziz);
      const second = await connect(olga, aziz);
      await aziz.expectCall(first, { state: 'held' });
      await dilnoza.expectCall(first, { heldByRemote: true });
      await expect(aziz.do('call', '2045')).rejects.toThrow('too_many_calls');

      const third = await olga.do('call', '2040');
      await olga.expectCall(third, { endReason: 'busy' });
      await aziz.expectCall(third, { endReason: 'line_busy' });
      expect(await aziz.statesOf(third)).toEqual(['ended']);

      await aziz.do('hangup', second);
      await aziz.do('hold', first, false);
      await aziz.expectCall(first, { state: 'active' });
      await expectTalk(aziz, dilnoza);
    });

    test('refuses calls unseen while it must not disturb', async ({
      aziz,
      dilnoza
    }) => {
      await dilnoza.do('setDoNotDisturb', true);
      const id = await aziz.do('call', '2045');
      await aziz.expectCall(id, { endReason: 'busy' });
      await dilnoza.expectCall(id, {
        direction: 'in',
        remoteNumber: '2040',
        endReason: 'do_not_disturb'
      });
      expect(await dilnoza.statesOf(id)).toEqual(['ended']);
      expect(await aziz.statesOf(id)).toEqual(['dialing', 'ended']);

      await dilnoza.do('setDoNotDisturb', false);
      await ring(aziz, dilnoza);
    });

    test('gives the caller back after a failed transfer, and transfers again', async ({
      aziz,
      dilnoza,
      olga
    }) => {
      const id = await connect(dilnoza, aziz);
      const toOlga = { mode: 'blind', number: '2042' };
      await olga.do('setDoNotDisturb', true);
      await expect(aziz.do('transfer', id, toOlga)).rejects.toThrow('busy');
      await aziz.expectCall(id, { state: 'active', heldByRemote: false });
      await dilnoza.expectCall(id, { state: 'active', heldByRemote: false });
      await expectTalk(aziz, dilnoza);

      await olga.do('setDoNotDisturb', false);
      const transferred = aziz.do('transfer', id, toOlga);
      const next = await dilnoza.expectCallWith('2042', { state: 'ringing' });
      await aziz.expectCall(id, { state: 'transferring' });
      await olga.do('answer', next);
      await transferred;
      await aziz.expectCall(id, { endReason: 'transferred' });
      await dilnoza.expectCall(id, { endReason: 'transferred' });
      await dilnoza.expectCall(next, { state: 'active' });
      await expectTalk(dilnoza, olga);
    });

    test('joins the caller to the colleague in an attended transfer', async ({
      aziz,
      dilnoza,
      olga
    }) => {
      const id = await connect(dilnoza, aziz);
      const targetCallId = await connect(aziz, olga);
      await dilnoza.do('mute', id, true);
      await olga.do('mute', targetCallId, true);
      await aziz.do('transfer', id, { mode: 'attended', targetCallId });

      await aziz.expectCall(id, { endReason: 'transferred' });
      await aziz.expectCall(targetCallId, { endReason: 'transferred' });
      await olga.expectCall(targetCallId, { endReason: 'transferred' });
      const stillMuted = { state: 'active', muted: true };
      const next = await dilnoza.expectCallWith('2042', stillMuted);
      await olga.expectCall(next, { ...stillMuted, remoteNumber: '2045' });
      expect(await olga.statesOf(next)).toEqual(['active']);

      await dilnoza.do('mute', next, false);
      await olga.do('mute', next, false);
      await expectTalk(dilnoza, olga);
    });

    test('completes a transfer while the colleague still rings', async ({
      aziz,
      dilnoza,
      olga
    }) => {
      const id = await connect(dilnoza, aziz);
      const targetCallId = await ring(aziz, olga);
      const transferred = aziz.do('transfer', id, {
        mode: 'attended',
        targetCallId
      });
      await olga.do(
        'answer',
        await olga.expectCallWith('2045', { state: 'incoming' })
      );
      await transferred;
      await olga.expectCall(targetCallId, { state: 'ended' });
      await dilnoza.expectCallWith('2042', { state: 'active' });
    });

    test('tells of voicemail', async ({ aziz, pbx }) => {
      const setVoicemail = count =>
        kind === 'sip'
          ? pbx.setVoicemail('2040', count)
          : aziz.page.evaluate(
              it => window.exchange.setVoicemail('2040', it),
              count
            );
      await setVoicemail(2);
      await aziz.expectVoicemail({
        isWaiting: true,
        newCount: 2,
        mailbox: '*97'
      });
      await setVoicemail(0);
      await aziz.expectVoicemail({ isWaiting: false, newCount: 0 });
    });
  });
}
