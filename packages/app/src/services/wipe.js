import { eraseAccountStorage } from './accountStorage';

const MARKER = 'wiping';
const SECRET_NAMES = ['password', 'token', 'sip', 'pin'];

/** Removes all that the account left here. The marker outlives a crash. */
export const wipe = async (adapters, closeSession) => {
  const { alerts, files, recordingFiles, secrets, storage } = adapters;
  await storage.setItem(MARKER, 'true');
  await closeSession?.();
  await Promise.all(SECRET_NAMES.map(secrets.remove));
  await Promise.all([
    eraseAccountStorage(storage),
    recordingFiles.eraseAll(),
    files.eraseAll(),
    alerts.dismissAll()
  ]);
  await storage.removeItem(MARKER);
};

export const isWipeUnfinished = async ({ storage }) =>
  (await storage.getItem(MARKER)) !== null;
