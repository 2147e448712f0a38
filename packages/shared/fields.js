import { string } from 'yup';

/** A string that yup must not make out of another type, fit for PostgreSQL. */
export const text = () =>
  string()
    .transform((value, original) =>
      typeof original === 'string' ? value : original
    )
    .typeError(({ path }) => `${path} must be text`)
    .test(
      'no-nul',
      ({ path }) => `${path} must not hold a NUL character`,
      value => !value?.includes('\0')
    );

export const trimmedText = () =>
  text().transform(value => (typeof value === 'string' ? value.trim() : value));
