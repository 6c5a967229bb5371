import { DEFAULT_COUNTRY, getCountryCurrency } from '@scanline-scout/common/countries.js';
import { DEFAULT_RADIUS_MI } from '@scanline-scout/common/limits.js';
import {
  ANY_RADIUS,
  DEFAULT_SORT,
  FACT_PARAMETERS,
  SORTS,
  hasOrigin,
} from '@scanline-scout/common/schemas/filters.js';

// In the viewer's unit of distance.
const WIDER_RADII = [25, 50, 100, 250, 500];

function isEmptyValue(value) {
  return value == null || value === false || value.length === 0;
}

function removeEmptyValues(object) {
  return Object.fromEntries(Object.entries(object).filter(([, value]) => !isEmptyValue(value)));
}

/** Returns the place of `filters`: `{country}` with a `postalCode`, or with `lat, lng, locality`. */
export function getOrigin({ country = DEFAULT_COUNTRY, postalCode, lat, lng, locality }) {
  return removeEmptyValues(lat == null ? { country, postalCode } : { country, lat, lng, locality });
}

export function isSameOrigin(first, second) {
  return JSON.stringify(getOrigin(first)) === JSON.stringify(getOrigin(second));
}

export function getOriginName({ postalCode, locality }) {
  return locality ?? postalCode ?? 'the chosen point';
}

/** Returns `filters` with the place of `origin` instead of their own. */
export function replaceOrigin(filters, origin) {
  const { postalCode, lat, lng, locality, ...otherFilters } = filters;
  return { ...otherFilters, ...getOrigin(origin) };
}

export function hasFactFilter(filters) {
  return FACT_PARAMETERS.some((name) => !isEmptyValue(filters[name]));
}

/** Drops every filter that has no effect, so that equal searches have equal query keys. */
export function normalizeFilters(filters) {
  const { country = DEFAULT_COUNTRY, sort } = filters;
  const isPlaced = hasOrigin(filters);
  const hasPrice = filters.priceMin != null || filters.priceMax != null;
  return removeEmptyValues({
    ...replaceOrigin(filters, filters),
    radiusMi: isPlaced && (filters.radiusMi ?? DEFAULT_RADIUS_MI),
    shipsToMe: isPlaced && filters.shipsToMe,
    currency: hasPrice && (filters.currency ?? getCountryCurrency(country)),
    marketplaces: filters.source !== 'community' && filters.marketplaces,
    modelName: filters.modelId && filters.modelName,
    includeUnknown: hasFactFilter(filters) && filters.includeUnknown,
    sort: sort !== DEFAULT_SORT && (isPlaced || !SORTS[sort]?.needsOrigin) && sort,
  });
}

/** Returns filters that pass every set but still measure distances from `origin`. */
export function getClearedFilters(origin) {
  return normalizeFilters({ ...getOrigin(origin), radiusMi: ANY_RADIUS });
}

export function hasRadius(filters) {
  return typeof filters.radiusMi === 'number';
}

/** Returns a key that is equal for searches that differ only in where distances are measured from. */
export function getResultsKey(filters) {
  const { country, postalCode, lat, lng, locality, radiusMi, shipsToMe, ...otherFilters } = filters;
  const doesOriginMatter = hasRadius(filters) || SORTS[filters.sort]?.needsOrigin;
  return JSON.stringify(Object.entries(doesOriginMatter ? filters : otherFilters).sort());
}

/** Converts a `radius` in the distance unit of `units` to a value of `radiusMi`. */
export function convertToRadiusMi(radius, { unitsPerMile }) {
  return Math.round((radius / unitsPerMile) * 100) / 100;
}

export function convertFromRadiusMi(radiusMi, { unitsPerMile }) {
  return Math.round(radiusMi * unitsPerMile);
}

/** Returns the first round radius that at least doubles `radiusMi`, or else `ANY_RADIUS`. */
export function getWiderRadius(radiusMi, units) {
  const radius = WIDER_RADII.find((wider) => wider >= 2 * convertFromRadiusMi(radiusMi, units));
  return radius ? convertToRadiusMi(radius, units) : ANY_RADIUS;
}
