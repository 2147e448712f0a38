import pRetry from 'p-retry';

/** The keychain can refuse for a moment while a phone wakes. */
export const withPatience = secrets => ({
  ...secrets,
  get: name => pRetry(() => secrets.get(name), { retries: 4, minTimeout: 100 })
});
