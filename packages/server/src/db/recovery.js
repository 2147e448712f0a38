import { sql } from 'drizzle-orm';
import { setTimeout as pause } from 'node:timers/promises';

import { isDatabaseDown } from './faults.js';

const PROBE_EVERY_MS = 500;

/** Calls `listener` each time the database answers again after a cut. */
export const onDatabaseBack = (db, listener) => {
  const pool = db.$client;
  let isProbing = false;

  const probe = async error => {
    if (isProbing || !(error instanceof Error && isDatabaseDown(error))) return;
    isProbing = true;
    while (isProbing) {
      await pause(PROBE_EVERY_MS, null, { ref: false });
      if (pool.ending) return;
      isProbing = !(await db.execute(sql`select 1`).catch(() => null));
    }
    listener();
  };

  // The first tells of an idle connection, the second of one amid a query.
  pool.on('error', probe).on('release', probe);
};
