import { act, screen, waitFor } from '@testing-library/react-native';

import { press, renderApp } from './renderApp';
import { createScriptedWorld } from '../../dev/scripted/world.js';

const statuses = session =>
  session.history.getState().records.map(record => record.status);
const secondsAgo = seconds =>
  new Date(Date.now() - seconds * 1000).toISOString();

test('a push that arrives after its call was cancelled gives one missed row and no ringing', async () => {
  const { adapters, session } = await renderApp();
  const call = {
    callId: 'stale',
    remoteNumber: '2045',
    startedAt: secondsAgo(25)
  };
  await act(() => adapters.pushChannel.pushCall({ ...call, state: 'ringing' }));
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();

  await act(() => adapters.pushChannel.pushCall({ ...call, state: 'missed' }));
  await act(() => adapters.pushChannel.pushCall({ ...call, state: 'missed' }));
  expect(statuses(session)).toEqual(['missed']);
  expect([...adapters.alerts.shown.values()]).toMatchObject([
    { title: 'Missed call', body: 'Dilnoza Karimova' }
  ]);
});

test('a missed call is counted, also after a restart, until History is opened', async () => {
  const world = createScriptedWorld();
  const { session } = await world.launch();
  world.phones.dilnoza.hangup(await world.phones.dilnoza.call('2040'));
  await waitFor(() =>
    expect(session.missedCalls.getState().ids).toHaveLength(1)
  );
  await session.close();

  await renderApp({ world, signIn: false });
  const counted = ['tab', { name: 'History', value: { text: '1 missed' } }];
  await screen.findByRole(...counted);
  expect(world.adapters.alerts.shown.size).toBe(1);

  await press('History', 'tab');
  await waitFor(() => expect(screen.queryByRole(...counted)).toBeNull());
  expect(world.adapters.alerts.shown.size).toBe(0);
});

test('a pushed call whose end is never reported is missed once the gateway has let go', async () => {
  const { adapters, session } = await renderApp();
  adapters.pushChannel.pushCall({
    callId: 'lost',
    state: 'ringing',
    remoteNumber: '2045',
    startedAt: secondsAgo(34.9)
  });
  await waitFor(() => expect(statuses(session)).toEqual(['missed']));
});

test('a push and its INVITE give one ring and one row', async () => {
  const { adapters, phones, session } = await renderApp();
  const callId = await act(() => phones.dilnoza.call('2040'));
  const call = { callId, remoteNumber: '2045' };
  await act(() => adapters.pushChannel.pushCall({ ...call, state: 'ringing' }));
  await press('Accept');
  await press('End');
  await act(() => adapters.pushChannel.pushCall({ ...call, state: 'missed' }));
  expect(statuses(session)).toEqual(['answered']);
  expect(adapters.alerts.shown.size).toBe(0);
});
