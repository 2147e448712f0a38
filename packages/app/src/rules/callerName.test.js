import { identifyCaller } from './callerName';
import { buildLookups } from './directoryLookups';
import { runAtOnce } from './slices';

const dialPlan = { country: 'UZ', outsideLinePrefix: '9' };

const employees = [
  { fullName: 'Manager', extension: '2000', phones: ['2045', '712000000'] },
  { fullName: 'Employee', extension: '2045', phones: ['+998935550011'] }
];

const contacts = [
  ['Contact', '+998900002045'],
  ['Nickname', '93 555-00-11'],
  ['Moscow', '+74950002045'],
  ['Taxi', '1050']
].map(([name, number]) => ({ name, phones: [{ number }] }));

const { findByNumber } = runAtOnce(buildLookups(employees, dialPlan));

const nameOf = (remoteNumber, remoteName) =>
  identifyCaller(
    { remoteNumber, remoteName },
    { findByNumber, contacts, dialPlan }
  ).name;

test('caller matching: a phone in any form, an extension only exactly', () => {
  expect(nameOf('900002045')).toBe('Contact');
  expect(nameOf('998900002045')).toBe('Contact');
  expect(nameOf('2045')).toBe('Employee');
});

test.each([
  ['+998712000000', 'Manager'],
  ['00998900002045', 'Contact'],
  ['9900002045', 'Contact'],
  ['74950002045', 'Moscow'],
  ['1050', 'Taxi'],
  ['910002045', null],
  ['0002045', null],
  ['02045', null],
  ['045', null],
  ['', null]
])('a call from "%s" is named %s', (number, name) => {
  expect(nameOf(number)).toBe(name);
});

test('the directory comes before contacts, and both before the PBX', () => {
  expect(nameOf('935550011', 'Trunk 1')).toBe('Employee');
  expect(nameOf('900002045', 'Trunk 1')).toBe('Contact');
  expect(nameOf('3000', 'Reception')).toBe('Reception');
});
