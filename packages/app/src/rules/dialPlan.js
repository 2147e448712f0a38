import { isExtension } from '@jarang/shared/numbers.js';
import { isValidPhoneNumber } from 'libphonenumber-js/min';

const isServiceCode = number => /[*#]/.test(number) || number.length === 1;

// PBXs add it to a caller's number, so that the call can be returned.
const hasPrefix = (number, { country, outsideLinePrefix: prefix }) =>
  number.startsWith(prefix) &&
  !isValidPhoneNumber(number, country) &&
  isValidPhoneNumber(number.slice(prefix.length), country);

/** What the PBX is asked for when the user dials `number`. */
export const routeNumber = (number, dialPlan) =>
  !dialPlan.outsideLinePrefix ||
  isExtension(number) ||
  isServiceCode(number) ||
  hasPrefix(number, dialPlan)
    ? number
    : dialPlan.outsideLinePrefix + number;
