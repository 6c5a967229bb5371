import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import { SHIPS_WORLDWIDE } from '@scanline-scout/common/enums.js';
import { EXCHANGE_RATES_DATE, convertToUsdCents } from '@scanline-scout/common/exchangeRates.js';
import { DEFAULT_RADIUS_MI } from '@scanline-scout/common/limits.js';
import { convertUnitsToCents } from '@scanline-scout/common/money.js';
import { ANY_RADIUS } from '@scanline-scout/common/schemas/filters.js';
import sql, { join, raw } from 'sql-template-tag';
import { SEARCH_TEXT_VERSION, buildSearchQuery } from '../sets/searchText.js';
import { buildCircleCondition, buildDegreeCondition, getCircle } from './geometry.js';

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
    ...getCircle(origin, radiusMi),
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
 * `isBroad` marks a filter that most sets pass. `buildIndexCondition` gets the operands as values,
 * and adds what the filter's index needs.
 * Cheap and selective conditions come first.
 */
const FILTER_CONDITIONS = {
  model: {
    types: { modelId: 'bigint' },
    getValues: ({ modelId }) => modelId && { modelId },
    // The merged ids are hashed once per statement, so a join looks up only those.
    buildCondition: ({ modelId }) => sql`
      sets.model_id = CASE
        WHEN ${modelId} IN (SELECT id FROM models WHERE merged_into IS NOT NULL)
        THEN (SELECT merged_into FROM models WHERE id = ${modelId})
        ELSE ${modelId}
      END`,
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
    buildIndexCondition: (values) => !values.destinations && buildDegreeCondition(values),
    buildCondition: (values) =>
      sql`${buildCircleCondition(values)} OR sets.ships_to && ${values.destinations}`,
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
    // A price in the filter's own currency is compared exactly, without the rounding of a conversion.
    buildCondition: ({ minCents, maxCents, minUsdCents, maxUsdCents, priceCurrency }) => sql`
      sets.price_usd_cents BETWEEN ${minUsdCents} AND ${maxUsdCents}
      AND (sets.currency <> ${priceCurrency} OR sets.price_cents BETWEEN ${minCents} AND ${maxCents})`,
  },
  size: {
    types: { sizeMin: 'float8', sizeMax: 'float8' },
    factColumn: sql`sets.screen_size_in`,
    getValues: ({ sizeMin, sizeMax }) =>
      (sizeMin ?? sizeMax) !== undefined && {
        sizeMin: sizeMin ?? 0,
        sizeMax: sizeMax ?? MAX_INTEGER,
      },
    buildCondition: ({ sizeMin, sizeMax }) =>
      sql`sets.screen_size_in BETWEEN ${sizeMin} AND ${sizeMax}`,
  },
  availableOnly: {
    types: { availableAt: 'timestamptz' },
    getValues: ({ availableOnly }, { now }) => availableOnly && { availableAt: now },
    isBroad: true,
    buildCondition: ({ availableAt }) => sql`sets.available_until > ${availableAt}`,
  },
  excludeForParts: {
    types: { excludedCondition: 'text' },
    getValues: ({ excludeForParts }) => excludeForParts && { excludedCondition: 'for_parts' },
    isBroad: true,
    buildCondition: ({ excludedCondition }) =>
      sql`sets.condition IS DISTINCT FROM ${excludedCondition}`,
  },
  scanTypes: {
    types: { scanTypes: 'text[]' },
    factColumn: sql`sets.scan_type`,
    getValues: ({ scanTypes }) => getListValues('scanTypes', scanTypes),
    buildCondition: ({ scanTypes }) => sql`sets.scan_type = ANY(${scanTypes})`,
  },
  inputs: {
    types: { inputKeys: 'text[]' },
    factColumn: sql`sets.input_keys`,
    getValues: ({ inputs }) => getListValues('inputKeys', inputs),
    buildCondition: ({ inputKeys }) => sql`sets.input_keys && get_input_keys(${inputKeys})`,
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
    buildIndexCondition: () => sql`NOT sets.is_expired`,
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

function listActiveEntries(values) {
  return FILTER_ENTRIES.filter((entry) => getFirstValueName(entry) in values);
}

/** Returns the condition for one search. Only `availableOnly` needs `now`. */
export function buildFilterCondition(filters, origin, now) {
  const values = getFilterValues(filters, origin, now);
  const conditions = listActiveEntries(values).map((entry) =>
    buildEntryCondition(entry, (name, type) => sql`${values[name]}::${raw(type)}`),
  );
  return join([sql`TRUE`, ...conditions], ' AND ');
}

/** Excludes no set in the Feed that passes `filters`, and lets their indexes serve them. */
export function buildIndexCondition(filters, origin) {
  const values = getFilterValues(filters, origin);
  const conditions = listActiveEntries(values).map((entry) => entry.buildIndexCondition?.(values));
  return join([sql`TRUE`, ...conditions.filter(Boolean)], ' AND ');
}

export function isLimitedToRadius(filters, origin) {
  return getDistanceValues(filters, { origin })?.destinations === null;
}

export function hasOnlyBroadFilters(filters, origin) {
  return listActiveEntries(getFilterValues(filters, origin)).every((entry) => entry.isBroad);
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
