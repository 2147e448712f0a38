import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures.js';
import { alert, button, field, openTab } from '../support/screens.js';

const TABLET = { viewport: { width: 1024, height: 768 } };

const contactRow = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}, `) });

const restart = async page => {
  await page.reload();
  await openTab(page, 'Contacts');
};

const importFile = async (page, content) => {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Import contacts').click();
  const buffer = Buffer.from(content);
  const file = { name: 'phone.vcf', mimeType: 'text/vcard', buffer };
  await (await choosing).setFiles(file);
};

const exportFile = async page => {
  await button(page, 'Import and export').click();
  const downloading = page.waitForEvent('download');
  await button(page, 'Export contacts').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('contacts.vcf');
  return readFile(await download.path(), 'utf8');
};

test('acceptance 10: a contact is added, edited and deleted, and each step outlasts a restart', async ({
  openApp,
  organisation: { aziz }
}) => {
  const page = await openApp(aziz);
  await openTab(page, 'Contacts');
  await expect(page.getByText('Add your first contact')).toBeVisible();
  await button(page, 'Add contact').click();
  await field(page, 'Name').fill('Nodira Yusupova');
  await field(page, 'Phone number 1').fill('+998 (90) 000-00-73');
  await button(page, 'Add number').click();
  await field(page, 'Phone number 2').fill('2073');
  await button(page, 'Label: Work').click();
  await button(page, 'Home').click();
  await field(page, 'Notes').fill('Auditor');
  await button(page, 'Save').click();
  await expect(contactRow(page, 'Nodira Yusupova')).toBeVisible();

  await restart(page);
  await contactRow(page, 'Nodira Yusupova').click();
  await expect(button(page, 'Call, 2073, Home')).toBeVisible();
  await expect(page.getByText('Auditor')).toBeVisible();
  await button(page, 'Edit').click();
  await field(page, 'Phone number 2').fill('2074');
  await button(page, 'Save').click();
  await expect(button(page, 'Call, 2074, Home')).toBeVisible();

  await restart(page);
  await contactRow(page, 'Nodira Yusupova').click();
  await expect(button(page, 'Call, +998 90 000 00 73, Mobile')).toBeVisible();
  await expect(button(page, 'Call, 2074, Home')).toBeVisible();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('Add your first contact')).toBeVisible();

  await restart(page);
  await expect(page.getByText('Add your first contact')).toBeVisible();
});

test('the contact form keeps to its limits, and asks before it loses text', async ({
  openApp,
  organisation: { aziz }
}) => {
  const page = await openApp(aziz);
  await openTab(page, 'Contacts');
  await button(page, 'Add contact').click();
  await field(page, 'Phone number 1').fill('call me');
  await field(page, 'Notes').fill('x'.repeat(501));
  await button(page, 'Save').click();
  await expect(alert(page, 'needs a name')).toBeVisible();
  await expect(alert(page, 'only digits')).toBeVisible();
  await expect(alert(page, '500 characters')).toBeVisible();

  for (const place of [2, 3, 4, 5]) {
    await button(page, 'Add number').click();
    await field(page, `Phone number ${place}`).fill(`200${place}`);
  }
  await expect(button(page, 'Add number')).toBeHidden();
  await button(page, 'Remove number 1').click();
  await expect(field(page, 'Phone number 1')).toHaveValue('2002');
  await expect(alert(page, 'only digits')).toBeHidden();

  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await expect(field(page, 'Phone number 4')).toHaveValue('2005');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('Add your first contact')).toBeVisible();
});

test('vCards are imported once, refused by name, and exported to another device', async ({
  openApp,
  organisation: { aziz, dilnoza }
}) => {
  const cards = [
    'FN:Gʻani Xoʻjayev\nTEL;TYPE=CELL:+998 90 000 00 81\nNOTE:Usta\\, 2-qavat',
    'FN:Такси\nTEL:1050',
    'FN:Pen friend\nEMAIL:friend@example.org'
  ]
    .map(body => `BEGIN:VCARD\nVERSION:3.0\n${body}\nEND:VCARD\n`)
    .join('');
  const [page, tablet] = await Promise.all([
    openApp(aziz),
    openApp(dilnoza, TABLET)
  ]);
  const report = page.getByRole('dialog');
  await openTab(page, 'Contacts');
  await importFile(page, 'Name,Phone');
  await expect(alert(page, 'Choose a vCard')).toBeVisible();
  await importFile(page, cards);
  await expect(report).toContainText('Added: 2');
  await expect(report).toContainText(/needs a phone number\.\s*Pen friend/);
  await button(page, 'Close').click();

  const exported = await exportFile(page);
  await importFile(page, cards);
  await expect(report).toContainText(/Added: 0\s*Already in Contacts: 2/);

  await openTab(tablet, 'Contacts');
  await importFile(tablet, exported);
  await button(tablet, 'Close').click();
  await field(tablet, 'Search').fill('Ходжаев');
  await expect(contactRow(tablet, 'Такси')).toBeHidden();
  await contactRow(tablet, 'Gʻani Xoʻjayev').click();
  await expect(tablet.getByText('Usta, 2-qavat')).toBeVisible();
  await expect(contactRow(tablet, 'Gʻani Xoʻjayev')).toBeVisible();
  expect(await exportFile(tablet)).toBe(exported);
});
