import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { readCsv } from './csv.js';
import { isHeader, parseColumnChoice } from './headers.js';
import {
  MAX_BYTES,
  refuseTooManyRows,
  tooLarge,
  unreadable
} from './limits.js';
import { findTable } from './table.js';
import { readXlsx } from './xlsx.js';

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';

const readBytes = async file => {
  const bytes = await buffer(createReadStream(file, { end: MAX_BYTES })).catch(
    error => {
      throw unreadable(`Cannot read the file: ${error.message}`);
    }
  );
  if (bytes.length > MAX_BYTES) throw tooLarge('is too large');
  return bytes;
};

const readSheets = async (bytes, options) => {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_OFFICE_SIGNATURE) {
    throw unreadable(
      'The file is an old .xls workbook, or has a password. Save it as XLSX without one.'
    );
  }
  return signature === ZIP_SIGNATURE
    ? readXlsx(bytes)
    : [{ rows: readCsv(bytes, options) }];
};

const pickSheets = (sheets, names) => {
  if (names.length === 0) return sheets.filter(sheet => !sheet.isHidden);
  return names.map(name => {
    const sheet = sheets.find(other => other.name?.trim() === name.trim());
    if (sheet) return sheet;
    throw unreadable(`The file has no sheet named "${name}".`);
  });
};

const noHeader = () =>
  unreadable(
    'No header row names the employee and one more known column. Name them, as in --column fullName=HEADER --column extension=HEADER, or check --encoding.'
  );

const checkChoices = ({ header }, choices) => {
  for (const choice of choices) {
    if (choice.header && !header.some(cell => isHeader(cell, choice.header))) {
      throw unreadable(
        `--column: there is no column "${choice.header}" among ${JSON.stringify(header)}.`
      );
    }
  }
};

/** Gives `{ name, header, columns, rows }` for each sheet to import. */
export const readTables = async (
  file,
  { encoding, column = [], sheet: names = [] }
) => {
  const choices = column.map(parseColumnChoice);
  const sheets = await readSheets(await readBytes(file), { encoding, choices });
  if (sheets.every(({ rows }) => rows.length === 0)) {
    throw unreadable('The file is empty.');
  }
  const tables = pickSheets(sheets, names)
    .map(({ name, rows }) => ({ name, ...findTable(rows, choices) }))
    .filter(table => table.header);

  if (tables.length < Math.max(names.length, 1)) throw noHeader();
  // The second sheet may as well hold the leavers as another branch.
  if (tables.length > 1 && names.length === 0) {
    const options = tables.map(({ name }) => `--sheet ${JSON.stringify(name)}`);
    throw unreadable(
      `Several sheets hold a list. Name one or more: ${options.join(' ')}`
    );
  }
  for (const table of tables) checkChoices(table, choices);
  const rowCount = tables.reduce((sum, { rows }) => sum + rows.length, 0);
  if (rowCount === 0)
    throw unreadable('The file has no rows under its header.');
  refuseTooManyRows(rowCount);
  return tables;
};
