import { Refusal } from '@jarang/shared/errors.js';
import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { devices } from './tables.js';
import { accounts } from '../accounts/tables.js';

const NOW = sql`clock_timestamp()`;

// In hours, because a day is not always 24 of them.
export const TOKEN_LIFE = sql`30 * interval '24 hours'`;

export const hashToken = token =>
  createHash('sha256').update(token).digest('hex');

const revoked = () =>
  new Refusal('device_revoked', 'This device was revoked.', { status: 401 });

/** One device of a user, or without `deviceId` all of them. */
export const devicesOf = ({ id, deviceId }) =>
  and(eq(devices.userId, id), deviceId && eq(devices.id, deviceId));

export const issueToken = async (db, account, device = {}) => {
  const token = randomBytes(32).toString('base64url');
  const current = {
    username: account.username,
    name: device.name || 'Unnamed device',
    tokenHash: hashToken(token),
    signedInAt: NOW,
    expiresAt: sql`${NOW} + ${TOKEN_LIFE}`
  };
  await db
    .insert(devices)
    .values({ userId: account.id, id: device.id ?? randomUUID(), ...current })
    .onConflictDoUpdate({ target: [devices.userId, devices.id], set: current });
  return token;
};

/**
 * Gives no token if the account was disabled or lost its password while that was
 * being checked: it would outlive the tokens that were ended then.
 */
export const issueTokenIfUnchanged = (db, account, device) =>
  db.transaction(async tx => {
    const [stored] = await tx
      .select({ passwordHash: accounts.passwordHash })
      .from(accounts)
      .where(and(eq(accounts.id, account.id), eq(accounts.disabled, false)))
      .for('share');
    return stored?.passwordHash === account.passwordHash
      ? issueToken(tx, account, device)
      : null;
  });

// Every request and connection runs this query, so it is built once.
const tokenQueries = new WeakMap();
const tokenQuery = db => {
  if (!tokenQueries.has(db)) {
    const query = db
      .select({
        id: devices.userId,
        deviceId: devices.id,
        isRevoked: isNotNull(devices.revokedAt),
        isValid: and(gt(devices.expiresAt, NOW), eq(accounts.disabled, false))
      })
      .from(devices)
      .leftJoin(accounts, eq(accounts.id, devices.userId))
      .where(eq(devices.tokenHash, sql.placeholder('hash')));
    tokenQueries.set(db, query.prepare('find_token'));
  }
  return tokenQueries.get(db);
};

/** Gives `{ id, deviceId }` for a token's user, or refuses. */
export const authenticate = async (db, token) => {
  const [found] =
    typeof token === 'string'
      ? await tokenQuery(db).execute({ hash: hashToken(token) })
      : [];
  if (found?.isRevoked) throw revoked();
  if (found?.isValid) return { id: found.id, deviceId: found.deviceId };
  throw new Refusal('invalid_token', 'Sign in again.', { status: 401 });
};

export const refuseRevokedDevice = async (db, username, deviceId) => {
  const isThisOne = and(
    eq(devices.username, username),
    eq(devices.id, deviceId)
  );
  if (await db.$count(devices, and(isThisOne, isNotNull(devices.revokedAt)))) {
    throw revoked();
  }
};

export const endTokens = (db, user) =>
  db
    .update(devices)
    .set({ expiresAt: NOW, pushToken: null })
    .where(and(devicesOf(user), gt(devices.expiresAt, NOW)));

/** Gives the devices, which will wipe themselves at their next contact. */
export const revokeDevices = (db, user) =>
  db
    .update(devices)
    .set({ expiresAt: NOW, revokedAt: NOW, pushToken: null })
    .where(devicesOf(user))
    .returning({ name: devices.name });
