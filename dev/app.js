import { launch } from '@jarang/app/launch';
import { createSipEngine } from '@jarang/sip';

import { PORTS } from './ports.js';

launch({
  callEngine: createSipEngine(),
  defaultServerAddress: `localhost:${PORTS.server}`
});
