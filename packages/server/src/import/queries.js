import { eq, sql } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import intersection from 'lodash/intersection.js';
import partition from 'lodash/partition.js';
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

const list = items => sql.join(items, sql`, `);
const column = field => sql.identifier(snakeCase(field));

/** The rows travel as one JSON value, far quicker than binding each cell. */
const givenRows = (table, fields, changes) => {
  const own = ['id', ...fields];
  const typed = field =>
    sql`${sql.identifier(field)} ${sql.raw(table[field].getSQLType())}`;
  const rows = changes.map(({ after }) => after);
  return sql`json_to_recordset(${JSON.stringify(rows, own)})
    as given (${list(own.map(typed))})`;
};

const insertAll = (tx, table, fields, changes, common = {}) => {
  const columns = ['id', ...fields, ...Object.keys(common)].map(column);
  return tx.execute(sql`
    insert into ${table} (${list(columns)})
    select ${list([sql`*`, ...Object.values(common)])}
    from ${givenRows(table, fields, changes)}`);
};

const updateAll = (tx, table, fields, changes, common) => {
  const given = field => [field, sql`given.${sql.identifier(field)}`];
  return tx
    .update(table)
    .set({ ...Object.fromEntries(fields.map(given)), ...common })
    .from(givenRows(table, fields, changes))
    .where(eq(table.id, sql`given.id`));
};

/** Phones hear only of changes to what they show. */
const writeEmployees = async (tx, changes, stamp) => {
  const shown = [...EMPLOYEE_FIELDS, 'username', 'disabled'];
  const [known, added] = partition(
    changes.filter(({ fields }) => fields.some(field => shown.includes(field))),
    'before'
  );
  await updateAll(tx, employees, EMPLOYEE_FIELDS, known, stamp);
  await insertAll(tx, employees, EMPLOYEE_FIELDS, added, stamp);
};

/** Only what changed: accounts are also edited outside the directory's lock. */
const writeAccounts = async (tx, changes) => {
  const [known, added] = partition(
    changes.filter(({ after }) => after.username),
    ({ before }) => before?.username
  );
  for (const group of Object.values(groupBy(known, 'fields'))) {
    const fields = intersection(group[0].fields, ACCOUNT_FIELDS);
    if (fields.length > 0) await updateAll(tx, accounts, fields, group);
  }
  await insertAll(tx, accounts, ACCOUNT_FIELDS, added);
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
