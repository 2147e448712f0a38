import { isUuid } from '@jarang/shared/messages.js';
import {
  MAX_FOLLOWED,
  PRESENCE_EVENTS,
  PRESENCE_STATES
} from '@jarang/shared/presence.js';
import { array, object, string } from 'yup';

import { createBoard } from './board.js';
import { createFollowers, describeStates } from './followers.js';
import { createReporter } from './reporter.js';
import { validate } from '../http/validate.js';

const stateSchema = object({
  state: string().required().oneOf(PRESENCE_STATES)
});
// One test for the list: a schema for each id slows every reconnection.
const followSchema = object({
  ids: array()
    .required()
    .max(MAX_FOLLOWED)
    .test('ids', 'ids must be UUIDs', ids => !ids || ids.every(isUuid))
});

/** Presence lives in memory and on the socket, so it has no routes. */
export const servePresence = services => {
  const { io, events } = services;
  const followers = createFollowers();
  const board = createBoard(followers.tell);
  const report = createReporter(services, board);

  io.on('connection', socket => {
    socket.data.presence = 'available';
    report(socket.data.user.id, { isArrival: true });
    socket.on('disconnect', () => {
      followers.follow(socket, []);
      report(socket.data.user.id);
    });
  });

  events.answer(PRESENCE_EVENTS.set, (input, { data }) => {
    data.presence = validate(stateSchema, input).state;
    report(data.user.id);
  });
  events.answer(PRESENCE_EVENTS.follow, (input, socket) => {
    const { ids } = validate(followSchema, input);
    const userIds = ids.map(id => id.toLowerCase());
    followers.follow(socket, userIds);
    return describeStates(userIds.map(id => [id, board.stateOf(id)]));
  });
};
