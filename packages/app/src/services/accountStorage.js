const PREFIX = 'account/';

export const isAccountKey = key => key.startsWith(PREFIX);

const accountKeys = async (storage, start = '') =>
  (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX + start));

export const eraseAccountStorage = async storage => {
  await Promise.all((await accountKeys(storage)).map(storage.removeItem));
};

/**
 * The signed-in account's JSON values. Once closed it drops writes, so that a
 * late reply cannot put back what a wipe removed.
 */
export const openAccountStorage = storage => {
  const writes = new Set();
  let isOpen = true;

  const write = async change => {
    if (!isOpen) return;
    const pending = change();
    writes.add(pending);
    await pending.finally(() => writes.delete(pending));
  };

  return {
    get: async key => JSON.parse(await storage.getItem(PREFIX + key)),
    set: (key, value) =>
      write(() => storage.setItem(PREFIX + key, JSON.stringify(value))),
    remove: key => write(() => storage.removeItem(PREFIX + key)),
    keys: async start =>
      (await accountKeys(storage, start)).map(key => key.slice(PREFIX.length)),
    close: async () => {
      isOpen = false;
      await Promise.allSettled(writes);
    }
  };
};
