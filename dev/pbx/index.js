import { createDigestCheck } from './digest.js';
import { createFork } from './fork.js';
import { createRegistrar } from './registrar.js';
import {
  contactOf,
  headerOf,
  hostOf,
  isInDialog,
  responseTo,
  senderOf,
  userOf
} from './sipText.js';
import { createVoicemail } from './voicemail.js';
import { openWires } from './wires.js';

/**
 * A stand-in PBX on loopback: a registrar and forking proxy over WebSocket.
 * Audio goes straight between the phones. `secretOf(extension)` gives a SIP
 * secret, or nothing for an unknown number. With `reportCall`, a call waits for
 * a registered phone whose socket is gone, as it does at the gateway.
 */
export const startPbx = async ({
  port = 0,
  secretOf,
  reportCall,
  waitMs = 30_000
}) => {
  const send = (phone, message) => wires.send(phone, message);
  const reply = (request, ...answer) =>
    send(senderOf(request), responseTo(request, ...answer));

  const challengeFor = createDigestCheck(secretOf);
  const registrar = createRegistrar();
  const voicemail = createVoicemail(send);
  // Both by their Via, until the final response.
  const forks = new Map();
  const relayed = new Map();

  const placeCall = invite => {
    const extension = userOf(invite.uri);
    if (!secretOf(extension)) return reply(invite, 404, 'Not Found');
    const isAwake = contact => wires.has(hostOf(contact));
    const contacts = registrar
      .contactsOf(extension)
      .filter(contact => reportCall || isAwake(contact));
    if (contacts.length === 0) return reply(invite, 480, 'Unavailable');

    const via = headerOf(invite, 'Via');
    const onDone = () => forks.delete(via);
    const fork = createFork({ invite, send, reportCall, waitMs, onDone });
    forks.set(via, fork);
    reply(invite, 100, 'Trying');
    contacts.forEach(it => (isAwake(it) ? fork.ring(it) : fork.waitFor(it)));
  };

  const register = request => {
    send(senderOf(request), registrar.register(request));
    if (headerOf(request, 'Expires') === '0') return;
    forks.forEach(fork => fork.onRegistered(contactOf(request)));
  };

  const relay = request => {
    const phone = hostOf(request.uri);
    if (request.method === 'ACK') return send(phone, request);
    if (!wires.has(phone)) return reply(request, 480, 'Unavailable');
    relayed.set(headerOf(request, 'Via'), request);
    send(phone, request);
  };

  const onGone = phone => {
    forks.forEach(fork => fork.onGone(phone));
    relayed.forEach((request, via) => {
      if (hostOf(request.uri) !== phone) return;
      relayed.delete(via);
      reply(request, 480, 'Unavailable');
    });
  };

  const onRequest = request => {
    const { method } = request;
    if (isInDialog(request)) {
      return method === 'SUBSCRIBE'
        ? voicemail.subscribe(request)
        : relay(request);
    }
    if (method === 'ACK') return;
    if (method === 'OPTIONS') return reply(request, 200, 'OK');
    if (method === 'CANCEL') {
      reply(request, 200, 'OK');
      return forks.get(headerOf(request, 'Via'))?.cancel();
    }
    const challenge = challengeFor(request);
    if (challenge) return send(senderOf(request), challenge);
    if (method === 'INVITE') return placeCall(request);
    if (method === 'REGISTER') return register(request);
    if (method === 'SUBSCRIBE') return voicemail.subscribe(request);
    reply(request, 405, 'Not Allowed');
  };

  const onResponse = (phone, response) => {
    const via = headerOf(response, 'Via');
    if (headerOf(response, 'CSeq').endsWith('CANCEL')) return;
    if (forks.has(via)) return forks.get(via).onResponse(phone, response);
    if (response.status >= 200) relayed.delete(via);
    send(senderOf(response), response);
  };

  const wires = await openWires({
    port,
    onGone,
    onMessage: (phone, message) =>
      message.status ? onResponse(phone, message) : onRequest(message)
  });

  return {
    ...wires.controls,
    reply,
    /** Sends a request of the test's own making to the phone that it names. */
    deliver: request => send(hostOf(request.uri), request),
    setVoicemail: voicemail.set
  };
};
