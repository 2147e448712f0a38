import { otherStaff, people } from './people.js';

export const scriptDirectory = world => {
  let employees = [...Object.values(people), ...otherStaff];
  let version = 1;

  world.server.answers['GET /directory'] = ({ since }) => {
    const cursor = String(version);
    const full = since !== cursor;
    return {
      employees: full ? employees : [],
      deletedIds: [],
      cursor,
      full,
      more: false
    };
  };

  /** As an administrator's import does. */
  world.replaceDirectory = imported => {
    employees = imported;
    version++;
    world.server.emit('directory:changed');
  };
};
