import fc from 'fast-check';

import { startImportServer } from '../../../../test/support/importing.js';
import { csvOf } from '../../../../test/support/spreadsheets.js';
import { removeAccount, setDisabled } from '../accounts/lifecycle.js';

let server, load, people, empty, close;
beforeAll(async () => {
  ({ server, load, people, empty, close } = await startImportServer());
});
afterAll(() => close());

const staff = (...rows) => ['username,name,extension', ...rows].join('\n');
const lines = (...patterns) => patterns.map(expect.stringMatching);
const column = async field => (await people()).map(person => person[field]);

beforeEach(async () => {
  await empty();
  await load(staff('aziz,Aziz,11', 'olga,Olga,12', 'kim,Kim,13', ',Post,14'));
  await load('extension,secret\n11,s11\n12,s12\n13,s13');
});

test('colleagues swap extensions, and each secret stays with its extension', async () => {
  const { problems } = await load(staff('aziz,Aziz,12', 'olga,Olga,11'));
  expect(problems).toEqual([]);
  expect(await column('username')).toEqual(['olga', 'aziz', 'kim', null]);
  expect(await column('secret')).toEqual(['s11', 's12', 's13', null]);
});

test('no second account gets an extension, though its holder only failed to move', async () => {
  const before = await people();
  const { problems } = await load(staff('aziz,Aziz,12', 'olga,Olga,13'));
  expect(problems).toEqual(
    lines(/^Line 2: .*12 belongs to Olga/, /^Line 3: .*13 belongs to Kim/)
  );
  expect(await people()).toEqual(before);
});

test("a new username may be its owner's extension, but not a colleague's", async () => {
  const { problems } = await load(
    staff(
      '11,Jasur,21',
      '22,Malika,22',
      '24,Timur,23',
      'nodir,Nodir,24',
      '14,Lola,25'
    )
  );
  expect(problems).toEqual(
    lines(
      /^Line 2: skipped: .*extension of Aziz/,
      /^Line 4: skipped: .*extension of Nodir/
    )
  );

  // An account is never renamed, so its username must not block that extension.
  const swap = await load(staff('22,Malika,11', 'aziz,Aziz,22'));
  expect(swap.skipped).toEqual([]);
  expect(swap.problems).toContainEqual(
    expect.stringMatching(/^Line 3: warning: aziz must sign in by username/)
  );
});

test("a newcomer takes a leaver's extension, but not their entry or secret", async () => {
  const { added, removed } = await load(staff('jasur,Jasur,11'), {
    prune: true
  });
  expect([added.length, removed.length]).toEqual([1, 4]);
  expect(await people()).toMatchObject([{ username: 'jasur', secret: null }]);
});

test('a disabled or pruned account is never enabled', async () => {
  await load('username,name,Enabled\naziz,Aziz,False', { prune: true });
  const { problems } = await load(staff('aziz,Aziz,11', 'olga,Olga,12'));
  expect(problems).toEqual(lines(/enable aziz/, /enable olga/));
  expect(await column('disabled')).toEqual([true, true]);
});

test("a pruned account's token stays ended once the account is enabled", async () => {
  const { id, token } = await server.addSignedInUser();
  await load(staff('aziz,Aziz,11'), { prune: true });
  await setDisabled(server.services.db, id, false);
  expect((await server.request('GET /directory', { token })).status).toBe(401);
});

test("a namesake never inherits a removed account's entry", async () => {
  const { id } = await server.addUser({ fullName: 'Jasur', extension: '15' });
  await removeAccount(server.services.db, id);
  expect((await load(staff('jasur,Jasur,15'))).added).toHaveLength(1);
});

test('--prune spares whoever a bad row may mean', async () => {
  await load(staff('aziz,Aziz,eleven', ',,Olga,12', ',Post,14'), {
    prune: true
  });
  expect(await column('fullName')).toEqual(['Aziz', 'Olga', 'Post']);
  await expect(load('ext,secret\n11,new', { prune: true })).rejects.toThrow(
    'without --prune'
  );
});

test('a row without identity needs both the name and the extension', async () => {
  const { problems } = await load(
    'name,extension,department\nAZIZ,11,Moliya\nOlga,22,Arxiv\nFax,14,Arxiv'
  );
  expect(problems).toEqual(
    lines(/^Line 3: .*conflicts with Olga/, /^Line 4: .*conflicts with Post/)
  );
  expect(await column('department')).toEqual(['Moliya', '', '', '']);
});

test("HR's personnel numbers and IT's usernames meet in one entry", async () => {
  await load('Tabel raqami,F.I.Sh.,Ichki\n007,Gʻaniyev Bobur,015');
  await load(staff("bobur,Bobur G'aniyev,015"));
  await load('Tabel raqami,F.I.Sh.,Ichki\n7,Alimov Bobur,15');
  const { problems } = await load('employeeID,login,name\n8,bobur,Namesake');

  expect(problems).toEqual(lines(/username belongs to Alimov Bobur/));
  expect(await people()).toHaveLength(5);
  expect((await people())[0]).toMatchObject({
    personnelNumber: '007',
    username: 'bobur',
    fullName: 'Alimov Bobur',
    extension: '015'
  });
});

test('of rows about one person, the first counts', async () => {
  const { problems } = await load(
    staff('jasur,Jasur,15', 'Jasur,Jasur,15', 'jasur,Jasur,16')
  );
  expect(problems).toEqual(
    lines(/^Line 3: warning: repeats line 2/, /^Line 4: skipped: .*line 2/)
  );
  expect(await column('extension')).toEqual(['11', '12', '13', '14', '15']);
});

test('a failure midway saves nothing', async () => {
  const before = await people();
  const onProgress = step => {
    if (step.startsWith('Saving')) throw new Error('Interrupted');
  };
  await expect(load(staff('jasur,Jasur,15'), { onProgress })).rejects.toThrow(
    'Interrupted'
  );
  expect(await people()).toEqual(before);
});

test('after any lists, no accounts share an extension, and a second run changes nothing', async () => {
  const header = ['employeeID', 'username', 'name', 'extension', 'enabled'];
  const row = fc.tuple(
    fc.constantFrom('', '', '1', '01', '2', '3'),
    fc.constantFrom('', '', 'aziz', 'AZIZ', 'olga', 'kim', '12'),
    fc.constantFrom('Aziz', 'Olga', 'Kim', 'Post'),
    fc.constantFrom('11', '12', '13', '14', '', 'bad'),
    fc.constantFrom('', '', '', 'true', 'false')
  );
  const list = fc.tuple(
    fc.array(row, { minLength: 1, maxLength: 6 }),
    fc.boolean()
  );

  await fc.assert(
    fc.asyncProperty(fc.array(list, { maxLength: 4 }), async lists => {
      await empty();
      for (const [rows, prune] of lists) {
        const text = csvOf([header, ...rows]);
        await load(text, { prune });
        const extensions = (await people())
          .filter(person => person.username && !person.disabled)
          .flatMap(person => person.extension || []);
        expect(extensions).toEqual([...new Set(extensions)]);
        expect(await load(text, { prune })).toMatchObject({
          added: [],
          changed: [],
          removed: []
        });
      }
    }),
    { seed: 2044, numRuns: 100 }
  );
});
