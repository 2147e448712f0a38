import { Refusal } from '@jarang/shared/errors.js';
import readWorkbook from 'read-excel-file/universal';

import { unreadable } from './limits.js';
import { readLayouts } from './xlsxLayout.js';

// In words, so that a number which Excel took for a date cannot pass as one.
const textOf = value =>
  value instanceof Date
    ? value.toUTCString().slice(5, 16)
    : String(value ?? '');

const restoreZeros = (grid, padded) => {
  for (const { row, column, width } of padded) {
    const value = grid[row]?.[column];
    if (Number.isInteger(value)) {
      grid[row][column] = String(value).padStart(width, '0');
    }
  }
};

/** Gives the filled rows as a reader of the sheet sees them. */
const rowsOf = (grid, { merges = [], padded = [] } = {}) => {
  restoreZeros(grid, padded);
  const rows = grid.map((values, index) =>
    values.some(value => value !== null)
      ? { line: index + 1, cells: values.map(textOf) }
      : null
  );
  for (const [first, last = first] of merges) {
    const top = rows[first.row];
    if (!top?.cells[first.column]) continue;
    top.spansColumns ||= last.column > first.column;
    for (const row of rows.slice(first.row + 1, last.row + 1)) {
      if (row) row.cells[first.column] = top.cells[first.column];
    }
  }
  return rows.filter(Boolean);
};

/** Gives `{ name, isHidden, rows }` for each sheet. */
export const readXlsx = async bytes => {
  try {
    const layouts = readLayouts(bytes);
    return (await readWorkbook(bytes)).map(({ sheet, data }) => ({
      name: sheet,
      isHidden: layouts.get(sheet)?.isHidden,
      rows: rowsOf(data, layouts.get(sheet))
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable(
      `The file is damaged or is not an XLSX workbook (${error.message}). Save it again as XLSX or CSV.`
    );
  }
};
