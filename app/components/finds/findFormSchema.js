import { isPriceInRange, parseTypedPrice } from '@scanline-scout/common/money.js';
import { Joi, createPostalCodeField } from '@scanline-scout/common/schemas/fields.js';
import {
  PRICE_RANGE_MESSAGE,
  TITLE_MESSAGE,
  calendarDateField,
  notesField,
  titleField,
  townField,
} from '@scanline-scout/common/schemas/finds.js';
import { isFindDraft, isLocationRequired } from './findFormValues.js';

const MAX_PRICE_TEXT_LENGTH = 30;

const priceField = Joi.string()
  .trim()
  .max(MAX_PRICE_TEXT_LENGTH)
  .allow('')
  .label('Price')
  .custom((text, helpers) => {
    const { currency } = helpers.state.ancestors[0];
    const cents = parseTypedPrice(text, currency);
    if (cents === null && !text.startsWith('-')) {
      return helpers.message('Enter the price as a number, like 1,250.');
    }
    return isPriceInRange(cents, currency) ? text : helpers.message(PRICE_RANGE_MESSAGE);
  });

function createPlaceTextField({ placeMode, field, requiredMessage, isRequired }) {
  return Joi.when('placeMode', {
    is: placeMode,
    then: isRequired
      ? field.empty('').required().messages({ 'any.required': requiredMessage })
      : field.allow(''),
  });
}

/** Returns the schema of the form values of `draft`. Fields that are not shown are not checked. */
export function createFindFormSchema(draft) {
  const requiredTitleField = titleField
    .empty('')
    .required()
    .messages({ 'any.required': TITLE_MESSAGE });

  return Joi.object({
    title: Joi.when('model', {
      is: null,
      then: isFindDraft(draft) ? requiredTitleField : Joi.any(),
      otherwise: titleField.allow(''),
    }),
    postalCode: createPlaceTextField({
      placeMode: 'postalCode',
      field: createPostalCodeField(),
      requiredMessage: 'Enter a postal code, or choose My location or Town.',
      isRequired: isLocationRequired(draft),
    }),
    town: createPlaceTextField({
      placeMode: 'town',
      field: townField,
      requiredMessage: 'Enter a town, or choose My location or Postal code.',
      isRequired: isLocationRequired(draft),
    }),
    price: Joi.when('kind', { is: 'bought', then: priceField }),
    date: calendarDateField,
    notes: notesField,
  }).unknown();
}
