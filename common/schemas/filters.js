import { DEFAULT_COUNTRY } from '../countries.js';
import { SCAN_TYPES, SET_SOURCES, SET_TYPES } from '../enums.js';
import { hasExchangeRate } from '../exchangeRates.js';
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
  idField,
  keywordField,
  latitudeField,
  longitudeField,
  singleLineTextField,
} from './fields.js';
import { PRICE_RANGE_MESSAGE } from './finds.js';

/** The `radiusMi` value that turns the distance filter off. */
export const ANY_RADIUS = 'any';
export const DEFAULT_SORT = 'newest';
/** `totalCount` and `unknownCount` stop here. */
export const MAX_RESULT_COUNT = 1000;
export const MAX_DISPLAY_NAME_LENGTH = 200;

const MAX_LIST_LENGTH = 100;
const MAX_KEYWORD_LENGTH = 40;
const MAX_SIZE_IN = 100;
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
  return ListJoi.commaSeparated().items(itemField).max(MAX_LIST_LENGTH);
}

/** Returns the fields `<name>Min` and `<name>Max`. */
function createRangeFields(name, field) {
  const minKey = `${name}Min`;
  const maxField = field.custom((max, helpers) => {
    const min = helpers.state.ancestors[0][minKey];
    return typeof min === 'number' && max < min
      ? helpers.message(`The maximum ${name} must not be below the minimum.`)
      : max;
  });
  return { [minKey]: field, [`${name}Max`]: maxField };
}

const switchField = Joi.boolean().truthy('1').falsy('0');
// Names a position or a model in descriptions, and filters nothing.
const displayNameField = singleLineTextField.max(MAX_DISPLAY_NAME_LENGTH);

const radiusField = Joi.number().min(MIN_RADIUS_MI).max(MAX_RADIUS_MI).allow(ANY_RADIUS).messages({
  'number.base': RADIUS_MESSAGE,
  'number.min': RADIUS_MESSAGE,
  'number.max': RADIUS_MESSAGE,
});

const priceField = Joi.number()
  .min(0)
  .max(MAX_PRICE_UNITS)
  .label('Price')
  .messages({ 'number.min': PRICE_RANGE_MESSAGE, 'number.max': PRICE_RANGE_MESSAGE });

const convertibleCurrencyField = currencyField.custom((currency, helpers) =>
  hasExchangeRate(currency)
    ? currency
    : helpers.message("We can't compare prices in that currency."),
);

/**
 * The filters of the Feed, the Map and saved searches, in the order of the form. `fields` are a
 * filter's parameters. Its `kind` selects the app's control and description, and the server's
 * `FILTER_CONDITIONS` has its SQL under the same name.
 */
export const FILTERS = {
  query: {
    kind: 'text',
    fields: { query: singleLineTextField.max(MAX_QUERY_LENGTH).label('Search text') },
  },
  distance: {
    kind: 'distance',
    fields: {
      country: countryField.default(DEFAULT_COUNTRY),
      postalCode: createPostalCodeField(),
      lat: latitudeField,
      lng: longitudeField,
      locality: displayNameField.label('Town'),
      radiusMi: radiusField,
      shipsToMe: switchField,
    },
  },
  size: {
    kind: 'size',
    fields: createRangeFields('size', Joi.number().min(0).max(MAX_SIZE_IN).label('Size')),
  },
  inputs: {
    kind: 'list',
    label: 'Inputs',
    icon: 'video-input-component',
    options: ['Component', 'S-Video', 'RGB', 'SCART', 'Composite', 'RF', 'VGA', 'SDI'],
    fields: { inputs: createListField(singleLineTextField.max(MAX_KEYWORD_LENGTH).label('Input')) },
  },
  scanTypes: {
    kind: 'choice',
    label: 'Picture',
    icon: 'reorder-four-outline',
    choices: [
      { label: 'Shows 240p', value: ['15khz', 'multiformat'] },
      { label: '15 kHz only', value: ['15khz'] },
      { label: 'Multi-format', value: ['multiformat'] },
      { label: 'HD or 100 Hz', value: ['upscaling'] },
      { label: '31 kHz and up', value: ['31khz'] },
    ],
    fields: { scanTypes: createListField(keywordField.valid(...SCAN_TYPES).label('Scan type')) },
  },
  price: {
    kind: 'price',
    fields: { ...createRangeFields('price', priceField), currency: convertibleCurrencyField },
  },
  types: {
    kind: 'types',
    fields: { types: createListField(keywordField.valid(...SET_TYPES).label('Type')) },
  },
  brands: {
    kind: 'brands',
    fields: { brands: createListField(singleLineTextField.max(MAX_BRAND_LENGTH).label('Brand')) },
  },
  model: {
    kind: 'model',
    fields: { modelId: idField.label('Model'), modelName: displayNameField.label('Model name') },
  },
  source: {
    kind: 'choice',
    label: 'Source',
    icon: 'people-outline',
    choices: [
      { label: 'Listings', value: 'marketplace' },
      { label: 'Community finds', value: 'community' },
    ],
    fields: { source: keywordField.valid(...SET_SOURCES).label('Source') },
  },
  marketplaces: {
    kind: 'marketplaces',
    fields: {
      marketplaces: createListField(keywordField.max(MAX_KEYWORD_LENGTH).label('Marketplace')),
    },
  },
  availableOnly: {
    kind: 'switch',
    label: 'Available only',
    hint: 'Leave out sets that are sold, ended or gone.',
    fields: { availableOnly: switchField },
  },
  excludeForParts: {
    kind: 'switch',
    label: 'Not for parts',
    hint: 'Leave out sets that are sold as broken.',
    fields: { excludeForParts: switchField },
  },
  includeUnknown: {
    kind: 'switch',
    label: 'Possible matches',
    hint: "Add sets whose size, inputs or picture aren't known.",
    fields: { includeUnknown: switchField },
  },
};

/** The parameters that ask for a fact which many sets lack. `includeUnknown` applies to these. */
export const FACT_PARAMETERS = ['sizeMin', 'sizeMax', 'inputs', 'scanTypes'];

/** The Feed's orders. The server's `SORT_ORDERS` has their SQL under the same names. */
export const SORTS = {
  newest: { label: 'Newest', icon: 'sparkles-outline' },
  nearest: { label: 'Nearest', icon: 'navigate-outline', needsOrigin: true },
  cheapest: { label: 'Cheapest', icon: 'pricetag-outline' },
  ending: { label: 'Ending soonest', icon: 'time-outline' },
};

/** True when `filters` name a place to measure distances from. */
export function hasOrigin({ postalCode, lat }) {
  return Boolean(postalCode) || lat != null;
}

const filterFields = Object.values(FILTERS).flatMap(({ fields }) => Object.entries(fields));

/**
 * With an origin and no `radiusMi`, the radius is `DEFAULT_RADIUS_MI`. Prices are in whole units of
 * `currency`, or of the country's.
 */
export const filtersSchema = Joi.object({
  ...Object.fromEntries(filterFields.map(([name, field]) => [name, field.empty(EMPTY_VALUES)])),
  sort: keywordField
    .valid(...Object.keys(SORTS))
    .empty(EMPTY_VALUES)
    .label('Sort'),
})
  .and('lat', 'lng')
  .messages({ 'object.and': 'Give both a latitude and a longitude.' });
