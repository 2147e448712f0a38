import { stripNumber } from '@jarang/shared/numbers.js';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import memoize from 'lodash/memoize';

import { repeat, runAtOnce } from './slices';

// Every form of one phone number ends alike, and an extension is shorter.
const TAIL_LENGTH = 7;

const tailOf = number => number.slice(-TAIL_LENGTH);

const international = (number, country) =>
  (/^\+?\d+$/.test(number) &&
    parsePhoneNumberFromString(number, country)?.number) ||
  number;

/** Trunks drop the plus, and PBXs add the outside-line prefix for call-backs. */
const readingsOf = (number, { country, outsideLinePrefix }) =>
  [
    number,
    `+${number}`,
    outsideLinePrefix &&
      number.startsWith(outsideLinePrefix) &&
      number.slice(outsideLinePrefix.length)
  ]
    .filter(Boolean)
    .map(reading => international(reading, country));

export const numbersOfEmployee = ({ extension, phones }) =>
  extension ? [extension, ...phones] : phones;

export const numbersOfContact = ({ phones }) =>
  phones.map(phone => stripNumber(phone.number));

/**
 * Gives `ownerOf(number)`. Only numbers that end like the caller's are parsed,
 * since parsing a whole directory takes seconds.
 */
export function* buildOwnerLookup(owners, numbersOf, dialPlan) {
  const byTail = new Map();
  yield* repeat(owners.length, at => {
    for (const number of numbersOf(owners[at])) {
      const tail = tailOf(number);
      if (byTail.has(tail)) byTail.get(tail).push(owners[at]);
      else byTail.set(tail, [owners[at]]);
    }
  });

  return memoize(text => {
    const number = stripNumber(text);
    const candidates = byTail.get(tailOf(number));
    if (!candidates) return undefined;
    if (number.length < TAIL_LENGTH) {
      // A manager may list the secretary's extension among their phones.
      const isMain = owner => numbersOf(owner)[0] === number;
      return candidates.find(isMain) ?? candidates[0];
    }
    const readings = readingsOf(number, dialPlan);
    const isSame = own =>
      readings.includes(international(own, dialPlan.country));
    return candidates.find(owner => numbersOf(owner).some(isSame));
  });
}

const contactLookups = new WeakMap();

const contactWith = (number, contacts, dialPlan) => {
  if (!contactLookups.has(contacts)) {
    const work = buildOwnerLookup(contacts, numbersOfContact, dialPlan);
    contactLookups.set(contacts, runAtOnce(work));
  }
  return contactLookups.get(contacts)(number);
};

/** Who a number belongs to: the directory says, then contacts, then the PBX. */
export const identifyCaller = (
  { remoteNumber, remoteName },
  { findByNumber, contacts, dialPlan }
) => {
  const number = remoteNumber ?? '';
  const employee = findByNumber(number);
  const contact = contactWith(number, contacts, dialPlan);
  const name = employee?.fullName ?? contact?.name ?? (remoteName || null);
  return { name, employee, contact };
};
