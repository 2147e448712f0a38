/** Keeps a copy of the directory by its cursor, as a phone does. */
export const createDirectoryClient = (request, token) => {
  const copy = new Map();
  let cursor = '';

  const readPage = async () => {
    const { status, body } = await request(`GET /directory?since=${cursor}`, {
      token
    });
    if (status !== 200) throw new Error(`The directory answered ${status}`);
    if (body.full) copy.clear();
    for (const employee of body.employees) copy.set(employee.id, employee);
    for (const id of body.deletedIds) copy.delete(id);
    cursor = body.cursor;
    return body;
  };

  /** Reads to the end, and gives the pages. */
  const catchUp = async () => {
    const pages = [await readPage()];
    while (pages.at(-1).more) pages.push(await readPage());
    return pages;
  };

  return { copy, readPage, catchUp };
};
