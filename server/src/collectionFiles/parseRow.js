import { CURRENCIES, detectCurrency } from '@scanline-scout/common/currencies.js';
import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
import { isPriceInRange, parseTypedPrice } from '@scanline-scout/common/money.js';
import { COLUMN_LABELS } from '@scanline-scout/common/schemas/collectionFiles.js';
import { Joi, VALIDATION_OPTIONS } from '@scanline-scout/common/schemas/fields.js';
import {
  PRICE_RANGE_MESSAGE,
  calendarDateField,
  itemDetailKeys,
  notesField,
  titleField,
} from '@scanline-scout/common/schemas/finds.js';
import { getEarliestStartMs } from '../sets/entryRules.js';
import { identifySet } from './identifySet.js';
import { parseDate } from './parseDates.js';

const FREE_PATTERN = /^(free|gift|gratis|kostenlos|geschenkt?|regalo)$/i;
const HOURS_PATTERN =
  /^(\d{1,3}(?:[,.'’\s]\d{3})+|\d+)(?:[.,](\d{1,2}))? ?(k?) ?(?:h|hrs?|hours?|std|stunden|horas)?\.?$/i;
const TOTAL_PATTERN = /^((grand |sub)?totals?|sum|summe|gesamt)\b[\s:\d]*$/i;
// Spreadsheets turn a long serial number, or a model number such as 107E5, into 1.07E+07.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const MAX_QUOTED_LENGTH = 40;

const itemSchema = Joi.object({
  ...itemDetailKeys,
  title: titleField.label(COLUMN_LABELS.title),
  acquiredOn: calendarDateField.allow(null),
  notes: notesField,
}).prefs(VALIDATION_OPTIONS);

/** A row that cannot be imported. Users see `message`. */
export class RowError extends Error {
  name = 'RowError';
}

function createCellError(field, text, problem) {
  return new RowError(`${COLUMN_LABELS[field]} "${text.slice(0, MAX_QUOTED_LENGTH)}" ${problem}.`);
}

function parsePrice({ pricePaid, currency: currencyText }, defaultCurrency) {
  if (pricePaid === undefined) {
    return { pricePaidCents: null, currency: null };
  }
  if (currencyText && !CURRENCIES.includes(detectCurrency(currencyText, null))) {
    throw createCellError('currency', currencyText, "isn't a code like USD");
  }
  const currency = detectCurrency(pricePaid, detectCurrency(currencyText ?? '', defaultCurrency));
  const pricePaidCents = FREE_PATTERN.test(pricePaid)
    ? 0
    : parseTypedPrice(pricePaid.slice(0, MAX_QUOTED_LENGTH), currency);
  if (pricePaidCents === null) {
    throw createCellError('pricePaid', pricePaid, "isn't a price");
  }
  if (!isPriceInRange(pricePaidCents, currency)) {
    throw new RowError(PRICE_RANGE_MESSAGE);
  }
  return { pricePaidCents, currency };
}

function parseHours(text) {
  const match = HOURS_PATTERN.exec(text);
  if (!match) {
    throw createCellError('hours', text, "isn't a number");
  }
  const [, digits, fraction = '0', thousandsMark] = match;
  return Math.round(
    Number(`${digits.replace(/\D/g, '')}.${fraction}`) * (thousandsMark ? 1000 : 1),
  );
}

function parseDateCell(texts, field, { dateOrders, now }) {
  if (texts[field] === undefined) {
    return null;
  }
  const date = parseDate(texts[field], { order: dateOrders[field], now });
  if (date === null) {
    throw createCellError(field, texts[field], "isn't a date like the others in its column");
  }
  if (getEarliestStartMs(`${date}-01-01`.slice(0, 10)) > now) {
    throw createCellError(field, texts[field], 'is in the future');
  }
  return date;
}

function assertNamesSet(texts) {
  const name = [texts.title, texts.brand, texts.modelNumber].find(
    (text) => getNameKey(text ?? '') !== '',
  );
  if (name === undefined) {
    throw new RowError('It has no name, brand or model.');
  }
  if (TOTAL_PATTERN.test(name)) {
    throw new RowError('It is a total, not a set.');
  }
  const field = ['modelNumber', 'serialNumber'].find((key) =>
    SCIENTIFIC_NOTATION_PATTERN.test(texts[key]),
  );
  if (field) {
    throw createCellError(field, texts[field], 'was saved as a number. Format that column as text');
  }
}

/**
 * Converts a row's cell `texts`, by field, to an item, or throws a RowError. `context` is
 * `{readTitle, currency, dateOrders, now}`.
 */
export function parseRow(texts, context) {
  assertNamesSet(texts);
  const { title, ...identity } = identifySet(texts, context.readTitle);
  const acquiredOn = parseDateCell(texts, 'acquiredOn', context);
  // An item's date is a day, so a bare year or month goes into the notes.
  const isPartialDate = acquiredOn !== null && acquiredOn.length < 'YYYY-MM-DD'.length;
  const { value, error } = itemSchema.validate({
    title,
    acquiredOn: isPartialDate ? null : acquiredOn,
    notes: isPartialDate ? `${texts.notes ?? ''}\nAcquired ${acquiredOn}.` : (texts.notes ?? null),
    serialNumber: texts.serialNumber ?? null,
    manufacturedOn:
      parseDateCell(texts, 'manufacturedOn', context)?.slice(0, 'YYYY-MM'.length) ?? null,
    itemCondition: texts.itemCondition ?? null,
    hours: texts.hours === undefined ? null : parseHours(texts.hours),
    repairNotes: texts.repairNotes ?? null,
  });
  if (error) {
    throw new RowError(error.details[0].message);
  }
  return {
    ...value,
    ...identity,
    ...parsePrice(texts, context.currency),
    itemId: texts.itemId ?? null,
  };
}
