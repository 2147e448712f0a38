import { sql } from 'drizzle-orm';
import keyBy from 'lodash/keyBy.js';

import { createDirectoryClient } from '../../../../test/support/directoryClient.js';
import {
  staffFile,
  startImportServer
} from '../../../../test/support/importing.js';

let server, save, load, people, empty, close;
beforeAll(async () => {
  ({ server, save, load, people, empty, close } = await startImportServer());
});
beforeEach(async () => {
  await empty();
  await load(await staffFile('clean.csv'));
});
afterAll(() => close());

test('--dry-run lists the changes without secrets, and saves nothing', async () => {
  const before = await people();
  const file = await save(await staffFile('freepbx.csv'));
  const { code, stdout, stderr } = await server.admin([
    'import',
    file,
    '--dry-run'
  ]);
  expect(code).toBe(0);
  expect(stdout).toContain('~ Rahimov Aziz (a.rahimov): SIP secret\n');
  expect(stdout + stderr).not.toContain('sample-secret');
  expect(await people()).toEqual(before);
});

test('a skipped row ends the command with 2, and a refused file with 1', async () => {
  const file = await save('name,extension\nFax,2099\nLift,\x1b[2J');
  expect(await server.admin(['import', file])).toMatchObject({
    code: 2,
    stdout: expect.stringMatching(/^1 added .* 1 skipped\.$/m),
    stderr: 'Line 3: skipped: extension must be 2 to 6 digits: "[2J"\n'
  });
  expect(await server.admin(['import', `${file}.missing`])).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot read the file: .*\n$/)
  });
});

test('--prune asks before it removes over a fifth', async () => {
  const rows = String(await staffFile('clean.csv')).split('\n');
  const prune = async (count, answer) => {
    const file = await save(rows.slice(0, count + 1).join('\n'));
    const { stderr } = await server.admin(['import', file, '--prune'], answer);
    return [stderr.split('\n')[0], (await people()).length];
  };
  const question = expect.stringContaining('remove 1 of 4 people');
  expect(await prune(4)).toEqual(['', 4]);
  expect(await prune(3)).toEqual([question, 4]);
  expect(await prune(3, 'yes\n')).toEqual([question, 3]);
});

const someoneWaitsForTheLock = async () => {
  const { rows } = await server.services.db.execute(sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event = 'advisory'`);
  return rows.length > 0;
};

test("a phone that follows the cursor through an import and edits ends with the server's copy", async () => {
  const { token } = await server.addSignedInUser({ username: 'reader' });
  const phone = createDirectoryClient(server.request, token);
  const list = [
    'username,name,extension',
    'reader,Reader,3001',
    ...Array.from({ length: 6000 }, (_, n) => `u${n},Clerk ${n},${10_000 + n}`)
  ];
  const edits = [];
  const onProgress = async step => {
    if (!step.startsWith('Saving')) return;
    edits.push(server.addUser());
    do await phone.catchUp();
    while (!(await someoneWaitsForTheLock()));
    expect(phone.copy.size).toBe(6);
  };
  await load(list.join('\n'), { prune: true, onProgress });

  const [seen] = (await phone.readPage()).employees.filter(
    ({ extension }) => extension.length === 5
  );
  await load(`name,ext,disabled\n${seen.fullName},${seen.extension},yes`);
  expect(await Promise.all(edits)).toHaveLength(2);
  await phone.catchUp();

  const listed = JSON.parse((await server.admin(['list', '--json'])).stdout)
    .filter(person => !person.disabled)
    .map(({ username, disabled, ...shown }) => ({
      ...shown,
      hasAccount: true
    }));
  expect(listed).toHaveLength(6002);
  expect(Object.fromEntries(phone.copy)).toEqual(keyBy(listed, 'id'));
});
