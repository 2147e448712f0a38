import { createHash, randomUUID } from 'node:crypto';

import { headerOf, responseTo, userOf } from './sipText.js';

const REALM = 'jarang';
const md5 = (...parts) =>
  createHash('md5').update(parts.join(':')).digest('hex');

/** Makes a check that gives a request's challenge, or null if it may pass. */
export const createDigestCheck = secretOf => {
  const nonce = randomUUID();
  return request => {
    const pairs = (headerOf(request, 'Authorization') ?? '').matchAll(
      /(\w+)="?([^",]*)/g
    );
    const { uri, nc, cnonce, response } = Object.fromEntries(
      [...pairs].map(pair => pair.slice(1))
    );
    const extension = userOf(headerOf(request, 'From'));
    const secret = secretOf(extension);
    const login = md5(extension, REALM, secret);
    const action = md5(request.method, uri);
    if (secret && response === md5(login, nonce, nc, cnonce, 'auth', action)) {
      return null;
    }
    return responseTo(request, 401, 'Unauthorized', [
      [
        'WWW-Authenticate',
        `Digest realm="${REALM}", nonce="${nonce}", qop="auth", algorithm=MD5`
      ]
    ]);
  };
};
