import { text } from 'node:stream/consumers';

import { expectToHear } from '../support/chromium.js';
import { watchAlerts } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import {
  alert,
  button,
  connectCall,
  dial,
  dialNobody,
  field,
  heading,
  historyRows,
  openTab,
  status,
  toggle
} from '../support/screens.js';

test('acceptance 12: Russian and the dark theme apply at once and survive a restart', async ({
  openApp,
  organisation
}) => {
  const page = await openApp(organisation.aziz);
  await dialNobody(page);
  await openTab(page, 'History');
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await page.getByRole('radio', { name: 'Тёмная' }).click();
  await expect(heading(page, 'Настройки')).toBeVisible();
  await button(page, 'Назад').click();
  await expect(heading(page, 'Сегодня')).toHaveCSS(
    'color',
    'rgb(165, 169, 177)'
  );

  await page.reload();
  await expect(status(page, 'В сети')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ru');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('Do not disturb turns a caller away, and logs the call with a silent alert', async ({
  openApp,
  organisation: { aziz, dilnoza }
}) => {
  const [page, caller] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  const alerts = await watchAlerts(page);
  await button(page, 'Settings').click();
  await toggle(page, 'Do not disturb');
  await button(page, 'Back').click();
  await expect(status(page, 'Do not disturb')).toBeVisible();

  await dial(caller, aziz.extension);
  await expect(alert(caller, 'busy')).toBeVisible();
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveAccessibleName(/Missed.*, Incoming/);
  await expect
    .poll(alerts)
    .toMatchObject([{ title: 'Missed call', silent: true }]);
});

test('Settings warns while notifications are not allowed', async ({
  openApp,
  organisation
}) => {
  const page = await openApp(organisation.aziz);
  await button(page, 'Settings').click();
  await expect(alert(page, 'Notifications are not allowed')).toBeVisible();
});

test("the diagnostics report has the last call's codec, and no secret", async ({
  openApp,
  organisation: { aziz, dilnoza }
}) => {
  const [page, callee] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  await connectCall(page, callee, dilnoza.extension);
  await expectToHear(page, dilnoza.hertz);
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[0-2]/);
  await button(page, 'End').click();

  await button(page, 'Settings').click();
  const download = page.waitForEvent('download');
  await button(page, /^Share diagnostics/).click();
  const report = await text(await (await download).createReadStream());
  expect(report).toMatch(/Z {2}registered[^]*opus, loss \d/i);
  for (const secret of [aziz.password, aziz.sipSecret, dilnoza.fullName]) {
    expect(report).not.toContain(secret);
  }
});

test('a tel: or sip: link fills the Keypad of the open tab, and dials nothing', async ({
  openApp,
  organisation: { aziz, server }
}) => {
  const page = await openApp(aziz);
  for (const [link, number] of [
    ['tel:+998-71-000-00-01;ext=5', '+998710000001'],
    ['sip:*21%23@pbx.example.uz', '*21#']
  ]) {
    await openTab(page, 'History');
    const newTab = await page.context().newPage();
    await newTab.goto(`${server.url}/#link=${encodeURIComponent(link)}`);
    await expect(field(page, 'Number')).toHaveValue(number);
    await newTab.close();
  }
  await openTab(page, 'History');
  await expect(page.getByText('No calls yet')).toBeVisible();
});

test('the Keypad shows waiting voicemail and calls the mailbox', async ({
  openApp,
  organisation: { aziz, pbx }
}) => {
  const page = await openApp(aziz);
  pbx.setVoicemail(aziz.extension, 2);
  await button(page, 'Voicemail, 2 new messages').click();
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveAccessibleName(/\*97, .*, Outgoing/);
});
