import { describeCallerId } from '@jarang/shared/callers.js';
import { URI } from 'sip.js/lib/grammar/uri.js';

const CONTROLS = /\p{Cc}+/gu;

/** URI escapes the `#` of service codes by itself. */
export const addressOf = (number, domain) => new URI('sip', number, domain);

export const unescaped = text => {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
};

const splitAddress = header => {
  const [, name = '', uri, parameters] =
    /^\s*"((?:[^"\\]|\\[^])*)"\s*<([^<>]*)>([^]*)$/.exec(header) ??
    /^([^]*?)<(\s*(?:sips?|tel):[^<>]*)>([^]*)$/i.exec(header) ??
    /^(?:([^<]*)<)?([^;>]*)([^]*)$/.exec(header);
  return { name, uri: uri.trim(), parameters };
};

/** Reads an address header as PBXs and trunks write it, grammatical or not. */
export const readAddress = header => {
  const { name, uri, parameters } = splitAddress(header);
  const [, user = '', place = ''] =
    /^tel:([^]*)$/i.exec(uri) ?? /^(?:sips?:)?(?:([^]*)@)?([^]*)$/i.exec(uri);
  return {
    name: name
      .trim()
      .replace(/^"([^]*)"$/, '$1')
      .replace(/\\(["\\])/g, '$1')
      .replace(CONTROLS, ' ')
      .trim(),
    user: unescaped(user.split(';')[0]),
    // The host, with its port and the URI's parameters.
    place,
    tag: /;\s*tag\s*=\s*([^;\s]+)/i.exec(parameters)?.[1]
  };
};

export const describeAddress = header => describeCallerId(readAddress(header));

/** Who the PBX says the other party is, unless that party withholds it. */
export const assertedParty = message => {
  const header =
    message.getHeader('p-asserted-identity') ??
    message.getHeader('remote-party-id');
  const isWithheld =
    /\b(id|user)\b/i.test(message.getHeader('privacy')) ||
    /;\s*privacy=(full|name|uri)/i.test(header);
  return header && !isWithheld ? describeAddress(header) : null;
};

export const describeCaller = invite => {
  const from = describeAddress(invite.getHeader('from'));
  const asserted = assertedParty(invite);
  if (!asserted?.remoteNumber) return from;
  const isSame = asserted.remoteNumber === from.remoteNumber;
  return isSame && !asserted.remoteName ? from : asserted;
};

/** sip.js puts a display name between quotes as it stands. */
export const quotableName = name =>
  name.replace(CONTROLS, ' ').replace(/["\\]/g, '\\$&');
