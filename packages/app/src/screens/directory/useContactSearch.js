import memoize from 'lodash/memoize';

import { createContactSearch } from '../../rules/directorySearch';
import { useContacts } from '../../store/contacts';

const searchOf = memoize(createContactSearch);
searchOf.cache = new WeakMap();

/** `{ search, suggest }` for the personal contacts, built once for all screens. */
export const useContactSearch = () =>
  searchOf(useContacts(state => state.contacts));
