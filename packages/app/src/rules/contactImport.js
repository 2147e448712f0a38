import { Refusal } from '@jarang/shared/errors.js';

import { contactSchema } from './contactForm';
import { runInSlices } from './slices';
import { readCard, splitCards } from './vcardReader';

export const MAX_VCARD_BYTES = 50 * 1024 * 1024;
const MAX_CARDS = 10_000;

const identityOf = ({ name, phones }) =>
  [name.toLowerCase(), ...phones.map(phone => phone.number).sort()].join('\n');

const check = ({ isDamaged, ...card }) => {
  if (isDamaged) return { cause: 'contacts.faults.damaged' };
  try {
    return { draft: contactSchema.validateSync(card) };
  } catch (error) {
    return { cause: error.message };
  }
};

function* sortCards(sources, contacts) {
  const known = new Set(contacts.map(identityOf));
  const drafts = new Map();
  const refused = [];
  for (const [index, source] of sources.entries()) {
    const card = readCard(source);
    const { draft, cause } = check(card);
    if (cause) {
      const name = card.name || card.phones[0]?.number || '';
      refused.push({ place: index + 1, name, cause });
    } else if (!known.has(identityOf(draft))) {
      drafts.set(`${identityOf(draft)}\n\n${draft.notes}`, draft);
    }
    yield;
  }
  const knownCount = sources.length - drafts.size - refused.length;
  return { drafts: [...drafts.values()], knownCount, refused };
}

/**
 * Sorts a vCard file into `drafts` of new contacts, a count of those known
 * already, and the `refused`, each with its place, name and a locale key.
 */
export const planContactImport = async (bytes, contacts) => {
  const sources = splitCards(bytes);
  if (sources.length === 0) throw new Refusal('not_vcard');
  if (sources.length > MAX_CARDS) throw new Refusal('too_many_cards');
  return runInSlices(sortCards(sources, contacts));
};
