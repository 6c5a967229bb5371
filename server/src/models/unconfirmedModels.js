import { EMPTY_MODEL } from '@scanline-scout/common/modelFields.js';
import { decodeModelNumber } from '@scanline-scout/common/modelNumbers/decodeModelNumber.js';
import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { lockAllSetsShared } from '../sets/setLocks.js';
import { loadTitleReader } from '../titles/loadTitleReader.js';
import { getModelKey } from '../titles/modelKey.js';
import { insertModels, listModelsByName, updateModels } from './modelQueries.js';
import { NAME_FIELDS, buildDiff, omitFields } from './modelRules.js';

const STATE_NAMES = ['isConfirmed', 'decodedFields'];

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

/** Adds the models that `titleReadings` name and the catalog lacks. Returns those that it had. */
async function insertMissingModels(transaction, titleReadings, now) {
  const readingsByKey = new Map(
    titleReadings
      .filter(({ brand, modelNumber }) => brand && modelNumber)
      .map((reading) => [getModelKey(reading), reading]),
  );
  if (readingsByKey.size === 0) {
    return [];
  }
  // An insert that conflicts still uses up an id, and the offline catalog is divided by id range.
  const storedModels = await listModelsByName(transaction, [...readingsByKey.values()]);
  storedModels.forEach(({ nameKey }) => readingsByKey.delete(nameKey));
  const models = [...readingsByKey.values()].map((reading) => buildUnconfirmedModel(reading, now));
  await insertModels(transaction, models, STATE_NAMES);
  return storedModels;
}

/**
 * Adds an unconfirmed model for each of `titleReadings` that names one the catalog lacks. Pass only
 * readings of CRTs, before locking their sets. `refreshSets` then links them.
 */
export async function addUnconfirmedModels(transaction, titleReadings, now) {
  await lockAllSetsShared(transaction);
  await insertMissingModels(transaction, titleReadings, now);
}

/** `addUnconfirmedModels` for stored `sets`. It also applies a changed decoder to their models. */
export async function addModelsForSets(transaction, sets, now) {
  const isOfSets = sql`set_id = ANY(${sets.map((set) => set.id)}::bigint[])`;
  const records = await queryRows(
    transaction,
    sql`
      SELECT title, false AS "isFind" FROM listings WHERE ${isOfSets}
      UNION SELECT title, true FROM finds WHERE ${isOfSets} AND title IS NOT NULL`,
  );
  const titleReader = await loadTitleReader(transaction);
  const readings = records
    .map(({ title, isFind }) => ({ ...titleReader.readTitle(title), isFind }))
    .filter(({ isSet, isFind }) => isSet || isFind);

  const outdatedModels = (await insertMissingModels(transaction, readings, now))
    .filter((model) => !model.isConfirmed)
    .flatMap((model) => {
      const decodedModel = { ...buildUnconfirmedModel(model, now), id: model.id };
      return Object.keys(buildDiff(model, decodedModel)).length > 0 ? [decodedModel] : [];
    });
  await updateModels(transaction, outdatedModels, STATE_NAMES);
}
