import { expect, test } from '../support/fixtures.js';
import {
  bubble,
  expectAbove,
  openThread,
  send,
  startThread,
  writerFor
} from '../support/messageScreens.js';
import { catchUp } from '../support/messagingDevice.js';
import { alert, button, field } from '../support/screens.js';

const storedBodies = async (server, user) => {
  const { messages } = await catchUp(
    server.request,
    (await server.logIn(user)).body
  );
  return messages.map(message => message.body);
};

/** From the next load the page gets the app's files, as a phone has them, and no more. */
const cutOffServer = async page => {
  let isCut = true;
  await page.routeWebSocket(/socket\.io/, socket =>
    isCut ? socket.close() : socket.connectToServer()
  );
  await page.route('**', route =>
    isCut && route.request().resourceType() === 'xhr'
      ? route.abort()
      : route.continue()
  );
  return () => {
    isCut = false;
    return page.evaluate(() => dispatchEvent(new Event('online')));
  };
};

test('messages written offline wait through a restart, then go once and in order', async ({
  openApp,
  organisation: { server, aziz, dilnoza }
}) => {
  const write = await writerFor(server, dilnoza);
  await write(aziz, 'Qayerdasiz');
  const page = await openApp(aziz);
  await openThread(page, dilnoza);
  await send(page, 'Yoʻldaman');
  await expect(bubble(page, 'You, Yoʻldaman', 'Sent')).toBeVisible();

  const reconnect = await cutOffServer(page);
  await page.reload();
  await openThread(page, dilnoza);
  await expect(alert(page, 'No connection')).toBeVisible();
  await expect(bubble(page, 'Dilnoza Karimova, Qayerdasiz')).toBeVisible();
  await send(page, 'Birinchi');
  await send(page, 'Ikkinchi');
  await expect(bubble(page, 'You, Ikkinchi', 'Sending')).toBeVisible();
  await field(page, 'Message').fill('Chala gap');
  await button(page, 'Back').click();
  await expect(page.getByText('Draft: Chala gap')).toBeVisible();

  await page.reload();
  await openThread(page, dilnoza, 'Sent');
  await expect(field(page, 'Message')).toHaveValue('Chala gap');
  await expectAbove(
    bubble(page, 'You, Birinchi', 'Sending'),
    bubble(page, 'You, Ikkinchi', 'Sending')
  );

  await reconnect();
  await expect(bubble(page, 'You, Ikkinchi', 'Sent')).toBeVisible();
  await expect(bubble(page, 'You, Birinchi', 'Sent')).toBeVisible();
  expect(await storedBodies(server, dilnoza)).toEqual([
    'Qayerdasiz',
    'Yoʻldaman',
    'Birinchi',
    'Ikkinchi'
  ]);
});

test('a message fails after three tries, and a tap sends it', async ({
  openApp,
  organisation: { server, aziz, dilnoza }
}) => {
  const page = await openApp(aziz);
  const refusal = { status: 503, error: { code: 'unavailable' } };
  const tries = [];
  await page.clock.install();
  await page.routeWebSocket(/socket\.io/, socket => {
    const upstream = socket.connectToServer();
    socket.onMessage(frame => {
      const [, number] = /^42(\d+)\["message:send"/.exec(frame) ?? [];
      if (!number || tries.length === 3) return upstream.send(frame);
      tries.push('socket');
      socket.send(`43${number}${JSON.stringify([refusal])}`);
    });
  });
  await page.route('**/messages', route => {
    tries.push('http');
    return route.fulfill({ status: 503, json: refusal });
  });
  await page.reload();
  await startThread(page, dilnoza);
  await send(page, 'Salom');

  const failed = bubble(page, 'You, Salom', 'Not sent. Tap to try again.');
  await expect(async () => {
    await page.clock.fastForward(5000);
    await expect(failed).toContainText('Tap to try again', { timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(tries).toEqual(['socket', 'http', 'http']);
  expect(await storedBodies(server, dilnoza)).toEqual([]);

  await failed.click();
  await expect(bubble(page, 'You, Salom', 'Sent')).toBeVisible();
  expect(await storedBodies(server, dilnoza)).toEqual(['Salom']);
});
