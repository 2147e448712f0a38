// What the server and the admin command check before they do anything.
import { Refusal } from '@jarang/shared/errors.js';
import { isNotNull, sql } from 'drizzle-orm';

import { openSecret } from './accounts/sipSecrets.js';
import { accounts } from './accounts/tables.js';
import { openDatabase } from './db/connect.js';
import { withoutQuery } from './db/faults.js';

const NO_PRIVILEGE = '42501';
const READ_ONLY = '25006';

const refuse = message => new Refusal('invalid_settings', message);

const explainFault = error => {
  const { code, message, syscall } = withoutQuery(error);
  if (syscall === 'open') {
    throw refuse(`Check the files that DATABASE_URL names: ${message}`);
  }
  if (code !== NO_PRIVILEGE && code !== READ_ONLY) throw error;
  throw refuse(
    `PostgreSQL refused (${message}). DATABASE_URL must name a writable database and the role that owns it.`
  );
};

// In any other encoding, Uzbek letters are refused or miscounted.
const requireUtf8 = async db => {
  const { rows } = await db.execute(sql`show server_encoding`);
  const [{ server_encoding: encoding }] = rows;
  if (encoding === 'UTF8') return;
  throw refuse(
    `The database's encoding is ${encoding}. Make one with: createdb --template template0 --encoding UTF8 --owner ROLE NAME`
  );
};

/** One secret speaks for all, since none is sealed without this check. */
export const isWrongKey = async (db, secretKey) => {
  const [sample] = await db
    .select({ sealed: accounts.sealedSipSecret })
    .from(accounts)
    .where(isNotNull(accounts.sealedSipSecret))
    .limit(1);
  try {
    if (sample) openSecret(secretKey, sample.sealed);
    return false;
  } catch {
    return true;
  }
};

/** Opens and migrates the database, and refuses one that would not work. */
export const openCheckedDatabase = async (
  { databaseUrl, secretKey },
  { logger, acceptsAnyKey } = {}
) => {
  const db = await openDatabase(databaseUrl, logger).catch(explainFault);
  try {
    await requireUtf8(db);
    if (acceptsAnyKey || !(await isWrongKey(db, secretKey))) return db;
    throw refuse(
      "SECRET_KEY is not the key that sealed this database's SIP secrets. Put that key back or, if it is lost, run: npm run admin -- forget-secrets"
    );
  } catch (error) {
    await db.$client.end();
    throw error;
  }
};
