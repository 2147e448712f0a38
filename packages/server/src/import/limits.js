import { Refusal } from '@jarang/shared/errors.js';

export const MAX_ROWS = 200_000;
export const MAX_BYTES = 50 * 1024 * 1024;

/** The header is looked for among this many filled rows. */
export const MAX_HEAD_ROWS = 50;

export const tooLarge = finding =>
  new Refusal(
    'too_large',
    `The file ${finding}. An import takes 200,000 rows or 50 MB at most.`
  );

export const refuseTooManyRows = count => {
  if (count > MAX_ROWS) throw tooLarge('has too many rows');
};

export const unreadable = message => new Refusal('unreadable_file', message);
