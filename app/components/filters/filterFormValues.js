import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import { DEFAULT_RADIUS_MI } from '@scanline-scout/common/limits.js';
import {
  convertCentsToUnits,
  convertUnitsToCents,
  parseTypedPrice,
} from '@scanline-scout/common/money.js';
import { DEFAULT_SORT, FILTERS } from '@scanline-scout/common/schemas/filters.js';
import { getOrigin, getOriginName, normalizeFilters } from '../../utils/filters.js';
import { formatPriceInput } from '../../utils/priceInput.js';

const EMPTY_VALUES_BY_FIELD_TYPE = { commaSeparated: [], boolean: false };
const EMPTY_FORM_VALUES = Object.fromEntries(
  Object.values(FILTERS)
    .flatMap(({ fields }) => Object.entries(fields))
    .map(([name, field]) => [name, EMPTY_VALUES_BY_FIELD_TYPE[field.type] ?? '']),
);

/** Returns the amount that `text` gives in whole units, or null when it is not a price. */
export function parsePriceUnits(text, currency) {
  const cents = parseTypedPrice(text, currency);
  return cents === null ? null : convertCentsToUnits(cents, currency);
}

/** `place` is the text of the town field. `lat` and `lng` are empty until it has been resolved. */
export function convertOriginToFormValues(filters) {
  const origin = getOrigin(filters);
  const { country, postalCode = '', lat = '', lng = '' } = origin;
  return { country, postalCode, lat, lng, place: lat === '' ? '' : getOriginName(origin) };
}

export function convertFiltersToFormValues(rawFilters) {
  const filters = normalizeFilters(rawFilters);
  const currency = filters.currency ?? getCountryCurrency(filters.country);
  const formatPrice = (units) =>
    units === undefined ? '' : formatPriceInput(convertUnitsToCents(units, currency), currency);
  return {
    ...EMPTY_FORM_VALUES,
    radiusMi: DEFAULT_RADIUS_MI,
    sort: DEFAULT_SORT,
    ...filters,
    ...convertOriginToFormValues(filters),
    currency,
    priceMin: formatPrice(filters.priceMin),
    priceMax: formatPrice(filters.priceMax),
    sizeMin: String(filters.sizeMin ?? ''),
    sizeMax: String(filters.sizeMax ?? ''),
  };
}

/** Reduces a typed size, such as `27"` or "13,5 in", to its number. */
function removeSizeUnit(text) {
  return text
    .trim()
    .replace(/(\d)\s*(?:["“”″]|''|in\.?|inch(?:es)?|zoll)$/i, '$1')
    .replace(',', '.');
}

/** A price or size that cannot be parsed stays text, which `filtersSchema` then rejects. */
export function convertFormValuesToFilters(values) {
  const parsePrice = (text) => parsePriceUnits(text, values.currency) ?? text.trim();
  return {
    ...values,
    locality: values.place,
    priceMin: parsePrice(values.priceMin),
    priceMax: parsePrice(values.priceMax),
    sizeMin: removeSizeUnit(values.sizeMin),
    sizeMax: removeSizeUnit(values.sizeMax),
  };
}
