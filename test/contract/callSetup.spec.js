import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { expect, test } from './support/fixtures.js';
import { isRequest, isResponseTo } from './support/oddPbx.js';
import { connect, expectConversation, ring, TONES } from './support/phones.js';
import {
  contactOf,
  headerOf,
  ownRequest,
  withHeaders
} from '../../dev/pbx/sipText.js';
import { expectToHear, openMicrophones } from '../support/chromium.js';

const isInvite = isRequest('INVITE');

test('knows a call answered elsewhere, in each way that PBXs say it', async ({
  aziz,
  dilnoza,
  pbx
}) => {
  for (const [reasons, endReason] of [
    [['SIP;cause=200'], 'answered_elsewhere'],
    [['SIP ;cause=200 ;text="Call completed elsewhere"'], 'answered_elsewhere'],
    [['sip; text="OK"; cause = 200'], 'answered_elsewhere'],
    [['Q.850;cause=26'], 'answered_elsewhere'],
    [['Q.850;cause=16, SIP;cause=200'], 'answered_elsewhere'],
    [['Q.850;cause=16', 'SIP;cause=200'], 'answered_elsewhere'],
    [['FreeSWITCH;cause=605;text="PICKED_OFF"'], 'answered_elsewhere'],
    [['SIP;cause=487;text="ORIGINATOR_CANCEL"'], 'remote'],
    [[], 'remote']
  ]) {
    const added = reasons.map(reason => ['Reason', reason]);
    const stop = pbx.onLeaving(it =>
      it.method === 'CANCEL'
        ? { ...it, headers: [...it.headers, ...added] }
        : it
    );
    const id = await ring(aziz, dilnoza);
    await aziz.do('hangup', id);
    await dilnoza.expectCall(id, { endReason });
    stop();
  }
});

test('rings for callers as PBXs and trunks really write them, in binary frames too', async ({
  aziz,
  dilnoza,
  pbx
}) => {
  const hidden = '"Anonymous" <sip:anonymous@anonymous.invalid>';
  const asserted = { 'P-Asserted-Identity': '"Bank" <tel:+998710000001>' };
  for (const [from, remoteNumber, remoteName, headers] of [
    ['<sip:2046@01ab23cd45ef>', '2046', null],
    ['"ООО "Анор"" <sip:2046@pbx_1>', '2046', 'ООО "Анор"'],
    ['<sip:2046@a.uz>', '2046', null, { Contact: '<sip:pbx@01ab23cd45ef>' }],
    [hidden, '', null],
    [hidden, '', null, { ...asserted, Privacy: 'id' }],
    ['<sip:trunk@10.0.0.1>', '+998710000001', 'Bank', asserted]
  ]) {
    const stop = pbx.onLeaving(message => {
      if (!isInvite(message)) return;
      const From = headerOf(message, 'From').replace(/^.*>/, from);
      return { ...withHeaders(message, { From, ...headers }), isBinary: true };
    });
    const id = await ring(aziz, dilnoza);
    await dilnoza.expectCall(id, { remoteNumber, remoteName });
    await dilnoza.do('hangup', id);
    await aziz.expectCall(id, { endReason: 'busy' });
    stop();
  }
});

test('sends a service code escaped and shows it as dialled, prepared or not', async ({
  aziz,
  pbx
}) => {
  await aziz.do('prepareCall');
  expect(await aziz.page.evaluate(() => window.microphones)).toEqual([]);
  for (let times = 0; times < 2; times += 1) {
    const id = await aziz.do('call', '*21#');
    await aziz.expectCall(id, { remoteNumber: '*21#', state: 'ended' });
    const invite = await pbx.expectFrom(
      aziz,
      it => isInvite(it) && headerOf(it, 'Call-ID') === id
    );
    expect(invite.uri).toBe('sip:*21%23@127.0.0.1');
  }
  await expect.poll(() => openMicrophones(aziz.page)).toBe(0);
});

test('cancels a call that is ended before the PBX has asked for the secret', async ({
  aziz,
  dilnoza,
  pbx
}) => {
  let challenge;
  const stop = pbx.onLeaving(message => {
    if (!isResponseTo('INVITE', 401)(message)) return;
    challenge = message;
    return null;
  });
  const id = await aziz.do('call', '2045');
  const invite = await pbx.expectFrom(aziz, isInvite);
  await aziz.do('hangup', id);
  stop();
  pbx.deliver({ ...challenge, uri: contactOf(invite) });
  await dilnoza.expectCall(id, { endReason: 'remote' });
});

test('makes its offer again if the browser hid its addresses from the prepared one', async ({
  aziz,
  pbx
}) => {
  // As browsers do that ask for the microphone each time.
  await aziz.page.evaluate(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      isHiding = window.microphones.length === 0;
      get localDescription() {
        const description = super.localDescription;
        return description && this.isHiding
          ? { sdp: description.sdp.replace(/\S+( \d+ typ)/g, 'a.local$1') }
          : description;
      }
    };
  });
  await aziz.do('prepareCall');
  await aziz.do('call', '9999');
  const { body } = await pbx.expectFrom(aziz, isInvite);
  expect(body).toContain('typ host');
  expect(body).not.toContain('.local');
});

test.describe('early media', () => {
  /** Turns the announcer's answer into a 183, so that its tone comes early. */
  const announce = async ({ pbx, announcer, caller, id }) => {
    const stop = pbx.onArriving(it =>
      isResponseTo('INVITE', 200)(it) ? { ...it, status: 183 } : it
    );
    await announcer.do('answer', id);
    await caller.expectCall(id, { state: 'ringing', earlyMedia: true });
    await expectToHear(caller.page, TONES[announcer.extension]);
    await announcer.page.close();
    stop();
  };

  test('is heard, and the refusal after it keeps its reason', async ({
    aziz,
    dilnoza,
    pbx
  }) => {
    const id = await ring(aziz, dilnoza);
    await announce({ pbx, announcer: dilnoza, caller: aziz, id });
    pbx.reply(await pbx.expectFrom(aziz, isInvite), 480, 'Unavailable');
    await aziz.expectCall(id, { endReason: 'unavailable' });
    expect(await aziz.statesOf(id)).toEqual(['dialing', 'ringing', 'ended']);
  });

  test('gives way to another branch that answers', async ({
    aziz,
    dilnoza,
    phone,
    pbx
  }) => {
    const deskPhone = await phone('2045');
    const id = await ring(aziz, deskPhone);
    await announce({ pbx, announcer: dilnoza, caller: aziz, id });
    await deskPhone.do('answer', id);
    await aziz.expectCall(id, { state: 'active', earlyMedia: false });
    await expectConversation(aziz, deskPhone);
    expect(await aziz.log()).not.toContainEqual(
      expect.objectContaining({ reconnecting: true })
    );
  });
});

test('does not wait for a silent STUN server', async ({ phone }) => {
  const stun = createSocket('udp4').bind(0, '127.0.0.1').unref();
  await once(stun, 'listening');
  const asked = once(stun, 'message');
  const iceServers = [{ urls: `stun:127.0.0.1:${stun.address().port}` }];
  const aziz = await phone('2040', { iceServers });
  const dilnoza = await phone('2045', { iceServers });
  await aziz.expectLine({ state: 'registered' });
  await dilnoza.expectLine({ state: 'registered' });

  // Chromium itself gives such a server 40 s, twice as long as these wait.
  await aziz.do('prepareCall');
  await connect(aziz, dilnoza);
  await expectConversation(aziz, dilnoza);
  await asked;
  stun.close();
});

test('names a digest that it cannot answer, and takes MD5 where both are offered', async ({
  phone,
  pbx
}) => {
  pbx.onLeaving((message, extension) => {
    const md5 = headerOf(message, 'WWW-Authenticate');
    if (!md5) return;
    const sha = md5.replace('MD5', 'SHA-256');
    return extension === '2040'
      ? withHeaders(message, { 'WWW-Authenticate': sha })
      : {
          ...message,
          headers: [...message.headers, ['WWW-Authenticate', sha]]
        };
  });
  const [aziz, dilnoza] = [await phone('2040', {}), await phone('2045', {})];
  await aziz.expectLine({ state: 'failed', reason: 'digest_unsupported' });
  await dilnoza.expectLine({ state: 'registered' });
});

test('shows no voicemail when the PBX refuses, until it tells unasked', async ({
  phone,
  pbx
}) => {
  pbx.refuse(isRequest('SUBSCRIBE'), 489);
  const aziz = await phone('2040');
  const subscribe = await pbx.expectFrom(aziz, isRequest('SUBSCRIBE'));
  const headers = {
    From: '<sip:asterisk@01ab23cd45ef>;tag=1',
    To: '<sip:2040@127.0.0.1>',
    'Call-ID': 'unasked',
    CSeq: '102 NOTIFY',
    Event: 'message-summary',
    'Content-Type': 'application/simple-message-summary'
  };
  const body =
    'Messages-Waiting: yes\r\nMessage-Account: sip:asterisk@10.0.0.1\r\nVoice-Message: 3/1 (0/0)\r\n';
  pbx.deliver(ownRequest('NOTIFY', contactOf(subscribe), headers, body));

  await pbx.expectFrom(aziz, isResponseTo('NOTIFY', 200));
  expect((await aziz.log()).filter(it => it.event === 'voicemail')).toEqual([
    { event: 'voicemail', isWaiting: true, newCount: 3, mailbox: '2040' }
  ]);
});
