import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Groups an international number's digits. Any other stays as it is dialled. */
export const formatNumber = number => {
  const parsed = parsePhoneNumberFromString(number);
  return parsed?.number === number ? parsed.formatInternational() : number;
};
