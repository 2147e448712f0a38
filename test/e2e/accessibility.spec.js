import { inventEmployees } from '../../bench/support/people.js';
import { expect, test } from '../support/fixtures.js';
import { faultsOn } from '../support/inspection.js';
import { bubble, threadRow, writerFor } from '../support/messageScreens.js';
import {
  alert,
  button,
  connectCall,
  field,
  historyRows,
  openTab,
  signIn,
  status
} from '../support/screens.js';
import { addStaff, personRow } from '../support/staff.js';

const MOST_STOPS = 40;

const tab = (page, name) => page.getByRole('tab', { name });

const hasFocus = control =>
  control.evaluate(element => element === document.activeElement);

const tabTo = async control => {
  await expect(control).toBeEnabled();
  for (let stop = 0; stop < MOST_STOPS && !(await hasFocus(control)); stop++) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
};

const pressByKeys = async (control, key = 'Enter') => {
  await tabTo(control);
  await expect(control).toHaveCSS('outline-style', 'auto');
  await control.page().keyboard.press(key);
};

const typeByKeys = async (input, text) => {
  await tabTo(input);
  await input.page().keyboard.type(text);
};

/** What `opener` opens takes the focus, keeps it, and gives it back. */
const expectToLendFocus = async opener => {
  const page = opener.page();
  const focused = page.getByRole('dialog').locator(':focus');
  await pressByKeys(opener);
  await expect(focused).toBeAttached();
  for (const key of ['Shift+Tab', 'Shift+Tab', 'Tab', 'Tab', 'Tab']) {
    await page.keyboard.press(key);
    await expect(focused).toBeAttached();
  }
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(opener).toBeFocused();
};

test('signs in, calls, transfers and messages by keyboard alone', async ({
  openApp,
  organisation: { aziz, dilnoza, olga }
}) => {
  const [page, callee, third] = await Promise.all(
    [null, dilnoza, olga].map(user => openApp(user))
  );
  await expectToLendFocus(button(page, 'Language: English'));
  await typeByKeys(field(page, 'Username or extension'), `${aziz.username}\n`);
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.type(`${aziz.password}\n`);
  await typeByKeys(button(page, 'Skip'), '12');
  await expect(field(page, 'PIN')).toHaveValue('12');
  await pressByKeys(button(page, 'Skip'));
  await expect(status(page, 'Registered')).toBeVisible();

  await page.keyboard.type(`${dilnoza.extension}\n`);
  await pressByKeys(button(callee, 'Accept'));
  await expectToLendFocus(button(page, 'Transfer'));
  await page.keyboard.press('Enter');
  await expect(field(page, 'Search')).toBeFocused();
  await pressByKeys(personRow(page, olga.fullName));
  await pressByKeys(button(third, 'Accept'), 'Space');
  await expect(alert(page, 'The call was transferred')).toBeVisible();

  await pressByKeys(tab(page, 'Messages'), 'Space');
  await pressByKeys(button(page, 'New message'));
  await pressByKeys(
    page.getByRole('checkbox', { name: olga.fullName }),
    'Space'
  );
  await pressByKeys(button(page, 'Write'));
  await expect(field(page, 'Message')).toBeFocused();
  await page.keyboard.type('Salom\n');
  await expectToLendFocus(bubble(page, 'You, Salom', 'Sent'));
  await pressByKeys(button(page, 'Back'));
  await expect(button(page, 'New message')).toBeFocused();

  await pressByKeys(button(page, 'Settings'));
  await pressByKeys(button(page, 'Back'));
  await expect(button(page, 'Settings')).toBeFocused();
});

test('the arrows go through a long list in order, and Tab leaves it', async ({
  openApp,
  organisation: { aziz, server }
}) => {
  const names = Array.from({ length: 100 }, (_, at) => `Xodim ${100 + at}`);
  await addStaff(
    server,
    inventEmployees(100).map((person, at) => ({
      ...person,
      fullName: names[at],
      extension: `3${100 + at}`
    }))
  );
  const page = await openApp(aziz);
  await pressByKeys(tab(page, 'Directory'));
  await tabTo(personRow(page, names[0]));
  for (const name of names.slice(1, 40)) {
    await expect(personRow(page, name)).toBeAttached();
    await page.keyboard.press('ArrowDown');
    await expect(personRow(page, name)).toBeFocused();
  }
  await tabTo(tab(page, 'Keypad'));
  await page.keyboard.press('Shift+Tab');
  await expect(personRow(page, names[39])).toBeFocused();
});

test('axe finds no serious fault in sign-in, a call, the tabs or Settings', async ({
  openApp,
  organisation: { aziz, dilnoza, server }
}) => {
  const [page, callee] = await Promise.all([openApp(), openApp(dilnoza)]);
  const expectNoFaults = async landmark => {
    await expect(landmark).toBeVisible();
    expect(await faultsOn(page)).toEqual([]);
  };
  await (
    await writerFor(server, dilnoza)
  )([aziz], 'Salom');

  await expectNoFaults(button(page, 'Connect'));
  await signIn(page, aziz);
  await connectCall(page, callee, dilnoza.extension);
  await expectNoFaults(button(page, 'End'));
  await button(page, 'End').click();

  for (const [name, landmark] of Object.entries({
    Keypad: field(page, 'Number'),
    History: historyRows(page),
    Directory: personRow(page, dilnoza.fullName),
    Messages: threadRow(page, dilnoza),
    Contacts: button(page, 'Add contact')
  })) {
    await openTab(page, name);
    await expectNoFaults(landmark);
  }
  await button(page, 'Settings').click();
  await expectNoFaults(button(page, 'Sign out'));
});
