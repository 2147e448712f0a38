// Every change to a user's copy of a message takes their mailbox's next version.
// A restored backup gives the same versions out again, so each also gets a
// random stamp, and a cursor holds both.
import { sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';

import { changes, mailboxes } from './tables.js';
import { given } from '../db/steps.js';

export const newStamp = () => randomInt(1, 1e9);

export const cursorOf = (version, stamp) => `${version}.${stamp}`;

export const FIRST_CURSOR = cursorOf(0, 0);

/** Text that is no cursor gives a version that no mailbox has had. */
export const readCursor = cursor => {
  const [, version = -1, stamp = 0] =
    /^(\d{1,15})\.(\d{1,9})$/.exec(cursor) ?? [];
  return { version: Number(version), stamp: Number(stamp) };
};

/**
 * Steps that take `touched` (user_id, message_id, turn and any other columns),
 * and give `versioned`: the same rows with `version` and `previous_stamp`.
 * Mailboxes are locked in sorted order, so that statements cannot deadlock.
 */
export const versionSteps = {
  locked: sql`
    insert into ${mailboxes} as box (user_id, version, stamp)
    select user_id, count(*), ${given('stamp', 'int')}
    from touched group by user_id order by user_id
    on conflict (user_id) do update set
      version = box.version + excluded.version,
      stamp = excluded.stamp,
      previous_stamp = box.stamp
    returning *`,
  versioned: sql`
    select t.*, box.stamp, box.version - t.total + t.place as version,
      case t.place when 1 then box.previous_stamp else box.stamp end
        as previous_stamp
    from (
      select *, row_number() over mailbox as place, count(*) over mailbox as total
      from touched
      window mailbox as (
        partition by user_id order by turn
        rows between unbounded preceding and unbounded following
      )
    ) t
    join locked box using (user_id)`,
  logged: sql`
    insert into ${changes} (user_id, version, message_id, stamp)
    select user_id, version, message_id, stamp from versioned`
};
