import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

import { watchPbx } from './oddPbx.js';
import { addPhone, serveEnginePage, TONES } from './phones.js';
import { startPbx } from '../../../dev/pbx/index.js';
import { test as base, expect } from '../../support/fixtures.js';

export { expect };

export const SECRETS = { 2040: 'anor', 2045: 'behi', 2042: 'gilos' };

export const test = base.extend({
  // sip or scripted
  kind: ['sip', { option: true }],
  wakeWaitMs: [30_000, { option: true }],
  // Lets a test put a page's clock forward.
  hasFakeClock: [false, { option: true }],

  enginePageUrl: [
    async ({ browserName: _ }, provide) => {
      const server = http.createServer(serveEnginePage).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await provide(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' }
  ],

  pbx: async ({ wakeWaitMs }, provide) => {
    const reports = [];
    const pbx = await startPbx({
      secretOf: extension => SECRETS[extension],
      reportCall: report => reports.push(report),
      waitMs: wakeWaitMs
    });
    await provide({ ...pbx, ...watchPbx(pbx), reports });
    await pbx.close();
  },

  /** Gives a registered phone; with `details`, one that is still trying. */
  phone: async (
    { kind, hasFakeClock, pbx, newDevice, enginePageUrl },
    provide
  ) => {
    let page = null;
    await provide(async (extension, details) => {
      // Scripted phones share their exchange, and so their page.
      if (kind === 'sip' || !page) {
        page = await newDevice({ hertz: TONES[extension] });
        if (hasFakeClock) await page.clock.install();
        await page.goto(enginePageUrl);
        await page.evaluate(secrets => (window.secrets = secrets), SECRETS);
      }
      const phone = await addPhone(page, kind, extension);
      const account = {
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
      };
      await phone.do('register', account);
      if (!details) await phone.expectLine({ state: 'registered' });
      return { ...phone, account };
    });
  },

  aziz: async ({ phone }, provide) => provide(await phone('2040')),
  dilnoza: async ({ phone }, provide) => provide(await phone('2045')),
  olga: async ({ phone }, provide) => provide(await phone('2042'))
});
