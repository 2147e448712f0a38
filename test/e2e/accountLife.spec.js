import { sql } from 'drizzle-orm';

import { expect, test as base } from '../support/fixtures.js';
import { startMailbox } from '../support/mailbox.js';
import {
  alert,
  button,
  dialNobody,
  field,
  historyRows,
  openTab,
  status,
  submitSignIn
} from '../support/screens.js';

const test = base.extend({
  mailbox: async ({ browserName: _ }, provide) => {
    const mailbox = await startMailbox();
    await provide(mailbox);
    await mailbox.close();
  },
  settings: ({ mailbox }, provide) => provide(mailbox.settings)
});

const expectHistoryKept = async page => {
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveAccessibleName(/7777/);
};

test('a newcomer signs in with a code that comes by mail', async ({
  openApp,
  organisation,
  mailbox
}) => {
  await organisation.addUser({
    username: 'sardor',
    password: null,
    email: 'sardor@ministry.example'
  });
  const page = await openApp();
  await button(page, 'First sign-in or forgot password?').click();
  await field(page, 'Username or extension').fill('sardor');
  const [mail] = await Promise.all([
    mailbox.nextMail(),
    button(page, 'Send me a code').click()
  ]);
  expect(mail.to).toBe('sardor@ministry.example');

  await field(page, 'Code').fill(/code is (\d+\.)/.exec(mail.raw)[1]);
  await field(page, 'New password').fill('yangi parol');
  await button(page, 'Connect').click();
  await button(page, 'Skip').click();
  await expect(status(page, 'Registered')).toBeVisible();
});

test('a leaver is signed out at once, and finds their data when enabled again', async ({
  openApp,
  organisation: { aziz, dilnoza, server }
}) => {
  const [page, colleague] = await Promise.all([
    openApp(aziz),
    openApp(dilnoza)
  ]);
  await dialNobody(page);
  await openTab(colleague, 'Directory');
  const listed = colleague.getByRole('button', { name: /^Aziz Rahimov/ });
  await expect(listed).toBeVisible();

  await server.admin(['disable', 'aziz']);
  await expect(alert(page, 'Account disabled')).toBeVisible();
  await expect(listed).toBeHidden();

  await server.admin(['enable', 'aziz']);
  await page.reload();
  await submitSignIn(page, aziz);
  await expectHistoryKept(page);
});

test("another user must agree to erase a leaver's data", async ({
  openApp,
  organisation: { aziz, olga, server }
}) => {
  const page = await openApp(aziz);
  await dialNobody(page);
  await server.admin(['disable', 'aziz']);
  await submitSignIn(page, olga);
  await expect(page.getByRole('dialog')).toContainText('Aziz Rahimov');
  await button(page, 'Erase and sign in').click();
  await button(page, 'Skip').click();
  await openTab(page, 'History');
  await expect(page.getByText('No calls yet')).toBeVisible();
});

test('a new password elsewhere asks for it here, and wipes nothing', async ({
  openApp,
  organisation: { aziz, server }
}) => {
  const page = await openApp(aziz);
  await dialNobody(page);
  const [code] = /\d{8}/.exec((await server.admin(['code', 'aziz'])).stdout);
  const change = { username: 'aziz', code, password: 'yangi parol' };
  await server.request('POST /auth/password', { body: change });

  await expect(alert(page, 'password has changed')).toBeVisible();
  await submitSignIn(page, change);
  await expectHistoryKept(page);
});

test('an expired token is renewed without a question', async ({
  openApp,
  organisation: { aziz, server, addUser }
}) => {
  const page = await openApp(aziz);
  await server.services.db.execute(sql`update devices set expires_at = now()`);
  await addUser({ fullName: 'Sardor Aliyev' });
  await openTab(page, 'Directory');
  await expect(page.getByText('Sardor Aliyev')).toBeVisible();
});

test('a changed SIP secret is fetched, and one changed on the PBX alone is named', async ({
  openApp,
  organisation: { aziz, secrets, server }
}) => {
  const page = await openApp(aziz);
  secrets.set(aziz.extension, 'yangi');
  await server.admin(['sip-secret', 'aziz'], 'yangi');
  await page.reload();
  await expect(status(page, 'Registered')).toBeVisible();

  secrets.set(aziz.extension, 'known to the PBX only');
  await page.reload();
  await expect(alert(page, 'SIP secret')).toBeVisible();
  await expect(status(page, 'Offline')).toBeVisible();
});
