import { expect } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

import {
  addPhone,
  BRISKLY,
  serveEnginePage
} from '../../contract/support/phones.js';

/** Registers Jarang's bare call engine through the gateway, in this page. */
export const startSoftphone = async (page, { extension, port }) => {
  const site = http.createServer(serveEnginePage).listen(0, '127.0.0.1');
  await once(site, 'listening');
  await page.goto(`http://127.0.0.1:${site.address().port}`);
  site.close();

  const device = randomBytes(6).toString('hex');
  const phone = await addPhone(page, 'sip', extension);
  await phone.do('register', {
    host: '127.0.0.1',
    port,
    transport: 'wss',
    path: '/ws',
    domain: '127.0.0.1',
    username: extension,
    secret: `secret-${extension}`,
    iceServers: [],
    displayName: `Phone ${extension}`,
    deviceId: device
  });
  await phone.expectLine({ state: 'registered' });

  let rings = 0;
  const incoming = async () =>
    (await phone.log()).filter(entry => entry.event === 'incoming');
  /** Waits for the next incoming call, and gives it. */
  const ringing = async () => {
    await expect
      .poll(async () => (await incoming())[rings], BRISKLY)
      .toBeDefined();
    return (await incoming())[rings++];
  };

  /** Calls another maker's phone, which answers. Gives the call's id. */
  const connectTo = async other => {
    const rang = other.ringing(other.output().length);
    const id = await phone.do('call', other.extension);
    await rang;
    other.answer();
    await phone.expectCall(id, { state: 'active' });
    return id;
  };

  /** Answers the next incoming call, and gives its id. */
  const pickUp = async () => {
    const { id } = await ringing();
    await phone.do('answer', id);
    await phone.expectCall(id, { state: 'active' });
    return id;
  };

  // A phone's WebRTC cannot send keys, so the engine falls back on INFO.
  const sendKeysAsPhonesDo = () =>
    page.evaluate(() => delete RTCRtpSender.prototype.dtmf);

  return { ...phone, device, ringing, connectTo, pickUp, sendKeysAsPhonesDo };
};
