import { Refusal } from '@jarang/shared/errors.js';

/** Also for what is someone else's, so that ids cannot be probed. */
export const notFound = what =>
  new Refusal('not_found', `There is no such ${what}.`, { status: 404 });
