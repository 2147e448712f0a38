import { expect } from '@playwright/test';
import { buildSync } from 'esbuild';
import once from 'lodash/once.js';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { expectToHear } from '../../support/chromium.js';

export const TONES = { 2040: 440, 2045: 880, 2042: 1240 };
export const BRISKLY = { intervals: [20, 50] };

const bundle = once(
  () =>
    buildSync({
      entryPoints: [fileURLToPath(new URL('enginePage.js', import.meta.url))],
      resolveExtensions: ['.web.js', '.js'],
      bundle: true,
      write: false
    }).outputFiles[0].text
);

const SCRIPTS = {
  '/engine.js': bundle,
  '/audioTap.worklet.js': () =>
    readFileSync(
      new URL(
        '../../../packages/app/public/audioTap.worklet.js',
        import.meta.url
      )
    )
};

export const serveEnginePage = ({ url }, response) =>
  SCRIPTS[url]
    ? response.setHeader('Content-Type', 'text/javascript').end(SCRIPTS[url]())
    : response
        .setHeader('Content-Type', 'text/html')
        .end('<script src="/engine.js"></script>');

/** Adds an engine to the page, and gives a remote control for it. */
export const addPhone = async (page, kind, extension) => {
  const index = await page.evaluate(kind => window.addPhone(kind), kind);
  const log = () => page.evaluate(index => window.phones[index].log, index);
  const expectLast = (isWanted, fields) =>
    expect
      .poll(async () => (await log()).findLast(isWanted) ?? {}, BRISKLY)
      .toMatchObject(fields);

  return {
    page,
    extension,
    log,
    statesOf: async id =>
      (await log())
        .filter(it => it.id === id)
        .map(it => it.state)
        .filter((state, index, states) => state !== states[index - 1]),
    do: (method, ...args) =>
      page.evaluate(
        ([index, method, args]) => window.phones[index].engine[method](...args),
        [index, method, args]
      ),
    expectLine: fields => expectLast(it => it.event === 'registration', fields),
    expectVoicemail: fields =>
      expectLast(it => it.event === 'voicemail', fields),
    expectCall: (id, fields) => expectLast(it => it.id === id, fields),
    /** Waits for the last call with this number to be so, and gives its id. */
    expectCallWith: async (number, fields) => {
      const isWanted = it => it.remoteNumber === number;
      await expectLast(isWanted, fields);
      return (await log()).findLast(isWanted).id;
    }
  };
};

export const ring = async (caller, callee) => {
  const id = await caller.do('call', callee.extension);
  await callee.expectCall(id, { state: 'incoming' });
  return id;
};

export const connect = async (caller, callee) => {
  const id = await ring(caller, callee);
  await callee.do('answer', id);
  await caller.expectCall(id, { state: 'active' });
  return id;
};

export const expectConversation = (one, other) =>
  Promise.all([
    expectToHear(one.page, TONES[other.extension]),
    expectToHear(other.page, TONES[one.extension])
  ]);
