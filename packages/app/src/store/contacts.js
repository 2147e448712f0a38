import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { sessionHook } from '../context';

/** Contacts, each stored with its ContactPhones, so that none is left behind. */
export const createContacts = ({ list, newId }) =>
  createStore(
    subscribeWithSelector((set, get) => {
      const show = contacts => set({ contacts, status: 'ready' });

      const contactFrom = (
        { id = newId(), name, notes, phones },
        createdAt
      ) => {
        const now = new Date().toISOString();
        return {
          id,
          name,
          notes,
          createdAt: createdAt ?? now,
          updatedAt: now,
          phones: phones.map(phone => ({
            id: phone.id ?? newId(),
            contactId: id,
            label: phone.label,
            number: phone.number
          }))
        };
      };

      return {
        contacts: [],
        status: 'loading',
        load: () => list.load().then(show, () => set({ status: 'failed' })),
        find: id => get().contacts.find(contact => contact.id === id),

        /** Adds the contact, or replaces the one with its id. Gives it back. */
        save: async draft => {
          const contact = contactFrom(draft, get().find(draft.id)?.createdAt);
          show(await list.put(contact));
          return contact;
        },

        remove: id => list.remove(id).then(show)
      };
    })
  );

export const useContacts = sessionHook('contacts');
