import { Refusal } from '@jarang/shared/errors.js';
import { text } from '@jarang/shared/fields.js';
import { PUSH_EVENTS, PUSHED_CALL_STATES } from '@jarang/shared/push.js';
import { Router } from 'express';
import { createHash, timingSafeEqual } from 'node:crypto';
import { object } from 'yup';

import {
  forgetCall,
  keepCall,
  savePushToken,
  preparePushState
} from './queries.js';
import { requireToken } from '../auth/requireToken.js';
import { validate } from '../http/validate.js';

const registrationSchema = object({ token: text().required().max(200) });
const settledSchema = object({ id: text().required().uuid() });
const reportSchema = object({
  event: text().required().oneOf(PUSHED_CALL_STATES),
  callId: text().required().max(500),
  extension: text().required().max(20),
  device: text().max(64),
  from: text().max(200).default(''),
  fromName: text().max(500).nullable()
});

const deviceRoom = (userId, deviceId) => `push:${userId}:${deviceId}`;

// Its age goes with it, because the phone's clock may be wrong.
const describeCall = ({ userId: _, deviceId: __, ...call }) => ({
  ...call,
  ageMs: Date.now() - call.startedAt
});

const requireGateway = secret => {
  const digest = (header = '') => createHash('sha256').update(header).digest();
  const expected = digest(`Bearer ${secret}`);
  return (request, response, next) => {
    if (!timingSafeEqual(digest(request.get('authorization')), expected)) {
      throw new Refusal('invalid_token', 'This needs the GATEWAY_SECRET.', {
        status: 401
      });
    }
    next();
  };
};

export const pushRoutes = services => {
  const { config, db, io, events } = services;
  const pushStateOf = preparePushState(db);
  const routes = Router();

  events.answer(PUSH_EVENTS.listen, async (_, socket) => {
    const { user } = socket.data;
    socket.join(deviceRoom(user.id, user.deviceId));
    const { isRegistered, calls } = await pushStateOf(user);
    return { isRegistered, calls: calls.map(describeCall) };
  });
  events.answer(PUSH_EVENTS.settle, async (input, { data }) => {
    await forgetCall(db, data.user, validate(settledSchema, input).id);
  });

  routes.post(
    '/push/register',
    requireToken(services),
    async (request, response) => {
      const { token } = validate(registrationSchema, request.body);
      await savePushToken(db, request.user, token);
      response.status(204).end();
    }
  );

  if (!config.gatewaySecret) return routes;
  return routes.post(
    '/push/calls',
    requireGateway(config.gatewaySecret),
    async (request, response) => {
      const report = validate(reportSchema, request.body);
      for (const call of await keepCall(db, report)) {
        const room = deviceRoom(call.userId, call.deviceId);
        io.to(room).emit(PUSH_EVENTS.call, describeCall(call));
      }
      response.status(204).end();
    }
  );
};
