import { and, desc, eq, gt, not, or, sql } from 'drizzle-orm';

import { publicEmployeeColumns } from './queries.js';
import { directoryVersions, employees } from './tables.js';
import { accounts } from '../accounts/tables.js';

export const PAGE_SIZE = 1000;

// "MARK" when all is read, or "MARK.START.VERSION.ID" between two pages.
const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const CURSOR = new RegExp(
  `^(${UUID})(?:\\.(\\d{1,15})\\.(\\d{1,15})\\.(${UUID}))?$`
);

const isGone = sql`(${employees.removed} or ${accounts.disabled} is true)`;

export const latestVersion = async db => {
  const [latest] = await db
    .select()
    .from(directoryVersions)
    .orderBy(desc(directoryVersions.version))
    .limit(1);
  return latest;
};

/**
 * Gives the rows that the client has not seen, and the version up to which it
 * needs no deletions; or null if this database never issued the cursor.
 */
const openCursor = async (db, cursor) => {
  const [, mark, start, version, id] = CURSOR.exec(cursor) ?? [];
  if (!mark) return null;
  const [issuedAt] = await db
    .select()
    .from(directoryVersions)
    .where(eq(directoryVersions.mark, mark));
  if (!issuedAt) return null;
  return id
    ? {
        start: Number(start),
        unseen: sql`(${employees.version}, ${employees.id}) > (${version}, ${id})`
      }
    : {
        start: issuedAt.version,
        unseen: gt(employees.version, issuedAt.version)
      };
};

const selectChanges = (db, { start, unseen }) =>
  db
    .select({
      employee: {
        ...publicEmployeeColumns,
        hasAccount: sql`${accounts.id} is not null`
      },
      version: employees.version,
      isGone
    })
    .from(employees)
    .leftJoin(accounts, eq(accounts.id, employees.id))
    .where(and(unseen, or(not(isGone), gt(employees.version, start))))
    .orderBy(employees.version, employees.id)
    .limit(PAGE_SIZE + 1);

/** The next changes after a cursor, or the first page of a full copy. */
export const readPage = (db, cursor) =>
  db.transaction(
    async tx => {
      const latest = await latestVersion(tx);
      const opened = await openCursor(tx, cursor);
      const range = opened ?? { start: latest.version };
      const rows = await selectChanges(tx, range);
      const more = rows.splice(PAGE_SIZE).length > 0;
      const last = rows.at(-1);
      const place = more ? [range.start, last.version, last.employee.id] : [];
      return {
        employees: rows.filter(row => !row.isGone).map(row => row.employee),
        deletedIds: rows.filter(row => row.isGone).map(row => row.employee.id),
        cursor: [latest.mark, ...place].join('.'),
        full: !opened,
        more
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' }
  );
