import { expect, test } from '../support/fixtures.js';
import {
  alert,
  button,
  connectCall,
  historyRows,
  openTab,
  status
} from '../support/screens.js';
import { secondsOfTone } from '../support/tones.js';

/** Plays the one recording in view, and decodes the file that sounds. */
const playAndDecode = async page => {
  await button(page, 'Play').click();
  await expect(page.getByRole('slider')).not.toHaveValue('0');
  await button(page, 'Pause').click();
  return page.evaluate(async () => {
    const { src } = [...window.players].find(it => it.src && !it.title);
    const bytes = await (await fetch(src)).arrayBuffer();
    const context = new OfflineAudioContext(1, 1, 8000);
    const sound = await context.decodeAudioData(bytes);
    const { duration, sampleRate } = sound;
    return { duration, sampleRate, samples: [...sound.getChannelData(0)] };
  });
};

const secondsOnTimer = async page => {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(
    ':'
  );
  return 60 * minutes + Number(seconds);
};

/** Aziz calls Dilnoza and records for about this long. */
const recordCall = async (openApp, { aziz, dilnoza }, seconds, beforeCall) => {
  const [page, callee] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  await beforeCall?.();
  await connectCall(page, callee, dilnoza.extension);
  await button(page, 'Record').click();
  await expect(alert(page, 'This call is being recorded')).toBeVisible();
  const startedAt = Date.now();
  const until = (await secondsOnTimer(page)) + seconds;
  await expect
    .poll(() => secondsOnTimer(page), { intervals: [200] })
    .toBeGreaterThanOrEqual(until);
  return { page, callee, startedAt };
};

test('acceptance 8: a recording holds both voices, plays from its History row, and can be deleted', async ({
  openApp,
  organisation
}) => {
  const { aziz, dilnoza } = organisation;
  const { page, callee, startedAt } = await recordCall(
    openApp,
    organisation,
    5
  );
  await button(callee, 'End').click();
  const seconds = (Date.now() - startedAt) / 1000;

  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveAccessibleName(/Answered.*Recorded/);
  await button(page, 'Details').click();
  const sound = await playAndDecode(page);
  expect(Math.abs(sound.duration - seconds)).toBeLessThan(1);
  expect(secondsOfTone(sound, aziz.hertz)).toBeGreaterThan(0.5);
  expect(secondsOfTone(sound, dilnoza.hertz)).toBeGreaterThan(0.5);

  await page.getByRole('slider').fill('3');
  await expect(page.getByText(/^0:03 \//)).toBeVisible();

  await button(page, 'Open in Recordings').click();
  await button(page, 'Delete recording').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('No recordings yet')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(historyRows(page)).toHaveAccessibleName(/Answered.*Outgoing$/);
});

test('a page that dies in a call keeps what it had recorded', async ({
  openApp,
  organisation
}) => {
  const { page } = await recordCall(openApp, organisation, 6);
  await page.reload();

  await button(page, 'Settings').click();
  await button(page, 'Recordings').click();
  await expect(
    page.getByRole('button', { name: /Dilnoza Karimova, [\d:]+, 0:0[2-9]/ })
  ).toBeVisible();
  const sound = await playAndDecode(page);
  expect(secondsOfTone(sound, organisation.dilnoza.hertz)).toBeGreaterThan(0.2);
});

test('recording needs no server, and full storage stops it but not the call', async ({
  openApp,
  organisation
}) => {
  const { server } = organisation;
  const { page } = await recordCall(openApp, organisation, 4, server.stop);
  // Chromium goes on writing when its quota is lowered under an open database.
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (value instanceof Blob)
        throw new DOMException('', 'QuotaExceededError');
      return put.call(this, value, key);
    };
  });
  await expect(alert(page, 'Storage is full')).toBeVisible();
  await expect(status(page, 'Active')).toBeVisible();

  await button(page, 'End').click();
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveAccessibleName(/Answered.*Recorded/);
});
