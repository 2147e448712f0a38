import {
  afterChoosing,
  afterPressing,
  afterSearching,
  onScreen,
  onTab
} from './scenes';
import { otherStaff, people } from '../../../dev/scripted/people.js';
import { Navigation } from '../src/Navigation';

export default { title: 'Screens/Directory', component: Navigation };

const withState = state =>
  onTab('Directory', async ({ session: { directory } }) => {
    await directory.getState().refresh();
    directory.setState(state);
  });

const details = ({ id }) => onScreen('Employee', () => ({ id }));

export const Everyone = onTab('Directory');

export const Bookmarks = onTab('Directory', async ({ session }) => {
  await session.bookmarks.getState().toggle(people.dilnoza.id);
  await session.bookmarks.getState().toggle(otherStaff[2].id);
});

export const Loading = withState({ employees: [], isRefreshing: true });
export const NeverLoaded = withState({ employees: [], updatedAt: null });
export const PartlyLoaded = withState({ updatedAt: null });
export const Empty = withState({ employees: [] });

export const Details = details(people.olga);
export const LongName = details(otherStaff[2]);
export const WithoutAccount = details(otherStaff[3]);
export const Gone = details({ id: 'leaver' });
export const Chosen = afterPressing(Bookmarks, /^Ольга Петрова/);
export const Filter = afterPressing(Everyone, 'directory.department');
export const Filtered = afterChoosing(Filter, /^Xalqaro/);
export const NoMatch = afterSearching(Everyone, 'zzz');
