import { Grammar } from 'sip.js/lib/grammar/grammar.js';

import { quotableName, readAddress } from './addresses.js';
import { PLAIN_ADDRESS, PLAIN_VIA } from './plainHeaders.js';

const RULES = {
  from: 'From',
  f: 'From',
  to: 'To',
  t: 'To',
  contact: 'Contact',
  m: 'Contact',
  'refer-to': 'Refer_To',
  r: 'Refer_To'
};
const NOWHERE = 'unknown.invalid';
const CHALLENGE = /^(www|proxy)-authenticate\s*:/i;
const OTHER_THAN_MD5 = /algorithm\s*=\s*"?SHA/i;

const isUsable = (value, rule) => {
  if (PLAIN_ADDRESS.test(value)) return true;
  const parsed = Grammar.parse(value, rule);
  try {
    const { uri } = rule === 'Contact' ? parsed[0].parsed : parsed;
    // Writing throws for some users that reading accepts.
    return /^sips?:/.test(uri.toString());
  } catch {
    return false;
  }
};

const isUsableVia = value =>
  PLAIN_VIA.test(value) || Grammar.parse(value, 'Via') !== -1;

/** Rewrites an address, giving up as little of it as sip.js allows. */
const repair = (value, rule) => {
  const { name, user, place, tag } = readAddress(value);
  const login = encodeURIComponent(user.replace(/%/g, ''));
  const write = (shownName, at) =>
    `"${quotableName(shownName)}" <sip:${login && `${login}@`}${at}>` +
    (tag ? `;tag=${tag}` : '');
  const places = [place, place.replace(/^[^;?]*/, NOWHERE), NOWHERE];
  return [name, '']
    .flatMap(shownName => places.map(at => write(shownName, at)))
    .find(address => isUsable(address, rule));
};

// sip.js reads only the first, and the others must go back as they came.
const tidyFirstVia = head =>
  head.replace(/^(v(?:ia)?\s*:\s*)([^\r]*)/im, (line, name, value) =>
    isUsableVia(value.trim())
      ? line
      : name + value.replace(/\s[\w.-]+/, ` ${NOWHERE}`)
  );

const tidyHeader = line => {
  const [, name, value] = /^([\w-]+)\s*:\s*([^]*)$/.exec(line) ?? [];
  const rule = RULES[name?.toLowerCase()];
  if (typeof rule !== 'string' || isUsable(value.trim(), rule)) return line;
  return `${name}: ${repair(value, rule) ?? value}`;
};

// sip.js reads only the last challenge, and can answer only MD5.
const preferMd5 = lines =>
  lines.some(line => CHALLENGE.test(line) && !OTHER_THAN_MD5.test(line))
    ? lines.filter(line => !(CHALLENGE.test(line) && OTHER_THAN_MD5.test(line)))
    : lines;

/** Mends the headers for which sip.js would drop a whole message unseen. */
export const tidyMessage = text => {
  const headEnd = text.indexOf('\r\n\r\n');
  if (headEnd < 0) return text;
  const [startLine, ...lines] = text.slice(0, headEnd).split(/\r\n(?![ \t])/);
  const head = [startLine, ...preferMd5(lines).map(tidyHeader)];
  return tidyFirstVia(head.join('\r\n')) + text.slice(headEnd);
};
