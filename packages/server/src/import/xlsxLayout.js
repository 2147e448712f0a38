// What read-excel-file leaves out: sizes, merged cells and leading zeros.
import { strFromU8, unzipSync } from 'fflate';
import path from 'node:path/posix';
import { Parser } from 'saxen';

import {
  MAX_BYTES,
  MAX_HEAD_ROWS,
  refuseTooManyRows,
  tooLarge
} from './limits.js';

// A table takes about five times as many bytes in XML as in CSV.
const MAX_UNPACKED_BYTES = 5 * MAX_BYTES;
// The reader fills in every cell up to the last row and column with a value.
const MAX_CELLS = 30_000_000;

const unpack = bytes => {
  let size = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      size += originalSize;
    }
  });
  if (size > MAX_UNPACKED_BYTES) throw tooLarge('unpacks to over 250 MB');
  return unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
};

/** Calls `visitors[tag](readAttributes, decode)` for each such element. */
const visit = (part, visitors) => {
  const parser = new Parser();
  parser.on('openTag', (tag, readAttributes, decode) =>
    visitors[tag.slice(tag.indexOf(':') + 1)]?.(readAttributes, decode)
  );
  if (part) parser.parse(strFromU8(part));
};

/** "B4" is row 3 and column 1. */
const placeOf = address => {
  const [, letters, digits] = /^([A-Z]+)(\d+)$/.exec(address);
  let column = 0;
  for (const letter of letters) column = column * 26 + parseInt(letter, 36) - 9;
  return { row: digits - 1, column: column - 1 };
};

/** For each cell style, the width that a format such as 0000 pads to. */
const readPadWidths = part => {
  const widthOfFormat = {};
  let widths = null;
  visit(part, {
    numFmt: read => {
      const { numFmtId, formatCode } = read();
      if (/^0+$/.test(formatCode)) widthOfFormat[numFmtId] = formatCode.length;
    },
    cellXfs: () => (widths = []),
    xf: read => widths?.push(widthOfFormat[read().numFmtId])
  });
  return widths ?? [];
};

const readSheetLayout = (part, padWidths) => {
  const layout = { merges: [], padded: [] };
  const filledRows = new Set();
  let cell;
  let columnCount = 0;
  const noteValue = () => {
    const place = placeOf(cell.r);
    const width = padWidths[cell.s];
    if (width) layout.padded.push({ ...place, width });
    refuseTooManyRows(filledRows.add(place.row).size - MAX_HEAD_ROWS);
    columnCount = Math.max(columnCount, place.column + 1);
    if (place.row * columnCount > MAX_CELLS) {
      throw tooLarge(`has values as far out as cell ${cell.r}`);
    }
  };
  visit(part, {
    c: read => (cell = read()),
    v: noteValue,
    is: noteValue,
    mergeCell: read => layout.merges.push(read().ref.split(':').map(placeOf))
  });
  return layout;
};

/** Maps each sheet's name to `{ isHidden, merges, padded }`. */
export const readLayouts = bytes => {
  const parts = unpack(bytes);
  const padWidths = readPadWidths(parts['xl/styles.xml']);
  const partOf = {};
  visit(parts['xl/_rels/workbook.xml.rels'], {
    Relationship: read => {
      const { Id, Target } = read();
      partOf[Id] = parts[path.resolve('/xl', Target).slice(1)];
    }
  });
  const layouts = new Map();
  visit(parts['xl/workbook.xml'], {
    sheet: (read, decode) => {
      const { name, state = 'visible', 'r:id': id } = read();
      layouts.set(decode(name), {
        isHidden: state !== 'visible',
        ...readSheetLayout(partOf[id], padWidths)
      });
    }
  });
  return layouts;
};
