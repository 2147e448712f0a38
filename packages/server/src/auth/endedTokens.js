import { between, gt, or, sql } from 'drizzle-orm';

import { devices } from './tables.js';
import { hashToken, TOKEN_LIFE } from './tokens.js';
import { socketsOf } from '../realtime/sockets.js';

// Covers a transaction that commits some time after it stamped its rows.
const OVERLAP_S = 10;

/** The devices whose token has ended, or is new, within the last `seconds`. */
const selectChanged = (db, seconds) => {
  const since = sql`now() - make_interval(secs => ${seconds})`;
  const hasEnded = between(devices.expiresAt, since, sql`now()`);
  const isNew = gt(devices.expiresAt, sql`${since} + ${TOKEN_LIFE}`);
  const { userId, id, tokenHash } = devices;
  return db
    .select({ userId, id, tokenHash, hasEnded })
    .from(devices)
    .where(or(hasEnded, isNew));
};

const isVoidedBy = (device, { data, handshake }) =>
  data.user.deviceId === device.id &&
  (device.hasEnded || hashToken(handshake.auth.token) !== device.tokenHash);

/** Makes a check that closes this process's sockets whose token is void. */
export const watchEndedTokens = ({ db, io }) => {
  let checkedAt = performance.now();
  return async () => {
    const startedAt = performance.now();
    const seconds = (startedAt - checkedAt) / 1000 + OVERLAP_S;
    for (const device of await selectChanged(db, seconds)) {
      for (const socket of socketsOf(io, device.userId)) {
        if (isVoidedBy(device, socket)) socket.disconnect(true);
      }
    }
    checkedAt = startedAt;
  };
};
