import { parseDecimalToCents } from '@scanline-scout/common/money.js';
import { collapseWhitespace } from '@scanline-scout/common/text.js';

// Each reader accepts any JSON value and never throws, so one malformed item cannot fail a fetch.

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?(?<zone>Z|[+-]\d\d:\d\d)?$/;

export function readText(value) {
  return (typeof value === 'string' && collapseWhitespace(value)) || null;
}

/** Returns the text of an HTML fragment, or '' when `value` is not a string. */
export function readHtmlText(value) {
  return collapseWhitespace((readText(value) ?? '').replace(/<[^<>]*>|&nbsp;/g, ' '));
}

/** Returns the non-null elements of `value`, or an empty array when it is not an array. */
export function readArray(value) {
  return Array.isArray(value) ? value.filter((element) => element != null) : [];
}

export function readId(value) {
  return Number.isSafeInteger(value) ? String(value) : readText(value);
}

export function readNonNegativeInteger(value) {
  return Number.isSafeInteger(value) && value >= 0 ? value : null;
}

/** Converts a decimal amount in major units, as a string or a number, to minor units. */
export function readAmountCents(value, currency) {
  const decimal = typeof value === 'number' ? String(value) : readText(value);
  return decimal && readNonNegativeInteger(parseDecimalToCents(decimal, currency));
}

/** Returns an ISO string. A timestamp with no zone is UTC; `Date` would parse it as local time. */
export function readTimestamp(value) {
  const match = TIMESTAMP_PATTERN.exec(readText(value) ?? '');
  if (!match) {
    return null;
  }
  const date = new Date(match.groups.zone ? match[0] : `${match[0]}Z`);
  return Number.isNaN(date.getTime()) ? null : date.toISOString();
}

/** Converts "LONG BEACH" and "long beach" to title case. Mixed case ("McAllen") is kept. */
export function readCityName(value) {
  const name = readText(value);
  if (name === null || (name !== name.toUpperCase() && name !== name.toLowerCase())) {
    return name;
  }
  return name.toLowerCase().replace(/(?<=^|[\s-])\p{L}/gu, (letter) => letter.toUpperCase());
}
