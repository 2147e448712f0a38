import { Refusal } from '@jarang/shared/errors.js';
import { stripNumber } from '@jarang/shared/numbers.js';
import { eq, or, sql } from 'drizzle-orm';

import { findByUsername } from '../accounts/queries.js';
import { accounts } from '../accounts/tables.js';
import { cleanText } from '../directory/fields.js';
import { employees } from '../directory/tables.js';

const usernamesFitting = async (db, text) => {
  const reads = column => sql`lower(${column}) = lower(${text})`;
  const rows = await db
    .select({ username: accounts.username })
    .from(accounts)
    .innerJoin(employees, eq(employees.id, accounts.id))
    .where(
      or(
        eq(employees.extension, stripNumber(text) || null),
        reads(employees.email),
        reads(employees.fullName)
      )
    )
    .limit(5);
  return rows.map(row => row.username);
};

/**
 * The account of a username as it was typed or pasted. An extension, name or
 * address only earns a hint: one wrong digit must not wipe a colleague's phone.
 */
export const accountNamed = async (db, typed) => {
  const text = cleanText(typed);
  const account = await findByUsername(db, text);
  if (account) return account;
  const meant = await usernamesFitting(db, text);
  const hint = meant.length > 0 ? ` Did you mean ${meant.join(' or ')}?` : '';
  throw new Refusal('not_found', `There is no account named "${text}".${hint}`);
};
