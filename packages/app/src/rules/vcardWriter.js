const TYPES = { mobile: 'CELL', work: 'WORK', home: 'HOME', other: 'VOICE' };

const escape = text => text.replace(/[\\,;]/g, '\\$&').replace(/\n/g, '\\n');

// At most 75 bytes a line. vcf's own folding would cut an emoji in two.
const fold = line => line.match(/[ -~]{19,74}|[^]{1,18}/gu).join('\r\n ');

const linesOf = ({ name, phones, notes }) => [
  'BEGIN:VCARD',
  'VERSION:3.0',
  `FN:${escape(name)}`,
  `N:;${escape(name)};;;`,
  ...phones.map(({ label, number }) => `TEL;TYPE=${TYPES[label]}:${number}`),
  ...(notes ? [`NOTE:${escape(notes)}`] : []),
  'END:VCARD'
];

/** vCard 3.0, which Android, iOS and Outlook all read. */
export const writeCards = contacts =>
  contacts
    .flatMap(linesOf)
    .map(line => `${fold(line)}\r\n`)
    .join('');
