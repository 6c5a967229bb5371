import {
  SCAN_TYPE_LABELS,
  formatFactsLine,
  formatScreenSize,
} from '@scanline-scout/common/setFacts.js';
import { SET_TYPE_DETAILS } from '../constants/setTypes.js';

const FORMATTERS_BY_FIELD = {
  type: (type) => SET_TYPE_DETAILS[type].label,
  screenSizeIn: formatScreenSize,
  scanType: (scanType) => SCAN_TYPE_LABELS[scanType].label,
  inputs: (inputs) => inputs.join(', '),
  weightKg: (weightKg, units) => units.formatWeight(weightKg),
};

/** Returns a model field's value as text, which is empty when unknown. A weight needs `units`. */
export function formatFieldValue(field, value, units) {
  return value == null ? '' : (FORMATTERS_BY_FIELD[field] ?? String)(value, units);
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
  return [formatFieldValue('type', model.type), formatFactsLine(model)].filter(Boolean).join(' · ');
}
