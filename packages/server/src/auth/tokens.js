import { Refusal } from '@jarang/shared/errors.js';
import { and, eq, gt } from 'drizzle-orm';
import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { devices } from './tables.js';
import { accounts } from '../accounts/tables.js';

const TOKEN_LIFE_MS = 30 * 24 * 3600 * 1000;

const hashToken = token => createHash('sha256').update(token).digest('hex');

export const issueToken = async (db, userId, device = {}) => {
  const token = randomBytes(32).toString('base64url');
  const current = {
    name: device.name || 'Unnamed device',
    tokenHash: hashToken(token),
    signedInAt: new Date(),
    expiresAt: new Date(Date.now() + TOKEN_LIFE_MS)
  };
  await db
    .insert(devices)
    .values({ userId, id: device.id ?? randomUUID(), ...current })
    .onConflictDoUpdate({ target: [devices.userId, devices.id], set: current });
  return token;
};

/** Gives `{ id, deviceId }` for a token's user, or refuses. */
export const authenticate = async (db, token) => {
  const [user] =
    typeof token === 'string'
      ? await db
          .select({ id: devices.userId, deviceId: devices.id })
          .from(devices)
          .innerJoin(accounts, eq(accounts.id, devices.userId))
          .where(
            and(
              eq(devices.tokenHash, hashToken(token)),
              gt(devices.expiresAt, new Date()),
              eq(accounts.disabled, false)
            )
          )
      : [];
  if (user) return user;
  throw new Refusal('invalid_token', 'Sign in again.', { status: 401 });
};

export const endToken = (db, { id, deviceId }) =>
  db
    .delete(devices)
    .where(and(eq(devices.userId, id), eq(devices.id, deviceId)));
