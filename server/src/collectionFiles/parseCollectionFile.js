import { detectCurrency } from '@scanline-scout/common/currencies.js';
import {
  DATE_ORDER_OPTIONS,
  IGNORED_COLUMN,
} from '@scanline-scout/common/schemas/collectionFiles.js';
import { HEADER_UNIT_PATTERN, guessColumnFields } from './columnFields.js';
import { inferDateOrder } from './parseDates.js';
import { RowError, parseRow } from './parseRow.js';
import { readCell } from './readCell.js';
import { readTable } from './readTable.js';

const MAX_EXAMPLE_LENGTH = 60;
// The parser ends an unclosed cell at the next quote, which absorbs the rows in between.
const UNCLOSED_QUOTE_PATTERN = /^"[^"]*\n/;

function readTexts(cells, fields) {
  const entries = fields.map((field, index) => [field, readCell(field, cells[index])]);
  return Object.fromEntries(entries.filter(([field]) => field !== IGNORED_COLUMN));
}

/** Returns the order of each date column, and a question for each that the file leaves open. */
function resolveDateOrders(rows, options) {
  const dateOrders = {};
  const dateQuestions = [];
  for (const [field, option] of Object.entries(DATE_ORDER_OPTIONS)) {
    const { order, example } = inferDateOrder(rows.map(({ texts }) => texts[field] ?? ''));
    dateOrders[field] = options[option] ?? order;
    if (example !== null) {
      dateQuestions.push({ field, example, order: options[option] ?? null });
    }
  }
  return { dateOrders, dateQuestions };
}

function assertRowShape(cells, columnCount) {
  if (cells.some((cell) => UNCLOSED_QUOTE_PATTERN.test(cell))) {
    throw new RowError('A quotation mark is not closed, so it swallowed the rows below it.');
  }
  if (cells.slice(columnCount).some(Boolean)) {
    throw new RowError('It has more cells than the header.');
  }
}

function describeColumns({ headers, rows }, fields) {
  return headers.map((header, index) => ({
    header: header.slice(0, MAX_EXAMPLE_LENGTH),
    field: fields[index],
    example:
      rows.find(({ cells }) => cells[index])?.cells[index].slice(0, MAX_EXAMPLE_LENGTH) ?? null,
  }));
}

/**
 * Parses a CSV file with the options of `importOptionsSchema`. Returns its `items`, which have the
 * `rowNumber` and `cells` of their rows, and the `report` that the API gives about the file.
 */
export function parseCollectionFile(bytes, { options, homeCurrency, readTitle, now }) {
  const table = readTable(bytes, options);
  const { headers, hasHeader, isHeaderKnown } = table;
  const chosenFields = options.columns ?? guessColumnFields(headers);
  const fields = headers.map((_, index) => chosenFields[index] ?? IGNORED_COLUMN);
  const rows = table.rows.map((row) => ({ ...row, texts: readTexts(row.cells, fields) }));
  const { dateOrders, dateQuestions } = resolveDateOrders(rows, options);
  const priceUnit = HEADER_UNIT_PATTERN.exec(headers[fields.indexOf('pricePaid')] ?? '')
    ?.slice(1)
    .join('');
  const currency = options.currency ?? detectCurrency(priceUnit ?? '', homeCurrency);
  const needsCurrency = rows.some(
    ({ texts }) => !texts.currency && /^[$¥]?[\d\s.,'’]+$/.test(texts.pricePaid ?? ''),
  );

  const items = [];
  const errors = [];
  for (const { rowNumber, cells, texts } of rows) {
    try {
      assertRowShape(cells, headers.length);
      items.push({
        rowNumber,
        cells,
        ...parseRow(texts, { readTitle, currency, dateOrders, now }),
      });
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      errors.push({ rowNumber, message: error.message });
    }
  }
  const columns = describeColumns(table, fields);
  return {
    items,
    report: {
      hasHeader,
      isHeaderKnown,
      columns,
      dateQuestions,
      currency: needsCurrency ? currency : null,
      errors,
    },
  };
}
