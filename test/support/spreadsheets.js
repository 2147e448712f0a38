import writeWorkbook from 'write-excel-file/universal';

/** Quotes only where it must, as a spreadsheet does. */
export const csvOf = (rows, separator = ',', lineEnd = '\r\n') => {
  const quote = cell =>
    cell.includes(separator) || /["\n]/.test(cell)
      ? `"${cell.replaceAll('"', '""')}"`
      : cell;
  return rows.map(row => row.map(quote).join(separator) + lineEnd).join('');
};

/** Takes rows by sheet name. A cell is a value, or write-excel-file's object. */
export const xlsxOf = async sheets => {
  const blob = await writeWorkbook(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))
  ).toBlob();
  return Buffer.from(await blob.arrayBuffer());
};
