import { isExtension, stripNumber } from '@jarang/shared/numbers.js';

import { alphabetical } from './search/alphabetical';
import { buildDigitSearch, digitsOf } from './search/digitSearch';
import { buildWordSearch } from './search/wordSearch';
import { runAtOnce, runInSlices } from './slices';

const describeEmployee = employee => ({
  name: employee.fullName,
  details: [employee.department, employee.position],
  extensions: employee.extension ? [employee.extension] : [],
  phones: employee.phones
});

const describeContact = contact => {
  const phones = contact.phones.map(phone => digitsOf(phone.number));
  return {
    name: contact.name,
    details: [contact.notes],
    extensions: phones.filter(isExtension),
    phones
  };
};

const describeLabel = ({ label }) => ({
  name: label,
  details: [],
  extensions: [],
  phones: []
});

const merge = (...lists) => {
  const filled = lists.filter(list => list.length > 0);
  return filled.length === 1 ? filled[0] : [...new Set([].concat(...filled))];
};

function* buildSearch(unsorted, describe, onSorted) {
  const items = yield* alphabetical(unsorted, item => describe(item).name);
  onSorted?.(items);
  const { byWords, byExtension } = yield* buildWordSearch(items, describe);
  const { byLetters, byPhone } = yield* buildDigitSearch(items, describe);
  return {
    /** Every match, best first. An empty query gives everyone, by name. */
    search: query => {
      const number = stripNumber(query);
      if (!/^\+?\d+$/.test(number)) return byWords(query);
      if (number.startsWith('+')) return byPhone(number);
      return merge(byWords(number), byPhone(number));
    },

    /** What keypad presses may mean: extensions, then names, then phones. */
    suggest: number => {
      if (!/^\+?\d+$/.test(number)) return [];
      return merge(byExtension(number), byLetters(number), byPhone(number));
    }
  };
}

/**
 * Resolves to `{ search, suggest }`, without holding up the screen. `onSorted`
 * gets everyone by name well before that.
 */
export const createDirectorySearch = (employees, onSorted) =>
  runInSlices(buildSearch(employees, describeEmployee, onSorted));

/** The same search, at once: personal contacts are few. */
export const createContactSearch = contacts =>
  runAtOnce(buildSearch(contacts, describeContact));

/** The same search for choices with a `label`, such as departments. */
export const createLabelSearch = choices =>
  runInSlices(buildSearch(choices, describeLabel));
