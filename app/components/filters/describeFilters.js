import { convertUnitsToCents, formatMoney } from '@scanline-scout/common/money.js';
import { ANY_RADIUS } from '@scanline-scout/common/schemas/filters.js';
import { SET_TYPE_DETAILS } from '../../constants/setTypes.js';
import { hasRadius, normalizeFilters } from '../../utils/filters.js';
import { describeMarketplace } from '../../utils/marketplaces.js';

export const SOURCE_LABELS = { marketplace: 'Listings', community: 'Community finds' };

function formatPriceRange({ priceMin, priceMax, currency }) {
  const formatUnits = (units) => formatMoney(convertUnitsToCents(units, currency), currency);
  if (priceMax === undefined) {
    return `${formatUnits(priceMin)} and up`;
  }
  if (priceMax === 0) {
    return 'Free';
  }
  return priceMin === undefined
    ? `Up to ${formatUnits(priceMax)}`
    : `${formatUnits(priceMin)} to ${formatUnits(priceMax)}`;
}

function describeListFilter(filters, name, getLabel) {
  const values = filters[name] ?? [];
  return values.map((value) => ({
    key: `${name}:${value}`,
    label: getLabel(value),
    removal: { [name]: values.filter((other) => other !== value) },
  }));
}

/** Returns `{key, label, removal}` per active filter. `removal` is the update that turns it off. */
export function describeFilters(rawFilters, marketplaces) {
  const filters = normalizeFilters(rawFilters);
  const { query, postalCode, radiusMi, shipsToMe, currency, source } = filters;
  return [
    query && { key: 'query', label: `“${query}”`, removal: { query: null } },
    hasRadius(filters) && {
      key: 'radius',
      label: `Within ${radiusMi} mi of ${postalCode}`,
      removal: { radiusMi: ANY_RADIUS },
    },
    hasRadius(filters) &&
      shipsToMe && { key: 'shipping', label: 'Ships to me', removal: { shipsToMe: null } },
    ...describeListFilter(filters, 'types', (type) => SET_TYPE_DETAILS[type].shortLabel),
    ...describeListFilter(filters, 'brands', (brand) => brand),
    currency && {
      key: 'price',
      label: formatPriceRange(filters),
      removal: { priceMin: null, priceMax: null },
    },
    source && { key: 'source', label: SOURCE_LABELS[source], removal: { source: null } },
    ...describeListFilter(
      filters,
      'marketplaces',
      (name) => describeMarketplace(name, marketplaces).label,
    ),
  ].filter(Boolean);
}
