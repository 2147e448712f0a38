import fc from 'fast-check';
import { Parser } from 'sip.js/lib/core/messages/parser.js';

import { describeCaller } from './addresses.js';
import { PLAIN_ADDRESS, PLAIN_VIA } from './plainHeaders.js';
import { tidyMessage } from './tidying.js';

const SEEDED = { seed: 3261, numRuns: 400 };
const GOOD = '<sip:2040@pbx.example>';
const quiet = { warn: () => {}, error: () => {} };

const inviteWith = headers =>
  [
    'INVITE sip:app@app.invalid SIP/2.0',
    ...Object.entries({
      Via: 'SIP/2.0/WS 10.0.0.1;branch=z9hG4bK1',
      From: `${GOOD};tag=t1`,
      To: GOOD,
      Contact: GOOD,
      'Call-ID': 'call',
      CSeq: '1 INVITE',
      ...headers
    }).map(header => header.join(': ')),
    '',
    'From: the body'
  ].join('\r\n');

const receive = headers =>
  Parser.parseMessage(tidyMessage(inviteWith(headers)), quiet);

test('leaves a grammatical message as it is', () => {
  const invite = inviteWith({ From: `"Gʻayrat \\"G\\"" ${GOOD};tag=1;x=y` });
  expect(tidyMessage(invite)).toBe(invite);
});

test('sip.js reads every value that is let through unparsed', () => {
  const values = [PLAIN_ADDRESS, PLAIN_VIA].map(it => fc.stringMatching(it));
  fc.assert(
    fc.property(...values, (address, Via) => {
      const names = ['From', 'To', 'Contact', 'Refer-To'];
      const invite = receive({
        ...Object.fromEntries(names.map(name => [name, address])),
        Via
      });
      for (const name of names) {
        expect(String(invite.parseHeader(name).uri)).toMatch(/^sip:/);
      }
    }),
    { ...SEEDED, numRuns: 150 }
  );
});

test('finds the name and number however a PBX writes them', () => {
  const name = fc.constantFrom(
    'Aziz',
    "O'ktam Yo'ldoshev",
    'Gʻayrat',
    'Петрова, Ольга',
    'ООО "Анор" (офис)',
    'R&D <2>',
    '100% 📞'
  );
  const number = fc.stringMatching(/^[+*]?\d{2,12}#?$/);
  const host = fc.constantFrom(
    '01ab23cd45ef',
    'pbx_1.local',
    '10.0.0.1:5060',
    '[fd00::1]',
    '3cx',
    'a.uz;user=phone',
    ''
  );
  const writeName = fc.constantFrom(
    it => `"${it}" `,
    it => `${it} `,
    JSON.stringify
  );
  const writeUri = fc.constantFrom(
    (user, at) => `sip:${user}@${at}`,
    (user, at) => `SIP:${encodeURIComponent(user)}@${at}`,
    (user, at) => `sip:${user};cpc=ordinary@${at}`,
    user => `tel:${user};phone-context=+998`
  );
  const header = fc.constantFrom('From', 'P-Asserted-Identity');
  const caller = fc.record({ name, number, host, writeName, writeUri, header });

  fc.assert(
    fc.property(caller, it => {
      const address = `${it.writeName(it.name)}<${it.writeUri(it.number, it.host)}>`;
      const invite = receive({
        [it.header]: `${address};tag=t1`,
        To: address,
        Contact: address
      });
      expect(invite.fromTag).toBe('t1');
      expect(describeCaller(invite)).toEqual({
        remoteNumber: it.number,
        remoteName: it.name
      });
    }),
    SEEDED
  );
});

test('any text at all in an address still rings, and can be replied to', () => {
  const piece = fc.oneof(
    fc.constantFrom(...'"<>@:;,%\\ \t\0?=', 'sip:', 'tel:', '%25', 'a.uz'),
    fc.string({ unit: 'grapheme', maxLength: 4 })
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 12 }), text => {
      const invite = receive({
        From: `${text};tag=t1`,
        To: text,
        Contact: text,
        'P-Asserted-Identity': text
      });
      expect(invite.fromTag).toBe('t1');
      expect(String(invite.from.uri.clone())).toMatch(/^sip:/);
      expect(typeof describeCaller(invite).remoteNumber).toBe('string');
    }),
    SEEDED
  );
});

test('rings when the PBX names itself oddly in Via', () => {
  const invite = receive({
    Via: 'SIP/2.0/WS 01ab23cd45ef:8089;rport;branch=z9hG4bK1'
  });
  expect(invite.viaBranch).toBe('z9hG4bK1');
});

test('shows the number for a name that was not sent as UTF-8', () => {
  const invite = receive({ From: `"\ufffd\ufffd\ufffd" ${GOOD};tag=t1` });
  expect(describeCaller(invite)).toEqual({
    remoteNumber: '2040',
    remoteName: null
  });
});
