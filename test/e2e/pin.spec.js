import { expectToHear } from '../support/chromium.js';
import { everythingStored, setInBackground } from '../support/device.js';
import { expect, test as base } from '../support/fixtures.js';
import {
  alert,
  button,
  choosePin,
  connectCall,
  enterPin,
  field,
  heading,
  status,
  submitSignIn,
  toggle
} from '../support/screens.js';

const test = base.extend({
  /** Aziz's device after a first run with the PIN 1234, on a clock we can move. */
  phone: async ({ newDevice, organisation }, provide) => {
    const page = await newDevice();
    await page.clock.install();
    await page.goto(organisation.server.url);
    await submitSignIn(page, organisation.aziz);
    await choosePin(page, '1234');
    await provide(page);
  }
});

const lock = page => heading(page, 'Enter your PIN');

const whileInBackground = async (page, step) => {
  await setInBackground(page, true);
  await step();
  await setInBackground(page, false);
};

const enterWrongPins = async (page, count) => {
  for (let tries = 0; tries < count; tries++) await enterPin(page, '9999');
};

test('acceptance 2: a first run sets a PIN, opens the tabs and registers', async ({
  phone
}) => {
  await expect(phone.getByRole('tab')).toHaveCount(5);
  await expect(status(phone, 'Registered')).toBeVisible();
});

test('acceptance 3: 70 s in the background locks, and five wrong PINs block entry for 30 s', async ({
  phone
}) => {
  await whileInBackground(phone, () => phone.clock.fastForward(20_000));
  await expect(button(phone, 'Settings')).toBeVisible();
  await whileInBackground(phone, () => phone.clock.fastForward(70_000));
  await expect(lock(phone)).toBeVisible();
  expect(await phone.locator('body').ariaSnapshot()).not.toContain('Aziz');
  await expect(phone.getByText('Aziz Rahimov')).toBeHidden();

  await enterWrongPins(phone, 5);
  await expect(alert(phone, /Try again in (30|2\d) s/)).toBeVisible();
  await phone.reload();
  await expect(button(phone, '1')).toBeDisabled();
  await phone.keyboard.type('1234');
  await expect(field(phone, 'PIN')).toBeEmpty();

  await phone.clock.fastForward(30_000);
  await enterPin(phone, '1234');
  await expect(button(phone, 'Settings')).toBeVisible();
});

test('neither a clock set back nor a link gets round the lock', async ({
  phone
}) => {
  await whileInBackground(phone, () =>
    phone.clock.setSystemTime(Date.now() - 3_600_000)
  );
  await phone.evaluate(() => (location.hash = 'link=tel:2045'));
  await expect(lock(phone)).toBeVisible();
  await expect(field(phone, 'Number')).toBeHidden();

  await enterPin(phone, '1234');
  await expect(field(phone, 'Number')).toHaveValue('2045');
});

test('the count outlasts a restart, and the tenth wrong PIN wipes the device', async ({
  phone
}) => {
  await phone.reload();
  await enterWrongPins(phone, 5);
  await phone.clock.fastForward(30_000);
  await enterWrongPins(phone, 1);
  await phone.reload();
  await expect(alert(phone, '4 tries left')).toBeVisible();

  await enterWrongPins(phone, 4);
  await expect(button(phone, 'Connect')).toBeVisible();
  expect(JSON.stringify(await everythingStored(phone))).not.toMatch(
    /account|secrets/
  );
});

test('a call is answered without the PIN, and the app is locked afterwards', async ({
  phone,
  openApp,
  organisation: { aziz, dilnoza }
}) => {
  const colleague = await openApp(dilnoza);
  await whileInBackground(phone, () =>
    phone.clock.setSystemTime(Date.now() + 70_000)
  );
  await expect(lock(phone)).toBeVisible();

  await connectCall(colleague, phone, aziz.extension);
  await expectToHear(colleague, aziz.hertz);
  await button(phone, 'End').click();
  await expect(lock(phone)).toBeVisible();
});

test('changing the PIN and turning it off both ask for the current one', async ({
  phone
}) => {
  await button(phone, 'Settings').click();
  await button(phone, 'Change PIN').click();
  await enterWrongPins(phone, 1);
  await expect(alert(phone, 'Wrong PIN')).toBeVisible();
  await enterPin(phone, '1234');
  await choosePin(phone, '246810');

  await toggle(phone, 'PIN lock');
  await enterPin(phone, '246810');
  await phone.reload();
  await expect(status(phone, 'Registered')).toBeVisible();
});
