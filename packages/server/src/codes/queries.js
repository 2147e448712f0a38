import { CODE_LENGTH } from '@jarang/shared/accounts.js';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { createHmac, randomInt } from 'node:crypto';

import { signInCodes } from './tables.js';
import { hashPassword } from '../accounts/passwords.js';
import { accounts } from '../accounts/tables.js';
import { endTokens } from '../auth/tokens.js';
import { employees } from '../directory/tables.js';

const MAX_ATTEMPTS = 5;
const LIFE_MINUTES = { sent: 10, printed: 72 * 60 };

// Keyed, because a plain hash of eight digits is undone in seconds.
const hashCode = (config, accountId, code) =>
  createHmac('sha256', config.secretKey)
    .update(`sign-in code ${accountId} ${code}`)
    .digest('hex');

export const issueCode = async ({ db, config }, accountId, kind) => {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    codeHash: hashCode(config, accountId, code),
    attempts: 0,
    expiresAt: sql`now() + make_interval(mins => ${LIFE_MINUTES[kind]})`
  };
  await db
    .insert(signInCodes)
    .values({ accountId, kind, ...fresh })
    .onConflictDoUpdate({
      target: [signInCodes.accountId, signInCodes.kind],
      set: fresh
    });
  return code;
};

export const voidCodes = (db, accountId) =>
  db.delete(signInCodes).where(eq(signInCodes.accountId, accountId));

/** Spends one attempt, and if the code is right sets the password. */
export const redeemCode = ({ db, config }, accountId, { code, password }) =>
  db.transaction(async tx => {
    const open = await tx
      .update(signInCodes)
      .set({ attempts: sql`${signInCodes.attempts} + 1` })
      .where(
        and(
          eq(signInCodes.accountId, accountId),
          gt(signInCodes.expiresAt, sql`now()`),
          lt(signInCodes.attempts, MAX_ATTEMPTS)
        )
      )
      .returning();
    const codeHash = hashCode(config, accountId, code);
    if (!open.some(row => row.codeHash === codeHash)) return false;

    await voidCodes(tx, accountId);
    await tx
      .update(accounts)
      .set({ passwordHash: await hashPassword(password) })
      .where(eq(accounts.id, accountId));
    await endTokens(tx, { id: accountId });
    return true;
  });

/** An account's e-mail and mobile, less any that another account shares. */
export const privateAddresses = async (db, { email, recoveryMobile }) => {
  const holders = condition => sql`count(*) filter (where ${condition})::int`;
  const [counts] = await db
    .select({
      email: holders(sql`lower(${employees.email}) = lower(${email})`),
      // The last nine digits, whether or not the country code was written.
      mobile: holders(
        sql`right(${accounts.recoveryMobile}, 9) = right(${recoveryMobile}, 9)`
      )
    })
    .from(accounts)
    .innerJoin(employees, eq(employees.id, accounts.id));
  return {
    email: counts.email === 1 ? email : null,
    mobile: counts.mobile === 1 ? recoveryMobile : null
  };
};
