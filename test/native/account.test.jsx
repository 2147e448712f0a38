import { act, fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp, type } from './renderApp';
import { LOGIN } from '../../dev/scripted/account.js';
import { createScriptedWorld } from '../../dev/scripted/world.js';

const usedWorld = async () => {
  const world = createScriptedWorld();
  const { runtime, session } = await world.launch();
  await runtime.lock.getState().setPin('1234');
  await session.close();
  return world;
};

test('a first run signs in and sets a PIN, and Settings removes it and signs out', async () => {
  const { adapters } = await renderApp({ signIn: false });
  await press('First sign-in or forgot password?');
  await press('Sign in with a password');
  await type('Username or extension', LOGIN.username);
  await type('Password', LOGIN.password);
  await press('Connect');
  await type('PIN', '1234');
  await press('Continue');
  await screen.findByText('Confirm the PIN');
  await type('PIN', '1234');

  await press('Settings');
  expect(adapters.secrets.values.get('pin')).toContain('pbkdf2');
  await fireEvent(
    await screen.findByLabelText('PIN lock'),
    'valueChange',
    false
  );
  await type('PIN', '1234');
  await press('Sign out');
  await fireEvent.press(
    screen.getAllByRole('button', { name: 'Sign out' }).at(-1)
  );

  expect(
    await screen.findByRole('button', { name: 'Connect' })
  ).toBeOnTheScreen();
  expect(adapters.secrets.values.size).toBe(0);
});

test('a keychain that throws once at wake-up causes no crash, sign-out or wipe', async () => {
  const world = await usedWorld();
  const { secrets } = world.adapters;
  const before = new Map(secrets.values);
  jest
    .spyOn(secrets, 'get')
    .mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await renderApp({ world, signIn: false });
  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  expect(secrets.values).toEqual(before);
});

test('a tapped alert opens its screen only after the PIN', async () => {
  const { adapters } = await renderApp({
    world: await usedWorld(),
    signIn: false
  });
  await act(() =>
    adapters.pushChannel.pushCall({
      callId: 'c',
      state: 'missed',
      remoteNumber: '2045'
    })
  );
  await act(() => adapters.alerts.tap([...adapters.alerts.shown.keys()][0]));
  expect(
    screen.queryByText('Dilnoza Karimova', { includeHiddenElements: true })
  ).toBeNull();

  await type('PIN', '1234');
  expect(await screen.findByText('Dilnoza Karimova')).toBeOnTheScreen();
});
