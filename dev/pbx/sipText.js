import { randomUUID } from 'node:crypto';

/** Reads a SIP message into `{ method, uri }` or `{ status }`, headers and body. */
export const parseSip = text => {
  const headEnd = text.indexOf('\r\n\r\n');
  const [startLine, ...lines] = text.slice(0, headEnd).split('\r\n');
  const [first, second, ...rest] = startLine.split(' ');
  return {
    ...(first === 'SIP/2.0'
      ? { status: Number(second), phrase: rest.join(' ') }
      : { method: first, uri: second }),
    headers: lines.map(line => line.split(/:\s*(.*)/, 2)),
    body: text.slice(headEnd + 4)
  };
};

const isNamed =
  (...names) =>
  ([name]) =>
    names.includes(name.toLowerCase());

export const formatSip = ({
  method,
  uri,
  status,
  phrase,
  headers,
  body = ''
}) =>
  [
    method ? `${method} ${uri} SIP/2.0` : `SIP/2.0 ${status} ${phrase}`,
    ...headers
      .filter(header => !isNamed('content-length')(header))
      .map(header => header.join(': ')),
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body
  ].join('\r\n');

export const headerOf = (message, name) =>
  message.headers.find(isNamed(name.toLowerCase()))?.[1];

export const userOf = address =>
  decodeURIComponent(/sip:([^@>]*)@/.exec(address)?.[1] ?? '');

export const hostOf = address => /sip:(?:[^@>]*@)?([^;>:]+)/.exec(address)?.[1];

export const isInDialog = request => headerOf(request, 'To').includes(';tag=');

export const responseTo = (request, status, phrase, extraHeaders = []) => ({
  status,
  phrase,
  headers: [
    ...request.headers.filter(isNamed('via', 'from', 'call-id', 'cseq')),
    [
      'To',
      headerOf(request, 'To') +
        (status === 100 || isInDialog(request) ? '' : ';tag=pbx')
    ],
    ...extraHeaders
  ]
});

/** The CANCEL or ACK that belongs to an INVITE's transaction. */
export const followUp = (invite, method, { to, extraHeaders = [] } = {}) => ({
  method,
  uri: invite.uri,
  headers: [
    ...invite.headers.filter(isNamed('via', 'from', 'call-id', 'max-forwards')),
    ['To', to ?? headerOf(invite, 'To')],
    ['CSeq', headerOf(invite, 'CSeq').replace('INVITE', method)],
    ...extraHeaders
  ]
});

// A WebSocket phone makes up one host name for its Via and its Contact.
export const senderOf = message =>
  /\s([^;:]+)/.exec(headerOf(message, 'Via'))[1];

/** A copy of the message, with these headers in place of its own. */
export const withHeaders = (message, headers) => {
  const isReplaced = isNamed(
    ...Object.keys(headers).map(it => it.toLowerCase())
  );
  return {
    ...message,
    headers: [
      ...message.headers.filter(header => !isReplaced(header)),
      ...Object.entries(headers)
    ]
  };
};

/** A request that the PBX makes by itself. */
export const ownRequest = (method, uri, headers, body) => ({
  method,
  uri,
  headers: Object.entries({
    Via: `SIP/2.0/WS pbx.invalid;branch=z9hG4bK${randomUUID()}`,
    Contact: '<sip:pbx@pbx.invalid>',
    ...headers
  }),
  body
});

export const contactOf = message =>
  /<(.+?)>/.exec(headerOf(message, 'Contact'))[1];
