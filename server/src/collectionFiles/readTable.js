import { isUtf8 } from 'node:buffer';
import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from '@scanline-scout/common/schemas/collectionFiles.js';
import { parse } from 'csv-parse/sync';
import { createFieldError } from '../http/apiError.js';
import { countKnownHeaders, hasNameHeader } from './columnFields.js';

const DELIMITERS = [',', ';', '\t', '|'];
// A sheet may have a title and notes above its header.
const SAMPLE_ROW_COUNT = 30;
// These two bound the parser's work. Notes may give a row many lines.
const MAX_LINE_COUNT = 25 * MAX_IMPORT_ROW_COUNT;
const MAX_LINE_LENGTH = 64 * 1024;

const CSV_OPTIONS = { ltrim: true, relax_column_count: true, relax_quotes: true };

const ENCODING_MESSAGE =
  'This file isn\'t UTF-8 text. In your spreadsheet, choose Save As, then "CSV UTF-8".';
const ROW_COUNT_MESSAGE = `A file can have up to ${MAX_IMPORT_ROW_COUNT.toLocaleString('en-US')} rows. Split it and import each part.`;
const COLUMN_COUNT_MESSAGE = `A file can have up to ${MAX_IMPORT_COLUMN_COUNT} columns.`;

export function createFileError(message, code = 'invalid_file') {
  return createFieldError('file', message, code);
}

function decodeText(bytes) {
  // UTF-16 without a byte order mark is valid UTF-8 that is full of NUL.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw createFileError(ENCODING_MESSAGE, 'not_utf8');
  }
  const lines = new TextDecoder().decode(bytes).split(/\r\n?|\n/);
  // A spreadsheet also saves the empty rows that have a format.
  const lineCount = lines.findLastIndex((line) => /[^\s,;|]/.test(line)) + 1;
  if (lineCount > MAX_LINE_COUNT) {
    throw createFileError(ROW_COUNT_MESSAGE, 'too_many_rows');
  }
  const longLineIndex = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (longLineIndex !== -1) {
    throw createFileError(`Line ${longLineIndex + 1} is too long. Is this a CSV file?`);
  }
  return lines.slice(0, lineCount).join('\n');
}

/** Returns `{rowNumber, cells}` for each filled row, numbered as in a spreadsheet. */
function parseRows(text, options) {
  return parse(text, { ...CSV_OPTIONS, ...options })
    .map((record, index) => ({ rowNumber: index + 1, cells: record.map((cell) => cell.trim()) }))
    .filter((row) => getWidth(row) > 0);
}

function getWidth({ cells }) {
  return cells.findLastIndex((cell) => cell !== '') + 1;
}

function findMaximum(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Finds where the table starts when the text is split at `delimiter`, and how well that fits. */
function findLayout(text, delimiter) {
  const sampleRows = parseRows(text.slice(0, MAX_LINE_LENGTH), {
    delimiter,
    to: SAMPLE_ROW_COUNT,
    skip_records_with_error: true,
  });
  const listHeaders = (row) => row.cells.slice(0, MAX_IMPORT_COLUMN_COUNT);
  const countHeaders = (row) => countKnownHeaders(listHeaders(row));
  const splitRows = sampleRows.filter((row) => row.cells.filter(Boolean).length > 1);
  const isSplit = splitRows.length * 2 >= sampleRows.length;
  const namedRow = findMaximum(
    sampleRows.filter((row) => countHeaders(row) > 1),
    countHeaders,
  );
  // One known header is weaker evidence, so only a title may stand above it.
  const headedRow = sampleRows.slice(0, 2).find((row) => hasNameHeader(listHeaders(row)));
  const firstRow = namedRow ?? headedRow ?? (isSplit ? splitRows[0] : sampleRows[0]);
  return {
    delimiter,
    firstRowNumber: firstRow?.rowNumber ?? 1,
    knownHeaderCount: firstRow ? countHeaders(firstRow) : 0,
    splitCellCount: isSplit ? splitRows.flatMap((row) => row.cells).length : 0,
  };
}

function chooseLayout(text) {
  return DELIMITERS.map((delimiter) => findLayout(text, delimiter)).sort(
    (first, second) =>
      second.knownHeaderCount - first.knownHeaderCount ||
      second.splitCellCount - first.splitCellCount,
  )[0];
}

function parseAllRows(text, delimiter) {
  try {
    return parseRows(text, { delimiter });
  } catch (error) {
    if (error.code !== 'CSV_QUOTE_NOT_CLOSED') {
      throw error;
    }
    throw createFileError(`Row ${error.records + 1} opens a quotation mark that is never closed.`);
  }
}

/**
 * Reads a spreadsheet's CSV export to `{headers, rows, hasHeader, isHeaderKnown}`. When no row has
 * known column names, the first is data unless `options.hasHeader`. Throws a 400 for a bad file.
 */
export function readTable(bytes, options) {
  const text = decodeText(bytes);
  const { delimiter, firstRowNumber, knownHeaderCount } = chooseLayout(text);
  const tableRows = parseAllRows(text, delimiter).filter((row) => row.rowNumber >= firstRowNumber);
  const isHeaderKnown = knownHeaderCount > 0;
  const hasHeader = options.hasHeader ?? isHeaderKnown;
  // A printed or joined sheet repeats its header.
  const headerText = hasHeader ? tableRows[0]?.cells.join() : null;
  const rows = tableRows.filter((row) => row.cells.join() !== headerText);
  if (rows.length === 0) {
    throw createFileError('This file has no rows to import.');
  }
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    throw createFileError(ROW_COUNT_MESSAGE, 'too_many_rows');
  }
  const columnCount = Math.max(...tableRows.map(getWidth));
  if (columnCount > MAX_IMPORT_COLUMN_COUNT) {
    throw createFileError(COLUMN_COUNT_MESSAGE);
  }
  const headers = hasHeader
    ? tableRows[0].cells.slice(0, columnCount)
    : Array(columnCount).fill('');
  return { headers, rows, hasHeader, isHeaderKnown };
}
