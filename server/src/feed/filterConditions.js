import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import { EARTH_RADIUS_MI } from '@scanline-scout/common/distance.js';
import { SHIPS_WORLDWIDE } from '@scanline-scout/common/enums.js';
import { EXCHANGE_RATES_DATE, convertToUsdCents } from '@scanline-scout/common/exchangeRates.js';
import { getFeedCutoff } from '@scanline-scout/common/lifecycle.js';
import { DEFAULT_RADIUS_MI } from '@scanline-scout/common/limits.js';
import { convertUnitsToCents } from '@scanline-scout/common/money.js';
import { ANY_RADIUS } from '@scanline-scout/common/schemas/filters.js';
import sql, { join, raw } from 'sql-template-tag';
import { SEARCH_TEXT_VERSION, buildSearchQuery } from '../sets/searchText.js';
import { buildBoxCondition, buildDotProduct, getBoundingBox, getUnitVector } from './geometry.js';

// The one translation of filters to SQL, for the Feed, the Map and saved searches.
// Every condition refers to a relation named `sets`.

const MAX_INTEGER = 2 ** 31 - 1;

function getListValues(name, list) {
  return list?.length > 0 && { [name]: list };
}

/** `shipsToMe` only widens a radius: without one, every set already passes. */
function getDistanceValues({ radiusMi = DEFAULT_RADIUS_MI, shipsToMe, country }, { origin }) {
  if (!origin || radiusMi === ANY_RADIUS) {
    return null;
  }
  return {
    ...getBoundingBox(origin, radiusMi),
    ...getUnitVector(origin),
    minDotProduct: Math.cos(radiusMi / EARTH_RADIUS_MI),
    destinations: shipsToMe ? [country, SHIPS_WORLDWIDE] : null,
  };
}

function getPriceValues({ priceMin, priceMax, country, currency = getCountryCurrency(country) }) {
  if (priceMin === undefined && priceMax === undefined) {
    return null;
  }
  const minCents = convertUnitsToCents(priceMin ?? 0, currency);
  const maxCents = priceMax === undefined ? null : convertUnitsToCents(priceMax, currency);
  return {
    priceCurrency: currency,
    minCents,
    maxCents: maxCents ?? MAX_INTEGER,
    minUsdCents: convertToUsdCents(minCents, currency),
    maxUsdCents: maxCents === null ? MAX_INTEGER : convertToUsdCents(maxCents, currency),
  };
}

/**
 * `getValues` gives a filter's operands, or nothing while it is off, and `types` their SQL types.
 * `buildCondition` gets each operand as SQL: a parameter for one search, or a column for all saved
 * searches at once. `factColumn` is NULL in the sets that `includeUnknown` adds.
 * Cheap and selective conditions come first.
 */
const FILTER_CONDITIONS = {
  model: {
    types: { modelId: 'bigint' },
    getValues: ({ modelId }) => modelId && { modelId },
    buildCondition: ({ modelId }) => sql`sets.model_id = ${modelId}`,
  },
  distance: {
    types: {
      south: 'float8',
      north: 'float8',
      west: 'float8',
      east: 'float8',
      x: 'float8',
      y: 'float8',
      z: 'float8',
      minDotProduct: 'float8',
      destinations: 'text[]',
    },
    getValues: getDistanceValues,
    buildCondition: (values) => sql`
      ${buildBoxCondition(values)} AND ${buildDotProduct(values)} >= ${values.minDotProduct}
      OR sets.ships_to && ${values.destinations}`,
  },
  price: {
    types: {
      minCents: 'integer',
      maxCents: 'integer',
      minUsdCents: 'integer',
      maxUsdCents: 'integer',
      priceCurrency: 'text',
    },
    getValues: getPriceValues,
    buildCondition: ({ minCents, maxCents, priceCurrency }) => sql`
      sets.currency = ${priceCurrency} AND sets.price_cents BETWEEN ${minCents} AND ${maxCents}`,
  },
  types: {
    types: { types: 'set_type[]' },
    getValues: ({ types }) => getListValues('types', types),
    buildCondition: ({ types }) => sql`sets.type = ANY(${types})`,
  },
  source: {
    types: { source: 'text' },
    getValues: ({ source }) => source && { source },
    buildCondition: ({ source }) => sql`sets.source = ${source}`,
  },
  marketplaces: {
    types: { marketplaces: 'text[]' },
    getValues: ({ marketplaces }) => getListValues('marketplaces', marketplaces),
    buildCondition: ({ marketplaces }) => sql`sets.marketplaces && ${marketplaces}`,
  },
  brands: {
    types: { brandList: 'text' },
    getValues: ({ brands }) => brands?.length > 0 && { brandList: brands.join(',') },
    // PostgreSQL lowercases both sides, because its rules differ from JavaScript's outside ASCII.
    buildCondition: ({ brandList }) =>
      sql`sets.brand_key = ANY(string_to_array(lower(${brandList}), ','))`,
  },
  query: {
    types: { searchQuery: 'tsquery' },
    getValues: ({ query = '' }) => {
      const searchQuery = buildSearchQuery(query);
      return searchQuery && { searchQuery };
    },
    buildCondition: ({ searchQuery }) => sql`sets.search_tokens @@ ${searchQuery}`,
  },
};

const FILTER_ENTRIES = Object.values(FILTER_CONDITIONS);
const VALUE_COLUMN_LIST = [
  ...FILTER_ENTRIES.flatMap(({ types }) => Object.entries(types)),
  ['includeUnknown', 'boolean'],
]
  .map(([name, type]) => `"${name}" ${type}`)
  .join(', ');

/** The column definitions that turn a result of `getFilterValues` from JSON into a row. */
export const FILTER_VALUE_COLUMNS = raw(VALUE_COLUMN_LIST);
/** Stored results of `getFilterValues` are valid for one version. Raise it when an entry changes. */
export const FILTER_VALUES_VERSION = `1:${SEARCH_TEXT_VERSION}:${EXCHANGE_RATES_DATE}`;

function buildEntryCondition({ types, factColumn, buildCondition }, buildOperand) {
  const operands = Object.entries(types).map(([name, type]) => [name, buildOperand(name, type)]);
  const condition = buildCondition(Object.fromEntries(operands));
  return factColumn
    ? sql`(${condition} OR ${buildOperand('includeUnknown', 'boolean')} AND ${factColumn} IS NULL)`
    : sql`(${condition})`;
}

/** A filter is off when its first operand is missing. */
function getFirstValueName({ types }) {
  return Object.keys(types)[0];
}

/** Returns the operands of validated `filters`. `origin` is a result of `resolveFilterOrigin`. */
export function getFilterValues(filters, origin, now) {
  return Object.assign(
    { includeUnknown: filters.includeUnknown === true },
    ...FILTER_ENTRIES.map((entry) => entry.getValues(filters, { origin, now })),
  );
}

/** Returns the condition for one search. Only `availableOnly` needs `now`. */
export function buildFilterCondition(filters, origin, now) {
  const values = getFilterValues(filters, origin, now);
  const conditions = FILTER_ENTRIES.filter((entry) => getFirstValueName(entry) in values).map(
    (entry) => buildEntryCondition(entry, (name, type) => sql`${values[name]}::${raw(type)}`),
  );
  return join([sql`TRUE`, ...conditions], ' AND ');
}

/** Returns the condition that joins `sets` to `searches`, a relation of `FILTER_VALUE_COLUMNS`. */
export function buildColumnFilterCondition() {
  const buildColumn = (name) => raw(`searches."${name}"`);
  const conditions = FILTER_ENTRIES.map(
    (entry) =>
      sql`(${buildColumn(getFirstValueName(entry))} IS NULL OR ${buildEntryCondition(entry, buildColumn)})`,
  );
  return join(conditions, ' AND ');
}

export function buildInFeedCondition(now) {
  return sql`sets.in_feed AND sets.ends_at > ${getFeedCutoff(now)}`;
}

/** Returns the filters' price bounds in minor units. A missing bound is null. */
export function getPriceRange(filters) {
  const currency = filters.currency ?? getCountryCurrency(filters.country);
  const convertBound = (units) =>
    units === undefined ? null : convertUnitsToCents(units, currency);
  return {
    currency,
    minCents: convertBound(filters.priceMin),
    maxCents: convertBound(filters.priceMax),
  };
}
