import { readFileSync } from 'node:fs';

import { startPbx } from '../../dev/pbx/index.js';
import {
  keptJson,
  keptPath,
  startOnKeptDatabase
} from '../support/earlierData.js';
import { expect, test as base } from '../support/fixtures.js';
import { button, field, openTab, status } from '../support/screens.js';

const test = base.extend({
  server: async ({ settings }, provide) => {
    const pbx = await startPbx({
      secretOf: extension => `secret-${extension}`
    });
    const server = await startOnKeptDatabase({
      ...settings,
      SIP_PORT: String(pbx.port)
    });
    await provide(server);
    await Promise.all([server.close(), pbx.close()]);
  }
});

/** Runs in the page. This is the layout of release 1.0: never bring it up to date. */
const storeAsFormat1 = async ({ storage, secrets, filePath, wav }) => {
  const put = (database, table, key, value) =>
    new Promise(resolve => {
      const opening = indexedDB.open(database, 1);
      opening.onupgradeneeded = () => opening.result.createObjectStore(table);
      opening.onsuccess = () => {
        const turn = opening.result.transaction(table, 'readwrite');
        turn.objectStore(table).put(value, key);
        turn.oncomplete = () => resolve(opening.result.close());
      };
    });

  for (const [key, text] of Object.entries(storage)) {
    await put('jarang-data', 'values', key, text);
  }
  for (const [name, text] of Object.entries(secrets)) {
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const cipher = { name: 'AES-GCM', length: 256, iv };
    const uses = ['encrypt', 'decrypt'];
    const key = await crypto.subtle.generateKey(cipher, false, uses);
    const bytes = new TextEncoder().encode(text);
    const body = await crypto.subtle.encrypt(cipher, key, bytes);
    await put('jarang-secrets', 'values', name, { key, iv, body });
  }
  const piece = new Blob([Uint8Array.from(wav).subarray(44)]);
  await put('jarang-recordings', 'pieces', [filePath, piece.size / 2], piece);
};

test('a browser opens what release 1.0 stored', async ({
  newDevice,
  server
}) => {
  const { storage, secrets } = keptJson('device.json');
  const [{ filePath }] = JSON.parse(storage['account/recordings/1']);
  const wav = [...readFileSync(keptPath(`documents/${filePath}`))];
  secrets.sip = secrets.sip.replace('5066', server.settings.SIP_PORT);

  const page = await newDevice();
  await page.goto(`${server.url}/health`);
  await page.evaluate(storeAsFormat1, { storage, secrets, filePath, wav });
  await page.goto(server.url);

  await field(page, 'PIN код').fill(keptJson('logins.json').pin);
  await expect(status(page, 'Уланган')).toBeVisible();
  await openTab(page, 'Тарих');
  await expect(
    page.getByRole('button', { name: /^Ольга Петрова/ })
  ).toHaveCount(2);
  for (const name of ['Созламалар', 'Ёзувлар', 'Тинглаш']) {
    await button(page, name).click();
  }
  await expect(page.getByRole('slider')).not.toHaveValue('0');
});
