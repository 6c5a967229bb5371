import { MODEL_FIELDS, REQUIRED_FIELD_NAMES } from '@scanline-scout/common/modelFields.js';
import { VALIDATION_OPTIONS } from '@scanline-scout/common/schemas/fields.js';
import { newModelSchema } from '@scanline-scout/common/schemas/models.js';
import { CsvError, parse } from 'csv-parse/sync';
import { OperatorError } from '../operatorError.js';
import { getModelKey } from '../titles/modelKey.js';
import { findColumnField, parseCell } from './modelCsvCells.js';

const DELIMITERS = [',', ';', '\t', '|'];
// A sheet may have a title and notes above its header.
const MAX_HEADER_LINE = 30;
const REPLACEMENT_CHARACTER = '\ufffd';
// A UTF-16 byte order mark, decoded as UTF-8.
const UTF16_PREFIX = REPLACEMENT_CHARACTER.repeat(2);
// The parser ends an unclosed cell at the next quote, which absorbs the rows in between.
const UNCLOSED_QUOTE_PATTERN = /^"[^"]*\n/;

const CSV_OPTIONS = {
  bom: true,
  info: true,
  ltrim: true,
  relax_column_count: true,
  relax_quotes: true,
};

// Spreadsheets turn a model number such as 107E5 into 1.07E+07.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

const rowSchema = newModelSchema.prefs(VALIDATION_OPTIONS);

function isHeader(cells) {
  const fields = cells.map(findColumnField);
  return REQUIRED_FIELD_NAMES.every((field) => fields.includes(field));
}

function findDelimiter(text) {
  const options = { ...CSV_OPTIONS, to_line: MAX_HEADER_LINE, skip_records_with_error: true };
  const delimiter = DELIMITERS.find((candidate) =>
    parse(text, { ...options, delimiter: candidate }).some(({ record }) => isHeader(record)),
  );
  if (!delimiter) {
    throw new OperatorError(
      `No header row has the columns ${REQUIRED_FIELD_NAMES.join(', ')}. The file must be UTF-8 CSV.`,
    );
  }
  return delimiter;
}

function readRows(text) {
  try {
    return parse(text, { ...CSV_OPTIONS, delimiter: findDelimiter(text) })
      .map(({ record, info }) => ({ cells: record, line: info.lines }))
      .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
  } catch (error) {
    throw error instanceof CsvError ? new OperatorError(`Invalid CSV. ${error.message}`) : error;
  }
}

function readColumnFields(headerCells) {
  const fields = headerCells.map(findColumnField);
  const repeatedField = fields.find((field, index) => field && fields.indexOf(field) !== index);
  if (repeatedField) {
    throw new OperatorError(`Two columns hold "${MODEL_FIELDS[repeatedField].label}". Remove one.`);
  }
  return fields;
}

function formatValidationError({ message, context }) {
  return context.value === undefined ? message : `${message} Found "${context.value}".`;
}

/** Returns `{model}` with the row's non-empty fields, or `{error}`. */
function parseRow(cells, columnFields) {
  if (cells.some((cell) => UNCLOSED_QUOTE_PATTERN.test(cell))) {
    return { error: 'A quote on an earlier line is not closed. The rows since then were skipped.' };
  }
  if (cells.slice(columnFields.length).some((cell) => cell.trim() !== '')) {
    return { error: 'It has more cells than the header. Quote values that hold the separator.' };
  }
  const usedCells = columnFields
    .map((field, index) => [field, cells[index] ?? ''])
    .filter(([field]) => field);
  if (usedCells.some(([, cell]) => cell.includes(REPLACEMENT_CHARACTER))) {
    return { error: 'It has characters that are not UTF-8. Save the file as "CSV UTF-8".' };
  }
  const entries = usedCells
    .map(([field, cell]) => [field, parseCell(field, cell)])
    .filter(([, value]) => value !== undefined);
  const { value, error } = rowSchema.validate(Object.fromEntries(entries));
  if (error) {
    return { error: formatValidationError(error.details[0]) };
  }
  if (SCIENTIFIC_NOTATION_PATTERN.test(value.modelNumber)) {
    return {
      error: `Model number "${value.modelNumber}" was saved as a number. Format the column as text.`,
    };
  }
  return { model: value };
}

/**
 * Parses a spreadsheet export to `{models, errors, ignoredColumns}`. A model has only the fields
 * whose cells were filled. Throws an OperatorError when the file as a whole is unusable.
 */
export function parseModelCsv(text) {
  if (text.startsWith(UTF16_PREFIX)) {
    throw new OperatorError('The file is UTF-16. Save it as "CSV UTF-8".');
  }
  // The parser counts a CRLF inside a quoted cell as two lines.
  const rows = readRows(text.replace(/\r\n?/g, '\n'));
  const headerIndex = rows.findIndex(({ cells }) => isHeader(cells));
  const headerCells = rows[headerIndex].cells;
  const columnFields = readColumnFields(headerCells);

  const models = [];
  const errors = [];
  const linesByModelKey = new Map();
  for (const { cells, line } of rows.slice(headerIndex).filter((row) => !isHeader(row.cells))) {
    const { model, error } = parseRow(cells, columnFields);
    if (error) {
      errors.push(`Line ${line}: ${error}`);
    } else if (linesByModelKey.has(getModelKey(model))) {
      const firstLine = linesByModelKey.get(getModelKey(model));
      errors.push(`Line ${line}: ${model.brand} ${model.modelNumber} repeats line ${firstLine}.`);
    } else {
      linesByModelKey.set(getModelKey(model), line);
      models.push(model);
    }
  }
  const ignoredColumns = headerCells.filter((cell, index) => cell.trim() && !columnFields[index]);
  return { models, errors, ignoredColumns };
}
