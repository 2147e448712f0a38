import { sql } from 'drizzle-orm';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { openSecret } from '@jarang/server/src/accounts/sipSecrets.js';
import { importFile } from '@jarang/server/src/import/importFile.js';
import { selectEveryone } from '@jarang/server/src/import/queries.js';
import { problemLines } from '@jarang/server/src/import/report.js';

import { startTestServer } from './server.js';

export const staffFile = name =>
  readFile(new URL(`../fixtures/staff/${name}`, import.meta.url));

/** A test server, with steps for importing text or bytes into it. */
export const startImportServer = async () => {
  const server = await startTestServer();
  const { db, config } = server.services;
  const folder = await mkdtemp(path.join(os.tmpdir(), 'jarang-import-'));
  const file = path.join(folder, 'staff');

  const save = content => writeFile(file, content).then(() => file);

  return {
    server,
    save,

    /** Gives the plan, and as `problems` the lines that would be printed. */
    load: async (content, options) => {
      const plan = await importFile(server.services, await save(content), {
        confirmRemoval: () => true,
        ...options
      });
      return { ...plan, problems: problemLines(plan) };
    },

    /** Those not removed, by extension, with their SIP secrets opened. */
    people: async () =>
      (await selectEveryone(db))
        .filter(person => !person.removed)
        .map(({ id, sealedSipSecret: sealed, ...person }) => ({
          ...person,
          secret: sealed && openSecret(config.secretKey, sealed)
        }))
        .sort((a, b) => a.extension.localeCompare(b.extension)),

    empty: () =>
      db.execute(
        sql`delete from devices; delete from accounts; delete from employees`
      ),

    close: async () => {
      await server.close();
      await rm(folder, { recursive: true });
    }
  };
};
