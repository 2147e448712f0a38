import { Refusal } from '@jarang/shared/errors.js';
import { eq } from 'drizzle-orm';

import { accounts } from './tables.js';
import { endTokens, revokeDevices } from '../auth/tokens.js';
import { voidCodes } from '../codes/queries.js';
import { changeDirectory } from '../directory/queries.js';
import { employees } from '../directory/tables.js';

export const setDisabled = (db, id, disabled) =>
  changeDirectory(db, async (tx, stamp) => {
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
    await revokeDevices(tx, { id });
    await tx.delete(accounts).where(eq(accounts.id, id));
    await tx
      .update(employees)
      .set({ ...stamp, removed: true, personnelNumber: null })
      .where(eq(employees.id, id));
  });

/** The password goes too, since the lost phone holds it. */
export const revokeLostDevice = (db, id, deviceId) =>
  db.transaction(async tx => {
    const [device] = deviceId ? await revokeDevices(tx, { id, deviceId }) : [];
    if (!device) {
      throw new Refusal(
        'not_found',
        `That account has no device "${deviceId}". The devices command lists their ids.`
      );
    }
    await voidCodes(tx, id);
    await tx
      .update(accounts)
      .set({ passwordHash: null })
      .where(eq(accounts.id, id));
    return device;
  });
