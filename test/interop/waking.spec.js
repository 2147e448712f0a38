// The whole path: the production app, the gateway and the real server.
import { setTimeout as pause } from 'node:timers/promises';

import { expect, test } from './support/fixtures.js';
import { expectAudioBothWays } from './support/hearing.js';
import {
  button,
  historyRows,
  openTab,
  signIn,
  status
} from '../support/screens.js';

const ASKED_EXPIRY_S = 2;

const askForExpiry = seconds => {
  const { send } = WebSocket.prototype;
  WebSocket.prototype.send = function (text) {
    const shorter = text.replace(
      /^(REGISTER .*Expires:) \d+/s,
      `$1 ${seconds}`
    );
    window.hasAskedForLess ||= shorter !== text;
    send.call(this, shorter);
  };
};

const callAndAccept = async (deskPhone, { page, extension }) => {
  const calledAt = Date.now();
  deskPhone.dial(extension);
  const rangAt = await page.waitForFunction(
    () => document.querySelector('[aria-label="Accept"]') && Date.now(),
    null,
    { timeout: 10_000 }
  );
  console.log(`Rang ${(await rangAt.jsonValue()) - calledAt} ms after dialing`);
  await button(page, 'Accept').click();
};

test('a call wakes the app after the expiry that it asked for', async ({
  network,
  openApp,
  organisation: { aziz },
  deskPhone
}) => {
  const page = await openApp(null, { hertz: aziz.hertz });
  await page.evaluate(askForExpiry, ASKED_EXPIRY_S);
  await signIn(page, aziz);
  expect(await page.evaluate(() => window.hasAskedForLess)).toBe(true);

  // After two failed tries the next is 15 s away, so only a push can be quicker.
  let failures = 0;
  page.on('websocket', socket => socket.on('close', () => failures++));
  network.link.cut();
  await pause(ASKED_EXPIRY_S * 1000);
  await expect.poll(() => failures).toBe(2);
  await expect(status(page, 'Offline')).toBeVisible();

  network.link.restore();
  await callAndAccept(deskPhone, { page, ...aziz });
  await expectAudioBothWays({ page, ...aziz }, deskPhone);
});

test('a call wakes an app whose connection is half-open, and leaves one row', async ({
  network,
  openApp,
  organisation: { aziz },
  deskPhone
}) => {
  const page = await openApp(aziz);
  network.link.freeze();
  network.link.restore();
  await callAndAccept(deskPhone, { page, ...aziz });
  await expectAudioBothWays({ page, ...aziz }, deskPhone);

  deskPhone.hangUp();
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveAccessibleName(
    /2100, Answered.*, Incoming/
  );
});

test('an app that stays away finds the missed call later', async ({
  openApp,
  organisation: { aziz, server },
  deskPhone
}) => {
  const page = await openApp(aziz);
  await page.goto('about:blank');
  deskPhone.dial(aziz.extension);
  await deskPhone.waitFor(/180 Ringing/);
  deskPhone.hangUp();
  await deskPhone.waitFor(/SIP\/2.0 487/);

  await page.goto(server.url);
  await expect(status(page, 'Registered')).toBeVisible();
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveAccessibleName(
    /2100, Missed.*, Incoming/
  );
  await expect(button(page, 'Accept')).toBeHidden();
});
