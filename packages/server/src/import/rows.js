import { Refusal } from '@jarang/shared/errors.js';

import { badRow, cleanCell } from './cells.js';
import { readExtensions, readPerson, readSecret } from './person.js';
import { isPbxExport, keyColumn } from './table.js';

const PERSON_CLASS = /(?:^|;)(?:user|contact|\w*person)$/i;

const isFilled = cell => cell.trim() !== '';

/** A header repeated on each page, or a computer or group of a domain. */
const isAboutNobody = ({ cells }, { header, columns }) => {
  const objectClass = cells[columns.objectClass?.[0]]?.trim();
  if (objectClass && !PERSON_CLASS.test(objectClass)) return true;
  const key = keyColumn(columns);
  return (
    cells[key] === header[key] ||
    cells.every((cell, index) => !isFilled(cell) || cell === header[index])
  );
};

/** The text of a row such as "Finance", alone across the table, or null. */
const headingOf = ({ cells, spansColumns }, { columns }) => {
  const index = cells.findIndex(isFilled);
  if (index !== cells.findLastIndex(isFilled)) return null;
  const isPersonal = Object.entries(columns).some(
    ([field, indexes]) => field !== 'department' && indexes.includes(index)
  );
  return spansColumns || !isPersonal ? cleanCell(cells[index]) : null;
};

const readLine = (cells, { columns }) => {
  const [extension] = readExtensions(cells, columns) ?? [];
  if (!extension) throw badRow('there is no extension');
  return { extension, sipSecret: readSecret(cells, columns) };
};

const readEmployee = (cells, { columns }, { country, heading }) => {
  const person =
    heading && !columns.department
      ? readPerson(
          { ...cells, heading },
          { ...columns, department: ['heading'] },
          country
        )
      : readPerson(cells, columns, country);
  if (cells.filter(isFilled).length > 1) return person;
  throw badRow(`there is nothing beside "${person.fullName}"`);
};

const readRow = ({ cells }, table, context) => {
  try {
    if (cells.findLastIndex(isFilled) >= table.header.length) {
      throw badRow(
        'there are more cells than headers; quote a cell that holds the separator'
      );
    }
    const read = isPbxExport(table) ? readLine : readEmployee;
    return { values: read(cells, table, context) };
  } catch (error) {
    if (error instanceof Refusal) return { fault: error.message };
    throw error;
  }
};

/** A guess, so it never clears or replaces a stored department. */
const carryDepartmentsDown = rows => {
  let above;
  for (const { values } of rows) {
    if (values?.department === '') {
      values.department = undefined;
      values.likelyDepartment = above;
    } else {
      above = values?.department;
    }
  }
};

/** CSV keeps only the top of a merged cell: each department, once, over blanks. */
const mendLostMerges = (rows, { columns }) => {
  const departments = rows.map(row => row.values?.department);
  const named = departments.filter(Boolean);
  if (!departments[0] || new Set(named).size < named.length) return;
  // Only a column before the names groups them.
  const isGrouped = columns.department?.[0] < keyColumn(columns);
  if (isGrouped) carryDepartmentsDown(rows);
  const blank = rows[departments.indexOf('')];
  if (!blank) return;
  blank.warning = isGrouped
    ? 'the empty departments from here on look like merged cells, so people who have none yet get the one above'
    : 'the department is empty, here and perhaps below; if the one above applies, merge the cells in an XLSX file or fill them in';
};

/** Gives `{ place, cells }` for each row, with its `values` or its `fault`. */
export const readRows = (table, { country, namesSheet }) => {
  const rows = [];
  const start = namesSheet ? `${table.name}, line` : 'Line';
  let heading;
  for (const row of table.rows) {
    if (isAboutNobody(row, table)) continue;
    const text = headingOf(row, table);
    if (text === null) {
      rows.push({
        place: `${start} ${row.line}`,
        cells: row.cells,
        ...readRow(row, table, { country, heading })
      });
    } else if (/\p{L}/u.test(text)) {
      heading = text;
    }
  }
  mendLostMerges(rows, table);
  return rows;
};
