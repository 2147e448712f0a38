import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH
} from '@jarang/shared/accounts.js';
import { Refusal } from '@jarang/shared/errors.js';
import { text } from '@jarang/shared/fields.js';
import { stripNumber } from '@jarang/shared/numbers.js';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { object } from 'yup';

import { accountNamed } from './accountNamed.js';
import { printTable, readSecret } from './terminal.js';
import { addAccount, setSipSecret } from '../accounts/queries.js';
import { accounts } from '../accounts/tables.js';
import { cleanText, employeeFields, foldName } from '../directory/fields.js';
import { publicEmployeeColumns } from '../directory/queries.js';
import { employees } from '../directory/tables.js';
import { validate } from '../http/validate.js';
import { isWrongKey } from '../startup.js';

const newAccountSchema = object({
  username: employeeFields.username.required(),
  fullName: employeeFields.fullName.required(),
  extension: employeeFields.extension.required(),
  department: employeeFields.department,
  position: employeeFields.position,
  email: employeeFields.email,
  recoveryMobile: employeeFields.phone.label('mobile'),
  password: text().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH)
});

const tidy = value => cleanText(value ?? '') || undefined;
const tidyNumber = value => tidy(stripNumber(value?.normalize('NFKC') ?? ''));

const selectStaff = (db, columns, ...conditions) =>
  db
    .select(columns)
    .from(employees)
    .leftJoin(accounts, eq(accounts.id, employees.id))
    .where(and(eq(employees.removed, false), ...conditions))
    .orderBy(employees.fullName);

/** The entry that a staff list without usernames made for this person. */
const findEntry = async (db, { fullName, extension }) => {
  const entries = await selectStaff(
    db,
    publicEmployeeColumns,
    eq(employees.extension, extension),
    isNull(accounts.id)
  );
  return entries.find(entry => foldName(entry.fullName) === foldName(fullName));
};

const add = async (services, username, options) => {
  const account = validate(newAccountSchema, {
    username: tidy(username),
    fullName: tidy(options.name),
    extension: tidyNumber(options.extension),
    department: tidy(options.department),
    position: tidy(options.position),
    email: tidy(options.email),
    recoveryMobile: tidyNumber(options.mobile),
    password: options.passwordStdin ? await readSecret('password') : undefined
  });
  const entry = await findEntry(services.db, account);
  await addAccount(services, { ...account, id: entry?.id });
  console.log(
    `Added ${account.username} on extension ${account.extension}. Calls need its SIP secret: npm run admin -- sip-secret ${account.username}`
  );
};

// What still keeps an employee from calling.
const accountState = sql`case
  when ${accounts.id} is null then ''
  when ${accounts.disabled} then 'disabled'
  when ${accounts.sealedSipSecret} is null then 'no SIP secret'
  when ${accounts.passwordHash} is null then 'needs a code'
  else 'ready' end`;

const JSON_COLUMNS = {
  ...publicEmployeeColumns,
  username: accounts.username,
  disabled: sql`${accounts.disabled} is true`
};
const TABLE_COLUMNS = {
  Extension: employees.extension,
  Name: employees.fullName,
  Username: sql`coalesce(${accounts.username}, '')`,
  Department: employees.department,
  Account: accountState
};

const list = async ({ db }, { json }) => {
  const people = await selectStaff(db, json ? JSON_COLUMNS : TABLE_COLUMNS);
  if (json) console.log(JSON.stringify(people));
  else printTable([Object.keys(TABLE_COLUMNS), ...people.map(Object.values)]);
};

const sipSecret = async (services, username) => {
  const account = await accountNamed(services.db, username);
  const secret = await readSecret('SIP secret');
  await setSipSecret(services, account.id, secret.trim());
  console.log(`Saved the SIP secret of ${account.username}.`);
};

const forgetSecrets = async ({ db, config }) => {
  if (!(await isWrongKey(db, config.secretKey))) {
    throw new Refusal(
      'conflict',
      'SECRET_KEY fits this database, so no SIP secret was erased.'
    );
  }
  const { rowCount } = await db
    .update(accounts)
    .set({ sealedSipSecret: null })
    .where(isNotNull(accounts.sealedSipSecret));
  console.log(
    `SIP secrets erased: ${rowCount}. Import the PBX's export, then start every server with the new SECRET_KEY.`
  );
};

export const addAccountCommands = (program, withServices) => {
  program
    .command('add <username>')
    .description('add one employee with an account')
    .requiredOption('--name <name>', 'full name')
    .requiredOption('--extension <digits>', 'extension on the PBX')
    .option('--department <name>')
    .option('--position <name>')
    .option('--email <address>', 'shown to colleagues; takes sign-in codes')
    .option('--mobile <number>', 'private; takes sign-in codes')
    .option('--password-stdin', 'read a password from standard input')
    .action(withServices(add));
  program
    .command('list')
    .description('list the employees')
    .option('--json', 'print JSON')
    .action(withServices(list));
  program
    .command('sip-secret <username>')
    .description("read an account's SIP secret from standard input")
    .action(withServices(sipSecret));
  program
    .command('forget-secrets')
    .description('erase the SIP secrets that a lost SECRET_KEY sealed')
    .action(withServices(forgetSecrets, { acceptsAnyKey: true }));
};
