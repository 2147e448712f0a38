import { Refusal } from '@jarang/shared/errors.js';
import { desc } from 'drizzle-orm';

import { accountNamed } from './accountNamed.js';
import { printTable } from './terminal.js';
import {
  removeAccount,
  revokeLostDevice,
  setDisabled
} from '../accounts/lifecycle.js';
import { devices } from '../auth/tables.js';
import { devicesOf } from '../auth/tokens.js';
import { issueCode } from '../codes/queries.js';
import { cleanText } from '../directory/fields.js';

const remindOfSipSecret = ({ extension }) =>
  console.log(
    `Change the SIP secret of extension ${extension} on the PBX: a device may still know it. The sip-secret command gives Jarang the new one.`
  );

const disable = async ({ db }, account) => {
  await setDisabled(db, account.id, true);
  console.log(`Disabled ${account.username}. Their devices keep their data.`);
  remindOfSipSecret(account);
};

const enable = async ({ db }, account) => {
  await setDisabled(db, account.id, false);
  console.log(`Enabled ${account.username}.`);
};

const remove = async ({ db }, account) => {
  await removeAccount(db, account.id);
  console.log(
    `Removed ${account.username}. Their devices wipe themselves at their next contact.`
  );
  remindOfSipSecret(account);
};

const printCode = async (services, account) => {
  if (account.disabled) {
    throw new Refusal(
      'account_disabled',
      `${account.username} is disabled. First run: npm run admin -- enable ${account.username}`
    );
  }
  const code = await issueCode(services, account.id, 'printed');
  console.log(
    `Sign-in code for ${account.username}: ${code}\nIt works once, within 72 hours.`
  );
};

const deviceState = ({ revokedAt, expiresAt }) => {
  if (revokedAt) return 'revoked';
  return expiresAt > new Date() ? 'signed in' : 'signed out';
};

const listDevices = async ({ db }, account) => {
  const rows = await db
    .select()
    .from(devices)
    .where(devicesOf(account))
    .orderBy(desc(devices.signedInAt));
  printTable([
    ['Device', 'Name', 'Last sign-in (UTC)', 'State'],
    ...rows.map(device => [
      device.id,
      device.name,
      device.signedInAt.toISOString().slice(0, 16).replace('T', ' '),
      deviceState(device)
    ])
  ]);
};

const revoke = async ({ db }, account, deviceId) => {
  await revokeLostDevice(db, account.id, cleanText(deviceId));
  console.log(
    `Revoked. The device wipes itself at its next contact. The password is void, so ${account.username} needs a sign-in code.`
  );
  remindOfSipSecret(account);
};

const COMMANDS = [
  ['disable <username>', 'sign an account out and hide it', disable],
  ['enable <username>', 'undo disable', enable],
  ['remove <username>', 'delete an account and wipe its devices', remove],
  ['code <username>', 'print a sign-in code, valid for 72 hours', printCode],
  ['devices <username>', "list an account's devices", listDevices],
  ['revoke <username> <device>', 'wipe a lost device', revoke]
];

export const addLifecycleCommands = (program, withServices) => {
  for (const [usage, description, act] of COMMANDS) {
    const onAccount = async (services, username, ...rest) =>
      act(services, await accountNamed(services.db, username), ...rest);
    program
      .command(usage)
      .description(description)
      .action(withServices(onAccount));
  }
};
