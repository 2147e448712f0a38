import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';

import { buildKeyIndex } from './keyIndex';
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
  const letterKeys = memoize(text =>
    wordsOf(text).map(word => LETTERS + keypadDigitsOf(spellingOf(word)))
  );
  return buildKeyIndex(items.length, row => {
    const { name, phones } = describe(items[row]);
    return [].concat(
      ...name.split(' ').map(part => letterKeys(part)),
      ...phones.map(phone => runsOf(digitsOf(phone)))
    );
  });
};

/** Finds items by any part of a phone number, or a name's keypad letters. */
export function* buildDigitSearch(items, describe) {
  const { spansOf, countRows, pick } = yield* indexDigits(items, describe);
  return {
    byLetters: digits => pick(spansOf(LETTERS + digits), items),

    byPhone: typed => {
      const digits = significant(typed);
      const rarest = minBy(runsOf(digits).map(spansOf), countRows) ?? [];
      const candidates = pick(rarest, items);
      if (digits.length === RUN_LENGTH) return candidates;
      const hasDigits = phone => digitsOf(phone).includes(digits);
      return candidates.filter(item => describe(item).phones.some(hasDigits));
    }
  };
}
