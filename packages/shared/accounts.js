import { object } from 'yup';

import { text, trimmedText } from './fields.js';

export const MAX_USERNAME_LENGTH = 32;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const LANGUAGES = ['uz-Latn', 'uz-Cyrl', 'ru', 'en'];

export const loginSchema = object({
  host: text().max(300),
  username: trimmedText().required().max(MAX_USERNAME_LENGTH),
  password: text().required().max(MAX_PASSWORD_LENGTH),
  device: object({
    id: text().required().max(64),
    name: trimmedText().max(100)
  }).default(undefined)
});
