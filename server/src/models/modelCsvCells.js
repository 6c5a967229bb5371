import { getNameKey } from '../titles/nameKey.js';

// Keys of `getNameKey`, so "Model Number" and "model_number" are both "modelnumber".
const HEADERS_BY_FIELD = {
  brand: ['brand', 'make', 'manufacturer'],
  modelNumber: ['modelnumber', 'model', 'modelno'],
  type: ['type', 'category'],
  screenSizeIn: ['screensizein', 'screensizeinches', 'screensize', 'sizein', 'size'],
  tubeType: ['tubetype', 'tube'],
  inputs: ['inputs', 'input'],
  yearFrom: ['yearfrom', 'firstyear', 'year'],
  yearTo: ['yearto', 'lastyear'],
  notes: ['notes', 'note'],
};

const LABELS_BY_TYPE = {
  tv: ['television'],
  broadcast: ['broadcastmonitor', 'pvm', 'bvm', 'pvmbvm', 'pvmbvmbroadcastmonitor', 'professional'],
  computer: ['computermonitor', 'pc', 'pcmonitor'],
  arcade: ['arcademonitor'],
};

const MISSING_VALUE_PATTERN = /^(|[-–—?]+|#?n\/?a|null|nan|none|unknown|\\N)$/i;
// Spreadsheets keep "0123" as text by saving it as ="0123" or '0123.
const TEXT_ESCAPE_PATTERN = /^="(.*)"$|^'(.*)$/;

function findKeyByAlias(aliasesByKey, text) {
  const alias = getNameKey(text);
  return Object.keys(aliasesByKey).find((key) => aliasesByKey[key].includes(alias));
}

/** Removes the thousands separator that a number format adds to a year: "1,996". */
function parseYear(text) {
  return text.replace(/^([12])[,.'’\s](?=\d{3})/, '$1');
}

const PARSERS_BY_FIELD = {
  type: (text) => findKeyByAlias(LABELS_BY_TYPE, text) ?? text,
  screenSizeIn: (text) => text.replace(/(?<=\d)[\s-]*(["”″]|in\.?|inch|inches)$/i, ''),
  inputs: (text) => text.split(/[|;,\n]/).filter((input) => input.trim() !== ''),
  yearFrom: parseYear,
  yearTo: parseYear,
};

/** Returns the model field that a header cell names, or undefined. */
export function findColumnField(headerCell) {
  return findKeyByAlias(HEADERS_BY_FIELD, headerCell);
}

/** Returns the value of `field` to validate, or undefined when `cell` holds no value. */
export function parseCell(field, cell) {
  const text = cell.trim().replace(TEXT_ESCAPE_PATTERN, '$1$2');
  if (MISSING_VALUE_PATTERN.test(text)) {
    return undefined;
  }
  return PARSERS_BY_FIELD[field]?.(text) ?? text;
}
