import { expect } from '@playwright/test';
import { buildSync } from 'esbuild';
import once from 'lodash/once.js';
import { fileURLToPath } from 'node:url';

const bundle = once(
  () =>
    buildSync({
      entryPoints: [fileURLToPath(new URL('enginePage.js', import.meta.url))],
      resolveExtensions: ['.web.js', '.js'],
      bundle: true,
      write: false
    }).outputFiles[0].text
);

export const serveEnginePage = (request, response) =>
  request.url === '/engine.js'
    ? response.setHeader('Content-Type', 'text/javascript').end(bundle())
    : response
        .setHeader('Content-Type', 'text/html')
        .end('<script src="/engine.js"></script>');

/** Adds an engine to the page, and gives a remote control for it. */
export const addPhone = async (page, kind) => {
  const index = await page.evaluate(kind => window.addPhone(kind), kind);
  const log = () => page.evaluate(index => window.phones[index].log, index);
  const expectLast = (isWanted, fields) =>
    expect
      .poll(async () => (await log()).findLast(isWanted) ?? {})
      .toMatchObject(fields);

  return {
    page,
    log,
    do: (method, ...args) =>
      page.evaluate(
        ([index, method, args]) => window.phones[index].engine[method](...args),
        [index, method, args]
      ),
    expectLine: fields => expectLast(it => it.event === 'registration', fields),
    expectCall: (id, fields) => expectLast(it => it.id === id, fields)
  };
};
