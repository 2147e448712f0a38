import maxBy from 'lodash/maxBy.js';

import { mapColumns } from './headers.js';
import { MAX_HEAD_ROWS } from './limits.js';

/** The column that no file can do without: the name, or a PBX's secret. */
export const keyColumn = ({ fullName, lastName, firstName, sipSecret }) =>
  (fullName ?? lastName ?? firstName ?? sipSecret)?.[0];

const isUsable = columns =>
  keyColumn(columns) !== undefined && Object.keys(columns).length >= 2;

/** Joins a header of two rows, such as "Phone" over "Internal" and "Mobile". */
const joinedHeader = (upper, lower, choices) => {
  const isHeading = (cell, index) =>
    cell.trim() === '' ||
    cell === upper[index] ||
    Object.keys(mapColumns([cell], choices)).length > 0;
  if (!lower?.every(isHeading)) return null;
  return Array.from(
    { length: Math.max(upper.length, lower.length) },
    (_, index) => lower[index]?.trim() || upper[index] || ''
  );
};

/**
 * Finds the header among `{ line, cells }` rows: the first that names the most
 * fields. Gives it with its columns and the rows under it, or null.
 */
export const findTable = (rows, choices) => {
  const candidates = rows
    .slice(0, MAX_HEAD_ROWS)
    .map(({ cells }, index) => {
      const joined = joinedHeader(cells, rows[index + 1]?.cells, choices);
      const isUpper = joined && isUsable(mapColumns(cells, choices));
      const header = isUpper ? joined : cells;
      const columns = mapColumns(header, choices);
      return { header, columns, start: index + (isUpper ? 2 : 1) };
    })
    .filter(({ columns }) => isUsable(columns));
  const best = maxBy(candidates, countFields);
  return best ? { ...best, rows: rows.slice(best.start) } : null;
};

export const countFields = table => Object.keys(table?.columns ?? {}).length;

/** A PBX's export names extensions and their secrets, but no employees. */
export const isPbxExport = ({ columns }) =>
  Boolean(
    columns.sipSecret &&
    (columns.technology || !(columns.username || columns.personnelNumber))
  );
