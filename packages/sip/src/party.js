import { assertedParty } from './addresses.js';

/** Keeps a call's other party as the PBX asserts it. */
export const followParty = record => {
  // A trunk's way to write the number that the user dialled may not redial.
  let assertedNumber = null;

  const noteName = message => {
    const party = assertedParty(message);
    assertedNumber = party?.remoteNumber ?? assertedNumber;
    if (party?.remoteName) record.update({ remoteName: party.remoteName });
  };

  const noteChange = message => {
    const party = assertedParty(message);
    const known = [assertedNumber, record.describe().remoteNumber];
    if (party && !known.includes(party.remoteNumber)) record.update(party);
    noteName(message);
  };

  return { noteName, noteChange };
};
