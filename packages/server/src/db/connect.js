import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import os from 'node:os';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

import { explainConnectionFault } from './faults.js';

const migrationsFolder = fileURLToPath(
  new URL('../../migrations', import.meta.url)
);

// pg takes its default user from $USER, which services often lack.
pg.defaults.user ??= os.userInfo().username;

const migrateInTurn = async client => {
  const db = drizzle(client);
  await db.execute(sql`select pg_advisory_lock(hashtext('jarang migrations'))`);
  await migrate(db, { migrationsFolder });
};

/** Connects and migrates. `db.$client` is the pool: end it to close. */
export const openDatabase = async (databaseUrl, logger) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000
  });
  // Without both listeners a lost connection would end the process.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', err => logger?.warn({ err }, 'database connection lost'))
  );

  const client = await pool.connect().catch(error => {
    throw explainConnectionFault(error, databaseUrl);
  });
  try {
    await migrateInTurn(client);
  } finally {
    // Closing the connection frees its lock.
    client.release(true);
  }
  return drizzle(pool, { casing: 'snake_case' });
};
