import { eraseAccountStorage } from './accountStorage';
import { SECRET_NAMES } from './login';

const MARKER = 'wiping';

/** Removes all that the account left here. The marker outlives a crash. */
export const wipe = async ({ storage, secrets }, closeSession) => {
  await storage.setItem(MARKER, 'true');
  await closeSession?.();
  await Promise.all(SECRET_NAMES.map(secrets.remove));
  await eraseAccountStorage(storage);
  await storage.removeItem(MARKER);
};

export const isWipeUnfinished = async ({ storage }) =>
  (await storage.getItem(MARKER)) !== null;
