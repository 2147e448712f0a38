import { uuid } from '@jarang/shared/messages.js';
import {
  MAX_FOLLOWED,
  PRESENCE_EVENTS,
  PRESENCE_STATES
} from '@jarang/shared/presence.js';
import { Router } from 'express';
import throttle from 'lodash/throttle.js';
import { array, object, string } from 'yup';

import { createBoard, strongestOf } from './board.js';
import { createFollowers } from './followers.js';
import { validate } from '../http/validate.js';
import { answerEvent } from '../realtime/answerEvent.js';
import { peersOf } from '../realtime/peers.js';
import { socketsOf } from '../realtime/sockets.js';

const THIS_PROCESS = 'this';
const REPORT_EVERY_MS = 20;

const stateSchema = object({
  state: string().required().oneOf(PRESENCE_STATES)
});
const followSchema = object({
  ids: array(uuid().required()).required().max(MAX_FOLLOWED)
});

/** Keeps the board in step with the other processes, and gives `report(userId)`. */
const shareBoard = (services, board) => {
  const peers = peersOf(services);
  const unreported = new Set();

  peers.on('presence changes', (entries, peerId) =>
    board.update(peerId, entries)
  );
  peers.on('presence of all', (entries, peerId) =>
    board.replace(peerId, entries)
  );
  peers.on('gone', (_, peerId) => board.replace(peerId, []));
  peers.on('missed', () => peers.tell('presence wanted'));
  peers.on('presence wanted', () =>
    peers.tell('presence of all', board.entriesOf(THIS_PROCESS))
  );

  const reportSoon = throttle(() => {
    const entries = [...unreported].map(userId => [
      userId,
      strongestOf(socketsOf(services.io, userId).map(it => it.data.presence))
    ]);
    unreported.clear();
    peers.tell('presence changes', entries);
    board.update(THIS_PROCESS, entries);
  }, REPORT_EVERY_MS);

  return userId => {
    unreported.add(userId);
    reportSoon();
  };
};

/** Presence lives in memory and on the socket, so it has no routes of its own. */
export const presenceRoutes = services => {
  const followers = createFollowers();
  const board = createBoard(followers.tell);
  const report = shareBoard(services, board);

  services.io.on('connection', socket => {
    const setState = state => {
      socket.data.presence = state;
      report(socket.data.user.id);
    };
    setState('available');

    answerEvent(services, socket, PRESENCE_EVENTS.set, input =>
      setState(validate(stateSchema, input).state)
    );
    answerEvent(services, socket, PRESENCE_EVENTS.follow, input => {
      const { ids } = validate(followSchema, input);
      followers.follow(socket, ids);
      return {
        states: Object.fromEntries(ids.map(id => [id, board.stateOf(id)]))
      };
    });
    socket.on('disconnect', () => {
      followers.follow(socket, []);
      report(socket.data.user.id);
    });
  });

  return Router();
};
