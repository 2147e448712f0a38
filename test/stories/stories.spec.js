import { readFileSync } from 'node:fs';

import { expect, test } from '../support/fixtures.js';
import { faultsOn, findCutText } from '../support/inspection.js';

const FOLDER = 'packages/app/storybook-static';
const ORIGIN = 'http://127.0.0.1:6006';

const cutTextOn = page => page.evaluate(findCutText);

// Between them: every width, language and theme, and large text.
const VARIANTS = [
  { width: 320, language: 'uz-Latn', theme: 'light' },
  { width: 390, language: 'ru', theme: 'dark' },
  { width: 820, language: 'uz-Cyrl', theme: 'light' },
  { width: 1280, language: 'en', theme: 'dark' },
  // Without axe, which misreads the name of a tall row that is half in view.
  {
    width: 360,
    language: 'uz-Cyrl',
    theme: 'dark',
    fontSize: 32,
    inspect: cutTextOn
  }
];

const storyIds = () =>
  Object.keys(JSON.parse(readFileSync(`${FOLDER}/index.json`)).entries);

/** Switches as Storybook's own sidebar does, which spares loading the page. */
const showStory = (page, storyId) =>
  page.evaluate(
    storyId =>
      new Promise(resolve => {
        const channel = window.__STORYBOOK_ADDONS_CHANNEL__;
        channel.on(
          'storyFinished',
          story => story.storyId === storyId && resolve(story.status)
        );
        channel.emit('setCurrentStory', { storyId, viewMode: 'story' });
      }),
    storyId
  );

const expectDrawn = (page, id) =>
  expect(
    page
      .locator('#storybook-root :is([role], [dir]), [role=dialog]')
      .filter({ visible: true })
      .first(),
    id
  ).toBeVisible();

for (const {
  width,
  language,
  theme,
  fontSize = 16,
  inspect = faultsOn
} of VARIANTS) {
  test(`every story is drawn without a fault at ${width} wide, ${language}, ${theme}, text ${fontSize}`, async ({
    newDevice
  }) => {
    const page = await newDevice({
      viewport: { width, height: 720 },
      reducedMotion: 'reduce'
    });
    const browserSettings = await page.context().newCDPSession(page);
    await browserSettings.send('Page.setFontSizes', {
      fontSizes: { standard: fontSize }
    });
    await page.route(`${ORIGIN}/**`, route =>
      route.fulfill({ path: FOLDER + new URL(route.request().url()).pathname })
    );

    // A crashed screen is drawn too, by the error boundary, which logs it.
    const logged = [];
    page.on(
      'console',
      line => line.type() === 'error' && logged.push(line.text())
    );

    await page.goto(
      `${ORIGIN}/iframe.html?id=components-families--typography&globals=language:${language};theme:${theme}`
    );
    await expect(page.getByText('Ғайрат')).toHaveCSS(
      'font-size',
      `${fontSize}px`
    );

    const faults = {};
    for (const id of storyIds()) {
      expect(await showStory(page, id), id).toBe('success');
      await expectDrawn(page, id);
      const found = [...(await inspect(page)), ...logged.splice(0)];
      if (found.length > 0) faults[id] = found;
    }
    expect(faults).toEqual({});
  });
}
