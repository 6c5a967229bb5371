import { DEFAULT_COUNTRY } from '../countries.js';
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
export const TITLE_MESSAGE = 'Choose a model, or describe the set in a few words.';
const LOCATION_MESSAGE = 'Say where you found it: your location, a postal code or a town.';

const MAX_REVISION = 1_000_000;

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
const priceKeys = {
  pricePaidCents: Joi.number()
    .integer()
    .min(0)
    .allow(null)
    .label('Price paid')
    .messages({ 'number.min': PRICE_RANGE_MESSAGE, 'number.unsafe': PRICE_RANGE_MESSAGE }),
  currency: currencyField.empty(['', null]),
};

/** The body of `PATCH /sets/:id`. An omitted field keeps its value. */
export const findChangesSchema = Joi.object({
  kind: kindField,
  modelId: idField.allow(null).label('Model'),
  title: titleField.allow('', null),
  location: locationField,
  ...entryKeys,
  ...priceKeys,
});

export const newFindSchema = findChangesSchema.keys({
  ...submissionKeys,
  kind: kindField.default('spotted'),
  location: locationField.required(),
});

export const sightingSchema = Joi.object({
  ...submissionKeys,
  ...entryKeys,
  sighting: sightingField,
  loggedAt: Joi.date().iso().empty(null).label('Logging time'),
  location: locationField.empty(null),
});

export const acquisitionSchema = Joi.object({
  ...submissionKeys,
  ...entryKeys,
  ...priceKeys,
  onlyIfAbsent: Joi.boolean(),
});

export const saleSchema = Joi.object({ date: entryKeys.date });
