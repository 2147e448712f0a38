import { expect, test } from '../support/fixtures.js';
import {
  alert,
  button,
  field,
  status,
  submitSignIn
} from '../support/screens.js';

test('acceptance 1: a wrong password shows an inline error and saves no account', async ({
  openApp,
  organisation
}) => {
  const page = await openApp();
  await submitSignIn(page, { ...organisation.aziz, password: 'not-his' });
  await expect(alert(page, 'Wrong credentials')).toBeVisible();

  await page.reload();
  await expect(field(page, 'Username or extension')).toBeEmpty();
});

test('an unreachable server shows an inline error and keeps what was typed', async ({
  openApp,
  organisation
}) => {
  const page = await openApp();
  await expect(button(page, 'Connect')).toBeVisible();
  await organisation.server.stop();
  await submitSignIn(page, organisation.aziz);
  await expect(alert(page, 'unreachable')).toBeVisible();
  await expect(field(page, 'Username or extension')).toHaveValue('aziz');
});

test('form errors stand beside their fields and follow the language', async ({
  openApp
}) => {
  const page = await openApp();
  await field(page, 'Server address').fill('999.1.1.1');
  await button(page, 'Connect').click();
  await expect(page.getByRole('alert')).toHaveText([
    /host name or IP address/,
    /Enter your username/,
    /Enter your password/
  ]);

  await button(page, 'Language: English').click();
  await button(page, 'Русский').click();
  await expect(alert(page, 'Введите пароль')).toBeVisible();
});

test('the language comes from the device', async ({ openApp }) => {
  const page = await openApp(null, { locale: 'uz' });
  await expect(button(page, 'Ulanish')).toBeVisible();
});

test('a second tab waits until the first is closed', async ({
  openApp,
  organisation
}) => {
  const first = await openApp(organisation.aziz);
  const second = await first.context().newPage();
  await second.goto(organisation.server.url);
  await expect(second.getByText('Jarang is already open')).toBeVisible();

  await first.close();
  await expect(status(second, 'Registered')).toBeVisible();
});
