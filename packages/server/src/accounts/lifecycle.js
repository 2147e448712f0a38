// Each change writes the account before its devices, so that a sign-in which
// holds the account's lock has made its device by then.
import { Refusal } from '@jarang/shared/errors.js';
import { eq } from 'drizzle-orm';

import { findAccountById, findByExtension } from './queries.js';
import { accounts } from './tables.js';
import { endTokens, revokeDevices } from '../auth/tokens.js';
import { voidCodes } from '../codes/queries.js';
import { changeDirectory } from '../directory/queries.js';
import { employees } from '../directory/tables.js';

const refuseIfExtensionPassedOn = async (tx, id) => {
  const { username, extension } = await findAccountById(tx, id);
  const holder = extension && (await findByExtension(tx, extension));
  if (!holder || holder.id === id || holder.disabled) return;
  throw new Refusal(
    'conflict',
    `Extension ${extension} now belongs to ${holder.username}. Import a row that gives ${username} another one first.`
  );
};

export const setDisabled = (db, id, disabled) =>
  changeDirectory(db, async (tx, stamp) => {
    if (!disabled) await refuseIfExtensionPassedOn(tx, id);
    await tx.update(accounts).set({ disabled }).where(eq(accounts.id, id));
    // Enabling also brings back someone whom an import pruned.
    await tx
      .update(employees)
      .set(disabled ? stamp : { ...stamp, removed: false })
      .where(eq(employees.id, id));
    if (disabled) await endTokens(tx, { id });
  });

export const removeAccount = (db, id) =>
  changeDirectory(db, async (tx, stamp) => {
    await tx.delete(accounts).where(eq(accounts.id, id));
    await revokeDevices(tx, { id });
    await tx
      .update(employees)
      .set({ ...stamp, removed: true, personnelNumber: null })
      .where(eq(employees.id, id));
  });

/** The password goes too, since the lost phone holds it. */
export const revokeLostDevice = (db, id, deviceId) =>
  db.transaction(async tx => {
    await voidCodes(tx, id);
    await tx
      .update(accounts)
      .set({ passwordHash: null })
      .where(eq(accounts.id, id));
    const [device] = deviceId ? await revokeDevices(tx, { id, deviceId }) : [];
    if (!device) {
      throw new Refusal(
        'not_found',
        `That account has no device "${deviceId}". The devices command lists their ids.`
      );
    }
  });
