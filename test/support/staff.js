import chunk from 'lodash/chunk.js';

import { changeDirectory } from '@jarang/server/src/directory/queries.js';
import { employees } from '@jarang/server/src/directory/tables.js';

/** Puts people in a test server's directory, without accounts. */
export const addStaff = (server, people) =>
  changeDirectory(server.services.db, async (tx, stamp) => {
    for (const some of chunk(people, 1000)) {
      await tx
        .insert(employees)
        .values(some.map(one => ({ ...one, ...stamp })));
    }
  });

/** Rows are named "Aziz Rahimov, position, department, 2040, Available". */
export const personRow = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}, `) });
