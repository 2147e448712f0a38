import { randomUUID } from 'node:crypto';

import { everythingStored } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import {
  button,
  connectCall,
  dial,
  alert,
  dialNobody,
  field,
  openTab,
  signIn,
  signOut
} from '../support/screens.js';

const expectWiped = async page => {
  await expect(field(page, 'Username or extension')).toBeEmpty();
  expect(Object.keys(await everythingStored(page))).toEqual([
    'jarang-data format',
    'jarang-data preferences'
  ]);
};

test('secrets are never stored as text, and signing out leaves nothing, even with a reply in flight', async ({
  openApp,
  organisation: { aziz, dilnoza, server, addUser }
}) => {
  const [page, colleague] = await Promise.all([openApp(), openApp(dilnoza)]);
  const login = page.waitForResponse('**/auth/login');
  await signIn(page, aziz);
  const { token } = await (await login).json();
  await connectCall(page, colleague, dilnoza.extension);
  await button(page, 'Record').click();
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[0-2]/);
  await button(page, 'End').click();

  const stored = JSON.stringify(await everythingStored(page));
  expect(stored).toContain(dilnoza.fullName);
  for (const secret of [aziz.password, aziz.sipSecret, token]) {
    expect(stored).not.toContain(secret);
  }

  const held = new Promise(resolve =>
    page.route('**/directory*', async route => {
      const response = await route.fetch();
      resolve(() => route.fulfill({ response }));
    })
  );
  await addUser();
  const deliver = await held;
  await signOut(page);
  await expectWiped(page);
  await Promise.all([page.waitForEvent('requestfinished'), deliver()]);
  await expectWiped(page);
  expect((await server.request('GET /directory', { token })).status).toBe(401);
});

test('a wipe that is cut off halfway finishes at the next start', async ({
  openApp,
  organisation
}) => {
  const page = await openApp(organisation.aziz);
  await dialNobody(page);
  await page.evaluate(() => {
    const remove = IDBObjectStore.prototype.delete;
    IDBObjectStore.prototype.delete = function (key) {
      if (String(key).startsWith('account/')) throw new Error('Power cut');
      return remove.call(this, key);
    };
  });
  await signOut(page);
  await expect(button(page, 'Try again')).toBeVisible();
  expect(JSON.stringify(await everythingStored(page))).toContain('7777');

  await page.reload();
  await expectWiped(page);
});

test('a revoked device wipes itself, and its password is void', async ({
  openApp,
  organisation: { aziz, server }
}) => {
  const page = await openApp(aziz);
  const { stdout } = await server.admin(['devices', 'aziz']);
  await server.admin(['revoke', 'aziz', /^[\da-f-]{36}/m.exec(stdout)[0]]);
  await expectWiped(page);
  expect((await server.logIn(aziz)).status).toBe(401);
});

test('on a shared device nothing of the last user shows, rings or is sent', async ({
  openApp,
  organisation: { aziz, dilnoza, olga, server }
}) => {
  const [page, colleague] = await Promise.all([
    openApp(aziz),
    openApp(dilnoza)
  ]);
  await dialNobody(page);
  await openTab(page, 'Directory');
  await page.getByRole('button', { name: /^Dilnoza Karimova/ }).click();
  await button(page, 'Message').click();
  await server.stop();
  await field(page, 'Message').fill('Never sent');
  await button(page, 'Send').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await signOut(page);
  await expectWiped(page);

  await server.startAgain();
  await signIn(page, olga);
  const { token } = (await server.logIn(dilnoza)).body;
  for (const [to, body] of [
    [aziz, 'For Aziz'],
    [olga, 'For Olga']
  ]) {
    const message = { id: randomUUID(), recipientIds: [to.id], body };
    await server.request('POST /messages', { token, body: message });
  }
  await dial(colleague, aziz.extension);
  await expect(alert(colleague, 'unavailable')).toBeVisible();

  await openTab(page, 'Messages');
  await expect(page.getByText('For Olga')).toBeVisible();
  expect(JSON.stringify(await everythingStored(page))).not.toMatch(
    /For Aziz|Never sent|"7777/
  );
  const { body } = await server.request('GET /messages', { token });
  expect(body.messages.map(it => it.body)).toEqual(['For Aziz', 'For Olga']);
});
