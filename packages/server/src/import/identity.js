// Decides which stored employee each row is about.
import { stripNumber } from '@jarang/shared/numbers.js';
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';

import { cleanCell } from './cells.js';
import { foldName } from '../directory/fields.js';

// A spreadsheet turns 0017 into 17.
const foldNumber = number => number.toLowerCase().replace(/^0+(?=.)/, '');

const createKeys = () => {
  const nameOf = memoize(foldName);
  return {
    number: person =>
      person.personnelNumber && foldNumber(person.personnelNumber),
    username: person => person.username,
    name: person => nameOf(person.fullName),
    extension: person => person.extension,
    nameAndExtension: ({ fullName, extension = '' }) =>
      `${nameOf(fullName)}\n${foldNumber(extension)}`
  };
};

const groupPeople = (people, keyOf) => {
  const groups = new Map();
  for (const person of people) {
    const key = keyOf(person);
    if (groups.has(key)) groups.get(key).push(person);
    else if (key) groups.set(key, [person]);
  }
  return groups;
};

/** `index.username(person)` gives the people who share that key with them. */
const indexPeople = (people, keys) =>
  mapValues(keys, keyOf => {
    // On first use: folding every name is slow, and usernames mostly suffice.
    const groups = once(() => groupPeople(people, keyOf));
    return person => (people.length > 0 && groups().get(keyOf(person))) || [];
  });

const hasIdentity = person =>
  Boolean(person.personnelNumber || person.username);

const couldBe = (values, employee) =>
  !(values.personnelNumber && employee.personnelNumber) &&
  !(values.username && employee.username);

export const describe = ({ fullName, username, extension }) =>
  `${fullName} (${username ?? (extension || 'no extension')})`;

const repeat = (row, earlier) => {
  const { place } = earlier;
  const other = place.replace(/^Line/, 'line');
  if (JSON.stringify(row.values) === JSON.stringify(earlier.values)) {
    row.isRepeat = true;
    row.warnings.push(`repeats ${other}`);
  } else {
    row.fault = `the same person is on ${other}, with other details`;
  }
};

const isOpen = row => !row.fault && !row.isRepeat;

/** Of two rows about one person, the first counts. */
const markRepeats = (rows, keys) => {
  const identified = rows.filter(row => hasIdentity(row.values));
  const others = rows.filter(row => !hasIdentity(row.values));
  const check = (group, keyOf, first = new Map()) => {
    for (const row of group.filter(isOpen)) {
      const key = keyOf(row.values);
      if (first.has(key)) repeat(row, first.get(key));
      else if (key) first.set(key, row);
    }
  };
  check(identified, keys.number);
  check(identified, keys.username);
  if (others.length === 0) return;
  const taken = identified.map(row => [keys.nameAndExtension(row.values), row]);
  check(others, keys.nameAndExtension, new Map(taken));
};

const findByIdentity = ({ values }, index) => {
  const [numbered] = index.number(values);
  const [named] = index.username(values);
  const isSomeoneElse =
    named &&
    named !== numbered &&
    (numbered || (values.personnelNumber && named.personnelNumber));
  if (!isSomeoneElse) return { employee: numbered ?? named };
  return {
    fault: `the username belongs to ${describe(named)}, who does not have personnel number ${values.personnelNumber}`
  };
};

const findByNameAndExtension = ({ values }, index, isUnnamed) => {
  const matches = index
    .nameAndExtension(values)
    .filter(employee => isUnnamed(employee) && couldBe(values, employee));
  if (matches.length < 2) return { employee: matches[0] };
  return {
    fault:
      'several entries have this name and extension; add a username or personnel number'
  };
};

/** A new row that shares a name or extension may be a move or a renaming. */
const checkNewcomer = (row, index, isLeftOver, prune) => {
  const { values } = row;
  if (hasIdentity(values)) {
    const namesake = index
      .name(values)
      .find(employee => isLeftOver(employee) && couldBe(values, employee));
    if (namesake) row.warnings.push(`is new, beside ${describe(namesake)}`);
    return;
  }
  // --prune replaces an entry, but must not replace an account.
  const isRival = employee =>
    isLeftOver(employee) && (!prune || employee.username);
  const rival =
    index.name(values).find(isRival) ?? index.extension(values).find(isRival);
  if (!rival) return;
  row.fault = `conflicts with ${describe(rival)}, who has the same name or extension but not both; add a username or personnel number${rival.username ? '' : ', or replace that entry with --prune'}`;
};

/** Everyone whom a bad row may mean, whichever column its cells slid into. */
const mentionedIn = ({ cells, values }, index) =>
  [...cells.map(cleanCell), ...Object.values(values ?? {})]
    .filter(text => text && typeof text === 'string')
    .flatMap(text => [
      ...index.number({ personnelNumber: text }),
      ...index.username({ username: text.toLowerCase() }),
      ...index.name({ fullName: text }),
      ...index.extension({ extension: stripNumber(text) })
    ]);

/**
 * Sets `employee` on each row that is about a stored one, and `fault` or
 * `isRepeat` on those that cannot count. Gives the people whom no row names.
 */
export const matchRows = (rows, stored, { prune }) => {
  const keys = createKeys();
  const index = indexPeople(stored, keys);
  const claims = new Map();
  const isUnnamed = employee => !employee.removed && !claims.has(employee);
  const unmatched = () => rows.filter(row => isOpen(row) && !row.employee);
  const claimWith = find => {
    for (const row of unmatched()) {
      const { employee, fault } = find(row, index, isUnnamed);
      if (claims.has(employee)) repeat(row, claims.get(employee));
      else Object.assign(row, { employee, fault });
      if (row.employee) claims.set(employee, row);
    }
  };

  markRepeats(unmatched(), keys);
  claimWith(findByIdentity);
  claimWith(findByNameAndExtension);
  const isLeftOver = employee => isUnnamed(employee) && !employee.disabled;
  for (const row of unmatched()) checkNewcomer(row, index, isLeftOver, prune);

  if (!prune) return [];
  const badRows = rows.filter(row => row.fault);
  const spared = new Set(badRows.flatMap(row => mentionedIn(row, index)));
  return stored.filter(
    employee => isUnnamed(employee) && !spared.has(employee)
  );
};
