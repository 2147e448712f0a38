import { MESSAGE_EVENTS } from '@jarang/shared/messages.js';

import { sendersCopy } from './store.js';
import { onDatabaseBack } from '../db/recovery.js';
import { socketsOf } from '../realtime/sockets.js';

const STORED = 'messages stored';

/** Gives the function that tells participants' devices of a committed batch. */
export const createDelivery = ({ db, io, peers }) => {
  const deliverHere = outcomes => {
    for (const { message, steps, socketId } of outcomes) {
      for (const [userId, step] of steps) {
        for (const socket of socketsOf(io, userId)) {
          // The socket that sent it has the acknowledgement instead.
          if (socket.id === socketId) continue;
          const isOwn = userId === message.senderId;
          const copy = isOwn ? sendersCopy(message) : message;
          socket.emit(MESSAGE_EVENTS.new, copy, step);
        }
      }
    }
  };

  // After any of these, something may be committed that nobody here was told of.
  const askToCatchUp = () => io.local.emit(MESSAGE_EVENTS.stale);
  onDatabaseBack(db, askToCatchUp);
  peers.on('missed', askToCatchUp);
  peers.on('gone', askToCatchUp);
  peers.on(STORED, deliverHere);

  return outcomes => {
    peers.tell(STORED, outcomes);
    deliverHere(outcomes);
  };
};
