import { isExtension, stripNumber } from '@jarang/shared/numbers.js';
import memoize from 'lodash/memoize.js';
import { ValidationError } from 'yup';

import {
  badRow,
  cleanCell,
  parseFlag,
  restorePlus,
  splitNumbers,
  wholeNumber
} from './cells.js';
import { employeeFields } from '../directory/fields.js';

const ACCOUNT_DISABLED_BIT = 2;
// E.164's limit: more digits are two numbers run together.
const MAX_PHONE_DIGITS = 15;
const HONORIFIC = /^(?:mr|mrs|ms|miss|dr|prof)\.?$/i;
// Outlook gives a colleague's Exchange path in place of the address.
const EXCHANGE_PATH = /^\/o=/i;

const SCHEMAS = Object.fromEntries(
  Object.entries(employeeFields).map(([field, schema]) => [
    field,
    schema.label(schema.describe().label ?? field)
  ])
);

/** Holds a value to the rule that `admin add` has for it. */
const checked = (field, value, written = value) => {
  if (!value) return value;
  try {
    return SCHEMAS[field].validateSync(value);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw badRow(`${error.message}: "${written.slice(0, 60)}"`);
  }
};

// Thousands of rows share a few hundred of these.
const checkedDepartment = memoize(value => checked('department', value));
const checkedPosition = memoize(value => checked('position', value));

/** Gives a field's text, or undefined if the file has no column for it. */
const textReader = (cells, columns) => field => {
  const texts = columns[field]?.map(index => cleanCell(cells[index]));
  const text = texts && (texts.find(Boolean) ?? '');
  if (!texts?.some(other => other && other !== text)) return text;
  throw badRow(`two columns differ on ${field}; choose one with --column`);
};

const readName = text => {
  const name =
    text('fullName') ||
    ['lastName', 'firstName', 'middleName'].map(text).filter(Boolean).join(' ');
  if (name) return checked('fullName', name);
  throw badRow('there is no name');
};

const readPhone = (written, country) => {
  const number = checked('phone', written);
  if (number.replace(/^\+/, '').length <= MAX_PHONE_DIGITS) {
    return restorePlus(number, country);
  }
  throw badRow(`put a comma between the phone numbers in "${written}"`);
};

const numbersIn = (cells, indexes) =>
  indexes?.flatMap(index => splitNumbers(cells[index]));

export const readExtensions = (cells, columns) =>
  numbersIn(cells, columns.extension)?.map(written =>
    checked('extension', stripNumber(written), written)
  );

/** Without a column of its own, the extension is the first short number. */
const readNumbers = (cells, columns, country) => {
  const extensions = readExtensions(cells, columns);
  const phones = numbersIn(cells, columns.phones)?.map(written =>
    readPhone(written, country)
  );
  const extension = extensions
    ? (extensions[0] ?? '')
    : phones?.find(isExtension);
  const others = new Set([...(extensions ?? []), ...(phones ?? [])]);
  others.delete(extension);
  return {
    extension,
    phones: phones || others.size > 0 ? [...others] : undefined
  };
};

const isDisabled = (cells, columns) => {
  const cell = field => cells[columns[field]?.[0]]?.trim() ?? '';
  const control = Number(wholeNumber(cell('accountControl')));
  if (Number.isNaN(control)) throw badRow('userAccountControl is not a number');
  return (
    (control & ACCOUNT_DISABLED_BIT) !== 0 ||
    parseFlag(cell('enabled')) === false ||
    parseFlag(cell('disabled')) === true
  );
};

/** A secret is taken as written, and is never quoted in a message. */
export const readSecret = (cells, columns) => {
  const secret = cells[columns.sipSecret?.[0]]?.trim();
  if (!/\p{Cc}/u.test(secret)) return secret || undefined;
  throw badRow('the SIP secret holds a line break or control character');
};

const unless = (pattern, text) => (pattern.test(text) ? undefined : text);

/** One row as an employee. An undefined field leaves the stored one alone. */
export const readPerson = (cells, columns, country) => {
  const text = textReader(cells, columns);
  const number = wholeNumber(text('personnelNumber') ?? '');
  const email = checked('email', unless(EXCHANGE_PATH, text('email')));
  const mobile = text('recoveryMobile');
  return {
    fullName: readName(text),
    personnelNumber: checked('personnelNumber', number) || undefined,
    username: checked('username', text('username')) || undefined,
    department: checkedDepartment(text('department')),
    position: checkedPosition(unless(HONORIFIC, text('position'))),
    ...readNumbers(cells, columns, country),
    email: email === '' ? null : email,
    recoveryMobile:
      mobile === '' ? null : mobile && readPhone(wholeNumber(mobile), country),
    sipSecret: readSecret(cells, columns),
    disabled: isDisabled(cells, columns) || undefined
  };
};
