import { listCalls } from './historyList';

const RECORDS = [
  ['late', 'missed', '2027-01-04T12:00:00.000Z'],
  ['newest', 'answered', '2027-01-06T12:00:00.000Z'],
  ['older', 'answered', '2027-01-04T12:01:00.000Z'],
  ['oldest', 'missed', '2027-01-02T12:00:00.000Z']
].map(([id, status, startedAt]) => ({ id, status, startedAt }));

const listed = (filter, count) =>
  listCalls(RECORDS, filter, count).map(item => (item.day ? '-' : item.id));

test('a missed call that is learnt of late stands under its own day', () => {
  expect(listed('all', 3)).toEqual(['-', 'newest', '-', 'older', 'late']);
});

test('a page is filled from beyond the calls that the filter drops', () => {
  expect(listed('missed', 2)).toEqual(['-', 'late', '-', 'oldest']);
});
