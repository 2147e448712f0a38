import { times } from 'lodash';
import { randomUUID } from 'node:crypto';

import { setUpOffice } from '../../../../test/support/office.js';

const office = setUpOffice();
const { addProcess, connect } = office;

const changesOf = device =>
  device.heard('presence:changed').map(event => event.payload.states);

/** Follows `user`, and gives the function that waits for a state of theirs. */
const watch = async (device, user) => {
  const { states } = await device.ask('presence:follow', { ids: [user.id] });
  const shown = () => Object.assign({}, states, ...changesOf(device))[user.id];
  return state => device.until(() => shown() === state);
};

test('a user with several devices shows the busiest, and is offline with none', async () => {
  const { aziz, dilnoza } = office;
  const follower = await connect(dilnoza);
  const shows = await watch(follower, aziz);
  await shows('offline');

  const [phone, tablet] = await Promise.all([connect(aziz), connect(aziz)]);
  await shows('available');
  await tablet.ask('presence:set', { state: 'dnd' });
  await shows('dnd');
  await phone.ask('presence:set', { state: 'on_call' });
  await shows('on_call');
  phone.close();
  await shows('dnd');
  tablet.close();
  await shows('offline');

  expect(changesOf(follower)).toEqual(
    ['available', 'dnd', 'on_call', 'dnd', 'offline'].map(state => ({
      [aziz.id]: state
    }))
  );
});

test('following replaces the set, and bad input changes nothing', async () => {
  const { aziz, dilnoza, olga } = office;
  const follower = await connect(dilnoza);
  await follower.ask('presence:follow', { ids: [aziz.id, aziz.id] });
  const shows = await watch(follower, olga);

  for (const [event, payload] of [
    ['presence:follow', { ids: times(201, () => randomUUID()) }],
    ['presence:follow', { ids: ['2045'] }],
    ['presence:follow', null],
    ['presence:set', { state: 'offline' }]
  ]) {
    expect(await follower.ask(event, payload)).toMatchObject({ status: 400 });
  }
  await connect(aziz);
  await connect(olga);
  await shows('available');

  expect(changesOf(follower)).toEqual([{ [olga.id]: 'available' }]);
});

test('presence crosses processes, mends after a cut link, and ends when one dies', async () => {
  const { aziz, dilnoza, olga } = office;
  const here = await connect(aziz);
  await here.ask('presence:set', { state: 'dnd' });
  await connect(olga);
  const other = await addProcess();
  const there = await connect(dilnoza, other);
  await (await connect(olga, other)).ask('presence:set', { state: 'on_call' });
  const showsHere = await watch(here, dilnoza);
  const showsThere = await watch(there, aziz);
  await Promise.all([showsHere('available'), showsThere('dnd')]);

  other.link.cut();
  await here.ask('presence:set', { state: 'available' });
  await there.ask('presence:set', { state: 'on_call' });
  other.link.mend();
  await Promise.all([showsHere('on_call'), showsThere('available')]);

  await other.stop('SIGKILL');
  await showsHere('offline');
  expect(
    await here.ask('presence:follow', { ids: [dilnoza.id, olga.id] })
  ).toEqual({
    states: { [dilnoza.id]: 'offline', [olga.id]: 'available' }
  });
});
