import { convertUnitsToCents, formatMoney } from '@scanline-scout/common/money.js';
import { ANY_RADIUS, FILTERS } from '@scanline-scout/common/schemas/filters.js';
import { SET_TYPE_DETAILS } from '../constants/setTypes.js';
import { getOriginName, hasRadius, normalizeFilters } from './filters.js';
import { describeMarketplace } from './marketplaces.js';
import { getUnits } from './units.js';

function formatRange(min, max, formatBound) {
  if (max === undefined) {
    return `${formatBound(min)} and up`;
  }
  if (min === undefined) {
    return `Up to ${formatBound(max)}`;
  }
  return min === max ? formatBound(min) : `${formatBound(min)} to ${formatBound(max)}`;
}

export function formatSizeRange({ sizeMin, sizeMax }) {
  return formatRange(sizeMin, sizeMax, (sizeIn) => `${sizeIn}″`);
}

function formatPriceRange({ priceMin, priceMax, currency }) {
  const formatUnits = (units) => formatMoney(convertUnitsToCents(units, currency), currency);
  return priceMax === 0 ? 'Free' : formatRange(priceMin, priceMax, formatUnits);
}

/** Names the choice with `value`. A list that is no single choice is named by its items. */
export function formatChoice(choices, value) {
  const findLabel = (items) =>
    choices.find((choice) => String(choice.value) === String(items))?.label;
  const sortedItems = [value].flat().sort();
  return findLabel(sortedItems) ?? sortedItems.map(findLabel).join(' or ');
}

function describeWhole({ name, fields }, label) {
  const removal = Object.fromEntries(Object.keys(fields).map((parameter) => [parameter, null]));
  return [{ key: name, label, removal }];
}

function describeItems({ name }, filters, getLabel = String) {
  return filters[name].map((value) => ({
    key: `${name}:${value}`,
    label: getLabel(value),
    removal: { [name]: filters[name].filter((other) => other !== value) },
  }));
}

function describeDistance(_filter, filters, { units }) {
  if (!hasRadius(filters)) {
    return [];
  }
  const shortLabel = `Within ${units.formatDistance(filters.radiusMi)}`;
  const label = `${shortLabel} of ${getOriginName(filters)}`;
  return [
    { key: 'radius', label, shortLabel, removal: { radiusMi: ANY_RADIUS } },
    filters.shipsToMe && { key: 'shipping', label: 'Ships to me', removal: { shipsToMe: null } },
  ].filter(Boolean);
}

const DESCRIBERS_BY_KIND = {
  text: (filter, filters) => describeWhole(filter, `“${filters[filter.name]}”`),
  distance: describeDistance,
  size: (filter, filters) => describeWhole(filter, formatSizeRange(filters)),
  price: (filter, filters) => describeWhole(filter, formatPriceRange(filters)),
  model: (filter, filters) => describeWhole(filter, filters.modelName ?? 'One model'),
  switch: (filter) => describeWhole(filter, filter.label),
  choice: (filter, filters) =>
    describeWhole(filter, formatChoice(filter.choices, filters[filter.name])),
  list: (filter, filters) => describeItems(filter, filters),
  brands: (filter, filters) => describeItems(filter, filters),
  types: (filter, filters) =>
    describeItems(filter, filters, (type) => SET_TYPE_DETAILS[type].shortLabel),
  marketplaces: (filter, filters, { marketplaces }) =>
    describeItems(filter, filters, (name) => describeMarketplace(name, marketplaces).label),
};

/**
 * Returns `{name, key, label, removal}` per active filter. `removal` is the update that ends it.
 * A `shortLabel` leaves out the place, for a screen that already names it.
 */
export function describeFilters(rawFilters, marketplaces, viewerUnits) {
  const filters = normalizeFilters(rawFilters);
  const units = viewerUnits ?? getUnits(filters.country);
  return Object.entries(FILTERS)
    .filter(([, { fields }]) => Object.keys(fields).some((parameter) => parameter in filters))
    .flatMap(([name, filter]) =>
      DESCRIBERS_BY_KIND[filter.kind]({ ...filter, name }, filters, { marketplaces, units }).map(
        (description) => ({ ...description, name }),
      ),
    );
}
