import { createPushChannel } from '@jarang/push';
import { createSipEngine } from '@jarang/sip';

import { launch } from './launch';
import { keepOfflineCopy } from './src/services/offlineCopy';

launch({ callEngine: createSipEngine(), pushChannel: createPushChannel() });
keepOfflineCopy();
