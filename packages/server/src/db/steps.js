import { sql } from 'drizzle-orm';
import memoize from 'lodash/memoize.js';

const sizeClasses = new WeakMap();

/**
 * PostgreSQL keeps a plan made for near-empty tables, which scans them whole,
 * until it next analyses them. So each fourfold growth gets new statements.
 */
export const planForRows = (db, rows) =>
  sizeClasses.set(db, Math.floor(Math.log2(rows) / 2));

/** A named value of a statement, with its PostgreSQL type. */
export const given = (name, type) =>
  sql`${sql.placeholder(name)}::${sql.raw(type)}`;

/**
 * Makes one statement out of named steps (its WITH queries), so that they share
 * one snapshot, one commit and one round trip. With a `name` its plan is kept.
 * Gives the function that runs it, which resolves to the rows of the last step.
 */
export const prepareSteps = (db, steps, name) => {
  const queries = Object.entries(steps).map(([alias, step]) =>
    db.$with(alias, {}).as(step)
  );
  const last = sql.identifier(Object.keys(steps).at(-1));
  const query = db
    .with(...queries)
    .select({ rows: sql`json_agg(${last})` })
    .from(queries.at(-1));
  const statementFor = memoize(size =>
    query.prepare(name && `${name}_${size}`)
  );

  return async values => {
    const statement = statementFor(sizeClasses.get(db) ?? 0);
    const [{ rows }] = await statement.execute(values);
    return rows ?? [];
  };
};
