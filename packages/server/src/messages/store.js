import { INBOX_ID, SENT_ID } from '@jarang/shared/messages.js';
import { sql } from 'drizzle-orm';

import { copies, mailboxes, messages } from './tables.js';
import { cursorOf, newStamp, versionSteps } from './versions.js';
import { accounts } from '../accounts/tables.js';
import { isoTime } from '../db/isoTime.js';
import { given, planForRows, prepareSteps } from '../db/steps.js';

// A leaver's mailbox outlives their account, so that their threads can go on.
const hasRecipients = sql`(
  select bool_or(not a.disabled) and bool_and(
    coalesce(a.id, (select user_id from ${mailboxes} where user_id = r.id))
      is not null
  )
  from unnest(d."recipientIds") r (id)
  left join lateral (
    select id, disabled from ${accounts} where id = r.id limit 1
  ) a on true
)`;

// Look-ups are subqueries with a limit, so that each is one index probe a row.
const STEPS = {
  accepted: sql`
    select d.*, original.body as original_body, original.author
    from rows from (
      json_to_recordset(${given('drafts', 'json')}) as (
        id uuid, "threadId" uuid, "senderId" uuid, "recipientIds" uuid[],
        body text, "forwardedFromId" uuid
      )
    ) with ordinality d
    left join lateral (
      select body, coalesce(original_sender_id, sender_id) as author
      from ${messages}
      where id = d."forwardedFromId"
        and d."senderId" = any(recipient_ids || sender_id)
      limit 1
    ) original on true
    where coalesce(original.body, d.body) is not null
      and coalesce((select false from ${messages} where id = d.id), ${hasRecipients})`,
  touched: sql`
    select unnest("recipientIds" || "senderId") as user_id,
      id as message_id, ordinality as turn
    from accepted`,
  ...versionSteps,
  // Ordinals are drawn only once every lock is held, so they commit in order.
  stored: sql`
    insert into ${messages} (
      id, thread_id, sender_id, recipient_ids, body,
      forwarded_from_id, original_sender_id
    )
    select id, "threadId", "senderId", "recipientIds",
      coalesce(original_body, body), "forwardedFromId", author
    from accepted
    where (select count(*) from locked) > 0
    order by ordinality
    returning id, ordinal, thread_id, sender_id, sent_at, original_sender_id,
      case when forwarded_from_id is not null then body end as body`,
  copied: sql`
    insert into ${copies} (
      user_id, thread_id, ordinal, version, message_id, read, category_id
    )
    select user_id, thread_id, ordinal, version, id, user_id = sender_id,
      case user_id when sender_id then ${SENT_ID}::uuid else ${INBOX_ID}::uuid end
    from versioned join stored on id = message_id`,
  outcome: sql`
    select
      (select json_agg(s) from (
        select id, ordinal as "order", ${isoTime(sql`sent_at`)} as "sentAt",
          original_sender_id as author, body
        from stored order by ordinal
      ) s) as stored,
      (select json_agg(v) from (
        select message_id as id, user_id as "userId", version,
          previous_stamp as previous
        from versioned
      ) v) as versions
    where exists (select from stored)`
};

/**
 * Gives `storeDrafts(drafts)`, which commits drafts with distinct ids in one
 * statement, in order. It resolves to a Map, by id, of `{ message, steps }`: the
 * recipients' Message, and `[userId, step]` for each participant. A draft is left
 * out if its id is taken, nobody can receive it, or its original is not its
 * sender's to forward.
 */
export const prepareStore = db => {
  const run = prepareSteps(db, STEPS, 'storeMessages');

  return async drafts => {
    const stamp = newStamp();
    const [{ stored = [], versions = [] } = {}] = await run({
      drafts: JSON.stringify(drafts),
      stamp
    });
    if (stored.length > 0) planForRows(db, stored.at(-1).order);

    const draftById = new Map(drafts.map(draft => [draft.id, draft]));
    const outcomes = new Map();
    for (const { id, order, sentAt, author, body } of stored) {
      const draft = draftById.get(id);
      const message = {
        id,
        threadId: draft.threadId,
        senderId: draft.senderId,
        recipientIds: draft.recipientIds,
        body: body ?? draft.body,
        order,
        sentAt,
        read: false,
        readByOthers: false,
        categoryId: INBOX_ID,
        forwardedFromId: draft.forwardedFromId ?? null,
        originalSenderId: author,
        state: 'sent'
      };
      outcomes.set(id, { message, steps: [] });
    }
    for (const { id, userId, version, previous } of versions) {
      const after = cursorOf(version - 1, previous);
      const cursor = cursorOf(version, stamp);
      outcomes.get(id).steps.push([userId, { after, cursor }]);
    }
    return outcomes;
  };
};

export const sendersCopy = (message, step) => ({
  ...message,
  read: true,
  categoryId: SENT_ID,
  step
});
