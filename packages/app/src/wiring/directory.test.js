import { Refusal } from '@jarang/shared/errors.js';

import { inventEmployees } from '../../../../bench/support/people.js';
import { people } from '../../../../dev/scripted/people.js';
import { createScriptedWorld } from '../../../../dev/scripted/world.js';
import { openChunkedList } from '../services/chunkedList';

const [ONE, TWO, THREE] = inventEmployees(3);

let world;
let session;

const directory = () => session.directory.getState();
const idsOf = employees => employees.map(({ id }) => id).sort();
const shownIds = () => idsOf(directory().search(''));

const restartOffline = async () => {
  await session.close();
  world.server.setReachable(false);
  ({ session } = await world.launch({ signIn: false }));
  await directory().refresh();
};

/** The server answers with these pages in turn, and is then unreachable. */
const refreshWith = async (...pages) => {
  const asked = [];
  world.server.answers['GET /directory'] = ({ since }) => {
    asked.push(since);
    if (pages.length === 0) throw new Refusal('unreachable');
    return { employees: [], deletedIds: [], cursor: 'end', ...pages.shift() };
  };
  return { failure: await directory().refresh(), asked };
};

const refuseWrites = isRefused => {
  const { storage } = world.adapters;
  const { setItem } = storage;
  storage.setItem = async (key, text) => {
    if (isRefused(key, text)) throw new Error('The storage is full');
    await setItem(key, text);
  };
};

beforeEach(async () => {
  world = createScriptedWorld();
  world.replaceDirectory([ONE, TWO]);
  ({ session } = await world.launch());
  await directory().refresh();
});

afterEach(() => session.close());

test('edits and deletions are applied in order, and outlast a restart', async () => {
  const renamed = { ...ONE, fullName: 'Yangi Ism' };
  const { asked } = await refreshWith(
    { employees: [THREE], deletedIds: [ONE.id], cursor: 'half', more: true },
    { employees: [renamed], deletedIds: [TWO.id, 'never-seen'] }
  );
  expect(asked[1]).toBe('half');
  const { updatedAt } = directory();

  await restartOffline();
  expect(shownIds()).toEqual([ONE.id, THREE.id]);
  expect(directory().search('янги')).toEqual([renamed]);
  expect(directory().updatedAt).toBe(updatedAt);
});

test('after a start, everyone is listed before a search is ready', async () => {
  await session.close();
  ({ session } = await world.launch({ signIn: false }));
  const stages = [];
  session.directory.subscribe(
    state => state.search,
    search =>
      stages.push({
        isIndexing: directory().isIndexing,
        listed: search('').length,
        found: search(ONE.extension).length
      })
  );
  await directory().refresh();

  expect(stages.slice(0, 2)).toEqual([
    { isIndexing: true, listed: 2, found: 0 },
    { isIndexing: false, listed: 2, found: 1 }
  ]);
});

test('a new copy that is cut off leaves the old one', async () => {
  const { updatedAt } = directory();
  const { failure } = await refreshWith({
    employees: [THREE],
    full: true,
    more: true
  });
  expect(failure.code).toBe('unreachable');

  await restartOffline();
  expect(shownIds()).toEqual([ONE.id, TWO.id]);
  expect(directory().updatedAt).toBe(updatedAt);
});

test('a first copy that is cut off is usable, and goes on from there', async () => {
  await refreshWith({ full: true });
  await refreshWith({
    employees: [ONE],
    cursor: 'half',
    full: true,
    more: true
  });
  expect(shownIds()).toEqual([ONE.id]);

  const { asked } = await refreshWith({ employees: [TWO] });
  expect(asked).toEqual(['half']);
  expect(shownIds()).toEqual([ONE.id, TWO.id]);
});

test('a save that is cut off leaves the old copy and its cursor', async () => {
  refuseWrites(key => key.endsWith('head'));
  const first = await refreshWith({ employees: [THREE], deletedIds: [ONE.id] });
  expect(first.failure).not.toBeNull();
  expect((await refreshWith()).asked).toEqual(first.asked);

  await restartOffline();
  expect(shownIds()).toEqual([ONE.id, TWO.id]);
});

test('a damaged copy is fetched again', async () => {
  const { values } = world.adapters.storage;
  values.set(
    [...values.keys()].find(key => key.includes('chunks/')),
    '[{"id'
  );
  await restartOffline();
  expect(shownIds()).toEqual([]);

  world.server.setReachable(true);
  await directory().refresh();
  expect(shownIds()).toEqual([ONE.id, TWO.id]);
});

test('a bookmark is stored, and a failed save changes nothing', async () => {
  await session.bookmarks.getState().toggle(people.olga.id);
  await restartOffline();
  refuseWrites(() => true);
  await session.bookmarks.getState().toggle(people.olga.id);
  expect(session.bookmarks.getState().bookmarks).toEqual([
    { employeeId: people.olga.id, createdAt: expect.any(String) }
  ]);
});

test('large cache: 10,000 employees and 50,000 calls load offline', async () => {
  refuseWrites((_, text) => Buffer.byteLength(text) > 2 * 2 ** 20);
  const employees = inventEmployees(10_000, { cyrillicShare: 1 });
  await refreshWith({ employees, full: true });
  await openChunkedList(session.storage, 'history').add(
    Array.from({ length: 50_000 }, (_, index) => ({
      id: `call-${index}`,
      direction: 'in',
      remoteNumber: employees[index % 10_000].extension,
      remoteName: null,
      status: 'missed',
      startedAt: '2027-01-04T09:00:00.000Z',
      durationSec: 0,
      recordingId: null
    }))
  );

  await restartOffline();
  const { records } = session.history.getState();
  expect(shownIds()).toEqual(idsOf(employees));
  expect(records).toHaveLength(50_000);
  expect(session.nameCaller(records.at(-1))).toBe(employees.at(-1).fullName);
});
