import { object } from 'yup';

import { text, trimmedText } from './fields.js';

export const MAX_USERNAME_LENGTH = 32;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const CODE_LENGTH = 8;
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

const { username, password } = loginSchema.fields;

export const codeRequestSchema = object({
  username,
  language: text().oneOf(LANGUAGES).default('en')
});

export const newPasswordSchema = object({
  username,
  // As it may be typed or pasted: in groups, or with the sentence's full stop.
  code: text()
    .transform(code => code?.replace?.(/[\s.-]/g, '') ?? code)
    .required()
    .max(CODE_LENGTH),
  password: password.min(MIN_PASSWORD_LENGTH)
});
