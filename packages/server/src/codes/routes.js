import {
  codeRequestSchema,
  newPasswordSchema
} from '@jarang/shared/accounts.js';
import { Refusal } from '@jarang/shared/errors.js';
import { Router } from 'express';
import { randomUUID } from 'node:crypto';

import { CODE_LETTERS } from './letters.js';
import { issueCode, privateAddresses, redeemCode } from './queries.js';
import { identify } from '../accounts/queries.js';
import {
  createCounter,
  createGuessGuard,
  tooManyTries
} from '../auth/throttle.js';
import { validate } from '../http/validate.js';

const MAX_REQUESTS = 5;

const sendCode = async (services, account, language) => {
  const { db, logger, mailer, sms } = services;
  const { email, mobile } = await privateAddresses(db, account);
  const [sender, to] = mailer && email ? [mailer, email] : [sms, mobile];
  if (!sender || !to) {
    return logger.warn({ user: account.username }, 'nowhere to send a code');
  }
  const code = await issueCode(services, account.id, 'sent');
  await sender.send({ to, ...CODE_LETTERS[language](code) });
};

export const codeRoutes = services => {
  const { db, logger, onClose } = services;
  const requests = createCounter(db, 'code-request', {
    points: MAX_REQUESTS,
    minutes: 10
  });
  const guard = createGuessGuard(db, 'code');
  const deliveries = new Set();
  onClose(() => Promise.all(deliveries));
  const routes = Router();

  routes.post('/auth/code', async (request, response) => {
    const { username, language } = validate(codeRequestSchema, request.body);
    const { account, who } = await identify(db, username);
    const used = await requests.penalty(who);
    if (used.consumedPoints > MAX_REQUESTS) throw tooManyTries(used);
    // Answered first, so that not even the timing tells who has an account.
    response.status(202).json({});
    if (!account || account.disabled) return;

    const delivery = sendCode(services, account, language)
      .catch(err => logger.error({ err, user: who }, 'a code was not sent'))
      .finally(() => deliveries.delete(delivery));
    deliveries.add(delivery);
  });

  routes.post('/auth/password', async (request, response) => {
    const { username, ...change } = validate(newPasswordSchema, request.body);
    const { account, who } = await identify(db, username);
    const accountId = account?.id ?? randomUUID();
    const isRight = () => redeemCode(services, accountId, change);
    if (!(await guard({ who, ip: request.ip }, isRight))) {
      throw new Refusal('wrong_code', 'The code is wrong or has expired.', {
        status: 401
      });
    }
    logger.info({ user: who, ip: request.ip }, 'password changed');
    response.status(204).end();
  });

  return routes;
};
