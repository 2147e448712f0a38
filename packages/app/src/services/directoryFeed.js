/**
 * Follows GET /directory from `since` to its last page. It gives what arrived
 * even when a page fails or takes over the API's 10 s, with the `failure`.
 */
export const fetchDirectoryChanges = async ({ api, isOpen }, since) => {
  const result = { changes: new Map(), full: false, cursor: since };
  try {
    for (let more = true; more && isOpen();) {
      const page = await api.get('/directory', { since: result.cursor });
      if (page.full) Object.assign(result, { changes: new Map(), full: true });
      for (const id of page.deletedIds) result.changes.set(id, null);
      for (const row of page.employees) result.changes.set(row.id, row);
      result.cursor = page.cursor;
      more = page.more;
    }
    return result;
  } catch (failure) {
    return { ...result, failure };
  }
};
