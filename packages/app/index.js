import { createSipEngine } from '@jarang/sip';

import { launch } from './launch';

launch({ callEngine: createSipEngine() });
