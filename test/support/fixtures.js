import { test as base, expect } from '@playwright/test';

import { launchChromium, watchAudio } from './chromium.js';
import { startOrganisation } from './organisation.js';
import { signIn } from './screens.js';

export { expect };

export const test = base.extend({
  // Server settings that a test file changes with test.use().
  settings: [{}, { option: true }],

  // A microphone's tone is a launch flag, so each tone has its own Chromium.
  chromiumHumming: [
    async ({ browserName: _ }, provide) => {
      const browsers = new Map();
      await provide(hertz => {
        if (!browsers.has(hertz)) browsers.set(hertz, launchChromium(hertz));
        return browsers.get(hertz);
      });
      for (const browser of browsers.values()) await (await browser).close();
    },
    { scope: 'worker' }
  ],

  /** Gives a blank page on a fresh device. An uncaught error fails the test. */
  newDevice: async ({ chromiumHumming }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async ({ hertz = 440, ...options } = {}) => {
      const browser = await chromiumHumming(hertz);
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        permissions: ['microphone'],
        ...options
      });
      contexts.push(context);
      context.on('weberror', event => errors.push(event.error().stack));
      await context.addInitScript(watchAudio);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },

  organisation: async ({ settings }, provide) => {
    const organisation = await startOrganisation(settings);
    await provide(organisation);
    await organisation.close();
  },

  /** Opens the production build on a fresh device, signed in if given a user. */
  openApp: ({ organisation, newDevice }, provide) =>
    provide(async (user, options) => {
      const page = await newDevice({ hertz: user?.hertz, ...options });
      await page.goto(organisation.server.url);
      if (user) await signIn(page, user);
      return page;
    })
});
