import { once } from 'node:events';
import { WebSocketServer } from 'ws';

import { formatSip, headerOf, parseSip, senderOf, userOf } from './sipText.js';

/** The phones' sockets, and the ways in which a test can meddle with them. */
export const openWires = async ({ port, onMessage, onGone }) => {
  const server = new WebSocketServer({ host: '127.0.0.1', port });
  const wires = new Map();
  const cutOffExtensions = new Set();
  const rules = { arriving: new Set(), leaving: new Set() };

  const meddle = (way, original, { extension }) =>
    [...rules[way]].reduce((message, rule) => {
      const changed = message && rule(message, extension);
      return changed === undefined ? message : changed;
    }, original);

  const addRule = way => rule => {
    rules[way].add(rule);
    return () => rules[way].delete(rule);
  };

  const unplug = wire => {
    if (wire && wires.get(wire.phone) === wire) {
      wires.delete(wire.phone);
      onGone(wire.phone);
    }
  };

  const plugIn = (wire, request) => {
    wire.phone = senderOf(request);
    wire.extension = userOf(headerOf(request, 'From'));
    if (cutOffExtensions.has(wire.extension)) return cut(wire);
    unplug(wires.get(wire.phone));
    wires.set(wire.phone, wire);
  };

  const cut = (wire, silently) => {
    wire.isDead = true;
    if (silently) return;
    wire.socket.terminate();
    unplug(wire);
  };

  server.on('connection', socket => {
    const wire = { socket, phone: null, extension: null, isDead: false };
    socket.on('close', () => unplug(wire));
    socket.on('message', data => {
      const arrived = parseSip(String(data));
      if (!headerOf(arrived, 'Via')) return;
      if (!wire.phone && arrived.method) plugIn(wire, arrived);
      const message = !wire.isDead && meddle('arriving', arrived, wire);
      if (message) onMessage(wire.phone, message);
    });
  });

  await once(server, 'listening');
  return {
    has: phone => wires.has(phone),

    send: (phone, leaving) => {
      const wire = wires.get(phone);
      const message = wire && !wire.isDead && meddle('leaving', leaving, wire);
      if (!message) return;
      wire.socket.send(formatSip(message), {
        binary: Boolean(message.isBinary)
      });
    },

    controls: {
      port: server.address().port,

      // `rule(message, extension)` gives another message, null to drop it, or
      // nothing to let it pass. Each gives the function that removes the rule.
      onArriving: addRule('arriving'),
      onLeaving: addRule('leaving'),

      /**
       * Takes an extension's network away until the given function is called.
       * `silently` leaves its sockets open, but never passing data again.
       */
      cutOff: (extension, { silently = false } = {}) => {
        cutOffExtensions.add(extension);
        wires.forEach(it => it.extension === extension && cut(it, silently));
        return () => cutOffExtensions.delete(extension);
      },

      close: async () => {
        server.clients.forEach(socket => socket.terminate());
        await new Promise(resolve => server.close(resolve));
      }
    }
  };
};
