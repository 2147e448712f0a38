// Also gives pg its default user.
import '@jarang/server/src/db/connect.js';
import { explainConnectionFault } from '@jarang/server/src/db/faults.js';
import { Refusal } from '@jarang/shared/errors.js';
import pg from 'pg';

export const databaseUrl =
  process.env.DATABASE_URL || 'postgres://localhost/jarang_dev';

export const urlOfDatabase = name =>
  Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;

export const runSql = async (url, text, values) => {
  const client = new pg.Client(url);
  await client.connect().catch(error => {
    throw Object.assign(explainConnectionFault(error, databaseUrl), {
      isMissing: error.code === '3D000'
    });
  });
  return client.query(text, values).finally(() => client.end());
};

export const createDatabase = name =>
  runSql(
    urlOfDatabase('postgres'),
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`
  ).catch(error => {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'database_unavailable',
      `PostgreSQL would not create ${name} (${error.message}). As its administrator, run: ALTER ROLE your_role CREATEDB`
    );
  });

/** Creates the database if need be, and refuses one that may be real. */
export const claimDevDatabase = async () => {
  const { rows } = await runSql(
    databaseUrl,
    `select tablename from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`
  ).catch(async error => {
    if (!error.isMissing) throw error;
    await createDatabase(decodeURI(new URL(databaseUrl).pathname.slice(1)));
    return { rows: [] };
  });
  if (rows.length === 0) {
    await runSql(databaseUrl, 'create table holds_sample_data ()');
  } else if (!rows.some(row => row.tablename === 'holds_sample_data')) {
    throw new Refusal(
      'database_in_use',
      'That database holds data, and sample logins must not reach it. Set DATABASE_URL to a new or empty one.'
    );
  }
};
