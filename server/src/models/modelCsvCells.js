import { MODEL_FIELDS } from '@scanline-scout/common/modelFields.js';
import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';

const KILOGRAMS_PER_POUND = 0.45359237;

// Keys of `getNameKey`, so "Model Number" and "model_number" are both "modelnumber".
const HEADERS_BY_FIELD = Object.fromEntries(
  Object.entries(MODEL_FIELDS).map(([name, { label, csvHeaders }]) => [
    name,
    [getNameKey(name), getNameKey(label), ...csvHeaders],
  ]),
);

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

/** A number format adds the separator even to a year: "1,996". */
function removeThousandsSeparator(text) {
  return text.replace(/^([12])[,.'’\s](?=\d{3})/, '$1');
}

/** Reads "31", "31 kg" or "68,5 lbs" as kilograms. */
function parseWeight(text) {
  const pounds = /^(\d+(?:[.,]\d+)?)\s*(?:lbs?\.?|pounds?)$/i.exec(text)?.[1];
  return pounds
    ? Number(pounds.replace(',', '.')) * KILOGRAMS_PER_POUND
    : text.replace(/(?<=\d)\s*kgs?\.?$/i, '');
}

const PARSERS_BY_FIELD = {
  scanType: getNameKey,
  weightKg: parseWeight,
  tvLines: (text) => removeThousandsSeparator(text).replace(/(?<=\d)\s*(tvl|(tv )?lines)$/i, ''),
  type: (text) => findKeyByAlias(LABELS_BY_TYPE, text) ?? text,
  screenSizeIn: (text) => text.replace(/(?<=\d)[\s-]*(["”″]|in\.?|inch|inches)$/i, ''),
  inputs: (text) => text.split(/[|;,\n]/).filter((input) => input.trim() !== ''),
  yearFrom: removeThousandsSeparator,
  yearTo: removeThousandsSeparator,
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
