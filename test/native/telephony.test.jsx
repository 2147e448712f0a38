import { act, screen } from '@testing-library/react-native';

import { press, renderApp } from './renderApp';
import { createScriptedWorld } from '../../dev/scripted/world.js';

test('Speaker toggles, and offers the routes once a headset connects', async () => {
  const { adapters, phones, session } = await renderApp();
  const currentId = () => session.audioRoute.getState().currentId;
  await act(() => phones.dilnoza.call('2040'));
  await press('Accept');
  await screen.findByText('Active');

  await press('Speaker');
  expect(screen.getByRole('button', { name: 'Speaker' })).toBeSelected();
  await press('Speaker');
  expect(currentId()).toBe('earpiece');

  await act(() => adapters.callAudio.connect('bluetooth'));
  await press('Speaker');
  expect(screen.getByRole('radio', { name: 'Bluetooth' })).toBeChecked();
  await press('Phone', 'radio');
  expect(currentId()).toBe('earpiece');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('Settings leads to the battery settings while Android restricts the app', async () => {
  const battery = { isRestricted: async () => true, openSettings: jest.fn() };
  await renderApp({ world: createScriptedWorld({ battery }) });
  await press('Settings');

  expect(await screen.findByText(/^Battery saving/)).toBeOnTheScreen();
  await press('Open system settings');
  expect(battery.openSettings).toHaveBeenCalled();
});

test('each ping of the server checks the line, whose timers may have slept', async () => {
  const { adapters, server } = await renderApp();
  const check = jest.spyOn(adapters.callEngine, 'checkConnection');
  server.emit('ping');
  expect(check).toHaveBeenCalledTimes(1);
});
