import AxeBuilder from '@axe-core/playwright';
import { readFileSync } from 'node:fs';

import { expect, test } from '../support/fixtures.js';

const FOLDER = 'packages/app/storybook-static';
const ORIGIN = 'http://127.0.0.1:6006';

// Between them: every width, language and theme.
const VARIANTS = [
  { width: 320, language: 'uz-Latn', theme: 'light' },
  { width: 390, language: 'ru', theme: 'dark' },
  { width: 820, language: 'uz-Cyrl', theme: 'light' },
  { width: 1280, language: 'en', theme: 'dark' }
];

const LOCALE_KEY = /^[a-z]+(\.[a-zA-Z_]+)+$(?<!\.(uz|example|vcf))|{{/gm;

const storyIds = () =>
  Object.keys(JSON.parse(readFileSync(`${FOLDER}/index.json`)).entries);

const seriousFaults = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`
    );
};

for (const { width, language, theme } of VARIANTS) {
  test(`every story is drawn, translated and accessible at ${width} wide, ${language}, ${theme}`, async ({
    newDevice
  }) => {
    const page = await newDevice({
      viewport: { width, height: 720 },
      reducedMotion: 'reduce'
    });
    await page.route(`${ORIGIN}/**`, route =>
      route.fulfill({ path: FOLDER + new URL(route.request().url()).pathname })
    );

    const faults = {};
    for (const id of storyIds()) {
      await page.goto(
        `${ORIGIN}/iframe.html?id=${id}&globals=language:${language};theme:${theme}`
      );
      const drawn = page.locator(
        '#storybook-root [role], #storybook-root [dir], [role=dialog]'
      );
      await expect(drawn.filter({ visible: true }).first(), id).toBeVisible();
      const found = [
        ...(await seriousFaults(page)),
        ...((await page.locator('body').innerText()).match(LOCALE_KEY) ?? [])
      ];
      if (found.length > 0) faults[id] = found;
    }
    expect(faults).toEqual({});
  });
}
