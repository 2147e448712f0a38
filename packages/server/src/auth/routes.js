import { loginSchema } from '@jarang/shared/accounts.js';
import { Refusal } from '@jarang/shared/errors.js';
import { Router } from 'express';

import { requireToken } from './requireToken.js';
import { endToken, issueToken } from './tokens.js';
import { checkPassword } from '../accounts/passwords.js';
import { findAccount } from '../accounts/queries.js';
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

export const authRoutes = services => {
  const { db, config, logger } = services;
  const routes = Router();

  routes.post('/auth/login', async (request, response) => {
    const { username, password, device } = validate(loginSchema, request.body);
    const account = await findAccount(db, username);
    if (!(await checkPassword(account?.passwordHash, password))) {
      throw new Refusal('wrong_credentials', 'Wrong username or password.', {
        status: 401
      });
    }
    // Only after the right password, so that names cannot be probed.
    if (account.disabled) {
      throw new Refusal('account_disabled', 'This account is disabled.', {
        status: 403
      });
    }
    const token = await issueToken(db, account.id, device);
    logger.info({ user: account.username, ip: request.ip }, 'signed in');
    response.json({ token, ...describeAccount(config, account) });
  });

  routes.post(
    '/auth/logout',
    requireToken(services),
    async (request, response) => {
      await endToken(db, request.user);
      response.status(204).end();
    }
  );

  return routes;
};
