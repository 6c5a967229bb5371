import {
  MODEL_FIELDS,
  MODEL_FIELD_NAMES,
  isSameFieldValue,
} from '@scanline-scout/common/modelFields.js';

export const NAME_FIELDS = ['brand', 'modelNumber'];
export const YEAR_FIELDS = ['yearFrom', 'yearTo'];

export function omitFields(values, fields) {
  return Object.fromEntries(Object.entries(values).filter(([field]) => !fields.includes(field)));
}

/** Returns `{field: {from, to}}` for each field of `changes` that differs from `model`. */
export function buildDiff(model, changes) {
  const changedFields = MODEL_FIELD_NAMES.filter(
    (field) => changes[field] !== undefined && !isSameFieldValue(model[field], changes[field]),
  );
  return Object.fromEntries(
    changedFields.map((field) => [field, { from: model[field], to: changes[field] }]),
  );
}

export function affectsSets(diff) {
  return Object.keys(diff).some((field) => MODEL_FIELDS[field].affectsSets);
}

export function hasOrderedYears({ yearFrom, yearTo }) {
  return yearFrom === null || yearTo === null || yearFrom <= yearTo;
}

/** Returns `changes` without its years when they would leave those of `model` out of order. */
export function omitUnorderedYears(model, changes) {
  return hasOrderedYears({ ...model, ...changes }) ? changes : omitFields(changes, YEAR_FIELDS);
}
