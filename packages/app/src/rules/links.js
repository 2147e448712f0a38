import { numberFault, stripNumber } from '@jarang/shared/numbers.js';

/** The number in a tel: or sip: link, or null. */
export const numberInLink = link => {
  const [, written = ''] = /^(?:tel|sips?):\/{0,2}([^@;?,]*)/i.exec(link) ?? [];
  try {
    const number = stripNumber(decodeURIComponent(written));
    return numberFault(number) ? null : number;
  } catch {
    return null;
  }
};
