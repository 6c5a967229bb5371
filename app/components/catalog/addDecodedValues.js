import { decodeModelNumber } from '@scanline-scout/common/modelNumbers/decodeModelNumber.js';

/** Fills the unknown fields of `model` with what its number tells, as its sets do. */
export function addDecodedValues(model) {
  const entries = Object.entries(decodeModelNumber(model) ?? {}).filter(
    ([field, value]) => value !== null && model[field] === null,
  );
  const decodedFields = [...(model.decodedFields ?? []), ...entries.map(([field]) => field)];
  return { ...model, ...Object.fromEntries(entries), decodedFields };
}
