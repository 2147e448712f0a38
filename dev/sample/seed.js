import { addAccount } from '@jarang/server/src/accounts/queries.js';
import { accounts } from '@jarang/server/src/accounts/tables.js';
import { randomUUID } from 'node:crypto';

import { seedConversations } from './conversations.js';
import { samplePeople } from './people.js';

/** Fills a database that has no accounts yet. */
export const seedSampleOrganisation = async services => {
  if ((await services.db.$count(accounts)) > 0) return;
  await services.db.transaction(async db => {
    for (const person of samplePeople) {
      await addAccount(
        { ...services, db },
        { ...person, sipSecret: randomUUID() }
      );
    }
  });
  await seedConversations(services);
};
