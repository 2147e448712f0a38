const KEY = 'format';
const CURRENT_FORMAT = 1;

/**
 * Checks the version of what is stored. `onFirstRun` comes before the stamp,
 * and a later release's data is refused and left as it is.
 */
export const openStorageFormat = async (storage, onFirstRun) => {
  const format = await storage.getItem(KEY);
  if (format === null) {
    await onFirstRun();
    await storage.setItem(KEY, String(CURRENT_FORMAT));
  } else if (Number(format) > CURRENT_FORMAT) {
    throw new Error(`Storage format ${format} needs a newer Jarang`);
  }
};
