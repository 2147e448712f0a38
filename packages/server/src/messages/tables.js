import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid
} from 'drizzle-orm/pg-core';

import { employees } from '../directory/tables.js';

const counter = () => bigint({ mode: 'number' }).notNull();
const moment = () =>
  timestamp({ withTimezone: true, precision: 3 })
    .notNull()
    .default(sql`clock_timestamp()`);
const owner = () =>
  uuid()
    .notNull()
    .references(() => employees.id);

/** One row a user. Its lock makes that user's changes commit in order. */
export const mailboxes = pgTable('mailboxes', {
  userId: owner().primaryKey(),
  version: counter().default(0),
  stamp: integer().notNull().default(0),
  previousStamp: integer().notNull().default(0),
  listsTag: integer().notNull().default(0)
});

// The next three have no foreign keys: one statement writes them together, and
// nothing deletes from them.

export const messages = pgTable('messages', {
  id: uuid().primaryKey(),
  ordinal: counter().generatedAlwaysAsIdentity(),
  sentAt: moment(),
  threadId: uuid().notNull(),
  senderId: uuid().notNull(),
  forwardedFromId: uuid(),
  originalSenderId: uuid(),
  recipientIds: uuid().array().notNull(),
  body: text().notNull()
});

/** What each participant holds of a message. `version` is its last change. */
export const copies = pgTable(
  'message_copies',
  {
    userId: uuid().notNull(),
    threadId: uuid().notNull(),
    ordinal: counter(),
    version: counter(),
    messageId: uuid().notNull(),
    categoryId: uuid().notNull(),
    read: boolean().notNull(),
    readByOthers: boolean().notNull().default(false)
  },
  ({ userId, threadId, ordinal, categoryId }) => [
    primaryKey({ columns: [userId, threadId, ordinal] }),
    index('message_copies_category').on(userId, categoryId, threadId, ordinal),
    index('message_copies_unread')
      .on(userId, threadId, ordinal)
      .where(sql`not read`)
  ]
);

/** Each version that a mailbox has had, and the copy that changed in it. */
export const changes = pgTable(
  'mailbox_changes',
  {
    userId: uuid().notNull(),
    version: counter(),
    messageId: uuid().notNull(),
    stamp: integer().notNull()
  },
  table => [primaryKey({ columns: [table.userId, table.version] })]
);

export const templates = pgTable(
  'templates',
  {
    userId: owner(),
    id: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    createdAt: moment(),
    updatedAt: moment().$onUpdate(() => new Date())
  },
  table => [primaryKey({ columns: [table.userId, table.id] })]
);

/** The users' own. Inbox and Sent are the same for all, and have no rows. */
export const categories = pgTable(
  'categories',
  {
    userId: owner(),
    id: uuid().notNull(),
    name: text().notNull(),
    createdAt: moment()
  },
  table => [primaryKey({ columns: [table.userId, table.id] })]
);
