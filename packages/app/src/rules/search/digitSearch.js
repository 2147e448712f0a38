import minBy from 'lodash/minBy';

import { buildKeyIndex, countRows, pickItems } from './keyIndex';
import { createKeyTree, spansOf } from './keyTree';
import { remember } from './remember';
import { keypadDigitsOf, spellingOf, wordsOf } from './spelling';

const LETTERS = 'L';
// Phones are indexed by each run of this many digits.
const RUN_LENGTH = 4;
// What stands before these is a country code or a trunk prefix, which the
// stored number may lack.
const SIGNIFICANT_DIGITS = 9;

export const digitsOf = number => number.replace(/\D/g, '');

const significant = typed => digitsOf(typed).slice(-SIGNIFICANT_DIGITS);

export const phoneHas = (phone, typed) =>
  typed.length >= RUN_LENGTH && phone.includes(significant(typed));

const runsOf = digits => {
  const runs = [];
  for (let end = RUN_LENGTH; end <= digits.length; end++) {
    runs.push(digits.slice(end - RUN_LENGTH, end));
  }
  return runs;
};

const indexDigits = (items, describe) => {
  const letterKeys = remember(text =>
    wordsOf(text).map(word => LETTERS + keypadDigitsOf(spellingOf(word)))
  );
  return buildKeyIndex(items, (row, add) => {
    const { name, phones } = describe(items[row]);
    name.split(' ').forEach(part => letterKeys(part).forEach(add));
    phones.forEach(phone => runsOf(digitsOf(phone)).forEach(add));
  });
};

/** Finds items by any part of a phone number, or a name's keypad letters. */
export function* buildDigitSearch(items, describe) {
  const index = yield* indexDigits(items, describe);
  const tree = createKeyTree(index.keys);
  return {
    byLetters: digits => pickItems(index, spansOf(tree, LETTERS + digits)),

    byPhone: typed => {
      const digits = significant(typed);
      const runs = runsOf(digits).map(run => spansOf(tree, run));
      const rarest = minBy(runs, spans => countRows(index, spans)) ?? [];
      const candidates = pickItems(index, rarest);
      if (runs.length === 1) return candidates;
      const hasDigits = phone => digitsOf(phone).includes(digits);
      return candidates.filter(item => describe(item).phones.some(hasDigits));
    }
  };
}
