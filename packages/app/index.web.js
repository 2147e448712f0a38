import { createPushChannel } from '@jarang/push';
import { createSipEngine } from '@jarang/sip';

import { launch } from './launch';

// Loading the script and starting the app would otherwise be one long task.
addEventListener('load', () => {
  launch({ callEngine: createSipEngine(), pushChannel: createPushChannel() });
  // The copy that opens while our server is away. Some private windows refuse it.
  navigator.serviceWorker?.register('/offline.js').catch(() => {});
});
