import { EMPTY_MODEL, MODEL_FIELDS, MODEL_FIELD_NAMES } from './modelFields.js';

const COLUMN_NAMES = [
  'id',
  ...MODEL_FIELD_NAMES.filter((name) => MODEL_FIELDS[name].kind !== 'longText'),
  'isConfirmed',
  'decodedFields',
  'mergedNumbers',
];

/** Encodes `models` as one `{values, indexes}` per column, so that each distinct value is stored once. */
export function packModels(models) {
  const packColumn = (name) => {
    const cells = models.map((model) => JSON.stringify(model[name]));
    const distinctCells = [...new Set(cells)];
    const indexesByCell = new Map(distinctCells.map((cell, index) => [cell, index]));
    return {
      values: distinctCells.map((cell) => JSON.parse(cell)),
      indexes: cells.map((cell) => indexesByCell.get(cell)),
    };
  };
  return Object.fromEntries(COLUMN_NAMES.map((name) => [name, packColumn(name)]));
}

/** Decodes the result of `packModels`. A field without a column is empty. */
export function unpackModels(columns) {
  const entries = Object.entries(columns);
  return columns.id.indexes.map((_valueIndex, row) => {
    const model = { ...EMPTY_MODEL };
    for (const [name, { values, indexes }] of entries) {
      model[name] = values[indexes[row]];
    }
    return model;
  });
}
