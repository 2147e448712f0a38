import { eq } from 'drizzle-orm';

import { accounts } from '@jarang/server/src/accounts/tables.js';
import { changeDirectory } from '@jarang/server/src/directory/queries.js';
import { employees } from '@jarang/server/src/directory/tables.js';

import { expectToHear, soundingTones } from '../support/chromium.js';
import { everythingStored } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import {
  alert,
  button,
  connectCall,
  dial,
  historyRows,
  openTab,
  status
} from '../support/screens.js';

test('the browser app opens and takes a call while our server is down', async ({
  openApp,
  organisation: { aziz, dilnoza, server }
}) => {
  const [page, caller] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await server.stop();
  await page.reload();
  await expect(status(page, 'Registered')).toBeVisible();

  await dial(caller, aziz.extension);
  await expect.poll(() => soundingTones(page)).toEqual(['ringtone']);
  await button(page, 'Accept').click();
  await expectToHear(page, dilnoza.hertz);
});

test('leaving the page in a call asks first, and the call still gets its History row', async ({
  openApp,
  organisation: { aziz, dilnoza }
}) => {
  const [page, callee] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  await connectCall(page, callee, dilnoza.extension);
  await expect
    .poll(async () => JSON.stringify(await everythingStored(page)))
    .toContain('answered');

  await Promise.all([
    page.waitForEvent('dialog').then(question => question.accept()),
    page.reload()
  ]);
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveAccessibleName(/Answered.*, Outgoing/);
});

test('someone whose extension is taken away no longer rings for it', async ({
  openApp,
  organisation: { aziz, dilnoza, server }
}) => {
  const [page, caller] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  await changeDirectory(server.services.db, async (tx, stamp) => {
    await tx
      .update(employees)
      .set({ ...stamp, extension: '2099' })
      .where(eq(employees.id, aziz.id));
    await tx
      .update(accounts)
      .set({ sealedSipSecret: null })
      .where(eq(accounts.id, aziz.id));
  });
  await expect(alert(page, 'not set up')).toBeVisible();
  await dial(caller, aziz.extension);
  await expect(alert(caller, 'unavailable')).toBeVisible();
});

test('a denied microphone is explained on a screen that has no banner', async ({
  openApp,
  organisation
}) => {
  const page = await openApp(organisation.aziz, { permissions: [] });
  await openTab(page, 'Directory');
  await page.getByRole('button', { name: /^Dilnoza Karimova/ }).click();
  await button(page, 'Call').click();
  await expect(alert(page, 'Calls need the microphone')).toBeVisible();
});
