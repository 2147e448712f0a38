import { INBOX_ID } from '@jarang/shared/messages.js';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import truncate from 'lodash/truncate';

const THREADS_KEPT = 100;
const PREVIEW_LENGTH = 120;

/** What a device knows of its user's threads. */
export const EMPTY_MAILBOX = {
  cursor: null,
  // A message above this order is new; any other has only changed.
  newestOrder: 0,
  threads: {},
  // By category, the order down to which no thread is missing.
  floors: { all: 0 },
  unreadCounts: {},
  // By thread, the order up to which it was read here, until the server agrees.
  reads: {}
};

const highestOrder = messages =>
  Math.max(0, ...messages.map(message => message.order));

const orderOf = thread => highestOrder(Object.values(thread.latest));

const previewOf = ({ recipientIds: _, body, ...message }) => ({
  ...message,
  body: truncate(body.trim(), { length: PREVIEW_LENGTH, omission: '…' })
});

const byId = threads =>
  keyBy(
    threads.map(thread => ({
      ...thread,
      latest: mapValues(thread.latest, previewOf)
    })),
    'id'
  );

/** The mailbox of a new device, from the first page of all threads. */
export const freshMailbox = ({ threads, more, cursor, unreadCounts }) => ({
  ...EMPTY_MAILBOX,
  cursor,
  unreadCounts,
  newestOrder: Math.max(0, ...threads.map(orderOf)),
  threads: byId(threads),
  floors: { all: more ? orderOf(threads.at(-1)) : 0 }
});

export const floorOf = ({ floors }, categoryId) =>
  floors[categoryId] ?? floors.all;

/** True when the device knows every thread, and this is none of them. */
export const isNewThread = ({ cursor, floors, threads }, id) =>
  cursor !== null && floors.all === 0 && !(id in threads);

export const afterThreadPage = (mailbox, categoryId, { threads, more }) => ({
  threads: { ...mailbox.threads, ...byId(threads) },
  floors: {
    ...mailbox.floors,
    [categoryId]: more ? threads.at(-1).latest[categoryId].order : 0
  }
});

export const afterChanges = (mailbox, changes) => ({
  cursor: changes.cursor,
  unreadCounts: changes.unreadCounts,
  newestOrder: Math.max(mailbox.newestOrder, highestOrder(changes.messages)),
  threads: { ...mailbox.threads, ...byId(changes.threads) }
});

const withNewMessage = (thread, message) =>
  // A page that was fetched since the message was sent has counted it.
  message.order <= orderOf(thread)
    ? thread
    : {
        ...thread,
        unreadCount: thread.unreadCount + Number(!message.read),
        latest: { ...thread.latest, [message.categoryId]: message }
      };

/**
 * What catching up would answer, worked out from live `{ message, step }`s.
 * Null when only the server can say: after a gap, or in an unknown thread.
 */
export const changesFromLive = (mailbox, arrivals) => {
  const threads = {};
  const unreadCounts = { ...mailbox.unreadCounts };
  let { cursor } = mailbox;
  for (const { message, step } of arrivals) {
    const { threadId, categoryId, read } = message;
    const thread = threads[threadId] ?? mailbox.threads[threadId];
    if (!thread || step?.after !== cursor) return null;
    cursor = step.cursor;
    threads[threadId] = withNewMessage(thread, message);
    if (!read) unreadCounts[categoryId] = (unreadCounts[categoryId] ?? 0) + 1;
  }
  return {
    cursor,
    unreadCounts,
    threads: Object.values(threads),
    messages: arrivals.map(arrival => arrival.message)
  };
};

export const unreadCountOf = (thread, reads) => {
  const isReadHere =
    thread.id in reads &&
    Object.values(thread.latest).every(
      ({ read, order }) => read || order <= reads[thread.id]
    );
  return isReadHere ? 0 : thread.unreadCount;
};

/** Unread messages by category, less those that were just read here. */
export const unreadCountsOf = ({ unreadCounts, threads, reads }) => {
  const readHere = sumBy(
    Object.values(pick(threads, Object.keys(reads))),
    thread => thread.unreadCount - unreadCountOf(thread, reads)
  );
  const inInbox = (unreadCounts[INBOX_ID] ?? 0) - readHere;
  return { ...unreadCounts, [INBOX_ID]: Math.max(0, inInbox) };
};

export const newestThreads = ({ threads }) => orderBy(threads, orderOf, 'desc');

/** The part of a mailbox that the device keeps. */
export const keptMailbox = state => {
  const mailbox = pick(state, Object.keys(EMPTY_MAILBOX));
  if (Object.keys(mailbox.threads).length <= THREADS_KEPT) return mailbox;
  const kept = newestThreads(mailbox).slice(0, THREADS_KEPT);
  const cut = orderOf(kept.at(-1));
  return {
    ...mailbox,
    threads: keyBy(kept, 'id'),
    floors: mapValues(mailbox.floors, floor => Math.max(floor, cut))
  };
};
