import { pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import { employees } from '../directory/tables.js';

/** Calls for a device that was not connected, kept until it has seen them. */
export const pushedCalls = pgTable(
  'pushed_calls',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => employees.id),
    deviceId: text().notNull(),
    callId: text().notNull(),
    state: text().notNull(),
    remoteNumber: text().notNull(),
    remoteName: text(),
    startedAt: timestamp({ withTimezone: true }).notNull().defaultNow()
  },
  table => [
    unique('pushed_calls_once').on(table.userId, table.deviceId, table.callId)
  ]
);
