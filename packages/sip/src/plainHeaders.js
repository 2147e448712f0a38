// Header values that sip.js is known to read. Asking its parser is slow, because
// that unpacks its whole grammar for each value.

const OCTET = '(25[0-5]|2[0-4][0-9]|1[0-9][0-9]|[1-9]?[0-9])';
const IPV4 = `${OCTET}([.]${OCTET}){3}`;
const LABEL = '[a-z][a-z0-9-]*';
const PORT = '[0-9]{1,5}';
const PLACE = `(${IPV4}|${LABEL}([.]${LABEL})*)(:${PORT})?`;
const TOKEN = '[A-Za-z0-9_.+-]+';
const NAME = String.raw`"[ !#-\[\]-~\u00a0-\ud7ff]*" ?`;
const URI = `sip:(${TOKEN}@)?${PLACE}(;transport=(udp|tcp|tls|wss?))?(;ob)?`;

export const PLAIN_ADDRESS = new RegExp(`^(${NAME})?<${URI}>(;tag=${TOKEN})?$`);

export const PLAIN_VIA = new RegExp(
  `^SIP/2[.]0/WSS? ${PLACE}(;rport(=${PORT})?|;received=${IPV4}|;branch=${TOKEN})*$`
);
