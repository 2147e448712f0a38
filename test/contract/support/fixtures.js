import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

import { addPhone, serveEnginePage } from './phones.js';
import { startPbx } from '../../../dev/pbx/index.js';
import { test as base, expect } from '../../support/fixtures.js';

export { expect };

export const TONES = { 2040: 440, 2045: 880, 2042: 1240 };
const SECRETS = { 2040: 'anor', 2045: 'behi', 2042: 'gilos' };

export const test = base.extend({
  // sip or scripted
  kind: ['sip', { option: true }],

  enginePageUrl: [
    async ({ browserName: _ }, provide) => {
      const server = http.createServer(serveEnginePage).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await provide(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' }
  ],

  pbx: async ({ kind: _ }, provide) => {
    const pbx = await startPbx({ secretOf: extension => SECRETS[extension] });
    await provide(pbx);
    await pbx.close();
  },

  /** Gives a registered phone; with `details`, one that is still trying. */
  phone: async ({ kind, pbx, newDevice, enginePageUrl }, provide) => {
    let page = null;
    await provide(async (extension, details) => {
      // Scripted phones share their exchange, and so their page.
      if (kind === 'sip' || !page) {
        page = await newDevice({ hertz: TONES[extension] });
        await page.goto(enginePageUrl);
        await page.evaluate(secrets => (window.secrets = secrets), SECRETS);
      }
      const phone = await addPhone(page, kind);
      await phone.do('register', {
        host: '127.0.0.1',
        port: pbx.port,
        transport: 'ws',
        path: '/ws',
        domain: '127.0.0.1',
        username: extension,
        secret: SECRETS[extension],
        iceServers: [],
        displayName: `Phone ${extension}`,
        deviceId: randomUUID(),
        ...details
      });
      if (!details) await phone.expectLine({ state: 'registered' });
      return phone;
    });
  }
});
