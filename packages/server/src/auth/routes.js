import { loginSchema } from '@jarang/shared/accounts.js';
import { Refusal } from '@jarang/shared/errors.js';
import { Router } from 'express';

import { requireToken } from './requireToken.js';
import { createGuessGuard } from './throttle.js';
import {
  endTokens,
  issueTokenIfUnchanged,
  refuseRevokedDevice
} from './tokens.js';
import { checkPassword } from '../accounts/passwords.js';
import { findAccountById, identify } from '../accounts/queries.js';
import { openSecret } from '../accounts/sipSecrets.js';
import { validate } from '../http/validate.js';

const describeAccount = (config, account) => ({
  id: account.id,
  username: account.username,
  displayName: account.fullName,
  extension: account.extension,
  dialPlan: config.dialPlan,
  sip: {
    ...config.sip,
    username: account.extension,
    secret:
      account.sealedSipSecret &&
      openSecret(config.secretKey, account.sealedSipSecret)
  }
});

const wrongCredentials = () =>
  new Refusal('wrong_credentials', 'Wrong username or password.', {
    status: 401
  });

export const authRoutes = services => {
  const { db, config, logger } = services;
  const guard = createGuessGuard(db, 'password');
  const routes = Router();

  routes.post('/auth/login', async (request, response) => {
    const { username, password, device } = validate(loginSchema, request.body);
    const { account, who } = await identify(db, username);
    // Before the password, which revoking has voided.
    if (device) await refuseRevokedDevice(db, who, device.id);
    const isRight = () => checkPassword(account?.passwordHash, password);
    if (!(await guard({ who, ip: request.ip }, isRight))) {
      // Not the name as typed, which may be a password in the wrong field.
      logger.warn(
        { user: account?.username, ip: request.ip },
        'wrong password'
      );
      throw wrongCredentials();
    }
    // Only after the right password, so that names cannot be probed.
    if (account.disabled) {
      throw new Refusal('account_disabled', 'This account is disabled.', {
        status: 403
      });
    }
    const token = await issueTokenIfUnchanged(db, account, device);
    if (!token) throw wrongCredentials();
    logger.info({ user: account.username, ip: request.ip }, 'signed in');
    response.json({ token, ...describeAccount(config, account) });
  });

  routes.post(
    '/auth/logout',
    requireToken(services),
    async (request, response) => {
      await endTokens(db, request.user);
      response.status(204).end();
    }
  );

  routes.get('/account', requireToken(services), async (request, response) => {
    const account = await findAccountById(db, request.user.id);
    response.json(describeAccount(config, account));
  });

  return routes;
};
