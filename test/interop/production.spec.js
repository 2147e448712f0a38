import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import https from 'node:https';
import { json } from 'node:stream/consumers';

import { test as base, expect } from './support/fixtures.js';
import { createInstallation } from './support/installation.js';
import { expectToHear } from '../support/chromium.js';
import { bubble, send, startThread } from '../support/messageScreens.js';
import {
  button,
  connectCall,
  field,
  openTab,
  status
} from '../support/screens.js';
import { personRow } from '../support/staff.js';

const AZIZ = { username: 'a.rahimov', fullName: 'Rahimov Aziz', hertz: 440 };
const OLGA = { username: 'o.petrova', fullName: 'Петрова Ольга', hertz: 880 };
const STAFF = `Логин;Ф.И.О.;Внутренний номер
a.rahimov;Rahimov Aziz;2040
o.petrova;Петрова Ольга;2045`;
const PBX_EXPORT = `extension,tech,secret
2040,pjsip,secret-2040
2045,pjsip,secret-2045`;

const test = base.extend({
  jarang: async ({ network }, provide) => {
    const jarang = await createInstallation({
      PORT: network.ports.server,
      TLS_CERT_FILE: `${network.certificates}/certificate.pem`,
      TLS_KEY_FILE: `${network.certificates}/key.pem`,
      SIP_PORT: network.ports.apps,
      SIP_TRANSPORT: 'wss'
    });
    await provide(jarang);
    await jarang.close();
  },

  /** A running server, and both employees after their first sign-in. */
  office: async ({ jarang, newDevice }, provide) => {
    const server = await jarang.start();
    await jarang.importText(STAFF);
    await jarang.importText(PBX_EXPORT);
    const signInByCode = async ({ username, hertz }) => {
      const [code] = /\d{8}/.exec(await jarang.admin('code', username));
      const page = await newDevice({ hertz });
      await page.goto(jarang.url);
      await button(page, 'First sign-in or forgot password?').click();
      await field(page, 'Username or extension').fill(username);
      await field(page, 'Code').fill(code);
      await field(page, 'New password').fill('yangi parol');
      await button(page, 'Connect').click();
      await button(page, 'Skip').click();
      await expect(status(page, 'Registered')).toBeVisible();
      return page;
    };
    const [aziz, olga] = await Promise.all([AZIZ, OLGA].map(signInByCode));
    await provide({ server, aziz, olga });
  }
});

const expectCleanStop = async ({ ended }) =>
  expect(await ended).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('"stopped"')
  });

const fromAziz = (page, text) => bubble(page, `${AZIZ.fullName}, ${text}`);

const deliver = async ({ aziz, olga }, text) => {
  await send(aziz, text);
  await expect(fromAziz(olga, text)).toBeVisible();
};

test('imported staff call and write over TLS, through a restart', async ({
  jarang,
  office: { server, aziz, olga }
}) => {
  await connectCall(aziz, olga, '2045');
  await expectToHear(olga, AZIZ.hertz);
  server.stop('SIGTERM');
  await expectCleanStop(server);
  await expectToHear(aziz, OLGA.hertz);
  await button(aziz, 'End').click();

  await startThread(aziz, OLGA);
  await startThread(olga, AZIZ);
  await send(aziz, 'Hujjat tayyor');
  await jarang.start();
  await expect(fromAziz(olga, 'Hujjat tayyor')).toBeVisible();
  await expect(bubble(aziz, 'You, Hujjat tayyor', 'Read')).toBeVisible();
});

test('processes that start at once on an empty database all serve', async ({
  jarang,
  network
}) => {
  const ca = readFileSync(`${network.certificates}/ca.pem`);
  const servers = await Promise.all(
    Array.from({ length: 3 }, () => jarang.start({ PORT: '0' }))
  );
  for (const server of servers) {
    const request = https.get(`https://127.0.0.1:${server.port}/health`, {
      ca
    });
    const [response] = await once(request, 'response');
    expect(await json(response)).toMatchObject({ product: 'jarang' });
    process.kill(server.nodePid, 'SIGTERM');
    await expectCleanStop(server);
  }
});

test('phones that are ahead of a restored backup get back in step', async ({
  jarang,
  office
}) => {
  const { server, aziz, olga } = office;
  await startThread(aziz, OLGA);
  await startThread(olga, AZIZ);
  await deliver(office, 'Before');
  jarang.backUp();
  await deliver(office, 'Lost');
  await jarang.importText('name,extension\nLost Entry,2098');
  await button(aziz, 'Back').click();
  await openTab(aziz, 'Directory');
  await expect(personRow(aziz, 'Lost Entry')).toBeVisible();

  await server.stop();
  await jarang.restore();
  // This takes the version number that the phones know as the lost entry's.
  await jarang.importText('name,extension\nLater Entry,2099');
  await jarang.start();

  await expect(personRow(aziz, 'Later Entry')).toBeVisible();
  await expect(personRow(aziz, 'Lost Entry')).toBeHidden();
  await expect(fromAziz(olga, 'Lost')).toBeHidden();
  await expect(fromAziz(olga, 'Before')).toBeVisible();
  await startThread(aziz, OLGA);
  await deliver(office, 'After');
  await expect(bubble(aziz, 'You, Before', 'Read')).toBeVisible();
  await expect(aziz.getByText('Lost')).toHaveCount(0);
});
