// Signing in takes a username or, failing that, an extension.
import { describe } from './identity.js';

const accountsAfter = (rows, stored) => {
  const named = new Set(rows.map(row => row.employee));
  return [
    ...stored.filter(employee => !named.has(employee)),
    ...rows.map(row => row.next)
  ].filter(employee => employee.username);
};

/**
 * Faults each row whose new username is a colleague's extension. Accounts are
 * never renamed, so an extension that is an older username is only warned of.
 */
export const settleSignInNames = (rows, stored) => {
  const usernames = new Set(stored.map(it => it.username));
  const holders = new Map(
    accountsAfter(rows, stored).map(it => [it.extension, it])
  );

  for (const row of rows) {
    const { username, extension } = row.next;
    if (!username || username === extension) continue;
    const isNew = !row.employee?.username;
    if (isNew && holders.has(username)) {
      row.fault = `the username ${username} is the extension of ${describe(holders.get(username))}`;
    } else if (
      usernames.has(extension) &&
      (isNew || row.employee.extension !== extension)
    ) {
      row.warnings.push(
        `${username} must sign in by username, because another account is named ${extension}`
      );
    }
  }
};
