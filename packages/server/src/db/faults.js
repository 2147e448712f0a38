import { Refusal } from '@jarang/shared/errors.js';
import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's wrapper quotes the query's parameters, which may be secrets. */
export const withoutQuery = error =>
  error instanceof DrizzleQueryError ? error.cause : error;

export const isDatabaseDown = error => {
  const { code = '', message = '' } = withoutQuery(error);
  return (
    /^(ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|08|3D000|53300|57P0)/.test(
      code
    ) ||
    /^(Connection terminated|timeout exceeded|Query read timeout|Client (has encountered|was closed))/.test(
      message
    )
  );
};

/** Turns a failed first connection into its remedy. */
export const explainConnectionFault = (error, databaseUrl) => {
  const { host, pathname } = new URL(databaseUrl);
  const { code = '', message } = withoutQuery(error);
  const refuse = text => new Refusal('database_unavailable', text);
  if (code === '3D000') {
    return refuse(
      `The database does not exist. Create it with: createdb ${pathname.slice(1)}`
    );
  }
  if (code.startsWith('28') || message.startsWith('SASL')) {
    return refuse(
      `PostgreSQL refused the login (${message}). Make a role with "createuser --createdb --pwprompt jarang" and set DATABASE_URL=postgres://jarang:PASSWORD@${host}${pathname}`
    );
  }
  return refuse(
    `PostgreSQL does not answer at ${host || 'its socket'} (${code || message}). Start it, or set DATABASE_URL to its address.`
  );
};
