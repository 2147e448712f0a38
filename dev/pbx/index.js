import { once } from 'node:events';
import { WebSocketServer } from 'ws';

import { createDigestCheck } from './digest.js';
import { createFork } from './fork.js';
import { createRegistrar } from './registrar.js';
import {
  formatSip,
  headerOf,
  hostOf,
  isInDialog,
  parseSip,
  responseTo,
  userOf
} from './sipText.js';

// A WebSocket phone makes up one host name for its Via and its Contact.
const senderOf = message => /\s([^;:]+)/.exec(headerOf(message, 'Via'))[1];

/**
 * A stand-in PBX on loopback: a registrar and forking proxy over WebSocket.
 * Audio goes straight between the phones. `secretOf(extension)` gives a SIP
 * secret, or nothing for an unknown number.
 */
export const startPbx = async ({ port = 0, secretOf }) => {
  const server = new WebSocketServer({ host: '127.0.0.1', port });
  const challengeFor = createDigestCheck(secretOf);
  const registrar = createRegistrar();
  const sockets = new Map();
  const forks = new Map();

  const send = (phone, message) => sockets.get(phone)?.send(formatSip(message));
  const reply = (request, ...answer) =>
    send(senderOf(request), responseTo(request, ...answer));

  const placeCall = invite => {
    const extension = userOf(invite.uri);
    if (!secretOf(extension)) return reply(invite, 404, 'Not Found');
    const contacts = registrar
      .contactsOf(extension)
      .filter(contact => sockets.has(hostOf(contact)));
    if (contacts.length === 0) return reply(invite, 480, 'Unavailable');

    const via = headerOf(invite, 'Via');
    const onDone = () => forks.delete(via);
    const fork = createFork({ invite, caller: senderOf(invite), send, onDone });
    forks.set(via, fork);
    reply(invite, 100, 'Trying');
    contacts.forEach(fork.ring);
  };

  const onRequest = request => {
    const { method, uri } = request;
    if (isInDialog(request)) {
      if (sockets.has(hostOf(uri))) return send(hostOf(uri), request);
      return method === 'ACK' || reply(request, 480, 'Unavailable');
    }
    if (method === 'OPTIONS') return reply(request, 200, 'OK');
    if (method === 'CANCEL') {
      reply(request, 200, 'OK');
      return forks.get(headerOf(request, 'Via'))?.cancel();
    }
    const challenge = challengeFor(request);
    if (challenge) return send(senderOf(request), challenge);
    if (method === 'INVITE') return placeCall(request);
    if (method !== 'REGISTER') return reply(request, 405, 'Not Allowed');
    send(senderOf(request), registrar.register(request));
  };

  const onResponse = (phone, response) => {
    const fork = forks.get(headerOf(response, 'Via'));
    if (headerOf(response, 'CSeq').endsWith('CANCEL')) return;
    if (fork) fork.onResponse(phone, response);
    else send(senderOf(response), response);
  };

  server.on('connection', socket => {
    let phone = null;
    socket.on('message', data => {
      const message = parseSip(String(data));
      if (!headerOf(message, 'Via')) return;
      if (message.status) return onResponse(phone, message);
      phone = senderOf(message);
      sockets.set(phone, socket);
      onRequest(message);
    });
    socket.on('close', () => {
      if (sockets.get(phone) === socket) sockets.delete(phone);
    });
  });

  await once(server, 'listening');
  return {
    port: server.address().port,
    close: async () => {
      server.clients.forEach(socket => socket.terminate());
      await new Promise(resolve => server.close(resolve));
    }
  };
};
