import { numberFault, stripNumber } from './numbers.js';

const ANONYMOUS = /^(anonymous|unknown|unavailable|restricted|private)$/i;

const known = text => (ANONYMOUS.test(text) ? '' : text);

/** A caller, from the user part and the name that a PBX gives for them. */
export const describeCallerId = ({ user, name }) => {
  const number = stripNumber(user);
  const remoteNumber = numberFault(number) ? known(user) : number;
  // U+FFFD stands for the bytes of a name that was not sent as UTF-8.
  const isName = name !== remoteNumber && !name.includes('\ufffd');
  return { remoteNumber, remoteName: (isName && known(name)) || null };
};
