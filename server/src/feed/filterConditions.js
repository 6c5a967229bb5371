import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import { EARTH_RADIUS_MI, convertToRadians } from '@scanline-scout/common/distance.js';
import { SHIPS_WORLDWIDE } from '@scanline-scout/common/enums.js';
import { getFeedCutoff } from '@scanline-scout/common/lifecycle.js';
import { DEFAULT_RADIUS_MI } from '@scanline-scout/common/limits.js';
import { convertUnitsToCents } from '@scanline-scout/common/money.js';
import { ANY_RADIUS } from '@scanline-scout/common/schemas/filters.js';
import sql, { join } from 'sql-template-tag';
import { getBoundingBox } from './boundingBox.js';
import { buildSearchQuery } from '../sets/searchText.js';

// The one translation of filters to SQL, for the Feed, the Map and saved searches.
// Every condition refers to a relation named `sets`.

export function buildInFeedCondition(now) {
  return sql`sets.in_feed AND sets.ends_at > ${getFeedCutoff(now)}`;
}

export function buildBoxCondition({ south, north, west, east }) {
  const longitudeCondition =
    west <= east
      ? sql`sets.lng BETWEEN ${west} AND ${east}`
      : sql`(sets.lng >= ${west} OR sets.lng <= ${east})`;
  return sql`sets.lat BETWEEN ${south} AND ${north} AND ${longitudeCondition}`;
}

function buildRadiusCondition(origin, radiusMi) {
  const lat = convertToRadians(origin.lat);
  const lng = convertToRadians(origin.lng);
  return sql`${buildBoxCondition(getBoundingBox(origin, radiusMi))}
    AND sets.unit_x * ${Math.cos(lat) * Math.cos(lng)} + sets.unit_y * ${Math.cos(lat) * Math.sin(lng)}
      + sets.unit_z * ${Math.sin(lat)} >= ${Math.cos(radiusMi / EARTH_RADIUS_MI)}`;
}

/** `shipsToMe` only widens a radius: without one, every set already passes. */
function buildDistanceCondition({ radiusMi = DEFAULT_RADIUS_MI, shipsToMe, country }, origin) {
  if (!origin || radiusMi === ANY_RADIUS) {
    return null;
  }
  const radiusCondition = buildRadiusCondition(origin, radiusMi);
  return shipsToMe
    ? sql`(${radiusCondition} OR sets.ships_to && ${[country, SHIPS_WORLDWIDE]}::text[])`
    : radiusCondition;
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

function buildPriceConditions(filters) {
  const { currency, minCents, maxCents } = getPriceRange(filters);
  return [
    minCents !== null && sql`sets.price_cents >= ${minCents}`,
    maxCents !== null && sql`sets.price_cents <= ${maxCents}`,
    (minCents !== null || maxCents !== null) && sql`sets.currency = ${currency}`,
  ];
}

/**
 * Returns the condition for validated `filters`. `origin` is the centroid of `filters.postalCode`,
 * or null without one.
 */
export function buildFilterCondition(filters, origin) {
  const { query = '', brands = [], types = [], marketplaces = [], source, modelId } = filters;
  const searchQuery = buildSearchQuery(query);
  const conditions = [
    sql`TRUE`,
    types.length > 0 && sql`sets.type = ANY(${types}::set_type[])`,
    ...buildPriceConditions(filters),
    brands.length > 0 &&
      sql`sets.brand_key IN (${join(brands.map((brand) => sql`lower(${brand})`))})`,
    source && sql`sets.source = ${source}`,
    modelId && sql`sets.model_id = ${modelId}`,
    marketplaces.length > 0 && sql`sets.marketplaces && ${marketplaces}::text[]`,
    buildDistanceCondition(filters, origin),
    searchQuery && sql`sets.search_tokens @@ ${searchQuery}::tsquery`,
  ];
  return join(conditions.filter(Boolean), ' AND ');
}
