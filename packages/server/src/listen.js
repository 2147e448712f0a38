import { Refusal } from '@jarang/shared/errors.js';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';

// Every phone reconnects at once after a restart.
const BACKLOG = 8192;
// Spares phones a TLS handshake, and outlasts a proxy's usual 60 seconds.
const OPTIONS = { keepAliveTimeout: 65_000 };

export const createListener = ({ tls }) => {
  if (!tls) return http.createServer(OPTIONS);
  try {
    return https.createServer({
      ...OPTIONS,
      cert: readFileSync(tls.certFile),
      key: readFileSync(tls.keyFile)
    });
  } catch (error) {
    throw new Refusal(
      'invalid_settings',
      `Check TLS_CERT_FILE and TLS_KEY_FILE: ${error.message}`
    );
  }
};

export const listen = async (listener, { host, port }) => {
  try {
    await once(listener.listen({ host, port, backlog: BACKLOG }), 'listening');
  } catch (error) {
    throw new Refusal(
      'cannot_listen',
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop the program that uses it, or set PORT.`
        : `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`
    );
  }
  return listener.address().port;
};
