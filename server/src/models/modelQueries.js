import { MODEL_FIELD_NAMES } from '@scanline-scout/common/modelFields.js';
import sql, { raw } from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { createNotFoundError } from '../http/apiError.js';
import { lockAllSets } from '../sets/setLocks.js';
import { getModelKey } from '../titles/modelKey.js';

const WRITTEN_NAMES = [...MODEL_FIELD_NAMES, 'nameKey', 'updatedAt', 'updatedBy'];

function getColumnName(name) {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function buildColumnList(names, prefix = '') {
  return raw(names.map((name) => prefix + getColumnName(name)).join(', '));
}

const EDITED_FIELDS_QUERY = sql`
  SELECT jsonb_object_keys(diff) FROM model_revisions
  WHERE model_id = models.id AND status = 'live'`;

export const MODEL_COLUMNS = sql`
  models.id,
  ${raw(MODEL_FIELD_NAMES.map((name) => `models.${getColumnName(name)} AS "${name}"`).join(', '))},
  updated_at AS "updatedAt", updated_by AS "updatedBy", is_confirmed AS "isConfirmed",
  ARRAY(
    SELECT field FROM unnest(decoded_fields) AS field WHERE field NOT IN (${EDITED_FIELDS_QUERY})
  ) AS "decodedFields"`;

function buildInputRelation(models, names) {
  const columns = names.map((name) => [name, getColumnName(name)]);
  const records = models.map((model) => {
    const values = { ...model, nameKey: getModelKey(model) };
    return Object.fromEntries(columns.map(([name, column]) => [column, values[name]]));
  });
  return sql`json_populate_recordset(NULL::models, ${JSON.stringify(records)}) AS input`;
}

/** Excludes other catalog writes, and every set writer, since each reads titles against the catalog. */
export function lockCatalog(transaction) {
  return lockAllSets(transaction);
}

/** Returns the model, or its survivor after a merge. Returns null for a removed model. */
export function findModel(database, modelId) {
  return queryFirstRow(
    database,
    sql`
      SELECT ${MODEL_COLUMNS} FROM models
      WHERE id = (SELECT coalesce(merged_into, id) FROM models WHERE id = ${modelId})
        AND removed_at IS NULL`,
  );
}

/** `findModel` that throws a 404 for a missing model. */
export async function readModel(database, modelId) {
  const model = await findModel(database, modelId);
  if (!model) {
    throw createNotFoundError('model');
  }
  return model;
}

/** Returns the row `modelId` itself, also when merged or removed. Adds `mergedInto`, `isRemoved`. */
export function readModelRow(database, modelId) {
  return queryFirstRow(
    database,
    sql`
      SELECT ${MODEL_COLUMNS}, merged_into AS "mergedInto", removed_at IS NOT NULL AS "isRemoved"
      FROM models WHERE id = ${modelId}`,
  );
}

/** Lists the models, merged ones included, that hold the name of one of `namedModels`. */
export function listModelsByName(database, namedModels) {
  return queryRows(
    database,
    sql`
      SELECT ${MODEL_COLUMNS}, name_key AS "nameKey", merged_into AS "mergedInto" FROM models
      WHERE name_key = ANY(${namedModels.map(getModelKey)}) AND removed_at IS NULL`,
  );
}

/** Returns how models other than `excludedModelId` spell the brand with `brandKey`, if any do. */
export async function findBrandSpelling(database, { brandKey, excludedModelId = null }) {
  const row = await queryFirstRow(
    database,
    sql`
      SELECT brand FROM models
      WHERE name_key LIKE ${`${brandKey} %`} AND removed_at IS NULL
        AND id IS DISTINCT FROM ${excludedModelId}
      LIMIT 1`,
  );
  return row?.brand;
}

/**
 * Inserts the fields, `updatedAt`, `updatedBy` and `extraNames` of each of `models`, and returns
 * the new ids. A model whose name is taken is skipped.
 */
export async function insertModels(transaction, models, extraNames = []) {
  const names = [...WRITTEN_NAMES, ...extraNames];
  // In one order, so that concurrent inserts of the same names cannot deadlock.
  const rows = await queryRows(
    transaction,
    sql`
      INSERT INTO models (${buildColumnList(names)})
      SELECT ${buildColumnList(names)} FROM ${buildInputRelation(models, names)} ORDER BY name_key
      ON CONFLICT DO NOTHING
      RETURNING id`,
  );
  return rows.map((row) => row.id);
}

/** Writes the same properties as `insertModels`. */
export async function updateModels(transaction, models, extraNames = []) {
  const names = [...WRITTEN_NAMES, ...extraNames];
  await transaction.query(sql`
    UPDATE models SET (${buildColumnList(names)}) = (${buildColumnList(names, 'input.')})
    FROM ${buildInputRelation(models, ['id', ...names])}
    WHERE models.id = input.id`);
}

/** Removes a model, or restores it when `removedAt` is null. */
export async function updateRemovalTime(transaction, modelId, removedAt) {
  await transaction.query(sql`UPDATE models SET removed_at = ${removedAt} WHERE id = ${modelId}`);
}

/** A model is confirmed by an import or a live revision. Returns true when that changed. */
export async function updateConfirmation(transaction, modelId) {
  const { rowCount } = await transaction.query(sql`
    UPDATE models SET is_confirmed = NOT is_confirmed
    WHERE id = ${modelId} AND is_confirmed <> (
      imported_name_key IS NOT NULL
      OR EXISTS (SELECT FROM model_revisions WHERE model_id = models.id AND status = 'live')
    )`);
  return rowCount === 1;
}

/** Lists every model with `editedFields`, the fields that a collector's live revision set. */
export function listModelsForImport(database) {
  return queryRows(
    database,
    sql`
      SELECT ${MODEL_COLUMNS}, name_key AS "nameKey", imported_name_key AS "importedNameKey",
        merged_into AS "mergedInto", ARRAY(${EDITED_FIELDS_QUERY}) AS "editedFields"
      FROM models WHERE removed_at IS NULL`,
  );
}
