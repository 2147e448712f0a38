import pino from 'pino';

import { withoutQuery } from './db/faults.js';

// Only these fields: an error object may carry the request or row behind it.
const describeError = error => {
  const { name, code, message, stack } = withoutQuery(error);
  return { name, code, message, stack };
};

export const createLogger = (level, destination) =>
  pino({ level, serializers: { err: describeError } }, destination);
