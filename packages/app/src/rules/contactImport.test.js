import fc from 'fast-check';

import { PHONE_LABELS, contactSchema } from './contactForm';
import { planContactImport } from './contactImport';
import { writeCards } from './vcardWriter';

const card = (version, ...lines) =>
  ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');

const plan = (text, encoding, contacts = []) =>
  planContactImport(new Uint8Array(Buffer.from(text, encoding)), contacts);

const draftsOf = async (...args) => (await plan(...args)).drafts;

const GANI = {
  name: 'Ғани ака',
  phones: [{ label: 'mobile', number: '+998900000081' }],
  notes: 'Usta,\n2-qavat'
};
const GANI_CARD = card(
  '3.0',
  'FN:Ғани ака',
  'item1.TEL;type=CELL;type=pref:+998 (90) 000-00-81',
  'PHOTO;ENCODING=b:AAAA',
  ' AA==',
  'NOTE:Usta\\,\\n2-qa',
  ' vat'
);

test.each([
  ['as an iPhone writes it', GANI_CARD],
  ['with line feeds', GANI_CARD.replaceAll('\r', '')],
  ['with doubled carriage returns', GANI_CARD.replaceAll('\r', '\r\r')],
  ['with a byte-order mark', `\ufeff${GANI_CARD}`],
  ['in UTF-16', `\ufeff${GANI_CARD}`, 'utf16le'],
  ['twice, in joined files', `${GANI_CARD.trim()}\ufeff${GANI_CARD}`],
  [
    'in quoted-printable, broken inside a letter',
    card(
      '2.1',
      'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=D0=B0=D0=BA=D0=B0;=D2=',
      '=92=D0=B0=D0=BD=D0=B8;;;',
      'TEL;CELL:+998900000081',
      'NOTE;QUOTED-PRINTABLE:Usta,=0D=0A2-qavat='
    )
  ],
  [
    'in version 4',
    card(
      '4.0',
      'ORG:Ғани ака;Ustaxona',
      'TEL;VALUE=uri;TYPE="voice,cell":tel:+998-90-000-00-81',
      'NOTE:Usta\\,\\N2-qavat'
    )
  ]
])('reads a card %s', async (_, text, encoding = 'utf8') => {
  expect(await draftsOf(text, encoding)).toEqual([GANI]);
});

test("reads Outlook's code page and its unescaped backslash", async () => {
  const text = card(
    '2.1',
    'FN;CHARSET=windows-1251:\xca\xe8\xec',
    'TEL;WORK;FAX:710000082',
    'NOTE:C:\\new'
  );
  expect(await draftsOf(text, 'latin1')).toEqual([
    {
      name: 'Ким',
      phones: [{ label: 'other', number: '710000082' }],
      notes: 'C:\\new'
    }
  ]);
});

test('reports each card that breaks a rule, and keeps the others', async () => {
  const { drafts, refused } = await plan(
    [
      card('3.0', 'TEL:1001'),
      card('3.0', 'FN:Silent'),
      card('3.0', 'FN:Clinic', ...Array(6).fill('TEL:1002')),
      card('3.0', 'FN:Wordy', 'TEL:1003', `NOTE:${'x'.repeat(501)}`),
      card('3.0', 'FN:Pizza', 'TEL:1-800-PIZZA'),
      card('3.0', 'FN:Caf\xe9', 'TEL:1004'),
      card('9.0', 'FN:Future', 'TEL:1005'),
      'BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Cut off\r\nTEL:10\r\n',
      card('3.0', 'FN:Taksi', 'TEL:1050')
    ].join(''),
    'latin1'
  );
  expect(drafts).toMatchObject([{ name: 'Taksi' }]);
  expect(refused.map(Object.values)).toEqual([
    [1, '1001', 'contacts.faults.noName'],
    [2, 'Silent', 'contacts.faults.noPhone'],
    [3, 'Clinic', 'contacts.faults.manyPhones'],
    [4, 'Wordy', 'contacts.faults.longNotes'],
    [5, 'Pizza', 'refusals.number_invalid'],
    [6, 'Caf\ufffd', 'contacts.faults.damaged'],
    [7, '', 'contacts.faults.damaged'],
    [8, 'Cut off', 'contacts.faults.damaged']
  ]);
});

test('knows a contact again after its notes were edited', async () => {
  expect(await plan(GANI_CARD, 'utf8', [{ ...GANI, notes: 'Moved' }])).toEqual({
    drafts: [],
    knownCount: 1,
    refused: []
  });
});

test.each([
  ['not_vcard', 'Name,Phone'],
  ['too_many_cards', GANI_CARD.repeat(10_001)]
])('refuses a file as %s', async (code, text) => {
  await expect(plan(text)).rejects.toMatchObject({ code });
});

test('any export imports back unchanged, and only once', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...' \t\n\r\\n,;:="ʻҒР😀\u2028', '\nEND:VCARD\n', '=D0'),
    fc.string({ unit: 'grapheme', maxLength: 2 })
  );
  const phone = fc.record({
    label: fc.constantFrom(...PHONE_LABELS),
    number: fc.stringMatching(/^[\d+*#]{1,20}$/)
  });
  const contact = fc
    .record({
      name: fc.string({ unit, maxLength: 30, size: 'max' }),
      phones: fc.array(phone, { minLength: 1, maxLength: 5 }),
      notes: fc.string({ unit, maxLength: 150, size: 'max' })
    })
    .filter(typed => contactSchema.isValidSync(typed))
    .map(typed => contactSchema.cast(typed));
  const book = fc.uniqueArray(contact, {
    minLength: 1,
    maxLength: 4,
    selector: ({ name }) => name.toLowerCase()
  });

  await fc.assert(
    fc.asyncProperty(book, async contacts => {
      const text = writeCards(contacts);
      const sizes = text.split('\r\n').map(line => Buffer.byteLength(line));
      expect(Math.max(...sizes)).toBeLessThanOrEqual(75);
      expect(await draftsOf(text)).toEqual(contacts);
      expect(await draftsOf(text, 'utf8', contacts)).toEqual([]);
    }),
    { seed: 2045, numRuns: 200 }
  );
});
