import BaseJoi from 'joi';
import { COUNTRY_CODES, DEFAULT_COUNTRY, isCountryCode } from '../countries.js';
import { getPostalFormatMessage, getPostalKey } from '../postalCodes.js';
import { removeUnstorableCharacters } from '../text.js';

/** Build every schema from this instance: its strings drop the characters that PostgreSQL rejects. */
export const Joi = BaseJoi.extend({
  type: 'string',
  base: BaseJoi.string(),
  prepare: (value) =>
    typeof value === 'string' ? { value: removeUnstorableCharacters(value) } : undefined,
});

/** Options for every validation, on the server and in forms. Give each field a `label`. */
export const VALIDATION_OPTIONS = {
  abortEarly: false,
  stripUnknown: { objects: true },
  errors: { wrap: { label: false, array: false } },
  messages: {
    'any.only': '{#label} must be one of: {#valids}.',
    'any.required': '{#label} is required.',
    'array.max': '{#label} can have at most {#limit} entries.',
    'number.base': '{#label} must be a number.',
    'number.max': '{#label} must be {#limit} or less.',
    'number.min': '{#label} must be {#limit} or more.',
    'string.base': '{#label} must be text.',
    'string.empty': '{#label} is required.',
    'string.max': '{#label} can be at most {#limit} characters.',
    'string.min': '{#label} must be at least {#limit} characters.',
    'string.pattern.base': '{#label} is not valid.',
  },
};

/** A database id. Eighteen digits always fit a PostgreSQL bigint. */
export const idField = Joi.string().pattern(/^[1-9]\d{0,17}$/);

export const multilineTextField = Joi.string().trim();
export const singleLineTextField = Joi.string().replace(/\s+/g, ' ').trim();

export const keywordField = Joi.string().trim().lowercase();

export const countryField = Joi.string()
  .trim()
  .uppercase()
  .valid(...COUNTRY_CODES)
  .label('Country')
  .messages({ 'any.only': 'Country must be a two-letter code, like US.' });

export const currencyField = Joi.string()
  .trim()
  .uppercase()
  .pattern(/^[A-Z]{3}$/)
  .label('Currency');

export const latitudeField = Joi.number().unsafe().min(-90).max(90).label('Latitude');
export const longitudeField = Joi.number().unsafe().min(-180).max(180).label('Longitude');

/** A postal code in the format of the country in the sibling key `countryKey`, declared before it. */
export function createPostalCodeField(countryKey = 'country') {
  return singleLineTextField
    .uppercase()
    .label('Postal code')
    .custom((postalCode, helpers) => {
      const siblingValue = helpers.state.ancestors[0][countryKey];
      const country = isCountryCode(siblingValue) ? siblingValue : DEFAULT_COUNTRY;
      const isValid = postalCode.length <= 20 && getPostalKey(postalCode, country) !== null;
      return isValid ? postalCode : helpers.message(getPostalFormatMessage(country));
    });
}
