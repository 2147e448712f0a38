import { setSipSecret } from '@jarang/server/src/accounts/queries.js';
import { openSecret } from '@jarang/server/src/accounts/sipSecrets.js';
import { accounts } from '@jarang/server/src/accounts/tables.js';
import { employees } from '@jarang/server/src/directory/tables.js';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

const secretFor = async (services, { id, sealedSipSecret }) => {
  try {
    return openSecret(services.config.secretKey, sealedSipSecret);
  } catch {
    // None yet, or another checkout's key sealed it.
    const secret = randomUUID();
    await setSipSecret(services, id, secret);
    return secret;
  }
};

/** Gives every account an extension on the stand-in PBX: secrets by number. */
export const provisionExtensions = async services => {
  const rows = await services.db
    .select()
    .from(accounts)
    .innerJoin(employees, eq(employees.id, accounts.id))
    .where(eq(accounts.disabled, false));
  const secrets = new Map();
  for (const row of rows) {
    secrets.set(
      row.employees.extension,
      await secretFor(services, row.accounts)
    );
  }
  return secrets;
};
