import { expect, test } from '../support/fixtures.js';
import { button, field, openTab } from '../support/screens.js';
import { addStaff, personRow } from '../support/staff.js';

test('keys suggest people by number and letters, without moving', async ({
  openApp,
  organisation: { aziz, olga, server }
}) => {
  await addStaff(server, [
    { fullName: 'Lola Umarova', extension: '3100', phones: ['+998935550011'] }
  ]);
  const [page, colleague] = await Promise.all([openApp(aziz), openApp(olga)]);
  const keyAtRest = await button(page, '5').boundingBox();

  await field(page, 'Number').fill('204');
  await expect(personRow(page, 'Dilnoza Karimova')).toBeVisible();
  await expect(personRow(page, 'Ольга Петрова')).toBeVisible();
  await expect(personRow(page, 'Aziz Rahimov')).toBeHidden();
  expect(await button(page, '5').boundingBox()).toEqual(keyAtRest);

  await field(page, 'Number').fill('93555');
  await expect(button(page, 'Lola Umarova, +998 93 555 00 11')).toBeVisible();

  await field(page, 'Number').fill('');
  for (const key of '7387') await button(page, key).click();
  await button(page, 'Ольга Петрова, 2042, Available').click();
  await expect(button(colleague, 'Accept')).toBeVisible();
});

test('typing, pasting and Enter work without a click in the field', async ({
  openApp,
  organisation: { aziz, dilnoza }
}) => {
  const [page, colleague] = await Promise.all([
    openApp(aziz, { permissions: ['microphone', 'clipboard-write'] }),
    openApp(dilnoza)
  ]);
  await openTab(page, 'History');
  await page.keyboard.type('77');
  await openTab(page, 'Keypad');

  await page.keyboard.type('29');
  await page.keyboard.press('Backspace');
  await page.evaluate(() => navigator.clipboard.writeText(' 0-4\n'));
  await page.keyboard.press('ControlOrMeta+v');
  await button(page, '5').click();
  await expect(field(page, 'Number')).toHaveValue('2045');

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Number')).toHaveValue('20456');

  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await expect(button(colleague, 'Accept')).toBeVisible();
});
