import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH
} from '@jarang/shared/accounts.js';
import { text } from '@jarang/shared/fields.js';
import { eq, sql } from 'drizzle-orm';
import { object } from 'yup';

import { printTable, readSecret } from './terminal.js';
import {
  addAccount,
  requireAccount,
  setSipSecret
} from '../accounts/queries.js';
import { accounts } from '../accounts/tables.js';
import { employeeFields } from '../directory/fields.js';
import { publicEmployeeColumns } from '../directory/queries.js';
import { employees } from '../directory/tables.js';
import { validate } from '../http/validate.js';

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

const add = async (services, username, options) => {
  const account = validate(newAccountSchema, {
    ...options,
    username,
    fullName: options.name,
    recoveryMobile: options.mobile,
    password: options.passwordStdin ? await readSecret('password') : undefined
  });
  await addAccount(services, account);
  console.log(
    `Added ${account.username} on extension ${account.extension}. Calls need its SIP secret: npm run admin -- sip-secret ${account.username}`
  );
};

const list = async ({ db }, { json }) => {
  const people = await db
    .select({
      ...publicEmployeeColumns,
      username: accounts.username,
      disabled: sql`coalesce(${accounts.disabled}, false)`
    })
    .from(employees)
    .leftJoin(accounts, eq(accounts.id, employees.id))
    .where(eq(employees.removed, false))
    .orderBy(employees.fullName);
  if (json) return console.log(JSON.stringify(people));
  printTable([
    ['Extension', 'Name', 'Username', 'Department', ''],
    ...people.map(person => [
      person.extension,
      person.fullName,
      person.username ?? '',
      person.department,
      person.disabled ? 'disabled' : ''
    ])
  ]);
};

const sipSecret = async (services, username) => {
  const account = await requireAccount(services.db, username);
  await setSipSecret(services, account.id, await readSecret('SIP secret'));
  console.log(`Saved the SIP secret of ${account.username}.`);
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
};
