import { Joi } from '@scanline-scout/common/schemas/fields.js';
import {
  MODEL_FIELD_NAMES,
  isSameFieldValue,
  newModelSchema,
} from '@scanline-scout/common/schemas/models.js';
import { formatFieldValue } from '../../utils/modelText.js';

/** `otherInputs` is comma-separated text for inputs that have no chip. */
export const modelFormSchema = newModelSchema.keys({ otherInputs: Joi.string().allow('') });

/** Returns the form's initial values: those of `model`, or blank ones without it. */
export function buildFormValues(model) {
  const entries = MODEL_FIELD_NAMES.map((field) => [field, String(model?.[field] ?? '')]);
  return {
    ...Object.fromEntries(entries),
    type: model?.type,
    inputs: model?.inputs ?? [],
    otherInputs: '',
  };
}

export function convertFormToFields({ inputs, otherInputs, ...fields }) {
  const typedInputs = otherInputs.split(',').map((input) => input.trim());
  return { ...fields, inputs: [...inputs, ...typedInputs.filter(Boolean)] };
}

/**
 * Returns the body of an edit: the fields that differ from `originalModel`, each with the value
 * that the editor last saw in `latestModel`. Returns null when nothing differs.
 */
export function buildEdit(fields, { originalModel, latestModel }) {
  const changedFields = MODEL_FIELD_NAMES.filter(
    (field) => !isSameFieldValue(fields[field], originalModel[field]),
  );
  const pickChangedFields = (source) =>
    Object.fromEntries(changedFields.map((field) => [field, source[field]]));
  return changedFields.length === 0
    ? null
    : { ...pickChangedFields(fields), expected: pickChangedFields(latestModel) };
}

export function describeConflict(field, latestModel) {
  const value = formatFieldValue(field, latestModel[field]);
  return value
    ? `Someone else just changed this to “${value}”.`
    : 'Someone else just cleared this.';
}
