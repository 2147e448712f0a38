import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { openSocket } from './socket.js';

export const draftTo = (recipients, body, details) => ({
  id: randomUUID(),
  recipientIds: [recipients].flat().map(recipient => recipient.id),
  body,
  ...details
});

/** A user's socket, which keeps what it hears and reconnects by itself. */
export const connectDevice = async (url, { token }) => {
  const socket = openSocket(url, token, {
    reconnectionDelay: 50,
    reconnectionDelayMax: 200
  });
  const changes = new EventEmitter();
  const events = [];
  socket.onAny((name, payload, step) => {
    events.push({ name, payload, step });
    changes.emit('change');
  });
  socket.on('connect', () => changes.emit('change'));

  const until = async isDone => {
    while (!isDone()) await once(changes, 'change');
  };
  const heard = name => events.filter(event => event.name === name);
  await until(() => socket.connected);

  return {
    socket,
    until,
    heard,
    ask: (event, payload) => socket.emitWithAck(event, payload),
    /** Gives the payloads of the first `count` events of this name. */
    hear: async (name, count = 1) => {
      await until(() => heard(name).length >= count);
      return heard(name)
        .slice(0, count)
        .map(event => event.payload);
    },
    close: () => socket.disconnect()
  };
};

/** Pages through GET /messages, and gives the last reply with every message. */
export const catchUp = async (request, { token }, since = '') => {
  const messages = [];
  let page = { cursor: since, more: true };
  while (page.more) {
    const reply = await request(`GET /messages?since=${page.cursor}`, {
      token
    });
    if (reply.status !== 200) throw new Error(JSON.stringify(reply.body));
    page = reply.body;
    messages.push(...page.messages);
  }
  return { ...page, messages };
};
