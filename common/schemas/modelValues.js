import { Joi, singleLineTextField } from './fields.js';

const MAX_INPUT_COUNT = 20;
const MAX_INPUT_LENGTH = 40;
const MIN_YEAR = 1930;
const MAX_YEAR = 2030;

export const YEAR_ORDER_MESSAGE = 'The last year must not be before the first.';

function isBlank(value) {
  return typeof value === 'string' && value.trim() === '';
}

// A blank value clears the field. `empty('')` would drop it from the request instead.
const ModelJoi = Joi.extend(
  {
    type: 'nullableNumber',
    base: Joi.number()
      .allow(null)
      .messages({ 'number.integer': '{#label} must be a whole number.' }),
    prepare(value) {
      if (typeof value !== 'string') {
        return undefined;
      }
      return { value: isBlank(value) ? null : value.replace(/,(?=\d{1,2}\s*$)/, '.') };
    },
  },
  {
    type: 'nullableText',
    base: singleLineTextField.allow(null),
    prepare: (value) => (isBlank(value) ? { value: null } : undefined),
  },
);

function removeDuplicateInputs(inputs) {
  const keys = inputs.map((input) => input.toLowerCase());
  return inputs.filter((_input, index) => keys.indexOf(keys[index]) === index);
}

export const nullableNumberField = ModelJoi.nullableNumber();
export const nullableTextField = ModelJoi.nullableText();

export const nameField = singleLineTextField
  .pattern(/[\p{L}\p{N}]/u)
  .messages({ 'string.pattern.base': '{#label} needs a letter or a digit.' });

export const inputsField = Joi.array()
  .items(singleLineTextField.max(MAX_INPUT_LENGTH).label('An input'))
  .max(MAX_INPUT_COUNT)
  .custom((inputs) =>
    inputs.every((input) => typeof input === 'string') ? removeDuplicateInputs(inputs) : inputs,
  );

export const yearField = nullableNumberField.integer().min(MIN_YEAR).max(MAX_YEAR);

export const lastYearField = yearField.custom((yearTo, helpers) => {
  const { yearFrom } = helpers.state.ancestors[0];
  return typeof yearFrom === 'number' && yearTo < yearFrom
    ? helpers.message(YEAR_ORDER_MESSAGE)
    : yearTo;
});
