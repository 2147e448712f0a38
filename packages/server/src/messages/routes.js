import { text } from '@jarang/shared/fields.js';
import { MESSAGE_EVENTS, messageOrder, uuid } from '@jarang/shared/messages.js';
import { Router } from 'express';
import pickBy from 'lodash/pickBy.js';
import { object } from 'yup';

import { categoryRoutes, moveMessage } from './categories.js';
import { createReadMarker } from './marks.js';
import { createPages } from './pages.js';
import { createSender } from './sending.js';
import { templateRoutes } from './templates.js';
import { requireToken } from '../auth/requireToken.js';
import { validate } from '../http/validate.js';

/** Gives `(userId, input)`, which checks the input's fields and then acts. */
const taking = (fields, act) => {
  const schema = object(fields);
  return (userId, input) => act(userId, validate(schema, input));
};

const createActions = services => {
  const pages = createPages(services.db);
  const id = uuid().required();
  const before = messageOrder();

  return {
    send: createSender(services, pages),
    catchUp: taking({ since: text().nullable() }, pages.catchUp),
    listThreads: taking({ categoryId: uuid(), before }, pages.listThreads),
    listHistory: taking({ threadId: id, before }, pages.listHistory),
    markRead: taking(
      { threadId: id, upTo: messageOrder().required() },
      createReadMarker(services)
    ),
    move: taking({ id, categoryId: id }, async (userId, move) => {
      await moveMessage(services, userId, move);
      return pages.findMessage(userId, move.id);
    })
  };
};

const answer = action => async (request, response) => {
  const { method, user, query, body, params } = request;
  // `?before=` with nothing after it means the same as leaving it out.
  const fields = method === 'GET' ? pickBy(query) : body;
  response.json(await action(user.id, { ...fields, ...params }));
};

export const messageRoutes = services => {
  const actions = createActions(services);

  const answerEvent = (event, action) =>
    services.events.answer(event, (input, socket) =>
      action(socket.data.user.id, input, socket.id)
    );
  answerEvent(MESSAGE_EVENTS.send, actions.send);
  answerEvent(MESSAGE_EVENTS.catchUp, actions.catchUp);
  answerEvent(MESSAGE_EVENTS.read, actions.markRead);

  return Router()
    .use('/messages', requireToken(services))
    .get('/messages', answer(actions.catchUp))
    .post('/messages', answer(actions.send))
    .get('/messages/threads', answer(actions.listThreads))
    .get('/messages/threads/:threadId', answer(actions.listHistory))
    .post('/messages/read', answer(actions.markRead))
    .put('/messages/:id', answer(actions.move))
    .use(templateRoutes(services), categoryRoutes(services));
};
