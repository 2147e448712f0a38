import { SENT_ID, threadIdOf } from '@jarang/shared/messages.js';
import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';
import moment from 'moment';

import { unreadCountOf } from './mailbox';
import { formatClock, withDayHeadings } from './times';

/** How the user's own message stands: sending, sent, read or failed. */
export const markOf = message =>
  message.readByOthers ? 'read' : message.state;

/** The time of day, "Yesterday" or a short date. */
export const formatListTime = (time, i18n) => {
  const today = moment().startOf('day');
  const daysAgo = today.diff(moment(time).startOf('day'), 'days');
  if (daysAgo === 0) return formatClock(time);
  if (daysAgo === 1) return i18n.t('common.yesterday');
  return moment(time).format('DD.MM.YY');
};

const unsentRows = ({ unsent, draftRecipients, userId }) => [
  // A message that failed stands for its thread, so that it is not overlooked.
  ...[...unsent, ...unsent.filter(({ state }) => state === 'failed')]
    .reverse()
    .map(message => ({
      id: message.threadId,
      recipientIds: message.recipientIds,
      message
    })),
  ...draftRecipients.map(recipientIds => ({
    id: threadIdOf([userId, ...recipientIds]),
    recipientIds
  }))
];

/**
 * A category's threads as `{ id, recipientIds, message, unreadCount }`, newest
 * first, down to the order `floor`. Sent starts with what is still to be sent.
 */
export const threadRows = ({ categoryId, threads, reads, floor, ...own }) => {
  const rows = Object.values(threads)
    .filter(({ latest }) => latest[categoryId]?.order >= floor)
    .map(({ id, participantIds, latest }) => ({
      id,
      recipientIds: participantIds.filter(other => other !== own.userId),
      message: latest[categoryId]
    }))
    .sort((a, b) => b.message.order - a.message.order);
  const waiting =
    categoryId === SENT_ID
      ? unsentRows(own).filter(({ id, message }) => message || !threads[id])
      : [];
  return uniqBy([...waiting, ...rows], 'id').map(row => ({
    ...row,
    unreadCount: threads[row.id] ? unreadCountOf(threads[row.id], reads) : 0
  }));
};

/**
 * A thread's rows, oldest first: the server's messages in its order, then the
 * unsent ones. `day` is set on each day's first, and `startsRun` where the
 * sender changes.
 */
export const messageRows = (stored, unsent) => {
  const storedById = keyBy(stored, 'id');
  const messages = [...stored, ...unsent.filter(({ id }) => !storedById[id])];
  // An unsent message has the device's time, which may lie in the past.
  const lastTime = stored.at(-1)?.sentAt ?? '';
  const listed = withDayHeadings(messages, ({ id, sentAt }) =>
    storedById[id] || sentAt > lastTime ? sentAt : lastTime
  );
  return listed.flatMap((message, index) => {
    if (message.day) return [];
    const { day, senderId } = listed[index - 1];
    const startsRun = senderId !== message.senderId;
    return { id: message.id, message, day, startsRun };
  });
};
