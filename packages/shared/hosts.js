const LABEL = /^[a-z\d]([a-z\d-]{0,61}[a-z\d])?$/;
const OCTET = /^(0|[1-9]\d{0,2})$/;

const isIPv4 = host => {
  const parts = host.split('.');
  return (
    parts.length === 4 && parts.every(part => OCTET.test(part) && part <= 255)
  );
};

const isBracketedIPv6 = host => {
  const halves = /^\[(.+)\]$/.exec(host)?.[1].split('::');
  if (!halves || halves.length > 2) return false;
  const groups = halves.flatMap(half => (half ? half.split(':') : []));
  return (
    groups.every(group => /^[\da-f]{1,4}$/.test(group)) &&
    (halves.length === 2 ? groups.length < 8 : groups.length === 8)
  );
};

export const isHost = host => {
  if (/^[\d.]+$/.test(host)) return isIPv4(host);
  if (host.startsWith('[')) return isBracketedIPv6(host);
  return host.length <= 253 && host.split('.').every(part => LABEL.test(part));
};

export const isLoopback = host =>
  ['localhost', '[::1]', '::1'].includes(host) ||
  (isIPv4(host) && host.startsWith('127.'));
