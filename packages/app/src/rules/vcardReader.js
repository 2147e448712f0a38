import {
  TextEncoder,
  getBOMEncoding,
  isomorphicDecode,
  isomorphicEncode,
  legacyHookDecode
} from '@exodus/bytes/encoding-lite.js';
import quotedPrintable from 'quoted-printable';
import VCard from 'vcf';

const WANTED_LINE = /^(?:[\w-]+\.)?(?:VERSION|FN|N|ORG|TEL|NOTE|END)[;:]/i;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;
const END = /^END:VCARD/i;
// Far past any field's limit. vcf takes seconds over much longer lines.
const MAX_LINE_LENGTH = 9000;
const LABELS = { fax: 'other', cell: 'mobile', work: 'work', home: 'home' };

/**
 * Gives each card's source as a string of bytes: a property names its own
 * character set, and a fold may fall inside a letter.
 */
export const splitCards = bytes =>
  isomorphicDecode(
    getBOMEncoding(bytes)
      ? new TextEncoder().encode(legacyHookDecode(bytes))
      : bytes
  )
    // Files that were joined end to end.
    .replace(/^END:VCARD/gim, '$&\n')
    .split(/^(?:\xef\xbb\xbf)?BEGIN:VCARD/im)
    .slice(1);

/** vcf knows neither bare line feeds nor quoted-printable's soft breaks. */
const unfold = source => {
  const properties = [['']];
  for (const line of source.split(/\r{0,2}\n|\r/)) {
    const pieces = properties.at(-1);
    const isBroken =
      pieces.at(-1).endsWith('=') && QUOTED_PRINTABLE.test(pieces[0]);
    if (isBroken && !END.test(line))
      pieces.push(pieces.pop().slice(0, -1), line);
    else if (/^[ \t]/.test(line)) pieces.push(line.slice(1));
    else properties.push([line]);
  }
  return properties
    .filter(([start]) => WANTED_LINE.test(start))
    .map(pieces => pieces.join('').slice(0, MAX_LINE_LENGTH));
};

const decode = property => {
  const value = property.valueOf() ?? '';
  const isQuoted =
    property.is('quoted-printable') || QUOTED_PRINTABLE.test(property.encoding);
  return legacyHookDecode(
    isomorphicEncode(isQuoted ? quotedPrintable.decode(value) : value),
    property.charset
  );
};

const readFields = card => {
  const all = field => [card.get(field) ?? []].flat();
  // Version 2.1 escapes only the semicolon, so C:\new keeps its backslash.
  const escape = card.version === '2.1' ? /\\(;)/g : /\\(.)/g;
  const unescape = text =>
    text.replace(escape, (_, sign) => (/n/i.test(sign) ? '\n' : sign)).trim();
  const first = field => all(field).map(decode)[0] ?? '';
  const parts = field =>
    `${first(field)};`
      .match(/(?:\\.|[^;])*;/g)
      .map(part => unescape(part.slice(0, -1)));

  const [family, given, middle] = parts('n');
  return {
    name:
      unescape(first('fn')) ||
      [given, middle, family].filter(Boolean).join(' ') ||
      parts('org')[0],
    phones: all('tel')
      .map(tel => ({
        label:
          LABELS[Object.keys(LABELS).find(type => tel.is(type))] ?? 'other',
        number: unescape(decode(tel)).replace(/^tel:|;phone-context=.*/gi, '')
      }))
      .filter(phone => phone.number !== ''),
    notes: unescape(first('note')).replace(/\r\n?/g, '\n')
  };
};

/** Gives `{ name, phones, notes }`, with `isDamaged` if it cannot be trusted. */
export const readCard = source => {
  const lines = unfold(source);
  const end = lines.findIndex(line => END.test(line));
  const body = end < 0 ? lines : lines.slice(0, end);
  try {
    // vcf takes the first VERSION, and refuses a card that has none.
    const text = ['BEGIN:VCARD', ...body, 'VERSION:3.0', 'END:VCARD'];
    const fields = readFields(new VCard().parse(text.join('\r\n')));
    const hasLostLetters = (fields.name + fields.notes).includes('\ufffd');
    return { ...fields, isDamaged: end < 0 || hasLostLetters };
  } catch {
    return { name: '', phones: [], notes: '', isDamaged: true };
  }
};
