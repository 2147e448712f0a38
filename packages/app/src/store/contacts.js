import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { MAX_VCARD_BYTES, planContactImport } from '../rules/contactImport';
import { writeCards } from '../rules/vcardWriter';
import { sessionHook } from '../storeHooks';

/** Contacts, each stored with its ContactPhones, so that none is left behind. */
export const createContacts = ({ list, files, newId }) =>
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

        remove: id => list.remove(id).then(show),

        /** Gives the report, or null if no file was chosen. */
        importCards: async () => {
          const bytes = await files.pick({ maxBytes: MAX_VCARD_BYTES });
          if (!bytes) return null;
          const { drafts, ...report } = await planContactImport(
            bytes,
            get().contacts
          );
          try {
            show(await list.add(drafts.map(draft => contactFrom(draft))));
          } catch (error) {
            // Storage may have taken some of them before it filled up.
            await get().load();
            throw error;
          }
          return { ...report, addedCount: drafts.length };
        },

        exportCards: () =>
          files.share({
            name: 'contacts.vcf',
            mimeType: 'text/vcard',
            text: writeCards(get().contacts)
          })
      };
    })
  );

export const useContacts = sessionHook('contacts');
