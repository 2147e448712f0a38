import { openChunkedList } from '../services/chunkedList';
import { createContacts } from '../store/contacts';

export const wireContacts = (session, { adapters }) => {
  const contacts = createContacts({
    list: openChunkedList(session.storage, 'contacts'),
    files: adapters.files,
    newId: adapters.newId
  });
  contacts.getState().load();
  return { contacts };
};
