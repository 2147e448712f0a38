import { createEmitter } from '@jarang/shared/emitter.js';
import { MESSAGE_EVENTS, SYSTEM_CATEGORIES } from '@jarang/shared/messages.js';
import debounce from 'lodash/debounce';
import random from 'lodash/random';

import { openKeyedRows } from '../services/keyedRows';
import { openMailboxCache } from '../services/mailboxCache';
import { createMessageServer } from '../services/messageServer';
import { watchOnline } from '../services/online';
import { createDrafts } from '../store/drafts';
import { createMailbox } from '../store/mailbox';
import { createMessageList } from '../store/messageLists';
import { createOutbox } from '../store/outbox';

// Each phone takes its own wait, so that they do not all ask again at once.
const STALLED_RETRY_MS = [3000, 8000];

const REASONS_TO_CATCH_UP = [
  'connect',
  MESSAGE_EVENTS.read,
  MESSAGE_EVENTS.state,
  MESSAGE_EVENTS.stale,
  MESSAGE_EVENTS.templatesChanged,
  MESSAGE_EVENTS.categoriesChanged
];

const wireList = ({ api, storage }, events, options) => {
  const list = createMessageList({ api, storage, ...options });
  const { load, refresh } = list.getState();
  load().catch(console.warn);
  events.on('listsTag', tag =>
    refresh(tag).catch(() => events.emit('stalled'))
  );
  return list;
};

const wireMailbox = (session, server, events) => {
  const { realtime, storage } = session;
  const cache = openMailboxCache(storage);
  const mailbox = createMailbox({ server, cache, events });
  const { catchUp, receive } = mailbox.getState();
  const catchUpLater = debounce(catchUp, random(...STALLED_RETRY_MS));
  session.onClose(
    realtime.on(MESSAGE_EVENTS.new, receive),
    ...REASONS_TO_CATCH_UP.map(event => realtime.on(event, catchUp)),
    events.on('stalled', catchUpLater),
    catchUpLater.cancel
  );
  return mailbox;
};

export const wireMessages = (session, { adapters, notices }) => {
  const { show, showFailure } = notices.getState();
  const events = createEmitter();
  const server = createMessageServer(session);
  const mailbox = wireMailbox(session, server, events);

  const outbox = createOutbox({
    server,
    whenOnline: watchOnline(session, adapters.network),
    rows: openKeyedRows(session.storage, 'messages/outbox'),
    userId: session.account.getState().id,
    newId: adapters.newId,
    onSent: mailbox.getState().receive,
    onFailure: ({ code }) =>
      session.isOpen() &&
      show([`messages.failures.${code}`, 'messages.failures.other'])
  });
  events.on('known', outbox.getState().remove);

  const drafts = createDrafts({
    rows: openKeyedRows(session.storage, 'messages/drafts'),
    onFailure: showFailure
  });
  drafts.getState().load();

  const isInView = ({ threadId }) =>
    adapters.foreground.isActive() && mailbox.getState().viewedId === threadId;

  return {
    mailbox,
    outbox,
    drafts,
    templates: wireList(session, events, { name: 'templates' }),
    categories: wireList(session, events, {
      name: 'categories',
      builtIn: SYSTEM_CATEGORIES
    }),
    onMessageArrived: listener =>
      events.on('arrived', message => isInView(message) || listener(message))
  };
};
