import { EMPTY_MODEL } from '@scanline-scout/common/modelFields.js';
import { decodeModelNumber } from '@scanline-scout/common/modelNumbers/decodeModelNumber.js';
import { insertModels, listModelsByName, lockCatalogForReading } from './modelQueries.js';
import { NAME_FIELDS, buildDiff, getModelKey, omitFields } from './modelRules.js';

function buildUnconfirmedModel({ brand, modelNumber, type }, now) {
  const decodedValues = omitFields(decodeModelNumber({ brand, modelNumber }) ?? {}, NAME_FIELDS);
  return {
    ...EMPTY_MODEL,
    brand,
    modelNumber,
    type,
    ...decodedValues,
    decodedFields: Object.keys(buildDiff(EMPTY_MODEL, decodedValues)),
    isConfirmed: false,
    updatedAt: now,
  };
}

/**
 * Adds an unconfirmed model for each of `titleReadings` that names one the catalog lacks. Pass only
 * readings of CRTs, before locking their sets. `refreshSets` then links them.
 */
export async function addUnconfirmedModels(transaction, titleReadings, now) {
  const readingsByKey = new Map(
    titleReadings
      .filter(({ brand, modelNumber }) => brand && modelNumber)
      .map((reading) => [getModelKey(reading), reading]),
  );
  if (readingsByKey.size === 0) {
    return;
  }
  await lockCatalogForReading(transaction);
  // An insert that conflicts still uses up an id, and the offline catalog is divided by id range.
  for (const { nameKey } of await listModelsByName(transaction, [...readingsByKey.values()])) {
    readingsByKey.delete(nameKey);
  }
  const models = [...readingsByKey.values()].map((reading) => buildUnconfirmedModel(reading, now));
  await insertModels(transaction, models, ['isConfirmed', 'decodedFields']);
}
