// What earlier releases stored: see test/fixtures/format-1/README.md.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createTestSettings, startTestServer } from './server.js';
import { runSql } from '../../dev/database.js';

export const keptPath = name =>
  fileURLToPath(new URL(`../fixtures/format-1/${name}`, import.meta.url));

export const keptJson = name => JSON.parse(readFileSync(keptPath(name)));

/** The real server, which migrates the kept database as it starts. */
export const startOnKeptDatabase = async overrides => {
  const { secretKey, madeAt } = keptJson('logins.json');
  const { settings, dropDatabase } = await createTestSettings({
    SECRET_KEY: secretKey,
    ...overrides
  });
  try {
    const run = (...query) => runSql(settings.DATABASE_URL, ...query);
    await run(readFileSync(keptPath('database.sql'), 'utf8'));
    // Tokens and codes get the life that they had left when the dump was made.
    for (const table of ['devices', 'sign_in_codes']) {
      await run(
        `update ${table} set expires_at = expires_at + (now() - $1::timestamptz)`,
        [madeAt]
      );
    }
    const server = await startTestServer(settings);
    return { ...server, close: () => server.close().finally(dropDatabase) };
  } catch (error) {
    await dropDatabase();
    throw error;
  }
};
