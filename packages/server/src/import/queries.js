import { eq, sql } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import intersection from 'lodash/intersection.js';
import snakeCase from 'lodash/snakeCase.js';

import { accounts } from '../accounts/tables.js';
import { endTokens } from '../auth/tokens.js';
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

/**
 * Writes `fields` from each row and `common` to all. The rows travel as one
 * JSON value, which is far quicker than binding each cell.
 */
const upsert = (tx, table, fields, rows, common = {}) => {
  const own = ['id', ...fields];
  const all = [...own, ...Object.keys(common)];
  const list = items => sql.join(items, sql`, `);
  const column = field => sql.identifier(snakeCase(field));
  const typed = field =>
    sql`${sql.identifier(field)} ${sql.raw(table[field].getSQLType())}`;
  const renewed = field => sql`${column(field)} = excluded.${column(field)}`;
  return tx.execute(sql`
    insert into ${table} (${list(all.map(column))})
    select ${list([sql`*`, ...Object.values(common)])}
    from json_to_recordset(${JSON.stringify(rows, own)})
      as (${list(own.map(typed))})
    on conflict (id) do update set ${list(all.map(renewed))}`);
};

/** Phones hear only of changes to what they show. */
const writeEmployees = (tx, changes, stamp) => {
  const shown = [...EMPLOYEE_FIELDS, 'username', 'disabled'];
  const rows = changes
    .filter(({ fields }) => fields.some(field => shown.includes(field)))
    .map(({ after }) => after);
  return upsert(tx, employees, EMPLOYEE_FIELDS, rows, stamp);
};

/** Only what changed: accounts are also edited outside the directory's lock. */
const writeAccounts = async (tx, changes) => {
  for (const group of Object.values(groupBy(changes, 'fields'))) {
    const fields = intersection(group[0].fields, ACCOUNT_FIELDS);
    if (fields.length === 0) continue;
    const rows = group.map(({ after }) => after);
    await upsert(tx, accounts, new Set(['username', ...fields]), rows);
  }
};

export const writeChanges = async (tx, stamp, changes, onProgress) => {
  let count = 0;
  for (const batch of chunk(changes, BATCH_SIZE)) {
    await writeEmployees(tx, batch, stamp);
    await writeAccounts(tx, batch);
    count += batch.length;
    await onProgress(`Saving ${count} of ${changes.length} changes`);
  }
  // Until its next round, PostgreSQL would plan for the tables as they were.
  if (count >= BATCH_SIZE) {
    await tx.execute(sql`analyze ${employees}, ${accounts}`);
  }
  // Last, because servers look for the tokens that ended a moment ago.
  const disabledIds = changes
    .filter(({ before, fields }) => before && fields.includes('disabled'))
    .map(({ after }) => after.id);
  await endTokens(tx, { id: sql`any(${sql.param(disabledIds)})` });
};
