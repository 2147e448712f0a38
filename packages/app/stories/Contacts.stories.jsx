import {
  afterPressing,
  afterSearching,
  afterTyping,
  onScreen,
  onTab
} from './scenes';
import { Navigation } from '../src/Navigation';
import { VcardDialog } from '../src/screens/contacts/VcardDialog';

export default { title: 'Screens/Contacts', component: Navigation };

const CONTACTS = [
  ['Taksi', { other: '1050' }, ''],
  ['Сергей Ким', { mobile: '+998900000071' }, ''],
  ['Abdurahmonxoʻjayeva Gulchehrabonu Toʻlqinovna', { home: '710000072' }, ''],
  [
    'Nodira Yusupova',
    { mobile: '+998900000073', work: '+998710000073' },
    'Auditor. Qabul kunlari: seshanba va payshanba, 14:00 dan keyin.'
  ]
];

const addContacts = async ({ session }) => {
  let saved;
  for (const [name, numbers, notes] of CONTACTS) {
    const phones = Object.entries(numbers).map(([label, number]) => ({
      label,
      number
    }));
    saved = await session.contacts.getState().save({ name, phones, notes });
  }
  return { id: saved.id };
};

const withStatus = status =>
  onTab('Contacts', ({ session }) => session.contacts.setState({ status }));

export const Empty = onTab('Contacts');
export const Loading = withStatus('loading');
export const Failed = withStatus('failed');
export const List = onTab('Contacts', addContacts);
export const Details = afterPressing(List, /^Nodira/);
export const NewContact = onScreen('ContactEditor');
export const Editing = onScreen('ContactEditor', addContacts);
export const WrongFields = afterPressing(NewContact, 'common.save');
export const Discarding = afterPressing(
  afterTyping(NewContact, 'contacts.name', 'Taksi'),
  'common.back'
);
export const Deleting = afterPressing(Details, 'common.delete');
export const NoMatch = afterSearching(List, 'zzz');
export const Exchange = afterPressing(List, 'contacts.exchange');

const REPORT = {
  addedCount: 214,
  knownCount: 4,
  refused: [
    { place: 7, name: 'Сергей Ким', cause: 'contacts.faults.noPhone' },
    { place: 31, name: 'Poliklinika', cause: 'contacts.faults.manyPhones' },
    { place: 90, name: '', cause: 'contacts.faults.noPhone' }
  ]
};

export const Imported = { render: () => <VcardDialog report={REPORT} /> };
