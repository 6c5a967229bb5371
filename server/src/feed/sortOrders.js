import { EARTH_RADIUS_MI } from '@scanline-scout/common/distance.js';
import { Joi } from '@scanline-scout/common/schemas/fields.js';
import { DEFAULT_SORT } from '@scanline-scout/common/schemas/filters.js';
import sql from 'sql-template-tag';
import { buildCircleCondition, buildDotProduct, getCircle, getUnitVector } from './geometry.js';

// Every order is ascending by a sort value, and then newest first. A set that is not available or
// lacks the value has none and comes last. With `newest`, no set has one.

// "<listedAt>_<id>[_<availableAt>[_<sortValue>]]", with times in epoch milliseconds.
const CURSOR_PATTERN =
  /^(-?\d{1,13})_([1-9]\d{0,17})(?:_(\d{1,13})(?:_(-?\d{1,15}(?:\.\d{1,30})?(?:e-\d{1,2})?))?)?$/;
const FIRST_NEAREST_RANGE_MI = 25;

export const NEWEST_FIRST = sql`sets.listed_at DESC, sets.id DESC`;

/** No index has the order of distance, so growing circles limit how many sets are sorted. */
function buildNearestRange(origin, cursor, scale) {
  const cursorAngle = Math.acos(Math.max(-1, Math.min(1, -(cursor?.sortValue ?? -1))));
  const radiusMi = cursorAngle * EARTH_RADIUS_MI + FIRST_NEAREST_RANGE_MI * scale;
  return radiusMi < Math.PI * EARTH_RADIUS_MI
    ? buildCircleCondition(getCircle(origin, radiusMi))
    : null;
}

/**
 * `buildValue` gives the sort value as SQL, and `buildCursorValue` a cursor's number in that type.
 * `buildRange` selects a start of the order that grows with `scale`, or gives null for all of it.
 */
const SORT_ORDERS = {
  newest: {},
  nearest: {
    buildValue: (origin) => sql`(-${buildDotProduct(getUnitVector(origin))})`,
    buildHasValue: () => sql`sets.lat IS NOT NULL`,
    buildCursorValue: (value) => sql`${value}::float8`,
    buildRange: buildNearestRange,
  },
  cheapest: {
    buildValue: () => sql`sets.price_usd_cents`,
    buildHasValue: () => sql`sets.price_usd_cents IS NOT NULL`,
    buildCursorValue: (value) => sql`${Math.round(value)}::bigint`,
  },
  ending: {
    buildValue: () => sql`sets.auction_ends_at`,
    buildHasValue: (availableAt) => sql`sets.auction_ends_at > ${availableAt}`,
    buildCursorValue: (value) => sql`${new Date(Math.abs(value))}::timestamptz`,
  },
};

/** Parses a Feed's `nextPage` to `{listedAt, id, availableAt?, sortValue?}`. */
export const feedCursorField = Joi.string().custom((text, helpers) => {
  const [, listedAt, id, availableAt, sortValue] = CURSOR_PATTERN.exec(text) ?? [];
  if (!id) {
    return helpers.message('Page must be the nextPage value of an earlier reply.');
  }
  return {
    listedAt: new Date(Number(listedAt)),
    id,
    availableAt: availableAt && new Date(Number(availableAt)),
    sortValue: sortValue && Number(sortValue),
  };
});

/**
 * Returns the SQL of `sort` from `cursor` on. `value` is null for an order without sort values.
 * Later pages judge availability at the time of the first. An auction that ended in between would
 * otherwise be listed a second time, among the last sets.
 */
export function createOrder({ sort = DEFAULT_SORT, origin, cursor, now }) {
  const { buildValue, buildHasValue, buildCursorValue, buildRange } = SORT_ORDERS[sort];
  const isOlderThanCursor = cursor
    ? sql`(sets.listed_at, sets.id) < (${cursor.listedAt}, ${cursor.id})`
    : sql`TRUE`;
  const formatPosition = (row) => `${row.listedAt.getTime()}_${row.id}`;
  if (!buildValue) {
    return { value: null, isAfterCursor: isOlderThanCursor, formatCursor: formatPosition };
  }

  const availableAt = cursor?.availableAt ?? now;
  const value = buildValue(origin);
  const hasValue = sql`(${buildHasValue(availableAt)} AND sets.available_until > ${availableAt})`;
  const isPastValues = cursor && cursor.sortValue === undefined;
  const buildValueBound = (cursorValue) =>
    sql`${value} >= ${cursorValue} AND (${value} > ${cursorValue} OR ${isOlderThanCursor})`;

  let remainsWithValue = hasValue;
  if (cursor) {
    remainsWithValue = isPastValues
      ? sql`FALSE`
      : sql`${hasValue} AND ${buildValueBound(buildCursorValue(cursor.sortValue))}`;
  }
  const remainsWithoutValue = sql`${hasValue} IS NOT TRUE AND ${isPastValues ? isOlderThanCursor : sql`TRUE`}`;

  return {
    value,
    hasValue,
    remainsWithValue,
    remainsWithoutValue,
    isAfterCursor: cursor ? sql`(${remainsWithValue} OR ${remainsWithoutValue})` : sql`TRUE`,
    isPastValues,
    buildRange: (scale) => buildRange?.(origin, cursor, scale),
    formatCursor: (row) =>
      `${formatPosition(row)}_${availableAt.getTime()}${row.sortValue === null ? '' : `_${Number(row.sortValue)}`}`,
  };
}
