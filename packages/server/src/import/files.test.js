import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { parse } from 'csv-parse/sync';
import { zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';

import { MAX_BYTES, MAX_ROWS } from './limits.js';
import {
  staffFile,
  startImportServer
} from '../../../../test/support/importing.js';
import { csvOf, xlsxOf } from '../../../../test/support/spreadsheets.js';

let load, people, empty, close;
beforeAll(async () => {
  ({ load, people, empty, close } = await startImportServer());
});
beforeEach(() => empty());
afterAll(() => close());

const SAMPLES = {
  'clean.csv': ',',
  'freepbx.csv': ',',
  'active-directory.csv': ',',
  'hr-russian.csv': ';'
};

const asTyped = cell =>
  /^\+?[1-9]\d*$/.test(cell) ? Number(cell) : cell || null;

test.each([
  ['as they are', (rows, bytes) => bytes],
  ['with semicolons', rows => `\ufeffsep=;\r\n${csvOf(rows, ';')}`],
  ['with bare carriage returns', rows => csvOf(rows, ',', '\r')],
  ['by PowerShell', rows => `#TYPE ADUser\n${csvOf(rows, ',', '\n')}`],
  ['in UTF-16', rows => Buffer.from(`\ufeff${csvOf(rows, '\t')}`, 'utf16le')],
  ['as XLSX', rows => xlsxOf({ Staff: rows.map(row => row.map(asTyped)) })]
])('reads the sample files saved %s', async (_, saveAgain) => {
  const problems = [];
  for (const [name, delimiter] of Object.entries(SAMPLES)) {
    const bytes = await staffFile(name);
    const rows = parse(bytes, { delimiter, bom: true });
    problems.push(...(await load(await saveAgain(rows, bytes))).problems);
  }
  expect(problems).toEqual([expect.stringMatching(/^Line [45]: .*REGEN/)]);
  expect(await people()).toMatchObject([
    { extension: '0101', fullName: 'Qorovul posti', username: null },
    {
      username: 'a.rahimov',
      fullName: 'Rahimov Aziz',
      department: 'Moliya',
      position: 'Bosh hisobchi',
      phones: ['+998900000044'],
      email: 'a.rahimov@example.org',
      secret: 'sample-secret-2044'
    },
    { fullName: 'Xoʻjayeva Dilnoza', secret: 'sample-secret-2045' },
    { phones: ['+998900000046', '+998710000046'], secret: null },
    { username: 'o.petrova', phones: [], email: null, disabled: false },
    { username: 'j.karimov', position: 'Yurist', disabled: true },
    { personnelNumber: '0017', position: 'Секретарь', phones: ['900000050'] },
    { fullName: 'Ким Виктор', extension: '2051' }
  ]);
});

test('reads merged cells, and takes no row number for an identity', async () => {
  await load(await staffFile('hr-uzbek.xlsx'));
  const department = 'Axborot texnologiyalari';
  expect(await people()).toMatchObject([
    { extension: '2060', department, phones: ['+998900000060'] },
    { extension: '2061', department, personnelNumber: null },
    { extension: '2062', department: 'Devonxona', position: 'Mudir' }
  ]);
});

test('a merged department survives saving as CSV, and replaces none', async () => {
  await load('ФИО;Вн.;Отдел\nЦой;14;Архив');
  const { problems } = await load(
    'Отдел;ФИО;Вн.\nИТ;Ким;11\n;Пак;12\nАХО;Ли;13\n;Цой;14'
  );
  expect(problems).toEqual([
    expect.stringMatching(/^Line 3: warning: .*merged/)
  ]);
  expect((await people()).map(person => person.department)).toEqual([
    'ИТ',
    'ИТ',
    'АХО',
    'Архив'
  ]);
});

test.each([
  ['after the names', 'ФИО;Вн.;Отдел\nКим;11;ИТ\nПак;12;'],
  ['repeated', 'Отдел;ФИО;Вн.\nИТ;Ким;11\n;Пак;12\nИТ;Ли;13']
])(
  'an empty department stays empty where the others are %s',
  async (_, text) => {
    await load(text);
    expect((await people())[1].department).toBe('');
  }
);

test('reads a printed phone list, with headings and a header in two rows', async () => {
  const header = [
    ['Ф.И.Ш. / Ф.И.О.', { value: 'Телефон', columnSpan: 2 }, null],
    [null, 'ички', 'уяли']
  ];
  const heading = value => [{ value, columnSpan: 3 }, null, null];
  const { problems } = await load(
    await xlsxOf({
      Cover: [['Маълумотнома']],
      List: [
        ...header,
        heading('Қоровулхона'),
        ['Пост', { value: 101, format: '0000' }, '—'],
        ...header,
        heading('Молия'),
        ['Ғаниев Бобур', 2062, 900000062],
        ['Ким Виктор', { value: new Date('2026-10-12'), format: 'mm-dd' }]
      ]
    })
  );
  expect(problems).toEqual([expect.stringMatching(/^Line 9: .*12 Oct 2026/)]);
  expect(await people()).toMatchObject([
    { extension: '0101', department: 'Қоровулхона', phones: [] },
    { extension: '2062', department: 'Молия', phones: ['900000062'] }
  ]);
});

test("joins Outlook's name, and leaves out its honorific and home phone", async () => {
  await load(
    'Title,First Name,Middle Name,Last Name,Job Title,Business Phone,Home Phone,Mobile Phone,E-mail Address\n' +
      'Ms.,Nigora,Alimovna,Qodirova,Dasturchi,+998 (71) 000-00-00 x 2061,710000099,900000061,/o=Org/cn=nigora'
  );
  expect(await people()).toMatchObject([
    {
      fullName: 'Qodirova Nigora Alimovna',
      position: 'Dasturchi',
      extension: '2061',
      phones: ['+998710000000', '900000061'],
      email: null
    }
  ]);
});

const TWO_PHONES = { phones: ['+998900000044', '710000044'] };

test.each([
  ['extension', '2044.0', { extension: '2044' }],
  ['extension', '2,044', { extension: '2044' }],
  ['extension', '2 044,00', { extension: '2044', phones: [] }],
  ['extension', '="0101"', { extension: '0101' }],
  ['Внутр. тел.', '20-44 / 20-45', { extension: '2044', phones: ['2045'] }],
  ['phones', '9.98900000044E+11', { phones: ['+998900000044'] }],
  ['phones', '200-00-00 (144)', { extension: '144', phones: ['2000000'] }],
  ['phones', '998000044', { phones: ['998000044'] }],
  ['phones', '+998 90 000 00 44\n(71) 000-00-44', TWO_PHONES],
  ['phones', 'моб.: +998900000044 раб. 71 000 00 44', TWO_PHONES],
  ['phones', '+998900000044 71-000-00-44', TWO_PHONES],
  ['department', "X'd09ad0b0d0b4d180d18b'", { department: 'Кадры' }],
  ['department', ' Kadrlar\u00a0\n"A"\u200b', { department: 'Kadrlar "A"' }]
])('reads %s written as %j', async (header, cell, person) => {
  await load(
    csvOf([
      ['name', header],
      ['Aziz', cell]
    ])
  );
  expect(await people()).toMatchObject([person]);
});

test('reports each bad row with its line and cause, and takes the rest', async () => {
  const { problems } = await load(
    [
      'name,extension,phones,email',
      'Good,2001,"900000001\r\n900000002",',
      '',
      ',2002,,',
      'Long,2003456,,',
      'Rounded,2004,9.989E+11,',
      'Mail,2005,,nobody',
      'Slid,2006,900000006,900000007,slid@example.org',
      'Joined,2007,90 000 00 08 90 000 00 09,',
      'Short,2008,71 000-00-10/11,',
      'Total: 8'
    ].join('\r\n')
  );
  expect(problems).toEqual(
    [
      /^Line 5: .*no name/,
      /^Line 6: .*2 to 6 digits: "2003456"/,
      /^Line 7: .*rounded a number to 9.989E\+11/,
      /^Line 8: .*valid email: "nobody"/,
      /^Line 9: .*more cells than headers/,
      /^Line 10: .*comma between/,
      /^Line 11: .*in full/,
      /^Line 12: .*nothing beside "Total: 8"/
    ].map(expect.stringMatching)
  );
  expect(await people()).toMatchObject([{ fullName: 'Good' }]);
});

test('reads Windows-1251 only when told, and warns of its lost letters', async () => {
  await load('ФИО;Таб. №\nҚодирова Нигора;7');
  const bytes = createSinglebyteEncoder('windows-1251')(
    'ФИО;Таб. №;Отдел\n?одирова Нигора;7;Архив'
  );
  await expect(load(bytes)).rejects.toThrow('--encoding');
  const { problems } = await load(bytes, { encoding: 'cp1251' });
  expect(problems).toEqual([expect.stringMatching(/^Line 2: warning: .*XLSX/)]);
  expect(await people()).toMatchObject([
    { fullName: 'Қодирова Нигора', department: 'Архив' }
  ]);
});

test('--column reads any header, and leaves one out', async () => {
  const text = 'Who,Desk,Extension,Mobile\nAziz,2044,old,900000044';
  await expect(load(text)).rejects.toThrow('--column');
  await expect(load(text, { column: ['age=Who'] })).rejects.toThrow('fullName');
  await expect(
    load(text, { column: ['name=Who', 'email=Post'] })
  ).rejects.toThrow('no column "Post"');
  await load(text, { column: ['fullName=who', 'extension=Desk', 'phones='] });
  expect(await people()).toMatchObject([{ extension: '2044', phones: [] }]);
});

test('asks which of several lists in a workbook to read', async () => {
  const list = (...row) => [['name', 'extension'], row];
  const workbook = await xlsxOf({
    Toshkent: list('Aziz', 2044),
    Leavers: list('Jasur', 2048),
    'Nukus & Xiva': list('Olga', 3047)
  });
  await expect(load(workbook)).rejects.toThrow('--sheet "Leavers"');
  await load(workbook, { sheet: ['Toshkent', 'Nukus & Xiva'] });
  expect(await people()).toMatchObject([
    { fullName: 'Aziz' },
    { fullName: 'Olga' }
  ]);
});

const zipOfDeclaredSize = size => {
  const zip = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(1e6) }));
  zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
  return zip;
};

test.each([
  ['is empty', () => '\r\n,,\r\n'],
  ['no rows', () => 'name,extension\n'],
  ['Line 3: a quotation mark', () => 'name,extension\nA,11\n"B,12\nC,13'],
  ['old .xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['damaged', async () => (await staffFile('hr-uzbek.xlsx')).subarray(0, 900)],
  ['unpacks to over', () => zipOfDeclaredSize(300e6)],
  ['too large', () => Buffer.alloc(MAX_BYTES + 1)],
  ['too many rows', () => `name,ext\n${'A,11\n'.repeat(MAX_ROWS + 1)}`]
])('refuses a whole file with "%s"', async (cause, make) => {
  await expect(load(await make())).rejects.toThrow(cause);
  expect(await people()).toEqual([]);
});
