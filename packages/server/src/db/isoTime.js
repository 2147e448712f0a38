import { sql } from 'drizzle-orm';

/** A time as the API gives it. A Date is slow both to parse and to print. */
export const isoTime = column =>
  sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
