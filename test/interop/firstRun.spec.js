import { PORTS } from '../../dev/ports.js';
import { ECHO_EXTENSION, sampleLogins } from '../../dev/sample/people.js';
import { expectToHear } from '../support/chromium.js';
import { expect, test } from '../support/fixtures.js';
import { freePort, startProcess } from '../support/processes.js';
import { dial, signIn } from '../support/screens.js';
import { createTestSettings, runAdminCommand } from '../support/server.js';

// `npm run dev` has fixed ports, and its first bundle is slow.
test.describe.configure({ mode: 'default', timeout: 600_000 });

const startDev = DATABASE_URL =>
  startProcess(process.execPath, ['dev/start.js'], {
    env: { ...process.env, DATABASE_URL }
  });

const expectOneLine = async (dev, text) => {
  const { code, stderr } = await dev.ended;
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(text)]);
  expect(code).toBe(1);
};

test('npm run dev prints logins, and 2045 echoes the caller', async ({
  newDevice
}) => {
  const { settings, dropDatabase } = await createTestSettings();
  const dev = startDev(settings.DATABASE_URL);
  try {
    await dev.waitFor(new RegExp(sampleLogins[0].password));
    await expectOneLine(startDev(settings.DATABASE_URL), 'is taken');

    const page = await newDevice({ hertz: 440 });
    await page.goto(`http://localhost:${PORTS.app}`);
    await signIn(page, sampleLogins[0]);
    await dial(page, ECHO_EXTENSION);
    await expectToHear(page, 440);
    await page.close();
  } finally {
    await dev.stop('SIGINT');
    await dropDatabase();
  }
});

test('npm run dev says what to do without PostgreSQL', async () => {
  const nowhere = `postgres://127.0.0.1:${await freePort()}/jarang_dev`;
  await expectOneLine(startDev(nowhere), 'PostgreSQL does not answer');
});

test('npm run dev keeps its sample logins out of a real database', async () => {
  const { settings, dropDatabase } = await createTestSettings();
  await runAdminCommand(settings, ['list']);
  await expectOneLine(startDev(settings.DATABASE_URL), 'holds data');
  await dropDatabase();
});
