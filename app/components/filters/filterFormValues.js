import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import { DEFAULT_RADIUS_MI } from '@scanline-scout/common/limits.js';
import {
  convertCentsToUnits,
  convertUnitsToCents,
  parseTypedPrice,
} from '@scanline-scout/common/money.js';
import { normalizeFilters } from '../../utils/filters.js';
import { formatPriceInput } from '../../utils/priceInput.js';

const EMPTY_FORM_VALUES = {
  query: '',
  postalCode: '',
  radiusMi: DEFAULT_RADIUS_MI,
  shipsToMe: false,
  brands: [],
  types: [],
  marketplaces: [],
  source: '',
};

/** Returns the amount that `text` gives in whole units, or null when it is not a price. */
export function parsePriceUnits(text, currency) {
  const cents = parseTypedPrice(text, currency);
  return cents === null ? null : convertCentsToUnits(cents, currency);
}

export function convertFiltersToFormValues(rawFilters) {
  const filters = normalizeFilters(rawFilters);
  const currency = filters.currency ?? getCountryCurrency(filters.country);
  const formatPrice = (units) =>
    units === undefined ? '' : formatPriceInput(convertUnitsToCents(units, currency), currency);
  return {
    ...EMPTY_FORM_VALUES,
    ...filters,
    currency,
    priceMin: formatPrice(filters.priceMin),
    priceMax: formatPrice(filters.priceMax),
  };
}

/** A price that cannot be parsed stays text, which `filtersSchema` then rejects. */
export function convertFormValuesToFilters(values) {
  const parsePrice = (text) => parsePriceUnits(text, values.currency) ?? text.trim();
  return {
    ...values,
    priceMin: parsePrice(values.priceMin),
    priceMax: parsePrice(values.priceMax),
  };
}
