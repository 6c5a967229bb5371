import { EARTH_RADIUS_MI } from '@scanline-scout/common/distance.js';
import { Joi } from '@scanline-scout/common/schemas/fields.js';
import { DEFAULT_SORT } from '@scanline-scout/common/schemas/filters.js';
import sql from 'sql-template-tag';
import {
  SET_POINT,
  buildCircleCondition,
  buildDegreeCondition,
  buildDotProduct,
  getCircle,
  getUnitVector,
} from './geometry.js';

// Every order is ascending by a sort value, and then newest first. A set that is not available or
// lacks the value has none and comes last. With `newest`, no set has one.

// "<listedAt>_<id>[_<availableAt>[_<sortValue>]]", with times in epoch milliseconds.
const CURSOR_PATTERN =
  /^(-?\d{1,13})_([1-9]\d{0,17})(?:_(\d{1,13})(?:_(-?\d{1,15}(?:\.\d{1,30})?(?:e-\d{1,2})?))?)?$/;
const ROUNDING_MARGIN_MI = 0.1;

export const NEWEST_FIRST = sql`sets.listed_at DESC, sets.id DESC`;

/**
 * The point index orders by degrees, which is not the order of distance. Still, a circle that holds
 * any page of sets also holds the nearest page.
 */
function buildNearestRange(origin, sortValue) {
  const radiusMi = Math.acos(Math.max(-1, Math.min(1, -sortValue))) * EARTH_RADIUS_MI;
  const circle = getCircle(origin, radiusMi + ROUNDING_MARGIN_MI);
  return sql`${buildCircleCondition(circle)} AND ${buildDegreeCondition(circle)}`;
}

/**
 * `buildValue` gives the sort value as SQL, and `buildCursorValue` a cursor's number in that type.
 * An order that no index has gives `buildApproximateValue`, which one has, and `buildRange`, which
 * selects at least the sets up to a sort value.
 */
const SORT_ORDERS = {
  newest: {},
  nearest: {
    buildValue: (origin) => sql`(-${buildDotProduct(getUnitVector(origin))})`,
    buildHasValue: () => sql`sets.lat IS NOT NULL`,
    buildCursorValue: (value) => sql`${value}::float8`,
    buildApproximateValue: ({ lat, lng }) => sql`${SET_POINT} <-> point(${lng}, ${lat})`,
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
  const { buildValue, buildHasValue, buildCursorValue, buildApproximateValue, buildRange } =
    SORT_ORDERS[sort];
  const isOlderThanCursor = cursor
    ? sql`(sets.listed_at, sets.id) < (${cursor.listedAt}, ${cursor.id})`
    : sql`TRUE`;
  const formatPosition = (row) => `${row.listedAt.getTime()}_${row.id}`;
  if (!buildValue) {
    return {
      value: null,
      valueOrNull: sql`NULL`,
      isAfterCursor: isOlderThanCursor,
      formatCursor: formatPosition,
    };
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
    valueOrNull: sql`CASE WHEN ${hasValue} THEN ${value} END`,
    remainsWithValue,
    remainsWithoutValue,
    isAfterCursor: cursor ? sql`(${remainsWithValue} OR ${remainsWithoutValue})` : sql`TRUE`,
    approximateValue: buildApproximateValue?.(origin),
    buildRange: (sortValue) => buildRange(origin, sortValue),
    formatCursor: (row) =>
      `${formatPosition(row)}_${availableAt.getTime()}${row.sortValue === null ? '' : `_${Number(row.sortValue)}`}`,
  };
}
