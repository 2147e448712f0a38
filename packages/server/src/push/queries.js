import { describeCallerId } from '@jarang/shared/callers.js';
import { contactNameOf } from '@jarang/shared/push.js';
import { and, eq, isNotNull, lt, sql } from 'drizzle-orm';

import { pushedCalls } from './tables.js';
import { accounts } from '../accounts/tables.js';
import { devices } from '../auth/tables.js';
import { devicesOf } from '../auth/tokens.js';
import { employees } from '../directory/tables.js';

const callsOf = user =>
  and(eq(pushedCalls.userId, user.id), eq(pushedCalls.deviceId, user.deviceId));

export const savePushToken = (db, user, pushToken) =>
  db.update(devices).set({ pushToken }).where(devicesOf(user));

/** Makes the query for a device's push token and the calls that wait for it. */
export const preparePushState = db => {
  const user = {
    id: sql.placeholder('id'),
    deviceId: sql.placeholder('deviceId')
  };
  const query = db
    .select({ pushToken: devices.pushToken, call: pushedCalls })
    .from(devices)
    .leftJoin(pushedCalls, callsOf(user))
    .where(devicesOf(user))
    .orderBy(pushedCalls.startedAt)
    .prepare('push_state');
  return async values => {
    const rows = await query.execute(values);
    return {
      isRegistered: Boolean(rows[0]?.pushToken),
      calls: rows.map(row => row.call).filter(Boolean)
    };
  };
};

export const forgetCall = (db, user, id) =>
  db.delete(pushedCalls).where(and(callsOf(user), eq(pushedCalls.id, id)));

// A phone that was thrown away never settles its calls.
const forgetOldCalls = (db, userId) =>
  db
    .delete(pushedCalls)
    .where(
      and(
        eq(pushedCalls.userId, userId),
        lt(pushedCalls.startedAt, sql`now() - interval '90 days'`)
      )
    );

/** Keeps a report for the device that it names, or all of the extension's. */
export const keepCall = async (db, report) => {
  const registered = await db
    .select({ userId: devices.userId, deviceId: devices.id })
    .from(devices)
    .innerJoin(employees, eq(employees.id, devices.userId))
    .innerJoin(accounts, eq(accounts.id, devices.userId))
    .where(
      and(
        eq(employees.extension, report.extension),
        // A disabled account's extension may be someone else's by now.
        eq(accounts.disabled, false),
        isNotNull(devices.pushToken)
      )
    );
  const rows = registered
    .filter(
      it => !report.device || contactNameOf(it.deviceId) === report.device
    )
    .map(device => ({
      ...device,
      callId: report.callId,
      state: report.event,
      ...describeCallerId({ user: report.from, name: report.fromName ?? '' })
    }));
  if (rows.length === 0) return [];
  await forgetOldCalls(db, rows[0].userId);
  return db
    .insert(pushedCalls)
    .values(rows)
    .onConflictDoUpdate({
      target: [pushedCalls.userId, pushedCalls.deviceId, pushedCalls.callId],
      set: { state: report.event },
      // Reports can overtake each other, and an ended call stays ended.
      setWhere: sql`${pushedCalls.state} = 'ringing'`
    })
    .returning();
};
