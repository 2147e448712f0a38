import { Refusal } from '@jarang/shared/errors.js';
import { eq } from 'drizzle-orm';

import { hashPassword } from './passwords.js';
import { sealSecret } from './sipSecrets.js';
import { accounts } from './tables.js';
import { changeDirectory } from '../directory/queries.js';
import { employees } from '../directory/tables.js';

const selectAccounts = (db, condition) =>
  db
    .select({
      id: accounts.id,
      username: accounts.username,
      passwordHash: accounts.passwordHash,
      sealedSipSecret: accounts.sealedSipSecret,
      recoveryMobile: accounts.recoveryMobile,
      disabled: accounts.disabled,
      fullName: employees.fullName,
      extension: employees.extension,
      email: employees.email
    })
    .from(accounts)
    .innerJoin(employees, eq(employees.id, accounts.id))
    .where(condition)
    .orderBy(accounts.disabled);

export const findByUsername = async (db, username) =>
  (await selectAccounts(db, eq(accounts.username, username.toLowerCase())))[0];

// Extensions get reused, so the enabled holder comes before a leaver.
export const findByExtension = async (db, extension) =>
  (await selectAccounts(db, eq(employees.extension, extension)))[0];

export const findAccountById = async (db, id) =>
  (await selectAccounts(db, eq(accounts.id, id)))[0];

/** The account, if any, and one name for it however the user typed theirs. */
export const identify = async (db, usernameOrExtension) => {
  const account =
    (await findByUsername(db, usernameOrExtension)) ??
    (await findByExtension(db, usernameOrExtension));
  return {
    account,
    who: account?.username ?? usernameOrExtension.toLowerCase()
  };
};

/** Adds an account, for a new employee or the one with `id`. Gives the id. */
export const addAccount = async (
  { db, config },
  { username, password, sipSecret, recoveryMobile, ...employee }
) => {
  const passwordHash = password ? await hashPassword(password) : null;
  return changeDirectory(db, async (tx, stamp) => {
    const namesake = await findByUsername(tx, username);
    if (namesake) {
      // An account that an import pruned is in no list.
      const hint = namesake.disabled
        ? ' Its account is disabled: enable it, or remove it first.'
        : '';
      throw new Refusal(
        'conflict',
        `The username "${username}" is taken.${hint}`
      );
    }
    const holder = await findByExtension(tx, employee.extension);
    if (holder && !holder.disabled) {
      throw new Refusal(
        'conflict',
        `Extension ${employee.extension} belongs to ${holder.username}.`
      );
    }
    // Signing in looks for a username first, so this one would hide them.
    if (
      username !== employee.extension &&
      (await findByExtension(tx, username))
    ) {
      throw new Refusal(
        'conflict',
        `The username "${username}" is someone else's extension.`
      );
    }
    const [{ id }] = await tx
      .insert(employees)
      .values({ ...employee, ...stamp })
      .onConflictDoUpdate({
        target: employees.id,
        set: { ...employee, ...stamp }
      })
      .returning({ id: employees.id });
    await tx.insert(accounts).values({
      id,
      username: username.toLowerCase(),
      passwordHash,
      recoveryMobile,
      sealedSipSecret: sipSecret && sealSecret(config.secretKey, sipSecret)
    });
    return id;
  });
};

export const setSipSecret = ({ db, config }, accountId, secret) =>
  db
    .update(accounts)
    .set({ sealedSipSecret: sealSecret(config.secretKey, secret) })
    .where(eq(accounts.id, accountId));
