import { ListRow } from '../../components/Rows';
import { Glyph } from '../../components/Typography';
import { spokenName } from '../../components/spokenName';
import { formatNumber } from '../../rules/formatNumber';
import { suggestionsFor } from '../../rules/keypadSuggestions';
import { useAccount } from '../../store/account';
import { useBookmarks } from '../../store/bookmarks';
import { useDirectory } from '../../store/directory';
import {
  PresencePortrait,
  usePresenceWord
} from '../directory/PresencePortrait';
import { useContactSearch } from '../directory/useContactSearch';

const Suggestion = ({ id, name, number, onPick }) => (
  <ListRow
    compact
    aria-label={spokenName(name, formatNumber(number), usePresenceWord(id))}
    leading={<PresencePortrait employeeId={id} name={name} />}
    title={name}
    subtitle={formatNumber(number)}
    trailing={<Glyph name="phone" size={18} color="positive" />}
    onPress={() => onPick(number)}
  />
);

/** Whom the keys pressed so far may mean. `onPick` gets their number. */
export const Suggestions = ({ typed, count, onPick }) =>
  suggestionsFor(typed, {
    suggestEmployees: useDirectory(state => state.suggest),
    suggestContacts: useContactSearch().suggest,
    bookmarks: useBookmarks(state => state.bookmarks),
    ownId: useAccount(account => account.id),
    count
  }).map(suggestion => (
    <Suggestion key={suggestion.id} {...suggestion} onPick={onPick} />
  ));
