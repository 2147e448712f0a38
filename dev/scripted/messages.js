import {
  INBOX_ID,
  MESSAGE_EVENTS,
  SENT_ID,
  SYSTEM_CATEGORIES,
  threadIdOf
} from '@jarang/shared/messages.js';

import { people } from './people.js';

const OWN_ID = people.aziz.id;

const threadsOf = messages => {
  const threads = new Map();
  for (const message of messages) {
    const { threadId: id, senderId, recipientIds, categoryId, read } = message;
    const earlier = threads.get(id);
    threads.set(id, {
      id,
      participantIds: [senderId, ...recipientIds].sort(),
      unreadCount: (earlier?.unreadCount ?? 0) + Number(!read),
      latest: { ...earlier?.latest, [categoryId]: message }
    });
  }
  return [...threads.values()];
};

const unreadCountsOf = messages => {
  const counts = {};
  for (const { read, categoryId } of messages) {
    if (!read) counts[categoryId] = (counts[categoryId] ?? 0) + 1;
  }
  return counts;
};

const scriptList = ({ answers }, name, { items = [], onRemoved } = {}) => {
  answers[`GET /${name}`] = () => ({ [name]: items });
  answers[`POST /${name}`] = item => {
    items = [...items, item];
    return item;
  };
  answers[`PUT /${name}/:id`] = (values, id) => {
    items = items.map(item => (item.id === id ? { id, ...values } : item));
    return { id, ...values };
  };
  answers[`DELETE /${name}/:id`] = (_, id) => {
    items = items.filter(item => item.id !== id);
    onRemoved?.(id);
  };
};

/**
 * Aziz's mailbox, empty at first and never paged. `world.writeToAziz(person,
 * body, fields)` delivers a message, and `world.clipboard` holds copied texts.
 */
export const scriptMessages = world => {
  const { server, adapters } = world;
  let messages = [];
  let version = 0;

  const change = (isChanged, fields) => {
    messages = messages.map(old =>
      isChanged(old) ? { ...old, ...fields, version: ++version } : old
    );
    server.emit(MESSAGE_EVENTS.stale);
  };

  const store = ({ senderId = OWN_ID, ...fields }) => {
    const find = id => messages.find(message => message.id === id);
    const isOwn = senderId === OWN_ID;
    if (!find(fields.id)) {
      messages.push({
        senderId,
        threadId: threadIdOf([senderId, ...fields.recipientIds]),
        order: messages.length + 1,
        version: ++version,
        sentAt: new Date().toISOString(),
        read: isOwn,
        readByOthers: false,
        categoryId: isOwn ? SENT_ID : INBOX_ID,
        forwardedFromId: null,
        originalSenderId: find(fields.forwardedFromId)?.senderId ?? null,
        state: 'sent',
        ...fields
      });
    }
    return find(fields.id);
  };

  const changesSince = ({ since = 0 } = {}) => ({
    messages: messages.filter(message => message.version > Number(since)),
    threads: threadsOf(messages),
    more: false,
    cursor: String(version),
    unreadCounts: unreadCountsOf(messages),
    listsTag: 'scripted'
  });

  Object.assign(server.answers, {
    [MESSAGE_EVENTS.send]: store,
    [MESSAGE_EVENTS.catchUp]: changesSince,
    [MESSAGE_EVENTS.read]: ({ threadId, upTo }) =>
      change(old => old.threadId === threadId && old.order <= upTo, {
        read: true
      }),
    'POST /messages': store,
    'PUT /messages/:id': (fields, id) => change(old => old.id === id, fields),
    'GET /messages/threads': changesSince,
    'GET /messages/threads/:id': (_, id) => ({
      messages: messages.filter(message => message.threadId === id),
      more: false
    })
  });
  scriptList(server, 'templates');
  scriptList(server, 'categories', {
    items: SYSTEM_CATEGORIES,
    onRemoved: id =>
      change(old => old.categoryId === id, { categoryId: INBOX_ID })
  });

  world.clipboard = [];
  adapters.copyText = async text => world.clipboard.push(text) > 0;

  world.writeToAziz = (sender, body, fields) => {
    const message = store({
      id: adapters.newId(),
      senderId: sender.id,
      recipientIds: [OWN_ID],
      body,
      ...fields
    });
    server.emit(MESSAGE_EVENTS.new, message);
    return message;
  };
};
