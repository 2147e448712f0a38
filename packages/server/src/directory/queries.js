import { sql } from 'drizzle-orm';

import { directoryVersions, employees } from './tables.js';
import { isoTime } from '../db/isoTime.js';

export const publicEmployeeColumns = {
  id: employees.id,
  fullName: employees.fullName,
  department: employees.department,
  position: employees.position,
  extension: employees.extension,
  phones: employees.phones,
  email: employees.email,
  updatedAt: isoTime(employees.updatedAt)
};

/**
 * Runs `change(tx, stamp)` in a transaction. Every employee row that it writes
 * must take `stamp`, or phones will not hear of the change.
 */
export const changeDirectory = (db, change) =>
  db.transaction(async tx => {
    // Versions must commit in order, or a cursor would step over a slow one.
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtext('jarang directory'))`
    );
    const [{ version }] = await tx
      .insert(directoryVersions)
      .values({})
      .returning();
    return change(tx, { version, updatedAt: new Date() });
  });
