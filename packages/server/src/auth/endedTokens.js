import { between, sql } from 'drizzle-orm';

import { devices } from './tables.js';

// Covers a transaction that commits some time after it stamped its rows.
const OVERLAP_S = 10;

/** Makes a check that closes this process's sockets whose token has ended. */
export const watchEndedTokens = ({ db, io }) => {
  let checkedAt = performance.now();
  return async () => {
    const startedAt = performance.now();
    const seconds = (startedAt - checkedAt) / 1000 + OVERLAP_S;
    const since = sql`now() - make_interval(secs => ${seconds})`;
    const rows = await db
      .select({ id: devices.userId, deviceId: devices.id })
      .from(devices)
      .where(between(devices.expiresAt, since, sql`now()`));
    checkedAt = startedAt;
    if (rows.length === 0) return;

    const keyOf = user => `${user.id} ${user.deviceId}`;
    const ended = new Set(rows.map(keyOf));
    for (const socket of io.sockets.sockets.values()) {
      if (ended.has(keyOf(socket.data.user))) socket.disconnect(true);
    }
  };
};
