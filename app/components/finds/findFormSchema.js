import { isPriceInRange } from '@scanline-scout/common/money.js';
import {
  Joi,
  VALIDATION_OPTIONS,
  createPostalCodeField,
} from '@scanline-scout/common/schemas/fields.js';
import {
  PRICE_RANGE_MESSAGE,
  TITLE_MESSAGE,
  calendarDateField,
  findChangesSchema,
  itemDetailKeys,
  notesField,
  titleField,
  townField,
} from '@scanline-scout/common/schemas/finds.js';
import { parsePriceInput } from '../../utils/priceInput.js';
import { getFormSections } from './formSections.js';
import { parseHours, parseMonth } from './itemDetails.js';

const MAX_NUMBER_TEXT_LENGTH = 30;

const numberTextField = Joi.string().trim().max(MAX_NUMBER_TEXT_LENGTH).allow('');

function createPriceField(currency) {
  return numberTextField.label('Price').custom((text, helpers) => {
    const cents = parsePriceInput(text, currency);
    if (cents === null && !text.startsWith('-')) {
      return helpers.message('Enter the price as a number, like 1,250, or "free".');
    }
    return isPriceInRange(cents, currency) ? text : helpers.message(PRICE_RANGE_MESSAGE);
  });
}

/** Text that `parseText` must convert to a value that the server's field `name` accepts. */
function createParsedField(name, parseText, formatMessage) {
  return numberTextField.messages({ 'string.max': formatMessage }).custom((text, helpers) => {
    const value = parseText(text);
    const { error } = itemDetailKeys[name].validate(value, VALIDATION_OPTIONS);
    const message = value === null ? formatMessage : error?.message;
    return message ? helpers.message(message) : text;
  });
}

function createTextField(field, { isRequired, requiredMessage }) {
  return isRequired
    ? field.empty('').required().messages({ 'any.required': requiredMessage })
    : field.allow('');
}

function createTitleKeys({ model, photos, url }, { hasOffer }) {
  const isRequired = !model && photos.length === 0 && !(hasOffer && url.trim());
  return { title: createTextField(titleField, { isRequired, requiredMessage: TITLE_MESSAGE }) };
}

function createPlaceKeys({ placeMode }, { isPlaceRequired: isRequired }) {
  if (placeMode === 'postalCode') {
    const requiredMessage = 'Enter a postal code, or choose My location or Town.';
    return {
      postalCode: createTextField(createPostalCodeField(), { isRequired, requiredMessage }),
    };
  }
  const requiredMessage = 'Enter a town, or choose My location or Postal code.';
  return (
    placeMode === 'town' && { town: createTextField(townField, { isRequired, requiredMessage }) }
  );
}

function createPurchaseKeys({ pricePaidCurrency }) {
  return {
    ...itemDetailKeys,
    pricePaid: createPriceField(pricePaidCurrency),
    manufacturedOn: createParsedField(
      'manufacturedOn',
      parseMonth,
      'Enter a month or a year, like March 1998.',
    ),
    hours: createParsedField('hours', parseHours, 'Enter whole hours, like 12,400.'),
  };
}

/** Returns the schema for the current form `values` of `draft`. */
export function createFindFormSchema(draft, values) {
  const sections = getFormSections(draft, values);
  return Joi.object({
    ...(sections.hasTitle && createTitleKeys(values, sections)),
    ...(sections.hasOffer && {
      url: findChangesSchema.extract('url'),
      price: createPriceField(values.currency),
    }),
    ...(sections.hasPlace && createPlaceKeys(values, sections)),
    ...(sections.hasPurchase && createPurchaseKeys(values)),
    date: calendarDateField.allow(null),
    notes: notesField,
  }).unknown();
}
