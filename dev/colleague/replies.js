import { MESSAGE_EVENTS } from '@jarang/shared/messages.js';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { io } from 'socket.io-client';

const READS_AFTER_MS = 700;
const TYPES_FOR_MS = 1200;

const REPLIES = [
  'Rahmat, xabaringizni oldim.',
  'Xoʻp, koʻrib chiqib, bugun javob beraman.',
  'Tushunarli. Kerak boʻlsa, 2045 ga qoʻngʻiroq qiling.'
];

/** Reads each message that she gets, and answers in the same thread. */
export const startReplying = (serverUrl, { id, token }) => {
  const socket = io(serverUrl, { auth: { token }, transports: ['websocket'] });
  let replied = 0;

  socket.on(MESSAGE_EVENTS.new, async message => {
    const { senderId, recipientIds, threadId, order } = message;
    if (senderId === id) return;
    await pause(READS_AFTER_MS);
    socket.emit(MESSAGE_EVENTS.read, { threadId, upTo: order });
    await pause(TYPES_FOR_MS);
    socket.emit(MESSAGE_EVENTS.send, {
      id: randomUUID(),
      recipientIds: [senderId, ...recipientIds.filter(each => each !== id)],
      body: REPLIES[replied++ % REPLIES.length]
    });
  });
  return socket;
};
