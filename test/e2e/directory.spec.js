import { inventEmployees } from '../../bench/support/people.js';
import { expect, test } from '../support/fixtures.js';
import { alert, button, field, openTab, status } from '../support/screens.js';
import { addStaff, personRow } from '../support/staff.js';

const SARDOR = {
  fullName: 'Sardor Xoʻjayev',
  department: 'Yuridik xizmat',
  position: 'Yurist',
  extension: '2101',
  phones: ['+998900002101']
};

const choice = (page, name) => page.getByRole('radio', { name, exact: true });

const pullDown = async page => {
  const input = await page.context().newCDPSession(page);
  const touch = (type, ...ys) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: ys.map(y => ({ x: 200, y }))
    });
  await touch('touchStart', 250);
  for (const y of [290, 340, 400]) await touch('touchMove', y);
  await touch('touchEnd');
};

test('acceptance 9: a surname typed in Cyrillic finds the Latin one, also offline', async ({
  openApp,
  organisation: { aziz, server }
}) => {
  const page = await openApp(aziz);
  await openTab(page, 'Directory');
  await expect(page.getByText(/^Last updated: today, \d/)).toBeVisible();
  await addStaff(server, [SARDOR]);
  await field(page, 'Search').fill('Хўжаев');
  await expect(personRow(page, 'Dilnoza Karimova')).toBeHidden();
  await expect(personRow(page, 'Sardor Xoʻjayev')).toBeVisible();

  // A browser needs the network for the page itself, but not for the directory.
  await page.route('**/directory*', route => route.abort());
  await page.reload();
  await openTab(page, 'Directory');
  await page.context().setOffline(true);
  await field(page, 'Search').fill('Ходжаев');
  await expect(personRow(page, 'Dilnoza Karimova')).toBeHidden();
  await personRow(page, 'Sardor Xoʻjayev').click();
  await expect(button(page, 'Call, 2101, Extension')).toBeVisible();
  await expect(button(page, 'Call, +998 90 000 21 01, Phone')).toBeVisible();
  await expect(button(page, 'Message')).toBeHidden();
});

test('a bookmark outlasts a restart, calls in one tap, and goes with a leaver', async ({
  openApp,
  organisation: { aziz, dilnoza, server }
}) => {
  const [page, colleague] = await Promise.all(
    [aziz, dilnoza].map(user => openApp(user))
  );
  await openTab(page, 'Directory');
  await personRow(page, 'Dilnoza Karimova').click();
  await button(page, 'Bookmark').click();
  await expect(button(page, 'Bookmark')).toHaveAttribute(
    'aria-pressed',
    'true'
  );

  await page.reload();
  await openTab(page, 'Directory');
  await expect(status(page, 'Registered')).toBeVisible();
  await personRow(page, 'Call, Dilnoza Karimova').click();
  await button(colleague, 'Decline').click();

  const heading = page.getByRole('heading', { name: 'Bookmarks' });
  await expect(heading).toBeVisible();
  await server.admin(['disable', 'dilnoza']);
  await expect(heading).toBeHidden();
  await expect(personRow(page, 'Dilnoza Karimova')).toBeHidden();
});

test('on a tablet, filters narrow 300 departments to one person beside the list', async ({
  openApp,
  organisation: { aziz, server }
}) => {
  const clerk = { ...SARDOR, fullName: 'Lola Umarova', position: 'Kotib' };
  await addStaff(server, [...inventEmployees(3000), SARDOR, clerk]);
  const page = await openApp(aziz, { viewport: { width: 1024, height: 768 } });
  await openTab(page, 'Directory');

  await button(page, 'Department').click();
  await field(page.getByRole('dialog'), 'Search').fill('юрид');
  await choice(page, 'Yuridik xizmat').click();
  await expect(personRow(page, 'Lola Umarova')).toBeVisible();

  await button(page, 'Position').click();
  await expect(page.getByRole('radio')).toHaveCount(3);
  await choice(page, 'Yurist').click();
  await expect(personRow(page, 'Lola Umarova')).toBeHidden();
  await personRow(page, 'Sardor Xoʻjayev').click();
  await expect(button(page, 'Call, 2101, Extension')).toBeVisible();

  await field(page, 'Search').fill('lola umarova yurid');
  await button(page, 'Clear filters').click();
  await expect(personRow(page, 'Lola Umarova')).toBeVisible();
});

test('a pull refreshes, and after 10 s without an answer the saved copy stays', async ({
  openApp,
  organisation: { aziz }
}) => {
  const page = await openApp(aziz, { hasTouch: true });
  await openTab(page, 'Directory');
  await expect(personRow(page, 'Dilnoza Karimova')).toBeVisible();

  await page.route('**/directory*', () => {});
  await pullDown(page);
  await expect(alert(page, 'You are seeing the saved copy')).toBeVisible();
  await expect(personRow(page, 'Dilnoza Karimova')).toBeVisible();

  await page.unrouteAll();
  const answered = page.waitForResponse('**/directory*');
  await button(page, 'Refresh').click();
  expect((await answered).ok()).toBe(true);
});
