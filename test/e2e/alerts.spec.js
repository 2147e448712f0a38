import { randomUUID } from 'node:crypto';

import {
  setInBackground,
  tapLastAlert,
  watchAlerts
} from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import {
  button,
  choosePin,
  dial,
  field,
  historyRows,
  status,
  toggle
} from '../support/screens.js';

test('acceptance 5: an unanswered call is missed in History, and a notification appears', async ({
  openApp,
  organisation: { aziz, dilnoza }
}) => {
  const [page, caller] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  const alerts = await watchAlerts(page);
  await setInBackground(page, true);
  await dial(caller, aziz.extension);
  await expect(status(caller, 'Ringing')).toBeVisible();
  await button(caller, 'End').click();

  await expect.poll(alerts).toEqual([
    { title: 'Incoming call', body: 'Dilnoza Karimova', silent: false },
    { title: 'Missed call', body: 'Dilnoza Karimova', silent: false }
  ]);
  const history = page.getByRole('tab', { name: 'History' });
  await expect(history).toHaveAccessibleDescription('1 missed');
  await tapLastAlert(page);
  await expect(historyRows(page)).toHaveAccessibleName(/Missed.*, Incoming/);
});

test('message alerts open their thread, spare the open one, obey their switch and hide text behind a PIN', async ({
  openApp,
  organisation: { aziz, dilnoza, server }
}) => {
  const page = await openApp(aziz);
  const alerts = await watchAlerts(page);
  const bodies = async () => (await alerts()).map(alert => alert.body);
  const { token } = (await server.logIn(dilnoza)).body;
  const write = async body => {
    const message = { id: randomUUID(), recipientIds: [aziz.id], body };
    await server.request('POST /messages', { token, body: message });
  };

  await write('Salom');
  await expect.poll(bodies).toEqual(['Salom']);
  await tapLastAlert(page);
  await expect(field(page, 'Message')).toBeVisible();
  await write('In the open thread');
  await expect(page.getByText('In the open thread').last()).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await toggle(page, 'Message notifications');
  await write('Switched off');
  await expect(page.getByText('Switched off')).toBeAttached();

  await toggle(page, 'PIN lock');
  await choosePin(page, '1234');
  await toggle(page, 'Message notifications');
  await write('Confidential');
  await expect.poll(bodies).toEqual(['Salom', 'New message']);
});
