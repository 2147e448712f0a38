import { URI } from 'sip.js/lib/grammar/uri.js';

const ANONYMOUS = /^(anonymous|unknown|unavailable|restricted|private)$/i;

/** URI escapes the `#` of service codes by itself. */
export const addressOf = (number, domain) => new URI('sip', number, domain);

/** Reads a From, To or P-Asserted-Identity header. */
export const describeParty = ({ uri, displayName }) => {
  const known = text => (text && !ANONYMOUS.test(text) ? text : null);
  const remoteNumber = known(uri.user) ?? '';
  const name = known(displayName?.trim());
  return { remoteNumber, remoteName: name === remoteNumber ? null : name };
};

/** sip.js puts a display name between quotes as it stands. */
export const quotableName = name =>
  name.replace(/\p{Cc}+/gu, ' ').replace(/["\\]/g, '\\$&');
