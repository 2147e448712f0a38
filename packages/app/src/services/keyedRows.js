import PQueue from 'p-queue';

/** Rows with ids, each a value of its own, written in the order of asking. */
export const openKeyedRows = (storage, name) => {
  const turns = new PQueue({ concurrency: 1 });
  const keyOf = id => `${name}/${id}`;
  return {
    load: () =>
      turns.add(async () =>
        Promise.all((await storage.keys(keyOf(''))).map(storage.get))
      ),
    put: row => turns.add(() => storage.set(keyOf(row.id), row)),
    remove: id => turns.add(() => storage.remove(keyOf(id)))
  };
};
