import { isHost, isLoopback } from '@jarang/shared/hosts.js';

const HTTPS_PORT = 443;
const ADDRESS = /^(?:https?:\/\/)?(\[[^\]]*\]|[^:/]+)(?::(\d{1,5}))?\/*$/;

/** Reads an address as people type or paste it. Gives null for a bad one. */
export const parseServerAddress = text => {
  const tidy = text.replace(/[\s\u200b-\u200f\u202a-\u202e]/g, '');
  const [, host, port = HTTPS_PORT] = ADDRESS.exec(tidy.toLowerCase()) ?? [];
  if (!host || !isHost(host) || port < 1 || port > 65535) return null;
  return { serverHost: host, serverPort: Number(port) };
};

export const formatServerAddress = ({ serverHost, serverPort }) =>
  serverPort === HTTPS_PORT ? serverHost : `${serverHost}:${serverPort}`;

/**
 * Always HTTPS, except on loopback. There too it is HTTPS where the address
 * says so, as the page of a server with a certificate does.
 */
export const serverUrlFor = text => {
  const server = parseServerAddress(text);
  const isPlain =
    isLoopback(server.serverHost) &&
    server.serverPort !== HTTPS_PORT &&
    !/https:/i.test(text);
  return `${isPlain ? 'http' : 'https'}://${formatServerAddress(server)}`;
};

/** The shortest address that leads to an account's server again. */
export const addressFor = account => {
  const short = formatServerAddress(account);
  return serverUrlFor(short) === account.serverUrl ? short : account.serverUrl;
};
