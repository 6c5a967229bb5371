import { DEFAULT_COUNTRY, getCountryCurrency } from '@scanline-scout/common/countries.js';
import { DEFAULT_RADIUS_MI } from '@scanline-scout/common/limits.js';
import { ANY_RADIUS } from '@scanline-scout/common/schemas/filters.js';

const RADIUS_PRESETS_MI = [25, 50, 100, 250, 500];

function isEmptyValue(value) {
  return value == null || value === false || value.length === 0;
}

/** Drops every filter that has no effect, so that equal searches have equal query keys. */
export function normalizeFilters(filters) {
  const country = filters.country ?? DEFAULT_COUNTRY;
  const hasOrigin = Boolean(filters.postalCode);
  const hasPrice = filters.priceMin != null || filters.priceMax != null;
  const entries = Object.entries({
    ...filters,
    country,
    radiusMi: hasOrigin && (filters.radiusMi ?? DEFAULT_RADIUS_MI),
    shipsToMe: hasOrigin && filters.shipsToMe,
    currency: hasPrice && (filters.currency ?? getCountryCurrency(country)),
    marketplaces: filters.source !== 'community' && filters.marketplaces,
  });
  return Object.fromEntries(entries.filter(([, value]) => !isEmptyValue(value)));
}

/** Returns filters that pass every set but still measure distances from the same place. */
export function getClearedFilters({ country, postalCode }) {
  return normalizeFilters({ country, postalCode, radiusMi: ANY_RADIUS });
}

export function hasRadius(filters) {
  return typeof filters.radiusMi === 'number';
}

/** Returns the first preset that at least doubles `radiusMi`, or else `ANY_RADIUS`. */
export function getWiderRadius(radiusMi) {
  return RADIUS_PRESETS_MI.find((preset) => preset >= 2 * radiusMi) ?? ANY_RADIUS;
}
