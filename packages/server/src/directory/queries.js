import { sql } from 'drizzle-orm';

import { directoryClock, employees } from './tables.js';

export const publicEmployeeColumns = {
  id: employees.id,
  fullName: employees.fullName,
  department: employees.department,
  position: employees.position,
  extension: employees.extension,
  phones: employees.phones,
  email: employees.email,
  updatedAt: employees.updatedAt
};

/**
 * Runs `change(tx, stamp)` in a transaction. Every employee row that it writes
 * must take `stamp`, or phones will not hear of the change.
 */
export const changeDirectory = (db, change) =>
  db.transaction(async tx => {
    const [{ version }] = await tx
      .insert(directoryClock)
      .values({ version: 1 })
      .onConflictDoUpdate({
        target: directoryClock.only,
        set: { version: sql`${directoryClock.version} + 1` }
      })
      .returning();
    return change(tx, { version, updatedAt: new Date() });
  });
