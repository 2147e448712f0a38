import { numberFault, stripNumber } from '@jarang/shared/numbers.js';
import { array, object, string } from 'yup';

export const PHONE_LABELS = ['mobile', 'work', 'home', 'other'];
export const MAX_PHONES = 5;
export const MAX_NOTES_LENGTH = 500;
const MAX_NAME_LENGTH = 200;

const phoneSchema = object({
  label: string().oneOf(PHONE_LABELS).required(),
  number: string()
    .transform(stripNumber)
    .test('number', (number = '', { createError }) => {
      const fault = numberFault(number);
      return !fault || createError({ message: `refusals.${fault}` });
    })
});

/** The rules for the form and for vCards. Messages are locale keys. */
export const contactSchema = object({
  name: string()
    .transform(name => name.replace(/\s+/g, ' ').trim())
    .required('contacts.faults.noName')
    .max(MAX_NAME_LENGTH, 'contacts.faults.longName'),
  phones: array(phoneSchema)
    .min(1, 'contacts.faults.noPhone')
    .max(MAX_PHONES, 'contacts.faults.manyPhones'),
  notes: string()
    .transform(notes => notes.replace(/\r\n?/g, '\n').trim())
    .max(MAX_NOTES_LENGTH, 'contacts.faults.longNotes')
    .default('')
});

/** One more entry for the form, with the first label that is still free. */
export const nextPhone = (phones, number = '') => ({
  label:
    PHONE_LABELS.find(label => phones.every(phone => phone.label !== label)) ??
    'other',
  number
});
