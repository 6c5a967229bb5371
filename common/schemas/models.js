import { SET_TYPES } from '../enums.js';
import { MAX_BODY_LENGTH, MAX_BRAND_LENGTH } from '../limits.js';
import { Joi, keywordField, multilineTextField, singleLineTextField } from './fields.js';

const MAX_MODEL_TEXT_LENGTH = 60;
const MAX_INPUT_COUNT = 20;
const MAX_INPUT_LENGTH = 40;
export const YEAR_ORDER_MESSAGE = 'The last year must not be before the first.';

const MIN_YEAR = 1930;
const MAX_YEAR = 2030;
const MAX_SCREEN_SIZE_IN = 50;

export const MODEL_FIELD_LABELS = {
  brand: 'Brand',
  modelNumber: 'Model number',
  type: 'Type',
  screenSizeIn: 'Screen size',
  tubeType: 'Tube type',
  inputs: 'Inputs',
  yearFrom: 'First year',
  yearTo: 'Last year',
  notes: 'Notes',
};
export const MODEL_FIELD_NAMES = Object.keys(MODEL_FIELD_LABELS);

function isBlank(value) {
  return typeof value === 'string' && value.trim() === '';
}

// A blank value clears the field. `empty('')` would drop it from the request instead.
const ModelJoi = Joi.extend(
  {
    type: 'nullableNumber',
    base: Joi.number().allow(null),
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

const nameField = singleLineTextField
  .pattern(/[\p{L}\p{N}]/u)
  .messages({ 'string.pattern.base': '{#label} needs a letter or a digit.' });

const yearField = ModelJoi.nullableNumber()
  .integer()
  .min(MIN_YEAR)
  .max(MAX_YEAR)
  .messages({ 'number.integer': '{#label} must be a whole number.' });

const FIELD_SCHEMAS = {
  // The brand filter is a comma-separated list, so a brand cannot contain a comma.
  brand: nameField.replace(/ ?, ?/g, ' ').max(MAX_BRAND_LENGTH),
  modelNumber: nameField.max(MAX_MODEL_TEXT_LENGTH),
  type: keywordField.valid(...SET_TYPES),
  screenSizeIn: ModelJoi.nullableNumber().min(0.5).max(MAX_SCREEN_SIZE_IN).precision(2),
  tubeType: ModelJoi.nullableText().max(MAX_MODEL_TEXT_LENGTH),
  inputs: Joi.array()
    .items(singleLineTextField.max(MAX_INPUT_LENGTH).label('An input'))
    .max(MAX_INPUT_COUNT)
    .custom((inputs) =>
      inputs.every((input) => typeof input === 'string') ? removeDuplicateInputs(inputs) : inputs,
    ),
  yearFrom: yearField,
  yearTo: yearField.custom((yearTo, helpers) => {
    const { yearFrom } = helpers.state.ancestors[0];
    return typeof yearFrom === 'number' && yearTo < yearFrom
      ? helpers.message(YEAR_ORDER_MESSAGE)
      : yearTo;
  }),
  notes: multilineTextField.max(MAX_BODY_LENGTH).allow(''),
};

/** Any subset of a model's fields. */
export const modelChangesSchema = Joi.object(
  Object.fromEntries(
    MODEL_FIELD_NAMES.map((name) => [name, FIELD_SCHEMAS[name].label(MODEL_FIELD_LABELS[name])]),
  ),
);

export const newModelSchema = modelChangesSchema.fork(['brand', 'modelNumber', 'type'], (field) =>
  field.required(),
);

/** Compares two values of one model field. The order of inputs does not matter. */
export function isSameFieldValue(first, second) {
  if (Array.isArray(first) && Array.isArray(second)) {
    return first.length === second.length && first.every((input) => second.includes(input));
  }
  return first === second;
}

/** A revert takes points away, so only the author and moderators may. Removal is for moderators. */
export function canRevertRevision(user, { kind, userId }) {
  return user.role === 'moderator' || (kind === 'edit' && userId === user.id);
}
