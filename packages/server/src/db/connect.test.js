import { sql } from 'drizzle-orm';

import { openDatabase } from './connect.js';
import { isDatabaseDown } from './faults.js';
import { startDatabaseLink } from '../../../../test/support/databaseLink.js';
import { createTestSettings } from '../../../../test/support/server.js';

test('the pool outlasts more cuts than it has connections', async () => {
  const { settings, dropDatabase } = await createTestSettings();
  const link = await startDatabaseLink(settings.DATABASE_URL);
  const db = await openDatabase(link.url);
  const ask = () => db.transaction(tx => tx.execute(sql`select 1 as one`));

  try {
    for (let cuts = 0; cuts <= db.$client.options.max; cuts++) {
      for (const answer of ['BEGIN', 'SELECT']) {
        link.cutAtAnswer(answer);
        expect(await ask().catch(isDatabaseDown)).toBe(true);
        link.mend();
      }
    }
    expect((await ask()).rows).toEqual([{ one: 1 }]);
    await db.$client.end();
  } finally {
    link.close();
    await dropDatabase();
  }
});
