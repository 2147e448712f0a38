// Runs in Chromium: holds call engines, and a log of what each has emitted.
import { createSipEngine } from '@jarang/sip';

import { attachCallsStore } from './appCalls.js';
import { createScriptedExchange } from '../../../dev/scripted/callEngine.js';

const exchange = createScriptedExchange({
  secretOf: extension => window.secrets[extension]
});

window.exchange = exchange;
window.attachCallsStore = attachCallsStore;
window.phones = [];
window.addPhone = kind => {
  const engine = kind === 'sip' ? createSipEngine() : exchange.createEngine();
  const log = [];
  for (const event of ['registration', 'incoming', 'callState', 'voicemail']) {
    engine.on(event, data => log.push({ event, ...data }));
  }
  return window.phones.push({ engine, log }) - 1;
};
