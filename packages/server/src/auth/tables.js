import {
  bigint,
  index,
  integer,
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
    // The employee row and this username outlive a removed account, so that its
    // devices can still be told to wipe themselves.
    userId: uuid()
      .notNull()
      .references(() => employees.id),
    username: text().notNull(),
    id: text().notNull(),
    name: text().notNull(),
    tokenHash: text().notNull().unique('devices_token_hash'),
    pushToken: text(),
    signedInAt: timestamp({ withTimezone: true }).notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    revokedAt: timestamp({ withTimezone: true })
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('devices_username').on(table.username),
    index('devices_expires_at').on(table.expiresAt)
  ]
);

/** rate-limiter-flexible's counters, in the columns that it expects. */
export const throttles = pgTable('throttles', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' })
});
