// What users change in their copies: read marks and categories.
import { INBOX_ID, MESSAGE_EVENTS } from '@jarang/shared/messages.js';
import { sql } from 'drizzle-orm';
import groupBy from 'lodash/groupBy.js';

import { copyOf } from './queries.js';
import { copies, messages } from './tables.js';
import { newStamp, versionSteps } from './versions.js';
import { given, prepareSteps } from '../db/steps.js';
import { userRoom } from '../realtime/sockets.js';

// Sends to these mailboxes wait behind each round.
const READ_AT_ONCE = 500;

const userId = given('userId', 'uuid');
const categoryId = given('categoryId', 'uuid');

/** Prepares the update of the copies that `chosen` selects. */
const prepareChange = (db, { name, chosen, set }) => {
  const steps = {
    touched: sql`
      select user_id, message_id, thread_id, ordinal as turn from (${chosen}) c`,
    ...versionSteps,
    changed: sql`
      update ${copies} c set version = v.version, ${set}
      from versioned v
      where (c.user_id, c.thread_id, c.ordinal) = (v.user_id, v.thread_id, v.turn)
      returning c.user_id as "userId", c.message_id as id`
  };
  const run = prepareSteps(db, steps, name);
  return values => run({ ...values, stamp: newStamp() });
};

const READING = {
  name: 'markRead',
  chosen: sql`
    with unread as (
      select * from ${copies}
      where user_id = ${userId} and thread_id = ${given('threadId', 'uuid')}
        and not read and ordinal <= ${given('upTo', 'bigint')}
      order by ordinal limit ${sql.raw(String(READ_AT_ONCE))}
    )
    select * from unread
    union all
    select sent.* from unread, lateral (
      select * from ${copies}
      where user_id = (select sender_id from ${messages} where id = unread.message_id)
        and thread_id = unread.thread_id and ordinal = unread.ordinal
        and not read_by_others
      limit 1
    ) sent`,
  set: sql`read = true, read_by_others = c.user_id <> ${userId}`
};

/** Emits `event` to each user among `changed`, with the ids of their copies. */
export const announceChanges = (io, event, details, changed) => {
  for (const [id, rows] of Object.entries(groupBy(changed, 'userId'))) {
    io.to(userRoom(id)).emit(event, {
      ...details,
      ids: rows.map(row => row.id)
    });
  }
};

export const createReadMarker = ({ db, io }) => {
  const markSome = prepareChange(db, READING);

  return async (readerId, { threadId, upTo }) => {
    for (;;) {
      const changed = await markSome({ userId: readerId, threadId, upTo });
      announceChanges(io, MESSAGE_EVENTS.read, { threadId, readerId }, changed);
      if (changed.length < READ_AT_ONCE) return {};
    }
  };
};

/** Takes `{ userId, id, categoryId }`, and gives the copies that it changed. */
export const moveCopy = (tx, values) =>
  prepareChange(tx, {
    chosen: copyOf(given('id', 'uuid')),
    set: sql`category_id = ${categoryId}`
  })(values);

/** Takes `{ userId, categoryId }`, and gives the copies that it changed. */
export const moveAllToInbox = (tx, values) =>
  prepareChange(tx, {
    chosen: sql`
      select * from ${copies}
      where user_id = ${userId} and category_id = ${categoryId}`,
    set: sql`category_id = ${INBOX_ID}`
  })(values);
