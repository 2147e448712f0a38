import { expect, test } from './support/fixtures.js';
import { isReinvite, isRequest, isResponseTo } from './support/oddPbx.js';
import {
  BRISKLY,
  connect,
  expectConversation,
  ring,
  TONES
} from './support/phones.js';
import { expectTapped, tap } from './support/taps.js';
import { withHeaders } from '../../dev/pbx/sipText.js';
import { openMicrophones } from '../support/chromium.js';

test.describe('by the clock', () => {
  test.use({ hasFakeClock: true });

  test('a call outlives a socket that falls silent, and ends after 30 s without one', async ({
    aziz,
    dilnoza,
    pbx
  }) => {
    const id = await ring(dilnoza, aziz);
    await dilnoza.do('mute', id, true);
    await aziz.do('answer', id);
    await dilnoza.expectCall(id, { state: 'active' });
    const heard = await tap(aziz, id);

    const restore = pbx.cutOff('2040', { silently: true });
    await aziz.page.clock.runFor(9000);
    expect((await aziz.log()).findLast(it => it.id).reconnecting).toBe(true);
    restore();
    await aziz.expectCall(id, { state: 'active', reconnecting: false });
    await dilnoza.do('mute', id, false);
    await expectConversation(aziz, dilnoza);
    await expectTapped(heard, 'remote', TONES[2045]);

    const restoreAgain = pbx.cutOff('2040');
    await aziz.expectCall(id, { reconnecting: true });
    await aziz.page.clock.fastForward(30_000);
    await aziz.expectCall(id, { endReason: 'connection_lost' });
    expect(await openMicrophones(aziz.page)).toBe(0);
    restoreAgain();
    await aziz.do('checkConnection', { hasNetworkChanged: true });
    await dilnoza.expectCall(id, { endReason: 'remote' });
  });

  test('refreshes a short registration in time, and is Registered only while that is so', async ({
    phone,
    pbx
  }) => {
    pbx.onArriving(it =>
      it.method === 'REGISTER' ? withHeaders(it, { Expires: 60 }) : it
    );
    const aziz = await phone('2040');
    const sent = () => pbx.sentBy(aziz, isRequest('REGISTER')).length;
    const before = sent();
    const comeBack = pbx.onArriving(it =>
      it.method === 'REGISTER' ? null : it
    );

    await aziz.page.clock.fastForward(48_000);
    await expect.poll(sent, BRISKLY).toBe(before + 1);
    await aziz.page.clock.fastForward(9000);
    await aziz.expectLine({ state: 'connecting' });
    await expect.poll(sent, BRISKLY).toBe(before + 2);
    await aziz.page.clock.fastForward(9000);
    await aziz.expectLine({ state: 'offline', reason: 'pbx_unreachable' });
    comeBack();
    await aziz.page.clock.fastForward(5000);
    await aziz.expectLine({ state: 'registered' });
  });
});

test('a network change keeps the call, its hold and the numbering of its offers', async ({
  aziz,
  dilnoza,
  pbx
}) => {
  const id = await connect(aziz, dilnoza);
  await aziz.do('hold', id, true);
  await aziz.do('checkConnection', { hasNetworkChanged: true });
  await aziz.expectCall(id, { state: 'held', reconnecting: false });
  await dilnoza.expectCall(id, { heldByRemote: true });
  await aziz.do('hold', id, false);
  await expectConversation(aziz, dilnoza);

  const origins = pbx
    .sentBy(aziz, isReinvite)
    .map(({ body }) => /o=- (\d+) (\d+)/.exec(body));
  expect(new Set(origins.map(it => it[1])).size).toBe(1);
  const versions = origins.map(it => Number(it[2]));
  expect(versions).toEqual([...new Set(versions)].sort((a, b) => a - b));
});

test('a call survives losing the answer to its hold', async ({
  aziz,
  dilnoza,
  pbx
}) => {
  const id = await connect(aziz, dilnoza);
  const stop = pbx.onLeaving(message => {
    if (!isResponseTo('INVITE', 200)(message)) return;
    stop();
    pbx.cutOff('2040')();
    return null;
  });
  await expect(aziz.do('hold', id, true)).rejects.toThrow('hold_failed');
  await aziz.expectCall(id, { state: 'active', reconnecting: false });
  await dilnoza.expectCall(id, { heldByRemote: false });
  await expectConversation(aziz, dilnoza);
});

test('hang-ups that a dead socket swallowed are sent on the next', async ({
  aziz,
  dilnoza,
  olga,
  pbx
}) => {
  const talking = await connect(aziz, dilnoza);
  pbx.onLeaving(it => (it.status < 200 ? null : it));
  const ringing = await ring(aziz, olga);
  pbx.cutOff('2040', { silently: true })();
  await aziz.do('hangup', talking);
  await aziz.do('hangup', ringing);
  await aziz.do('checkConnection', { hasNetworkChanged: true });
  await dilnoza.expectCall(talking, { endReason: 'remote' });
  await olga.expectCall(ringing, { endReason: 'remote' });
});

test('a new SIP secret waits for the end of the call', async ({
  aziz,
  dilnoza
}) => {
  const id = await connect(aziz, dilnoza);
  await aziz.do('register', { ...aziz.account, secret: 'not on the PBX yet' });
  await aziz.do('hold', id, true);
  await dilnoza.do('hangup', id);
  await aziz.expectCall(id, { endReason: 'remote' });
  await aziz.expectLine({ state: 'failed', reason: 'secret_rejected' });
});

test.describe('a call for a sleeping phone', () => {
  const expectReports = (pbx, events) =>
    expect.poll(() => pbx.reports.map(it => it.event), BRISKLY).toEqual(events);

  test('rings once the phone is woken', async ({ aziz, dilnoza, pbx }) => {
    const restore = pbx.cutOff('2045');
    await dilnoza.expectLine({ state: 'offline' });
    const givenUp = await aziz.do('call', '2045');
    await expectReports(pbx, ['ringing']);
    await aziz.do('hangup', givenUp);
    await expectReports(pbx, ['ringing', 'missed']);

    const callId = await aziz.do('call', '2045');
    await expectReports(pbx, ['ringing', 'missed', 'ringing']);
    restore();
    await dilnoza.do('wake');
    await dilnoza.expectCall(callId, { state: 'incoming' });
    await dilnoza.do('wake');
    await dilnoza.do('answer', callId);
    await aziz.expectCall(callId, { state: 'active' });
    expect(pbx.sentBy(dilnoza, isReinvite)).toEqual([]);
    expect(pbx.reports.at(-1)).toMatchObject({
      event: 'ringing',
      callId,
      extension: '2045',
      from: '2040',
      fromName: 'Phone 2040'
    });
  });

  test.describe('that never wakes', () => {
    test.use({ wakeWaitMs: 100 });

    test('is missed', async ({ aziz, dilnoza, pbx }) => {
      pbx.cutOff(dilnoza.extension);
      const id = await aziz.do('call', dilnoza.extension);
      await aziz.expectCall(id, { endReason: 'unavailable' });
      await expectReports(pbx, ['ringing', 'missed']);
    });
  });
});
