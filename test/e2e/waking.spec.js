import { expectToHear } from '../support/chromium.js';
import { expect, test } from '../support/fixtures.js';
import {
  button,
  connectCall,
  dial,
  historyRows,
  openTab,
  status
} from '../support/screens.js';

test.use({ settings: { GATEWAY_SECRET: 'a-secret-for-the-gateway' } });

const storedStates = async ({ services }) =>
  (await services.db.$client.query('select state from pushed_calls')).rows.map(
    row => row.state
  );

test('a call wakes a phone that has lost its line', async ({
  openApp,
  organisation: { aziz, dilnoza, pbx }
}) => {
  const [page, caller] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  // Asleep, so that its own retries never come.
  await page.evaluate(() => {
    const start = setTimeout;
    window.setTimeout = (step, wait, ...args) =>
      wait >= 5000 ? 0 : start(step, wait, ...args);
  });
  const restore = pbx.cutOff(aziz.extension);
  await expect(status(page, 'Offline')).toBeVisible();
  restore();

  await connectCall(caller, page, aziz.extension);
  await expectToHear(page, dilnoza.hertz);
});

test('a phone that stays away finds the missed call later, once', async ({
  openApp,
  organisation: { aziz, dilnoza, server }
}) => {
  const [page, caller] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  await page.goto('about:blank');
  await dial(caller, aziz.extension);
  await expect.poll(() => storedStates(server)).toEqual(['ringing']);
  await button(caller, 'End').click();

  await page.goto(server.url);
  await expect.poll(() => storedStates(server)).toEqual([]);
  await page.reload();
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveAccessibleName(
    /Dilnoza Karimova, Missed.*, Incoming/
  );
});
