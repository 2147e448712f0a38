import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { employees } from '../directory/tables.js';

export const accounts = pgTable('accounts', {
  id: uuid()
    .primaryKey()
    .references(() => employees.id),
  username: text().notNull().unique(),
  // Null until the first sign-in by code.
  passwordHash: text(),
  sealedSipSecret: text(),
  recoveryMobile: text(),
  disabled: boolean().notNull().default(false)
});
