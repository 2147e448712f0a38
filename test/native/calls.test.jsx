import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { press, renderApp } from './renderApp';

const sees = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

const renderCall = async () => {
  const world = await renderApp();
  await act(() => world.phones.dilnoza.call('2040'));
  await press('Accept');
  await sees('Active');
  return world;
};

afterEach(() => jest.restoreAllMocks());

test('a call is held, resumed and sent keys', async () => {
  const { exchange } = await renderCall();
  await press('Hold');
  await sees('On hold');
  await press('Resume');
  await press('Keypad');
  for (const key of '1123#') await press(key);

  await sees('1123#');
  expect(exchange.tonesHeardBy('2045')).toBe('1123#');
});

test('keys can be sent to a menu that plays before it answers', async () => {
  const { exchange, session } = await renderApp();
  const calls = () => session.calls.getState();
  await act(() => calls().dial('2045'));
  await sees('Ringing');
  expect(screen.getByRole('button', { name: 'Keypad' })).toBeDisabled();

  await act(() => calls().follow({ ...calls().calls[0], earlyMedia: true }));
  await press('Keypad');
  await press('7');
  expect(exchange.tonesHeardBy('2045')).toBe('7');
});

test('the back button leaves the call screen, and a bar leads back', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await renderCall();
  await act(() => listen.mock.lastCall[1]());
  expect(screen.queryByRole('button', { name: 'End' })).toBeNull();

  await press(/^Return to call, Dilnoza Karimova/);
  await sees('Active');
});

test('a refused consultation gives the caller back, and a second one completes', async () => {
  const { phones, session } = await renderCall();
  const replies = [phones.olga.hangup, phones.olga.answer];
  phones.olga.on('incoming', call =>
    Promise.resolve(call.id).then(replies.shift())
  );
  const consult = async () => {
    await press('Transfer');
    await press('Attended', 'tab');
    await press(/^Ольга Петрова/);
  };

  await consult();
  await sees('The line is busy.');
  await sees('Active');

  await consult();
  await press('Complete transfer');
  await sees('The call was transferred.');
  expect(session.calls.getState().calls).toEqual([]);
});

test('two calls are swapped, and a third is missed without a sound', async () => {
  const { adapters, phones, runtime, session } = await renderCall();
  await act(() => phones.olga.call('2040'));
  await press('Accept');
  await press('Swap');
  expect(
    await screen.findByRole('heading', { name: 'Dilnoza Karimova' })
  ).toBeOnTheScreen();

  const play = jest.spyOn(adapters.tones, 'play');
  await act(() => phones.olga.call('2040'));
  expect(session.history.getState().records).toMatchObject([
    { status: 'missed' }
  ]);
  expect(play).not.toHaveBeenCalled();
  expect(runtime.notices.getState().notice).toBeNull();
});

test('a locked phone holds a call, but asks for the PIN before anything more', async () => {
  const { runtime, session } = await renderCall();
  await act(() => runtime.lock.setState({ pinEnabled: true, isLocked: true }));
  for (const control of ['Transfer', 'Keypad', 'Record']) {
    await press(control);
    await sees(/PIN$/);
    await press(/^Return to call, Dilnoza Karimova/);
  }
  expect(session.recorder.getState().callIds).toEqual([]);
  await press('Hold');
  await sees('On hold');
});

test('a recording is played and moved through from History, then deleted', async () => {
  const { adapters, session } = await renderCall();
  await press('Record');
  await sees('This call is being recorded');
  const [{ id }] = session.calls.getState().calls;
  await act(
    () => new Promise(heard => adapters.callEngine.tapAudio(id, heard))
  );
  await press('End');

  await press(/^History/, 'tab');
  await press('Details');
  await press('Play');
  await press('Pause');
  await fireEvent(screen.getByLabelText('Position'), 'valueChange', 1);
  await sees(/^0:01 \//);

  await press('Open in Recordings');
  await press('Delete recording');
  await press('Delete');
  await sees('No recordings yet');
});

test('an unknown number in History can be saved as a contact', async () => {
  const { session } = await renderApp();
  await act(() => session.calls.getState().dial('+998710000001'));
  await press(/^History/, 'tab');
  await press('Details');
  await press('Save as a contact');
  expect(await screen.findByDisplayValue('+998710000001')).toBeOnTheScreen();
});
