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

const migrateInTurn = async connection => {
  const client = new pg.Client(connection).on('error', () => {});
  await client.connect().catch(error => {
    throw explainConnectionFault(error, connection.connectionString);
  });
  try {
    const db = drizzle(client);
    await db.execute(
      sql`select pg_advisory_lock(hashtext('jarang migrations'))`
    );
    await migrate(db, { migrationsFolder });
  } finally {
    // Closing the connection frees its lock.
    await client.end();
  }
};

// Neither Socket.IO's adapter nor a Drizzle transaction whose BEGIN failed gives
// a lost connection back, and ten of those would empty the pool for good.
const reclaimLostConnections = pool => {
  const lent = new WeakSet();
  pool.on('acquire', client => lent.add(client));
  pool.on('release', (_, client) => lent.delete(client));
  pool.on('connect', client =>
    client.once('end', () => {
      if (!lent.has(client)) return;
      client.release(true);
      // A borrower that does give it back must not be refused for that.
      client.release = () => {};
    })
  );
};

/** Connects and migrates. `db.$client` is the pool: end it to close. */
export const openDatabase = async (databaseUrl, logger) => {
  const connection = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 5000
  };
  await migrateInTurn(connection);

  // A link that dies in silence must not hold a query for ever.
  const pool = new pg.Pool({ ...connection, query_timeout: 60_000 });
  // Without both listeners a lost connection would end the process.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', err => logger?.warn({ err }, 'database connection lost'))
  );
  reclaimLostConnections(pool);
  return drizzle(pool, { casing: 'snake_case' });
};
