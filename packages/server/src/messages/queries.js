import { INBOX_ID, SENT_ID } from '@jarang/shared/messages.js';
import { sql } from 'drizzle-orm';
import mapValues from 'lodash/mapValues.js';

import { categories, changes, copies, mailboxes, messages } from './tables.js';
import { isoTime } from '../db/isoTime.js';
import { given, prepareSteps } from '../db/steps.js';

const userId = given('userId', 'uuid');
const before = given('before', 'bigint');

export const PAGE_SIZES = { threads: 30, history: 50, changes: 200 };

// Written into the statement: a limit in a parameter makes each run plan anew.
const limitOf = size => sql.raw(`limit ${size}`);

/** The Message for the copy `c`. */
const message = sql`(
  select json_build_object(
    'id', id, 'threadId', thread_id, 'senderId', sender_id,
    'recipientIds', recipient_ids, 'body', body, 'order', ordinal,
    'sentAt', ${isoTime(sql`sent_at`)}, 'read', c.read,
    'readByOthers', c.read_by_others, 'categoryId', c.category_id,
    'forwardedFromId', forwarded_from_id,
    'originalSenderId', original_sender_id, 'state', 'sent'
  )
  from ${messages} where id = c.message_id
)`;

/** The user's copy of a message, if they are a participant. */
export const copyOf = messageId => sql`(
  select * from ${copies}
  where user_id = ${userId} and (thread_id, ordinal) =
    (select thread_id, ordinal from ${messages} where id = ${messageId})
  limit 1
)`;

/** The Thread for `t`, which has a thread_id and the message_id of any in it. */
const thread = sql`json_build_object(
  'id', t.thread_id,
  'participantIds', array(
    select unnest(recipient_ids || sender_id)
    from ${messages} where id = t.message_id order by 1
  ),
  'unreadCount', (
    select count(*) from ${copies}
    where user_id = ${userId} and thread_id = t.thread_id and not read
  ),
  'latest', (
    select json_object_agg(c.category_id, ${message})
    from tabs, lateral (
      select * from ${copies}
      where user_id = ${userId} and category_id = tabs.id
        and thread_id = t.thread_id
      order by ordinal desc limit 1
    ) c
  )
)`;

const tabs = sql`
  select id from ${categories} where user_id = ${userId}
  union all values (${INBOX_ID}::uuid), (${SENT_ID}::uuid)`;

const mailbox = sql`
  select coalesce(version, 0) as version, coalesce(stamp, 0) as stamp,
    coalesce(lists_tag, 0) as "listsTag",
    (
      select coalesce(json_object_agg(category_id, count), '{}') from (
        select category_id, count(*) from ${copies}
        where user_id = ${userId} and not read group by category_id
      ) unread
    ) as "unreadCounts"
  from (select) one left join ${mailboxes} on user_id = ${userId}`;

// Hops through the index from one thread's newest copy to the next thread's, so
// the work grows with a user's threads and not with their messages.
const threadListSteps = isListed => {
  const newestCopy = inThreads => sql`(
    select thread_id, ordinal, message_id from ${copies}
    where user_id = ${userId} and ${isListed} and ${inThreads}
    order by thread_id desc, ordinal desc limit 1
  )`;
  return {
    tabs,
    mailbox,
    page: sql`
      with recursive newest as (
        ${newestCopy(sql`true`)}
        union all
        select next.* from newest,
          lateral ${newestCopy(sql`thread_id < newest.thread_id`)} next
      )
      select * from newest where ordinal < ${before}
      order by ordinal desc ${limitOf(PAGE_SIZES.threads + 1)}`,
    reply: sql`
      select *, array(select ${thread} from page t order by ordinal desc) as threads
      from mailbox`
  };
};

/** The copy whose last change is the first after this version. */
const changeAfter = version => sql`(
  select c.*, change.stamp
  from ${changes} change
  join lateral ${copyOf(sql`change.message_id`)} c on c.version <= change.version
  where change.user_id = ${userId} and change.version > ${version}
  order by change.version limit 1
)`;

const CHANGE_STEPS = {
  tabs,
  mailbox,
  known: sql`
    select coalesce(max(version), 0) as since from ${changes}
    where user_id = ${userId} and version = ${given('version', 'bigint')}
      and stamp = ${given('stamp', 'int')}`,
  // One hop at a time. Asked for the page at once, PostgreSQL plans for an
  // average mailbox, and so reads and sorts all of a large one for each page.
  page: sql`
    with recursive walked as (
      select next.*, 1 as place from known, lateral ${changeAfter(sql`since`)} next
      union all
      select next.*, place + 1
      from walked, lateral ${changeAfter(sql`walked.version`)} next
      where place < ${PAGE_SIZES.changes}
    )
    select * from walked`,
  reply: sql`
    select mailbox.*, since,
      (
        select json_build_object('version', version, 'stamp', stamp)
        from page order by version desc limit 1
      ) as last,
      array(select ${message} from page c order by ordinal) as messages,
      array(
        select ${thread} from (select distinct on (thread_id) * from page) t
      ) as threads
    from mailbox, known`
};

const HISTORY_STEPS = {
  page: sql`
    select ${message} as message from (
      select * from ${copies}
      where user_id = ${userId} and thread_id = ${given('threadId', 'uuid')}
        and ordinal < ${before}
      order by ordinal desc ${limitOf(PAGE_SIZES.history + 1)}
    ) c order by ordinal`
};

const MESSAGE_STEPS = {
  found: sql`select ${message} as message from ${copyOf(given('id', 'uuid'))} c`
};

/** Each is one statement, so its counts, messages and cursor agree. */
export const prepareQueries = db =>
  mapValues(
    {
      selectChanges: CHANGE_STEPS,
      selectThreads: threadListSteps(sql`true`),
      selectCategory: threadListSteps(
        sql`category_id = ${given('categoryId', 'uuid')}`
      ),
      selectHistory: HISTORY_STEPS,
      selectMessage: MESSAGE_STEPS
    },
    (steps, name) => prepareSteps(db, steps, name)
  );
