import uniqBy from 'lodash/uniqBy';

import { numbersOfContact, numbersOfEmployee } from './callerName';
import { phoneHas } from './search/digitSearch';

// One key matches a third of all names.
const MIN_DIGITS = 2;

const suggestionOf = (typed, numbers, person) => ({
  ...person,
  number:
    numbers.find(number => number.startsWith(typed)) ??
    numbers.find(number => phoneHas(number, typed)) ??
    numbers[0]
});

/**
 * Up to `count` of `{ id, name, number }` for the keys pressed so far. The very
 * number comes first, then the user's own bookmarks and contacts.
 */
export const suggestionsFor = (
  typed,
  { suggestEmployees, suggestContacts, bookmarks, ownId, count }
) => {
  if (typed.length < MIN_DIGITS) return [];
  const marked = new Set(bookmarks.map(mark => mark.employeeId));
  const colleagues = suggestEmployees(typed).filter(
    one => one.id !== ownId && (one.extension || one.phones.length > 0)
  );
  const fromEmployee = one =>
    suggestionOf(typed, numbersOfEmployee(one), {
      id: one.id,
      name: one.fullName
    });
  const fromContact = one =>
    suggestionOf(typed, numbersOfContact(one), { id: one.id, name: one.name });

  const all = [
    ...colleagues.filter(one => marked.has(one.id)).map(fromEmployee),
    ...suggestContacts(typed).slice(0, count).map(fromContact),
    ...colleagues.slice(0, count).map(fromEmployee)
  ];
  const exact = all.filter(suggestion => suggestion.number === typed);
  return uniqBy([...exact, ...all], 'id').slice(0, count);
};
