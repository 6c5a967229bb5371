import { DEFAULT_COUNTRY } from '../countries.js';
import { SET_SOURCES, SET_TYPES } from '../enums.js';
import {
  MAX_BRAND_LENGTH,
  MAX_PRICE_UNITS,
  MAX_QUERY_LENGTH,
  MAX_RADIUS_MI,
  MIN_RADIUS_MI,
} from '../limits.js';
import {
  Joi,
  countryField,
  createPostalCodeField,
  currencyField,
  keywordField,
  singleLineTextField,
} from './fields.js';
import { PRICE_RANGE_MESSAGE } from './finds.js';

/** The `radiusMi` value that turns the distance filter off. */
export const ANY_RADIUS = 'any';

const MAX_LIST_LENGTH = 100;
const EMPTY_VALUES = ['', null];
const RADIUS_MESSAGE = `Radius must be ${MIN_RADIUS_MI} to ${MAX_RADIUS_MI} miles, or "any".`;

const ListJoi = Joi.extend({
  type: 'commaSeparated',
  base: Joi.array(),
  prepare: (value) =>
    typeof value === 'string'
      ? { value: value.split(',').filter((item) => item.trim() !== '') }
      : undefined,
});

function createListField(itemField) {
  return ListJoi.commaSeparated().items(itemField).max(MAX_LIST_LENGTH).empty(null);
}

const priceField = Joi.number()
  .min(0)
  .max(MAX_PRICE_UNITS)
  .empty(EMPTY_VALUES)
  .label('Price')
  .messages({ 'number.min': PRICE_RANGE_MESSAGE, 'number.max': PRICE_RANGE_MESSAGE });

/**
 * The filters of the Feed, the Map and a saved search. With a `postalCode` and no `radiusMi`, the
 * radius is `DEFAULT_RADIUS_MI`. Prices are in whole units of `currency`, or of the country's.
 */
export const filtersSchema = Joi.object({
  query: singleLineTextField.max(MAX_QUERY_LENGTH).empty(EMPTY_VALUES).label('Search text'),
  country: countryField.empty(EMPTY_VALUES).default(DEFAULT_COUNTRY),
  postalCode: createPostalCodeField().empty(EMPTY_VALUES),
  radiusMi: Joi.number()
    .min(MIN_RADIUS_MI)
    .max(MAX_RADIUS_MI)
    .allow(ANY_RADIUS)
    .empty(EMPTY_VALUES)
    .messages({
      'number.base': RADIUS_MESSAGE,
      'number.min': RADIUS_MESSAGE,
      'number.max': RADIUS_MESSAGE,
    }),
  shipsToMe: Joi.boolean().truthy('1').falsy('0').empty(EMPTY_VALUES),
  brands: createListField(singleLineTextField.max(MAX_BRAND_LENGTH).label('Brand')),
  types: createListField(keywordField.valid(...SET_TYPES).label('Type')),
  priceMin: priceField,
  priceMax: priceField.custom((priceMax, helpers) => {
    const { priceMin } = helpers.state.ancestors[0];
    return typeof priceMin === 'number' && priceMax < priceMin
      ? helpers.message('The maximum price must not be below the minimum.')
      : priceMax;
  }),
  currency: currencyField.empty(EMPTY_VALUES),
  marketplaces: createListField(keywordField.max(40).label('Marketplace')),
  source: keywordField
    .valid(...SET_SOURCES)
    .empty(EMPTY_VALUES)
    .label('Source'),
});
