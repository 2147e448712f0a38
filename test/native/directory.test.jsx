import { act, screen, waitFor } from '@testing-library/react-native';

import { press, renderApp, type } from './renderApp';
import { people } from '../../dev/scripted/people.js';

const row = name => screen.queryByRole('button', { name });
const expectRow = name => waitFor(() => expect(row(name)).toBeOnTheScreen());
const expectNoRow = name => waitFor(() => expect(row(name)).toBeNull());

test('a colleague is found, bookmarked and called', async () => {
  const { phones, presence } = await renderApp();
  phones.dilnoza.on('incoming', call => phones.dilnoza.answer(call.id));

  await press(/^Directory/, 'tab');
  await type('Search', 'Каримова');
  await expectNoRow(/^Ольга Петрова/);
  await press(/^Dilnoza Karimova/);
  expect(await screen.findByText('+998 71 000 20 45')).toBeOnTheScreen();
  await press('Bookmark');
  await press('Back');
  await press('Clear');
  await press(/^Call, Dilnoza Karimova/);

  expect(await screen.findByText('Active')).toBeOnTheScreen();
  expect(presence.states[people.aziz.id]).toBe('on_call');
});

test('presence follows only the people on screen', async () => {
  const { presence, runtime } = await renderApp();
  const expectFollowed = ids =>
    waitFor(() => expect(presence.followed).toEqual(ids));

  await press(/^Directory/, 'tab');
  await press('Department');
  await press('Yuridik boʻlim', 'radio');
  await expectFollowed([people.olga.id]);
  await expectRow(/^Ольга Петрова.*On a call$/);
  await act(() => presence.set(people.olga.id, 'dnd'));
  await expectRow(/^Ольга Петрова.*Do not disturb$/);

  await press(/^Keypad/, 'tab');
  await expectFollowed([]);
  await act(() =>
    runtime.preferences.getState().choose({ doNotDisturb: true })
  );
  expect(presence.states[people.aziz.id]).toBe('dnd');
});

test('a number from a link fills the Keypad and suggests a contact', async () => {
  const { runtime, session } = await renderApp();
  const phones = [{ label: 'mobile', number: '+998900000073' }];
  const openLink = () =>
    act(() =>
      runtime.destination.getState().openTab('Keypad', { number: '90 000' })
    );
  await act(() =>
    session.contacts.getState().save({ name: 'Nodira', notes: '', phones })
  );

  await openLink();
  await expectRow('Nodira, +998 90 000 00 73');
  await type('Number', '');
  await openLink();
  await expectRow('Nodira, +998 90 000 00 73');
  expect(session.calls.getState().calls).toEqual([]);
});

test('a sheet closes when an alert opens another screen', async () => {
  const { runtime } = await renderApp();
  await press('Directory', 'tab');
  await press('Department');
  expect(await screen.findByText('All departments')).toBeOnTheScreen();
  await act(() => runtime.destination.getState().openTab('History'));
  await waitFor(() =>
    expect(
      screen.queryByText('All departments', { includeHiddenElements: true })
    ).toBeNull()
  );
});
