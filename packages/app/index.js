import { createPushChannel } from '@jarang/push';
import { createSipEngine } from '@jarang/sip';

import { launch } from './launch';

launch({ callEngine: createSipEngine(), pushChannel: createPushChannel() });
