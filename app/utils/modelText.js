import { SET_TYPE_DETAILS } from '../constants/setTypes.js';

const FORMATTERS_BY_FIELD = {
  type: (type) => SET_TYPE_DETAILS[type].label,
  screenSizeIn: (size) => `${size}"`,
  inputs: (inputs) => inputs.join(', '),
};

/** Returns a model field's value as text, which is empty when the field has no value. */
export function formatFieldValue(field, value) {
  return value === null ? '' : (FORMATTERS_BY_FIELD[field] ?? String)(value);
}

export function formatModelName({ brand, modelNumber }) {
  return `${brand} ${modelNumber}`;
}

export function formatYears({ yearFrom, yearTo }) {
  if (yearFrom && yearTo) {
    return yearFrom === yearTo ? String(yearFrom) : `${yearFrom}–${yearTo}`;
  }
  if (yearFrom) {
    return `From ${yearFrom}`;
  }
  return yearTo ? `Until ${yearTo}` : '';
}

export function formatModelSummary(model) {
  return [
    formatFieldValue('type', model.type),
    formatFieldValue('screenSizeIn', model.screenSizeIn),
    formatYears(model),
  ]
    .filter(Boolean)
    .join(' · ');
}
