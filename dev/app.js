import { launch } from '@jarang/app/launch';
import { createPushChannel } from '@jarang/push';
import { createSipEngine } from '@jarang/sip';

import { PORTS } from './ports.js';

launch({
  callEngine: createSipEngine(),
  pushChannel: createPushChannel(),
  defaultServerAddress: `localhost:${PORTS.server}`
});
