import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { runSql, urlOfDatabase } from '../../../../dev/database.js';
import {
  staffFile,
  startImportServer
} from '../../../../test/support/importing.js';
import { startProcess } from '../../../../test/support/processes.js';
import {
  runAdminCommand,
  spawnServer
} from '../../../../test/support/server.js';

let server, save, load, people, empty, close;
beforeAll(async () => {
  ({ server, save, load, people, empty, close } = await startImportServer());
});
beforeEach(async () => {
  await empty();
  await load(await staffFile('clean.csv'));
  await load(await staffFile('freepbx.csv'));
});
afterAll(() => close());

const expectOneLine = async (command, text) => {
  const { code, stderr } = await command;
  expect(stderr.split('\n')).toEqual([expect.stringContaining(text), '']);
  expect(code).toBe(1);
};

const npmRunAdmin = (folder, ...args) =>
  startProcess(
    'npm',
    ['--prefix', process.cwd(), 'run', '-s', 'admin', ...args],
    {
      cwd: folder,
      env: { ...process.env, ...server.settings }
    }
  );

test('pasted names and numbers are stored as if typed with care', async () => {
  await server.admin([
    'add',
    '\u200bYo.Yusupov\u00a0',
    `--name= ${'Юсупов  Йўлдош'.normalize('NFD')}\r`,
    '--extension=２０–60',
    '--mobile=\u202a+998 (90) 000-00-60\u202c',
    '--email='
  ]);
  await server.admin(['sip-secret', 'YO.yusupov\u200e'], '\ufeffanor \r\n');
  expect((await people()).at(-1)).toMatchObject({
    username: 'yo.yusupov',
    fullName: 'Юсупов Йўлдош',
    extension: '2060',
    recoveryMobile: '+998900000060',
    email: null,
    secret: 'anor'
  });
});

test('add gives an account to the entry that an import made', async () => {
  await server.admin([
    'add',
    'post',
    '--name=Posti qorovul',
    '--extension=0101'
  ]);
  expect((await people()).filter(it => it.extension === '0101')).toMatchObject([
    { username: 'post', department: 'Xavfsizlik' }
  ]);
});

test.each([
  [['remove', '20-44'], 'named "20-44". Did you mean a.rahimov?'],
  [['code', 'Петрова\nОльга'], 'Did you mean o.petrova?'],
  [['add', 'x', '--name=\u200b', '--extension=11'], 'name is a required'],
  [['add', '2044', '--name=X', '--extension=11'], "someone else's extension"],
  [['lst'], 'Did you mean list?'],
  [['forget-secrets'], 'no SIP secret was erased']
])('%j is refused in one line', async (args, text) => {
  const before = await people();
  await expectOneLine(server.admin(args), text);
  expect(await people()).toEqual(before);
});

test('a wrong SECRET_KEY starts nothing, and a lost one can be replaced', async () => {
  const settings = { ...server.settings, SECRET_KEY: 'ab'.repeat(32) };
  const file = await save(await staffFile('freepbx.csv'));
  const importSecrets = () => runAdminCommand(settings, ['import', file]);
  await expectOneLine(importSecrets(), 'SECRET_KEY is not the key');
  await expect(spawnServer(settings)).rejects.toThrow('SECRET_KEY is not');

  await runAdminCommand(settings, ['forget-secrets']);
  expect((await importSecrets()).stdout).toContain('2 changed (SIP secret 2)');
  expect((await runAdminCommand(settings, ['list'])).stdout).toMatch(
    /a\.rahimov .* needs a code\n/
  );
});

test('a database that cannot hold the data is named as the cause', async () => {
  await expectOneLine(
    runAdminCommand(
      { ...server.settings, PGOPTIONS: '-c default_transaction_read_only=on' },
      ['list']
    ),
    'must name a writable database'
  );

  const name = `jarang_test_${randomBytes(6).toString('hex')}`;
  const run = text => runSql(urlOfDatabase('postgres'), text);
  await run(
    `create database ${name} template template0 encoding 'WIN1251' locale 'C'`
  );
  const settings = { ...server.settings, DATABASE_URL: urlOfDatabase(name) };
  await expectOneLine(
    runAdminCommand(settings, ['list']),
    'encoding is WIN1251'
  ).finally(() => run(`drop database ${name} with (force)`));
});

test('under npm, a path is relative to the caller and --dry-run needs no "--"', async () => {
  const { dir, base } = path.parse(await save('name,extension\nFax,2099'));
  const { stdout } = await npmRunAdmin(dir, 'import', base, '--dry-run').ended;
  expect(stdout).toContain('Dry run, nothing saved: 1 added');
});

test('an import is finished although nobody reads its output', async () => {
  const { dir, base } = path.parse(await save('name,extension\nFax,2099'));
  const { child, ended } = npmRunAdmin(dir, 'import', base);
  child.stdout.destroy();
  expect(await ended).toMatchObject({ code: 0, stderr: '' });
  expect((await people()).at(-1).fullName).toBe('Fax');
});
