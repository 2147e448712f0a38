import { act, screen } from '@testing-library/react-native';

import { press, renderApp, type } from './renderApp';

test('a dialled call is answered, ended and listed in History', async () => {
  const { phones } = await renderApp();
  phones.dilnoza.on('incoming', call => phones.dilnoza.answer(call.id));

  await type('Number', '2045');
  await press('Call');
  expect(await screen.findByText('Active')).toBeOnTheScreen();
  await press('End');
  await press(/^History/, 'tab');
  await press('Details');

  expect(await screen.findByText('Outgoing · Today')).toBeOnTheScreen();
  expect(screen.getByText('Answered')).toBeOnTheScreen();
});

test('a declined call is listed as cancelled', async () => {
  const { phones } = await renderApp();
  await act(() => phones.olga.call('2040'));
  await press('Decline');
  await press(/^History/, 'tab');

  expect(
    await screen.findByRole('button', {
      name: /Ольга Петрова, Cancelled.*, Incoming/
    })
  ).toBeOnTheScreen();
});
