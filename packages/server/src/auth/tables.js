import {
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid
} from 'drizzle-orm/pg-core';

import { employees } from '../directory/tables.js';

export const devices = pgTable(
  'devices',
  {
    // Tied to the employee row, which outlives a removed account.
    userId: uuid()
      .notNull()
      .references(() => employees.id),
    id: text().notNull(),
    name: text().notNull(),
    tokenHash: text().notNull().unique('devices_token_hash'),
    signedInAt: timestamp({ withTimezone: true }).notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull()
  },
  table => [primaryKey({ columns: [table.userId, table.id] })]
);
