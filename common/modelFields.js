import { SCAN_TYPES, SET_TYPES } from './enums.js';
import { MAX_BODY_LENGTH, MAX_BRAND_LENGTH } from './limits.js';
import { keywordField, multilineTextField } from './schemas/fields.js';
import {
  inputsField,
  lastYearField,
  nameField,
  nullableNumberField,
  nullableTextField,
  yearField,
} from './schemas/modelValues.js';

const MAX_TEXT_LENGTH = 60;
const MAX_SCREEN_SIZE_IN = 50;
export const MAX_WEIGHT_KG = 250;

/**
 * The editable fields of a model, in the form's order. The schemas, SQL, CSV import, offline
 * catalog, form and descriptions follow from this table. A field's column is its name in snake case.
 *
 * - `kind`: 'text', 'longText', 'decimal', 'year', 'list', or 'choice' of `options`.
 * - `emptyValue`: stands for unknown. Defaults to null.
 * - `affectsSets`: sets copy the value, or are searched or linked by it.
 * - `csvHeaders`: headers other than the name and label, in lower case without separators.
 */
export const MODEL_FIELDS = {
  brand: {
    label: 'Brand',
    kind: 'text',
    // The brand filter is a comma-separated list, so a brand cannot contain a comma.
    schema: nameField.replace(/ ?, ?/g, ' ').max(MAX_BRAND_LENGTH),
    isRequired: true,
    affectsSets: true,
    csvHeaders: ['make', 'manufacturer'],
    icon: 'business-outline',
    autoCapitalize: 'words',
  },
  modelNumber: {
    label: 'Model number',
    kind: 'text',
    schema: nameField.max(MAX_TEXT_LENGTH),
    isRequired: true,
    affectsSets: true,
    csvHeaders: ['model', 'modelno'],
    icon: 'barcode-outline',
    hint: 'As printed on the label, like PVM-20M2U.',
    autoCapitalize: 'characters',
  },
  type: {
    label: 'Type',
    kind: 'choice',
    options: SET_TYPES,
    schema: keywordField.valid(...SET_TYPES),
    isRequired: true,
    affectsSets: true,
    csvHeaders: ['category'],
    icon: 'shapes-outline',
  },
  screenSizeIn: {
    label: 'Screen size',
    kind: 'decimal',
    schema: nullableNumberField.min(0.5).max(MAX_SCREEN_SIZE_IN).precision(2),
    affectsSets: true,
    csvHeaders: ['screensizeinches', 'sizein', 'size'],
    icon: 'resize-outline',
    hint: 'The diagonal in inches, as the maker gave it.',
  },
  scanType: {
    label: 'Scan type',
    kind: 'choice',
    options: SCAN_TYPES,
    schema: nullableTextField.lowercase().valid(...SCAN_TYPES),
    affectsSets: true,
    csvHeaders: ['scan'],
    icon: 'pulse-outline',
  },
  inputs: {
    label: 'Inputs',
    kind: 'list',
    schema: inputsField,
    emptyValue: [],
    affectsSets: true,
    csvHeaders: ['input'],
    icon: 'video-input-component',
  },
  weightKg: {
    label: 'Weight',
    kind: 'decimal',
    schema: nullableNumberField.min(0.1).max(MAX_WEIGHT_KG).precision(2),
    affectsSets: true,
    csvHeaders: ['kg'],
    icon: 'barbell-outline',
  },
  tubeType: {
    label: 'Tube type',
    kind: 'text',
    schema: nullableTextField.max(MAX_TEXT_LENGTH),
    affectsSets: true,
    csvHeaders: ['tube'],
    icon: 'aperture-outline',
    hint: 'Like Trinitron or shadow mask.',
  },
  tvLines: {
    label: 'TV lines',
    kind: 'decimal',
    schema: nullableNumberField.integer().min(100).max(2000),
    csvHeaders: ['tvl'],
    icon: 'reorder-four-outline',
    hint: 'The horizontal resolution, like 600.',
  },
  yearFrom: {
    label: 'First year',
    kind: 'year',
    schema: yearField,
    csvHeaders: ['year'],
    icon: 'calendar-outline',
  },
  yearTo: {
    label: 'Last year',
    kind: 'year',
    schema: lastYearField,
    csvHeaders: [],
    icon: 'calendar-outline',
  },
  notes: {
    label: 'Notes',
    kind: 'longText',
    schema: multilineTextField.max(MAX_BODY_LENGTH).allow(''),
    emptyValue: '',
    csvHeaders: ['note'],
    icon: 'document-text-outline',
  },
};

export const MODEL_FIELD_NAMES = Object.keys(MODEL_FIELDS);
export const REQUIRED_FIELD_NAMES = MODEL_FIELD_NAMES.filter(
  (name) => MODEL_FIELDS[name].isRequired,
);

export const EMPTY_MODEL = Object.fromEntries(
  MODEL_FIELD_NAMES.map((name) => [name, MODEL_FIELDS[name].emptyValue ?? null]),
);

/** Compares two values of one model field. The order of inputs does not matter. */
export function isSameFieldValue(first, second) {
  if (Array.isArray(first) && Array.isArray(second)) {
    return first.length === second.length && first.every((input) => second.includes(input));
  }
  return first === second;
}

export function isFieldEmpty(model, field) {
  return isSameFieldValue(model[field], EMPTY_MODEL[field]);
}
