import { Refusal } from '@jarang/shared/errors.js';

import { isDatabaseDown } from '../db/faults.js';

export const MAX_REQUEST_BYTES = 64 * 1024;

export const databaseDown = () =>
  new Refusal('unavailable', 'The database is not available.', { status: 503 });

export const tooLarge = () =>
  new Refusal(
    'too_large',
    `A request may hold ${MAX_REQUEST_BYTES} bytes at most.`,
    { status: 413 }
  );

/** Also for what is someone else's, so that ids cannot be probed. */
export const notFound = what =>
  new Refusal('not_found', `There is no such ${what}.`, { status: 404 });

const refusalFor = (error, logger) => {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return tooLarge();
  if (error.status >= 400 && error.status < 500) {
    return new Refusal('invalid_request', 'The request is malformed.', {
      status: error.status
    });
  }
  logger.error({ err: error }, 'request failed');
  return isDatabaseDown(error)
    ? databaseDown()
    : new Refusal('server_error', 'The server failed.', { status: 500 });
};

/** What a client is told of any error, by HTTP or in an acknowledgement. */
export const describeFailure = (error, logger) => {
  const { status = 400, code, message, retryAfter } = refusalFor(error, logger);
  return { status, error: { code, message, retryAfter } };
};

export const refuseUnknownRoute = () => {
  throw notFound('route');
};

export const sendErrors = logger => (thrown, request, response, next) => {
  if (response.headersSent) return next(thrown);
  const { status, error } = describeFailure(thrown, logger);
  if (error.retryAfter) response.set('Retry-After', String(error.retryAfter));
  response.status(status).json({ error });
};
