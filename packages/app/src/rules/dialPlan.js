import { isExtension } from '@jarang/shared/numbers.js';

const isServiceCode = number => /[*#]/.test(number) || number.length === 1;

/** What the PBX is asked for when the user dials `number`. */
export const routeNumber = (number, { outsideLinePrefix }) =>
  !outsideLinePrefix || isExtension(number) || isServiceCode(number)
    ? number
    : outsideLinePrefix + number;
