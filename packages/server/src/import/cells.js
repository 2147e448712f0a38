// Undoes what spreadsheets and exporters do to a cell's text.
import { Refusal } from '@jarang/shared/errors.js';
import { stripNumber } from '@jarang/shared/numbers.js';
import {
  getCountryCallingCode,
  isPossiblePhoneNumber
} from 'libphonenumber-js';

import { cleanText } from '../directory/fields.js';

const NOTHING =
  /^(?:[-–—_.]+|#?n\/a|#?н\/д|null|none|нет|б\/н|yo.?q|йў[кқ]|Microsoft\.ActiveDirectory\..*)$/i;
// csvde writes any text beyond ASCII as UTF-8 in hexadecimal.
const HEX_TEXT = /^X'((?:[0-9a-f]{2})+)'$/i;
const TEXT_GUARD = /^="(.*)"$|^'(?=[\d+])(.*)$/;

const PHONE_LABEL =
  /(?<!\p{L})(?:tel|mob|cell|fax|faks|uyali|тел|моб|сот|раб|гор|факс)\p{L}*\.?:?/giu;
const EXTENSION_SUFFIX =
  /\(?(?<!\p{L})(?:x|ext|доб|вн|внутр|ichki|ички)[.: ]*(\d[\d-]*)\)?/giu;
const BRACKETED_EXTENSION = /(?<=\d) ?\((\d{2,6})\)(?= ?(?:$|[,;]))/g;
const PLAIN_NUMBERS = /^\+?\d+(?:, \+\d+)*$/;
// The 68 of "233-45-67/68" is a second line or an extension.
const SHORTENED = /(?:\d[ -]?){7}[,/] ?\d\d ?(?:$|[,;/])/;

export const badRow = cause => new Refusal('bad_row', cause);

const fromHex = (_, hex) => Buffer.from(hex, 'hex').toString();

/** One line of text, or '' for a cell that only says there is nothing. */
export const cleanCell = (cell = '') => {
  const text = cleanText(cell.replace(HEX_TEXT, fromHex)).replace(
    TEXT_GUARD,
    '$1$2'
  );
  return NOTHING.test(text) ? '' : text;
};

/** Gives the digits of 2044.0, 2,044 and 9.98900000044E+11. */
export const wholeNumber = text => {
  if (/^\+?\d+(?:[ ,.]\d{3})*[.,]00?$/.test(text)) {
    return text.replace(/[.,]00?$|[ ,.]/g, '');
  }
  if (/^(?:\d\d?,\d{3}|\d{1,3}(?:,\d{3}){2,})$/.test(text)) {
    return text.replaceAll(',', '');
  }
  const [, lead, decimals = '', exponent] =
    /^(\d)(?:[.,](\d+))?E\+(\d+)$/i.exec(text) ?? [];
  if (!lead) return text;
  if (decimals.length === Number(exponent)) return lead + decimals;
  throw badRow(
    `a spreadsheet rounded a number to ${text}; import the XLSX file itself`
  );
};

// Two numbers with only a space between them.
const splitAtSpaces = text =>
  /^(?:\+?(?:\d-?){7,}(?: |$))+$/.test(text) ? text.split(' ') : [text];

/** The numbers in one cell, each still as it was written. */
export const splitNumbers = (cell = '') => {
  if (PLAIN_NUMBERS.test(cell)) return cell.split(', ');
  const text = cleanCell(cell.normalize('NFKC').trim().replaceAll('\n', ';'));
  const numbers = wholeNumber(text);
  if (SHORTENED.test(numbers)) {
    throw badRow(`write each number of "${text}" in full`);
  }
  return numbers
    .replace(EXTENSION_SUFFIX, ';$1')
    .replace(BRACKETED_EXTENSION, ';$1')
    .replace(PHONE_LABEL, ';')
    .split(/[,;/|]| (?=\(?\+)/)
    .flatMap(part => splitAtSpaces(part.trim()))
    .filter(part => stripNumber(part) !== '');
};

/** A spreadsheet drops the plus of +998900000044 as it does any number's. */
export const restorePlus = (number, country) =>
  number.startsWith(getCountryCallingCode(country)) &&
  isPossiblePhoneNumber(`+${number}`)
    ? `+${number}`
    : number;

export const parseFlag = text => {
  if (/^(?:true|yes|y|1|да|истина|ha|ҳа)$/i.test(text)) return true;
  if (/^(?:false|no|n|0|нет|ложь|yo.?q|йўқ)$/i.test(text)) return false;
  if (text === '') return undefined;
  throw badRow(`"${text}" is neither true nor false`);
};
