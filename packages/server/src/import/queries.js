import { eq, sql } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import snakeCase from 'lodash/snakeCase.js';

import { accounts } from '../accounts/tables.js';
import { employees } from '../directory/tables.js';

const BATCH_SIZE = 5000;

const EMPLOYEE_FIELDS = [
  'personnelNumber',
  'fullName',
  'department',
  'position',
  'extension',
  'phones',
  'email',
  'removed'
];
const ACCOUNT_FIELDS = [
  'username',
  'recoveryMobile',
  'sealedSipSecret',
  'disabled'
];

const columnsOf = (table, fields) =>
  Object.fromEntries(fields.map(field => [field, table[field]]));

/** Everyone, the removed too, each with their account's fields. */
export const selectEveryone = db =>
  db
    .select({
      ...columnsOf(employees, ['id', ...EMPLOYEE_FIELDS]),
      ...columnsOf(accounts, ACCOUNT_FIELDS),
      disabled: sql`${accounts.disabled} is true`
    })
    .from(employees)
    .leftJoin(accounts, eq(accounts.id, employees.id));

// The rows travel as one JSON value: binding each cell takes several times as
// long as the insert itself.
const upsert = (tx, table, fields, rows) => {
  const list = write => sql.join(['id', ...fields].map(write), sql`, `);
  const column = field => sql.identifier(snakeCase(field));
  const typed = field =>
    sql`${sql.identifier(field)} ${sql.raw(table[field].getSQLType())}`;
  return tx.execute(sql`
    insert into ${table} (${list(column)})
    select * from json_to_recordset(${JSON.stringify(rows)}) as (${list(typed)})
    on conflict (id) do update
    set ${list(field => sql`${column(field)} = excluded.${column(field)}`)}`);
};

/** Phones hear only of changes to what they show. */
const isPublic = field =>
  EMPLOYEE_FIELDS.includes(field) ||
  field === 'username' ||
  field === 'disabled';

export const writeChanges = async (tx, stamp, changes, onProgress) => {
  let count = 0;
  for (const batch of chunk(changes, BATCH_SIZE)) {
    const touching = test =>
      batch.filter(({ fields }) => fields.some(test)).map(({ after }) => after);
    await upsert(
      tx,
      employees,
      [...EMPLOYEE_FIELDS, ...Object.keys(stamp)],
      touching(isPublic).map(employee => ({ ...employee, ...stamp }))
    );
    await upsert(
      tx,
      accounts,
      ACCOUNT_FIELDS,
      touching(field => ACCOUNT_FIELDS.includes(field))
    );
    count += batch.length;
    await onProgress(`Saving ${count} of ${changes.length} changes`);
  }
  // Until its next round, PostgreSQL would plan for the table as it was.
  if (count >= BATCH_SIZE)
    await tx.execute(sql`analyze ${employees}, ${accounts}`);
};
