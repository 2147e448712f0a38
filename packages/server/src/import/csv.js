import { TextDecoder, getBOMEncoding } from '@exodus/bytes/encoding.js';
import { CsvError, parse } from 'csv-parse/sync';
import maxBy from 'lodash/maxBy.js';

import { MAX_HEAD_ROWS, refuseTooManyRows, unreadable } from './limits.js';
import { countFields, findTable } from './table.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEAD_LENGTH = 64 * 1024;

const decode = (bytes, encoding) => {
  const label = getBOMEncoding(bytes) ?? encoding;
  try {
    return new TextDecoder(label, { fatal: true }).decode(bytes);
  } catch (error) {
    const cause =
      error instanceof RangeError
        ? `There is no encoding named "${label}"`
        : `The file is not valid ${label} text`;
    throw unreadable(
      `${cause}. Name its encoding, as in --encoding windows-1251, or save it as XLSX.`
    );
  }
};

const countLines = cells =>
  cells.reduce(
    (sum, cell) =>
      sum + (cell.includes('\n') ? cell.split('\n').length - 1 : 0),
    1
  );

// The parser keeps the quotes of a cell that has spaces after them.
const unquote = cell =>
  cell.startsWith('"') ? cell.replace(/^"([^"]*)" +$/, '$1') : cell;

const parseRows = (text, options) => {
  const rows = [];
  let line = 1;
  const keep = cells => {
    if (cells.some(cell => cell.trim() !== '')) {
      rows.push({ line, cells: cells.map(unquote) });
      refuseTooManyRows(rows.length - MAX_HEAD_ROWS);
    }
    line += countLines(cells);
  };
  try {
    parse(text, {
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      ltrim: options.delimiter !== '\t',
      on_record: keep,
      ...options
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // The parser's own words quote the cell, which may be a secret.
    throw unreadable(`Line ${line}: a quotation mark is not closed.`);
  }
  return rows;
};

/** Gives the filled rows, split by the separator that yields the best header. */
export const readCsv = (bytes, { encoding = 'utf-8', choices }) => {
  const text = decode(bytes, encoding).replace(/\r\n?/g, '\n');
  const head = text.slice(0, HEAD_LENGTH);
  const delimiter = maxBy(DELIMITERS, candidate => {
    if (!head.includes(candidate)) return 0;
    const options = { delimiter: candidate, skip_records_with_error: true };
    return countFields(findTable(parseRows(head, options), choices));
  });
  return parseRows(text, { delimiter });
};
