import { buildOwnerLookup, numbersOfEmployee } from './callerName';
import { repeat } from './slices';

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
