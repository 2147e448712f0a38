import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgTable,
  text,
  timestamp,
  uuid
} from 'drizzle-orm/pg-core';

export const employees = pgTable(
  'employees',
  {
    id: uuid().primaryKey().defaultRandom(),
    personnelNumber: text().unique('employees_personnel_number'),
    fullName: text().notNull(),
    department: text().notNull().default(''),
    position: text().notNull().default(''),
    extension: text().notNull().default(''),
    phones: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    email: text(),
    updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    version: bigint({ mode: 'number' }).notNull(),
    // A removed row stays, so that phones learn of the removal.
    removed: boolean().notNull().default(false)
  },
  table => [
    index('employees_version').on(table.version, table.id),
    index('employees_extension').on(table.extension)
  ]
);

/**
 * A row for each change. A restored backup hands out lost version numbers
 * again, so a cursor names its version by the mark, which never repeats.
 */
export const directoryVersions = pgTable('directory_versions', {
  version: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  mark: uuid().notNull().unique().defaultRandom()
});
