import { isUtf8 } from 'node:buffer';

import { parse } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 30;
const PARSE_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
};

/** A fault of the whole file. Its message tells the file's owner the cause and the fix. */
export class CsvFileError extends Error {}

/** "Option A", "option-a" and "OPTION_A" all give "option_a". */
const normalizeHeading = (text) =>
  text
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu)
    ?.join('_') ?? '';

/** Returns the delimiter and the row, among the first ones, that give most of `requiredColumns`. */
function findHeader(buffer, requiredColumns) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { delimiter, relax_quotes: true, skip_records_with_error: true };
    const records = parse(buffer, { ...PARSE_OPTIONS, ...options, to: MAX_HEADER_ROW_NUMBER });
    return records.map((cells, index) => {
      const columns = cells.map(normalizeHeading);
      const missingColumns = requiredColumns.filter((column) => !columns.includes(column));
      return { delimiter, index, columns, missingColumns };
    });
  });
  const [header] = candidates.sort((a, b) => a.missingColumns.length - b.missingColumns.length);
  if (!header) throw new CsvFileError('The file has no rows.');
  if (header.missingColumns.length > 0) {
    throw new CsvFileError(
      `The header row lacks these columns: ${header.missingColumns.join(', ')}.`,
    );
  }
  return header;
}

function parseRecords(buffer, delimiter) {
  try {
    return parse(buffer, { ...PARSE_OPTIONS, delimiter, trim: true });
  } catch (cause) {
    throw new CsvFileError(
      `Row ${cause.records + 1} has a misplaced or unclosed quotation mark. Put the whole cell in quotation marks and double any inside it, or save the file from a spreadsheet.`,
      { cause },
    );
  }
}

function checkRowWidths(rows, columnCount, delimiter) {
  const wideRow = rows.find(({ cells }) => cells.slice(columnCount).some(Boolean));
  if (!wideRow) return;
  throw new CsvFileError(
    `Row ${wideRow.rowNumber} has more cells than the header row. Put a cell that contains ${JSON.stringify(delimiter)} in quotation marks.`,
  );
}

/**
 * Reads a CSV file as spreadsheets save it. Rows above the header and empty rows are skipped.
 * @returns {{ rowNumber: number, values: Record<string, string> }[]} numbered as in a spreadsheet
 * @throws {CsvFileError}
 */
export function readCsvTable(buffer, { requiredColumns, optionalColumns = [] }) {
  if (!isUtf8(buffer) || buffer.includes(0)) {
    throw new CsvFileError(
      'The file is not UTF-8 text. In Excel, use Save As and choose “CSV UTF-8”.',
    );
  }
  const { delimiter, index: headerIndex, columns } = findHeader(buffer, requiredColumns);
  const knownColumns = [...requiredColumns, ...optionalColumns];
  const repeatedColumn = knownColumns.find(
    (column) => columns.indexOf(column) !== columns.lastIndexOf(column),
  );
  if (repeatedColumn) throw new CsvFileError(`The header row has two ${repeatedColumn} columns.`);

  const rows = parseRecords(buffer, delimiter)
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }, index) => index > headerIndex && cells.some(Boolean));
  if (rows.length === 0) throw new CsvFileError('The file has no rows below its header row.');
  checkRowWidths(rows, columns.length, delimiter);
  return rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    values: Object.fromEntries(
      knownColumns.map((column) => [column, cells[columns.indexOf(column)]?.normalize() ?? '']),
    ),
  }));
}
