import { expect, test } from '../support/fixtures.js';
import {
  button,
  choosePin,
  connectCall,
  field,
  heading,
  openTab,
  toggle
} from '../support/screens.js';

test('the browser’s Back closes one thing at a time, and then leaves', async ({
  openApp,
  organisation: { aziz, server }
}) => {
  const page = await openApp(aziz);
  await openTab(page, 'History');
  await openTab(page, 'Contacts');
  await button(page, 'Add contact').click();
  await field(page, 'Name').fill('Taksi');
  await button(page, 'Label: Mobile').click();
  await expect(button(page, 'Work')).toBeVisible();
  await expect(page).toHaveURL(server.url);

  await page.goBack();
  await expect(button(page, 'Work')).toBeHidden();
  await page.goBack();
  await button(page, 'Discard').click();
  await expect(page.getByText('Add your first contact')).toBeVisible();
  await page.goBack();
  await expect(field(page, 'Number')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('Back and Escape spare what lies under a call, and do not pass the lock', async ({
  openApp,
  organisation: { aziz, dilnoza }
}) => {
  const [page, caller] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  await button(page, 'Settings').click();
  await toggle(page, 'PIN lock');
  await choosePin(page, '1234');
  await connectCall(caller, page, aziz.extension);

  for (const goBack of [
    () => page.goBack(),
    () => page.keyboard.press('Escape')
  ]) {
    for (const [opener, closer] of [
      ['Speaker', 'Close'],
      ['Transfer', 'Close'],
      ['Keypad', 'Hide']
    ]) {
      await button(page, opener).click();
      await expect(button(page, closer)).toBeVisible();
      await goBack();
      await expect(button(page, closer)).toBeHidden();
    }
  }
  await page.goBack();
  await expect(heading(page, 'Settings')).toBeVisible();
  await button(caller, 'End').click();
  await expect(page.getByRole('timer')).toBeHidden();

  await page.reload();
  await expect(heading(page, 'Enter your PIN')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Enter your PIN')).toBeVisible();
  await expect(page.getByRole('heading')).toHaveCount(1);
});

test('a click beside a sheet or a menu closes it', async ({
  openApp,
  organisation: { aziz }
}) => {
  const page = await openApp(aziz, { viewport: { width: 1280, height: 720 } });
  for (const [tab, opener] of [
    ['Messages', 'Templates and categories'],
    ['Directory', 'Department']
  ]) {
    await openTab(page, tab);
    await button(page, opener).click();
    await button(page, 'Close').hover();
    await page.mouse.click(1200, 500);
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});
