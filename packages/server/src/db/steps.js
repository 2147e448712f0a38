import { sql } from 'drizzle-orm';

/** A named value of a prepared statement, with its PostgreSQL type. */
export const given = (name, type) =>
  sql`${sql.placeholder(name)}::${sql.raw(type)}`;

/**
 * Prepares one statement out of named steps (its WITH queries), so that they
 * share one snapshot, one commit and one round trip. Gives the function that
 * runs it, which resolves to the rows of the last step.
 */
export const prepareSteps = (db, name, steps) => {
  const queries = Object.entries(steps).map(([alias, step]) =>
    db.$with(alias, {}).as(step)
  );
  const last = sql.identifier(Object.keys(steps).at(-1));
  const statement = db
    .with(...queries)
    .select({ rows: sql`json_agg(${last})` })
    .from(queries.at(-1))
    .prepare(name);
  return async values => (await statement.execute(values))[0].rows ?? [];
};
