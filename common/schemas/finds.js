import { DEFAULT_COUNTRY } from '../countries.js';
import { VENUES } from '../enums.js';
import { MAX_BODY_LENGTH, MAX_PHOTO_COUNT, MAX_QUERY_LENGTH, MAX_TITLE_LENGTH } from '../limits.js';
import {
  Joi,
  countryField,
  createPostalCodeField,
  currencyField,
  idField,
  keywordField,
  latitudeField,
  longitudeField,
  multilineTextField,
  singleLineTextField,
} from './fields.js';

export const EARLIEST_YEAR = 1930;

export const FUTURE_DATE_MESSAGE = "The date can't be in the future.";
export const PRICE_RANGE_MESSAGE = 'Price must be between 0 and 1,000,000.';
export const TITLE_MESSAGE = 'Add a photo, choose a model, or describe the set in a few words.';
export const LOCATION_MESSAGE = 'Say where you found it: your location, a postal code or a town.';

const MAX_REVISION = 1_000_000;
const MAX_DETAIL_LENGTH = 200;
const MAX_HOURS = 1_000_000;

function isCalendarDate(date) {
  // Date accepts February 30 and rolls it over, so the round trip is the real check.
  return /^\d{4}-\d\d-\d\d$/.test(date) && new Date(date).toJSON()?.startsWith(date);
}

/** A "YYYY-MM-DD" day. It stays a string, so that no time zone can shift it. */
export const calendarDateField = Joi.string()
  .trim()
  .label('Date')
  .custom((date, helpers) => {
    if (!isCalendarDate(date)) {
      return helpers.message('Date must be a calendar day, like 2027-03-13.');
    }
    return Number(date.slice(0, 4)) >= EARLIEST_YEAR
      ? date
      : helpers.message(`Date must be in ${EARLIEST_YEAR} or later.`);
  });

export const kindField = keywordField.valid('spotted', 'bought').label('Kind');
export const sightingField = keywordField
  .valid('still_there', 'gone')
  .empty(null)
  .label('Sighting');
export const titleField = singleLineTextField.max(MAX_TITLE_LENGTH).label('Title');
export const notesField = multilineTextField.max(MAX_BODY_LENGTH).allow('', null).label('Notes');
export const townField = singleLineTextField.max(MAX_QUERY_LENGTH).label('Town');
export const clientIdField = Joi.string().trim().max(100).label('Client id');

const locationField = Joi.object({
  lat: latitudeField.empty(null),
  lng: longitudeField.empty(null),
  country: countryField
    .empty(['', null])
    .when('lat', { not: Joi.exist(), then: Joi.any().default(DEFAULT_COUNTRY) }),
  // The reference makes joi validate `country` first, which the postal format depends on.
  postalCode: createPostalCodeField()
    .empty(['', null])
    .when('country', { not: Joi.exist(), then: Joi.strip() }),
  place: townField.empty(['', null]),
  precision: keywordField.valid('town').empty(['', null]).label('Precision'),
})
  .and('lat', 'lng')
  .or('lat', 'postalCode', 'place')
  .messages({
    'any.required': LOCATION_MESSAGE,
    'object.base': LOCATION_MESSAGE,
    'object.missing': LOCATION_MESSAGE,
    'object.and': 'A position needs both a latitude and a longitude.',
  });

const submissionKeys = {
  clientId: clientIdField,
  revision: Joi.number().integer().min(1).max(MAX_REVISION).default(1).label('Revision'),
};

const entryKeys = {
  date: calendarDateField.empty(['', null]),
  notes: notesField,
  photos: Joi.array()
    .items(Joi.string().max(200).label('Photo'))
    .max(MAX_PHOTO_COUNT)
    .unique()
    .empty(null)
    .label('Photos')
    .messages({
      'array.max': `You can add up to ${MAX_PHOTO_COUNT} photos.`,
      'array.unique': 'The same photo is listed twice.',
    }),
};

// The upper limit depends on the currency, which the server may have to look up.
const centsField = Joi.number()
  .integer()
  .min(0)
  .allow(null)
  .messages({ 'number.min': PRICE_RANGE_MESSAGE, 'number.unsafe': PRICE_RANGE_MESSAGE });

/** What an owner notes about a set. Nobody else sees these. */
export const itemDetailKeys = {
  serialNumber: singleLineTextField.max(MAX_DETAIL_LENGTH).allow('', null).label('Serial number'),
  manufacturedOn: Joi.string()
    .trim()
    .pattern(/^(19[3-9]|20[0-2])\d(-(0[1-9]|1[0-2]))?$/)
    .allow('', null)
    .label('Month of manufacture')
    .messages({ 'string.pattern.base': 'Month of manufacture must be like 1998-03, or a year.' }),
  itemCondition: singleLineTextField.max(MAX_DETAIL_LENGTH).allow('', null).label('Condition'),
  hours: Joi.number().integer().min(0).max(MAX_HOURS).allow(null).label('Hours'),
  repairNotes: notesField.label('Repair notes'),
};
export const ITEM_DETAIL_FIELDS = Object.keys(itemDetailKeys);

const purchaseKeys = {
  ...entryKeys,
  ...itemDetailKeys,
  pricePaidCents: centsField.label('Price paid'),
  currency: currencyField.empty(['', null]),
  isPrivate: Joi.boolean().label('Only me'),
};

const findKeys = {
  ...purchaseKeys,
  kind: kindField,
  modelId: idField.allow(null).label('Model'),
  title: titleField.allow('', null),
  location: locationField.empty(null),
  venue: keywordField
    .valid(...VENUES)
    .allow(null)
    .label('Venue'),
  priceCents: centsField.label('Price'),
  // Shared text is often a sentence around the link. The server extracts it.
  url: singleLineTextField.max(MAX_BODY_LENGTH).allow('', null).label('Link'),
};

const loggedAtField = Joi.date()
  .iso()
  .min(`${EARLIEST_YEAR}-01-01`)
  .empty(null)
  .label('Logging time');

/** An omitted field keeps its value. `expected` holds the values that the form started from. */
function createChangesSchema(keys) {
  const expectedKeys = Object.entries(keys).map(([name, field]) => [
    name,
    field.empty().allow(null),
  ]);
  return Joi.object({
    ...submissionKeys,
    ...keys,
    expected: Joi.object(Object.fromEntries(expectedKeys)).label('Expected values'),
  });
}

export const findChangesSchema = createChangesSchema(findKeys).keys({
  deletePurchase: Joi.boolean(),
});

export const newFindSchema = Joi.object({
  ...submissionKeys,
  ...findKeys,
  kind: kindField.default('spotted'),
  location: findKeys.location.when('isPrivate', { is: true, otherwise: Joi.required() }),
  loggedAt: loggedAtField,
});

export const sightingSchema = Joi.object({
  ...submissionKeys,
  ...entryKeys,
  sighting: sightingField,
  loggedAt: loggedAtField,
  location: locationField.empty(null),
});

export const acquisitionSchema = createChangesSchema(purchaseKeys).keys({
  onlyIfAbsent: Joi.boolean(),
});

/** The body of `PATCH /entries/:eventId`. A field that the entry does not have is ignored. */
export const entryChangesSchema = createChangesSchema({
  ...purchaseKeys,
  sighting: sightingField.empty().allow(null),
  location: locationField.allow(null),
});

export const saleSchema = Joi.object({ ...submissionKeys, date: entryKeys.date });
