import {
  MAX_WEIGHT_KG,
  MODEL_FIELD_NAMES,
  isSameFieldValue,
} from '@scanline-scout/common/modelFields.js';
import { Joi } from '@scanline-scout/common/schemas/fields.js';
import { newModelSchema } from '@scanline-scout/common/schemas/models.js';
import { formatFieldValue } from '../../utils/modelText.js';

// In the form, `weightKg` is in the editor's `units`, and `otherInputs` is comma-separated text for
// inputs that have no chip.

function convertWeightToForm(weightKg, { unitsPerKilogram }) {
  return weightKg ? Math.round(weightKg * unitsPerKilogram * 10) / 10 : null;
}

export function createModelFormSchema(units) {
  return newModelSchema
    .keys({ otherInputs: Joi.string().allow('') })
    .fork('weightKg', (field) => field.max(Math.floor(MAX_WEIGHT_KG * units.unitsPerKilogram)));
}

/** Returns the form's initial values for `model`, which may have only some fields. */
export function buildFormValues(model, units) {
  const entries = MODEL_FIELD_NAMES.map((field) => [field, String(model[field] ?? '')]);
  return {
    ...Object.fromEntries(entries),
    type: model.type,
    inputs: model.inputs ?? [],
    otherInputs: '',
    weightKg: String(convertWeightToForm(model.weightKg, units) ?? ''),
  };
}

export function convertFormToFields({ otherInputs, ...values }, { originalModel, units }) {
  const typedInputs = otherInputs.split(',').map((input) => input.trim());
  const weight = values.weightKg;
  // Converting an untouched weight back would change it by rounding.
  const isWeightUnchanged = weight === convertWeightToForm(originalModel.weightKg, units);
  return {
    ...values,
    inputs: [...values.inputs, ...typedInputs.filter(Boolean)],
    weightKg:
      weight && (isWeightUnchanged ? originalModel.weightKg : weight / units.unitsPerKilogram),
  };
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

export function describeConflict(field, latestModel, units) {
  const value = formatFieldValue(field, latestModel[field], units);
  return value
    ? `Someone else just changed this to “${value}”.`
    : 'Someone else just cleared this.';
}
