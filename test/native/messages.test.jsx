import { act, fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp, type } from './renderApp';
import { people } from '../../dev/scripted/people.js';

const findButton = name => screen.findByRole('button', { name });

const openOlgasThread = async world => {
  await act(async () => world.writeToAziz(people.olga, 'Договор готов'));
  await screen.findByRole('tab', { value: { text: '1 unread' } });
  await press('Messages', 'tab');
  await press(/^Ольга Петрова, Договор готов.*, 1 unread/);
};

test('a template is written, inserted and sent to two colleagues', async () => {
  await renderApp();
  await press(/^Messages/, 'tab');
  await press('New message');
  await press(/^Dilnoza/, 'checkbox');
  await press(/^Ольга/, 'checkbox');
  await press('Write');
  await type('Message', 'Salom!');

  await press('Insert a template');
  await press('New template');
  await type('Title', 'x'.repeat(61));
  await press('Save');
  expect(await screen.findByText('Enter the text.')).toBeOnTheScreen();
  expect(screen.getByText(/holds up to 60 characters/)).toBeOnTheScreen();
  await type('Title', 'Band');
  await type('Body', 'Hozir bandman.');
  await press('Save');

  await press('Insert a template');
  await press('Band, Hozir bandman.');
  await press('Send');
  expect(
    await findButton(/^You, Salom!\sHozir bandman\., .*, Sent$/)
  ).toBeOnTheScreen();
  expect(screen.getByText('3 participants')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a long press copies a message, and forwards it with its author', async () => {
  const world = await renderApp();
  await openOlgasThread(world);
  const hold = async () =>
    fireEvent(await findButton(/^Ольга Петрова, Договор/), 'longPress');
  await hold();
  await press('Copy');
  expect(world.clipboard).toEqual(['Договор готов']);

  await hold();
  await press('Forward');
  await press(/^Dilnoza/, 'checkbox');
  await press('Forward');
  await screen.findByText('Forwarding to 1 colleague');
  await press('Back');
  await press('Sent', 'tab');
  await press(/^Dilnoza Karimova, You: Договор готов/);
  expect(
    await findButton(/^You, Forwarded from Ольга Петрова, Договор готов/)
  ).toBeOnTheScreen();
});

test('a text over the limit is kept whole, and cannot be sent', async () => {
  await openOlgasThread(await renderApp());
  await type('Message', 'ў'.repeat(4012));
  expect(
    screen.getByText(/up to 4000 characters\. Remove 12/)
  ).toBeOnTheScreen();
  expect(await findButton('Send')).toBeDisabled();
  await type('Message', 'ў'.repeat(4000));
  expect(await findButton('Send')).toBeEnabled();
});

test.each([
  [
    'in the background',
    ({ adapters }, isAway) => act(async () => adapters.foreground.set(!isAway))
  ],
  [
    'under the lock',
    ({ runtime }, isLocked) =>
      act(async () => runtime.lock.setState({ isLocked }))
  ],
  ['under a call', (_, isAway) => press(isAway ? 'Call' : 'End')]
])('an open thread is not marked read %s', async (_, setAway) => {
  const world = await renderApp();
  const unreadCounts = () =>
    Object.values(world.session.mailbox.getState().unreadCounts);
  await openOlgasThread(world);
  await findButton(/^Ольга Петрова, Договор/);
  const alerts = [];
  world.session.onMessageArrived(message => alerts.push(message.body));
  await act(async () => world.writeToAziz(people.olga, 'Seen'));
  expect(unreadCounts()).toEqual([]);

  await setAway(world, true);
  await act(async () => world.writeToAziz(people.olga, 'Unseen'));
  expect(unreadCounts()).toEqual([1]);
  expect(alerts).toEqual(['Unseen']);

  await setAway(world, false);
  await findButton(/^Ольга Петрова, Unseen/);
  expect(unreadCounts()).toEqual([]);
});

test('a text that the phone cannot store comes back to the composer', async () => {
  const world = await renderApp();
  await openOlgasThread(world);
  await type('Message', 'Spasibo');
  world.adapters.storage.setItem = () => Promise.reject(new Error('Disk full'));
  await press('Send');

  expect(await screen.findByText(/That did not work/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Spasibo');
});
