import { expect, test } from './support/fixtures.js';
import { isReinvite, isRequest, isResponseTo } from './support/oddPbx.js';
import {
  BRISKLY,
  connect,
  expectConversation,
  TONES
} from './support/phones.js';
import { expectTapped, tap } from './support/taps.js';
import { headerOf } from '../../dev/pbx/sipText.js';
import { expectNotToHear } from '../support/chromium.js';
import { secondsOfTone } from '../support/tones.js';

test('mute outlives hold, a refresh and a refused hold', async ({
  aziz,
  dilnoza,
  pbx
}) => {
  const id = await aziz.do('call', '2045');
  await aziz.do('mute', id, true);
  await dilnoza.expectCall(id, { state: 'incoming' });
  const heard = await tap(dilnoza, id);
  await dilnoza.do('answer', id);
  await aziz.expectCall(id, { state: 'active' });

  await aziz.do('hold', id, true);
  await aziz.do('hold', id, false);
  expect(await pbx.reinvite(aziz, dilnoza)).toMatchObject({ status: 200 });
  pbx.refuse(isReinvite, 488);
  await expect(aziz.do('hold', id, true)).rejects.toThrow('hold_failed');
  await aziz.expectCall(id, { state: 'active', muted: true });
  await expectNotToHear(dilnoza.page, TONES[2040]);
  expect(secondsOfTone(await heard('remote'), TONES[2040])).toBe(0);

  await aziz.do('mute', id, false);
  await expectConversation(aziz, dilnoza);
  await expectTapped(heard, 'remote', TONES[2040]);
  await expectTapped(heard, 'local', TONES[2045]);

  await aziz.do('hangup', id);
  await aziz.expectCall(id, {
    stats: {
      codec: 'opus',
      lossPercent: expect.any(Number),
      jitterMs: expect.any(Number),
      roundTripMs: expect.any(Number)
    }
  });
});

test('a caller whose hold was refused does not overhear the second call', async ({
  aziz,
  dilnoza,
  olga,
  pbx
}) => {
  const first = await connect(dilnoza, aziz);
  pbx.refuse(isReinvite, 488);
  const second = await connect(olga, aziz);
  await expectConversation(aziz, olga);
  await Promise.all([
    expectNotToHear(dilnoza.page, TONES[2040]),
    expectNotToHear(aziz.page, TONES[2045])
  ]);

  await aziz.do('hold', first, false);
  await aziz.expectCall(second, { state: 'held' });
  await expectConversation(aziz, dilnoza);
});

test('tries again after holds that cross', async ({ aziz, dilnoza, pbx }) => {
  const id = await connect(aziz, dilnoza);
  const crossing = [];
  const stop = pbx.onLeaving(message => {
    if (!isReinvite(message)) return;
    if (crossing.push(message) === 2) {
      stop();
      crossing.forEach(pbx.deliver);
    }
    return null;
  });
  await Promise.all([aziz.do('hold', id, true), dilnoza.do('hold', id, true)]);
  await pbx.expectFrom(aziz, isResponseTo('INVITE', 491));

  await aziz.do('hold', id, false);
  await dilnoza.do('hold', id, false);
  await expectConversation(aziz, dilnoza);
});

test('offers both directions to a re-INVITE without SDP, and follows a new party', async ({
  aziz,
  dilnoza,
  pbx
}) => {
  const id = await connect(aziz, dilnoza);
  await pbx.reinvite(aziz, dilnoza, { direction: 'inactive' });
  await aziz.expectCall(id, { heldByRemote: true });

  const headers = { 'P-Asserted-Identity': 'Ольга Петрова <sip:2042@pbx_1>' };
  const { body } = await pbx.reinvite(aziz, dilnoza, {
    headers,
    hasOffer: false
  });
  expect(body).toContain('a=sendrecv');
  await aziz.expectCall(id, {
    remoteNumber: '2042',
    remoteName: 'Ольга Петрова',
    heldByRemote: false
  });
  await expectConversation(aziz, dilnoza);
  expect(await aziz.statesOf(id)).toEqual(['dialing', 'ringing', 'active']);
});

test('keeps the call when a transfer is refused, and hangs up itself when one is done', async ({
  aziz,
  dilnoza,
  olga,
  pbx
}) => {
  const id = await connect(dilnoza, aziz);
  const transfer = number => aziz.do('transfer', id, { mode: 'blind', number });
  const allow = pbx.refuse(isRequest('REFER'), 603);
  await expect(transfer('2042')).rejects.toThrow('forbidden');
  allow();
  await expect(transfer('9999')).rejects.toThrow('unknown_number');
  expect(pbx.sentBy(aziz, isRequest('BYE'))).toEqual([]);

  pbx.refuse(
    (it, extension) => it.method === 'BYE' && extension === '2045',
    200
  );
  const transferred = transfer('2042');
  await olga.do(
    'answer',
    await olga.expectCallWith('2045', { state: 'incoming' })
  );
  await transferred;
  const bye = await pbx.expectFrom(aziz, isRequest('BYE'));
  expect(headerOf(bye, 'Call-ID')).toBe(id);
});

test('carries on with another microphone and loudspeaker', async ({
  aziz,
  dilnoza
}) => {
  await connect(aziz, dilnoza);
  const { deviceId } = await aziz.page.evaluate(async () => {
    const [headset] = window.microphones;
    headset.stop();
    headset.dispatchEvent(new Event('ended'));
    const devices = await navigator.mediaDevices.enumerateDevices();
    return devices.findLast(it => it.kind === 'audiooutput').toJSON();
  });
  await aziz.do('setAudioOutput', deviceId);
  expect(await aziz.page.evaluate('[...players][0].sinkId')).toBe(deviceId);
  await expectConversation(aziz, dilnoza);
});

test.describe('keys pressed quickly arrive exactly', () => {
  const press = async (phone, id) => {
    for (const key of '1123#') await phone.do('sendDtmf', id, key);
  };

  test('by RFC 4733', async ({ aziz, dilnoza, pbx }) => {
    // Chromium has no receiver for these events, so its sender is watched.
    await aziz.page.evaluate(() => {
      const { insertDTMF } = RTCDTMFSender.prototype;
      window.keys = '';
      RTCDTMFSender.prototype.insertDTMF = function (...args) {
        this.ontonechange = ({ tone }) => (window.keys += tone);
        insertDTMF.apply(this, args);
      };
    });
    const id = await connect(aziz, dilnoza);
    await expectConversation(aziz, dilnoza);
    await press(aziz, id);
    await expect.poll(() => aziz.page.evaluate('keys'), BRISKLY).toBe('1123#');
    expect(pbx.sentBy(aziz, isRequest('INFO'))).toEqual([]);
  });

  test('by INFO, where RFC 4733 was not agreed', async ({
    aziz,
    dilnoza,
    pbx
  }) => {
    pbx.onLeaving(it => ({
      ...it,
      body: it.body?.replaceAll('telephone-event', 'x-unknown')
    }));
    const id = await connect(aziz, dilnoza);
    await press(aziz, id);
    const keys = () =>
      pbx
        .sentBy(aziz, isRequest('INFO'))
        .map(({ body }) => /^Signal=(.)\r\n/.exec(body)[1])
        .join('');
    await expect.poll(keys, BRISKLY).toBe('1123#');
  });
});

test('takes an offer that also holds a refused video stream', async ({
  aziz,
  dilnoza,
  pbx
}) => {
  const video = 'm=video 0 UDP/TLS/RTP/SAVPF 96\r\na=mid:1\r\n';
  pbx.onLeaving(it => ({
    ...it,
    body:
      it.method === 'INVITE'
        ? it.body + video
        : it.body?.replace(/m=video.*/s, '')
  }));
  const id = await connect(aziz, dilnoza);
  await aziz.do('hold', id, true);
  await aziz.do('hold', id, false);
  await expectConversation(aziz, dilnoza);
});
