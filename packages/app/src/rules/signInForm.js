import {
  MAX_PASSWORD_LENGTH,
  MAX_USERNAME_LENGTH,
  loginSchema,
  newPasswordSchema,
  CODE_LENGTH,
  MIN_PASSWORD_LENGTH
} from '@jarang/shared/accounts.js';
import { object, string } from 'yup';

import { parseServerAddress } from './serverAddress';

// Messages are locale keys, so that an error follows a change of language.
export const signInSchema = object({
  address: string().test(
    'address',
    'account.addressInvalid',
    (text = '') => parseServerAddress(text) !== null
  ),
  username: loginSchema.fields.username
    .required('account.usernameRequired')
    .max(MAX_USERNAME_LENGTH, 'account.usernameTooLong'),
  password: loginSchema.fields.password
    .required('account.passwordRequired')
    .max(MAX_PASSWORD_LENGTH, 'account.passwordTooLong')
});

export const codeSignInSchema = signInSchema.shape({
  code: newPasswordSchema.fields.code
    .required('account.codeInvalid')
    .max(CODE_LENGTH, 'account.codeInvalid')
    .min(CODE_LENGTH, 'account.codeInvalid'),
  password: signInSchema.fields.password.min(
    MIN_PASSWORD_LENGTH,
    'account.passwordTooShort'
  )
});
