import {
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid
} from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/tables.js';

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    // One of each, so that a stranger's request cannot void a printed code.
    kind: text({ enum: ['sent', 'printed'] }).notNull(),
    codeHash: text().notNull(),
    attempts: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull()
  },
  table => [primaryKey({ columns: [table.accountId, table.kind] })]
);
