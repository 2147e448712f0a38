import { Refusal } from '@jarang/shared/errors.js';

import { withoutQuery } from './db/faults.js';

/** Ends a command: one line for a refusal, a stack for a fault of ours. */
export const exitWithOneLine = error => {
  console.error(
    error instanceof Refusal ? error.message : withoutQuery(error).stack
  );
  process.exit(1);
};
