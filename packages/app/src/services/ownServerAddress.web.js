import { isLoopback } from '@jarang/shared/hosts.js';

// A bare loopback address would mean plain HTTP.
export const ownServerAddress =
  location.protocol === 'https:' && isLoopback(location.hostname)
    ? location.origin
    : location.host;
