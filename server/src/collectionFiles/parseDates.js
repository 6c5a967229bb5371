import { DAY_MS } from '@scanline-scout/common/durations.js';
import { foldText } from '@scanline-scout/common/text.js';

// English, German and Spanish.
const MONTH_PATTERNS =
  'jan|ene feb mar|maer|mrz apr|abr ma[yi] jun jul aug|ago sep o[ck]t nov de[cz]|dic'
    .split(' ')
    .map((names) => new RegExp(`^(${names})`));
const TIME_PATTERN = /[t ]\d{1,2}:\d\d.*$/;
const FILLER_PATTERN =
  /^(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?\b|(?<=\d)(st|nd|rd|th)\b|\b(of|del?)\b/g;
const MAX_TEXT_LENGTH = 60;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const MONTH_COUNT = 12;

/** Splits a date into words and numbers. Compact and spreadsheet forms become year, month, day. */
function splitDate(text) {
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    return new Date(SPREADSHEET_EPOCH_MS + parseInt(text, 10) * DAY_MS)
      .toISOString()
      .slice(0, 10)
      .split('-');
  }
  const dateText = foldText(text.slice(0, MAX_TEXT_LENGTH))
    .replace(TIME_PATTERN, '')
    .replace(FILLER_PATTERN, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    // A year in a number format: "1,998" or "1998.00".
    .replace(/^([12])[,.'’ ]?(\d{3})([.,]00?)?$/, '$1$2');
  return dateText.match(/\d+|\p{L}+/gu) ?? [];
}

function isNumber(part) {
  return /^\d+$/.test(part);
}

function isYearLastDate(parts) {
  return parts.length === 3 && parts.every(isNumber) && parts[0].length <= 2;
}

function orderParts(parts, order) {
  const monthName = parts.find((part) => !isNumber(part));
  if (monthName) {
    const numbers = parts.filter((part) => part !== monthName);
    const [year, day] = numbers[0]?.length === 4 ? numbers : numbers.toReversed();
    const month = String(MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthName)) + 1);
    return day ? [year, month, day] : [year, month];
  }
  if (isYearLastDate(parts) && order === 'mdy') {
    return [parts[2], parts[0], parts[1]];
  }
  return parts[0].length === 4 ? parts : parts.toReversed();
}

/**
 * Returns "YYYY-MM-DD", "YYYY-MM" or "YYYY", or null when `text` is no date. `order` says how to
 * read "03/04/2022". A two-digit year is the latest such year up to that of `now`.
 */
export function parseDate(text, { order, now }) {
  const parts = splitDate(text);
  if (parts.length === 0 || parts.length > 3 || (parts.length === 1 && parts[0].length !== 4)) {
    return null;
  }
  const [year = '', ...monthAndDay] = orderParts(parts, order);
  const century = 2000 + Number(year) <= now.getUTCFullYear() ? '20' : '19';
  const date = [
    year.length === 2 ? century + year : year,
    ...monthAndDay.map((part) => part.padStart(2, '0')),
  ].join('-');
  return /^\d{4}(-\d\d){0,2}$/.test(date) && new Date(date).toJSON()?.startsWith(date)
    ? date
    : null;
}

/**
 * Returns `{order, example}` for a column's dates. `example` is a date that reads both ways, when
 * the other dates do not settle the order, or else null.
 */
export function inferDateOrder(texts) {
  const dates = texts
    .map((text) => ({ text, parts: splitDate(text) }))
    .filter(({ parts }) => isYearLastDate(parts))
    .map(({ text, parts }) => ({ text, first: Number(parts[0]), second: Number(parts[1]) }));
  const dayFirstCount = dates.filter(
    ({ first, second }) => first > MONTH_COUNT && second <= MONTH_COUNT,
  ).length;
  const monthFirstCount = dates.filter(
    ({ first, second }) => second > MONTH_COUNT && first <= MONTH_COUNT,
  ).length;
  const isSettled = dayFirstCount > 0 !== monthFirstCount > 0;
  const ambiguousDate = dates.find(
    ({ first, second }) => first !== second && Math.max(first, second) <= MONTH_COUNT,
  );
  return {
    order: monthFirstCount > dayFirstCount ? 'mdy' : 'dmy',
    example: isSettled ? null : (ambiguousDate?.text ?? null),
  };
}
