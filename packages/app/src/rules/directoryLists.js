import { buildOwnerLookup, numbersOfEmployee } from './callerName';
import { alphabetical } from './search/alphabetical';
import { repeat } from './slices';

/** The values that `field` has, as `{ id, count }`. */
export function* choicesOf(employees, field) {
  const counts = new Map();
  yield* repeat(employees.length, at => {
    const value = employees[at][field];
    if (value) counts.set(value, (counts.get(value) ?? 0) + 1);
  });
  const choices = Array.from(counts, ([id, count]) => ({ id, count }));
  return yield* alphabetical(choices, choice => choice.id);
}

/** What names a caller or a message's sender. It is quick, so it comes first. */
export function* buildLookups(employees, dialPlan) {
  const byId = new Map();
  yield* repeat(employees.length, at =>
    byId.set(employees[at].id, employees[at])
  );
  return {
    find: id => byId.get(id),
    findByNumber: yield* buildOwnerLookup(
      employees,
      numbersOfEmployee,
      dialPlan
    )
  };
}
