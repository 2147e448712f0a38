import { MAX_USERNAME_LENGTH } from '@jarang/shared/accounts.js';
import { trimmedText } from '@jarang/shared/fields.js';
import {
  isExtension,
  numberFault,
  stripNumber
} from '@jarang/shared/numbers.js';

const MAX_LABEL_LENGTH = 200;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

/** One line of text, without what a paste or an exporter slipped into it. */
export const cleanText = text =>
  text
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** A name without its letter case, apostrophes and word order. */
export const foldName = name =>
  name
    .toLowerCase()
    .replace(/['`´ʻʼ‘’]/g, '')
    .replaceAll('ё', 'е')
    .split(/\s+/)
    .sort()
    .join(' ');

/** What an administrator may write in each field of an employee. */
export const employeeFields = {
  username: trimmedText()
    .lowercase()
    .max(MAX_USERNAME_LENGTH)
    .matches(
      /^[\p{L}\d._@'-]+$/u,
      "username may hold only letters, digits and . _ @ ' -"
    ),
  personnelNumber: trimmedText().label('personnel number').max(64),
  fullName: trimmedText().label('name').max(MAX_LABEL_LENGTH),
  department: trimmedText().max(MAX_LABEL_LENGTH),
  position: trimmedText().max(MAX_LABEL_LENGTH),
  extension: trimmedText().test(
    'extension',
    'extension must be 2 to 6 digits',
    value => !value || isExtension(value)
  ),
  email: trimmedText().email().max(254),
  phone: trimmedText()
    .transform(stripNumber)
    .test(
      'phone',
      ({ path }) => `${path} must be a phone number`,
      value => !value || !numberFault(value)
    )
};
