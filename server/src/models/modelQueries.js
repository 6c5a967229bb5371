import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { createNotFoundError } from '../http/apiError.js';
import { getModelKey } from './modelRules.js';

export const MODEL_COLUMNS = sql`
  id, brand, model_number AS "modelNumber", type, screen_size_in AS "screenSizeIn",
  tube_type AS "tubeType", inputs, year_from AS "yearFrom", year_to AS "yearTo", notes,
  updated_at AS "updatedAt", updated_by AS "updatedBy"`;

function buildInputRelation(models) {
  const records = models.map((model) => ({ ...model, nameKey: getModelKey(model) }));
  return sql`
    json_to_recordset(${JSON.stringify(records)}) AS input(
      id bigint, brand text, "modelNumber" text, "nameKey" text, type set_type,
      "screenSizeIn" double precision, "tubeType" text, inputs text[], "yearFrom" integer,
      "yearTo" integer, notes text
    )`;
}

/** Serializes catalog writes, so that each one sees the final result of the one before. */
export async function lockCatalog(transaction) {
  await transaction.query(sql`SELECT FROM catalog_state FOR UPDATE`);
}

/** Keeps the catalog unchanged until `transaction` ends, without blocking other readers. */
export async function lockCatalogForReading(transaction) {
  await transaction.query(sql`SELECT FROM catalog_state FOR SHARE`);
}

export function findModel(database, modelId) {
  return queryFirstRow(
    database,
    sql`SELECT ${MODEL_COLUMNS} FROM models WHERE id = ${modelId} AND removed_at IS NULL`,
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

export function findModelByName(database, { brand, modelNumber }) {
  return queryFirstRow(
    database,
    sql`
      SELECT ${MODEL_COLUMNS} FROM models
      WHERE name_key = ${getModelKey({ brand, modelNumber })} AND removed_at IS NULL`,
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

/** Inserts complete `models` and returns their ids. A null `userId` marks an import. */
export async function insertModels(transaction, models, { userId, now }) {
  const importedNameKey = userId === null ? sql`"nameKey"` : sql`NULL`;
  const rows = await queryRows(
    transaction,
    sql`
      INSERT INTO models (brand, model_number, name_key, imported_name_key, type, screen_size_in,
        tube_type, inputs, year_from, year_to, notes, updated_at, updated_by)
      SELECT brand, "modelNumber", "nameKey", ${importedNameKey}, type, "screenSizeIn",
        "tubeType", inputs, "yearFrom", "yearTo", notes, ${now}, ${userId}
      FROM ${buildInputRelation(models)}
      RETURNING id`,
  );
  return rows.map((row) => row.id);
}

/** Writes every field of the complete `models`. */
export async function updateModels(transaction, models, { userId, now }) {
  await transaction.query(sql`
    UPDATE models SET brand = input.brand, model_number = "modelNumber", name_key = "nameKey",
      type = input.type, screen_size_in = "screenSizeIn", tube_type = "tubeType",
      inputs = input.inputs, year_from = "yearFrom", year_to = "yearTo", notes = input.notes,
      updated_at = ${now}, updated_by = ${userId}
    FROM ${buildInputRelation(models)}
    WHERE models.id = input.id`);
}

/** Removes a model and releases the links that people made to it. */
export async function markModelRemoved(transaction, modelId, now) {
  await transaction.query(sql`UPDATE models SET removed_at = ${now} WHERE id = ${modelId}`);
  await transaction.query(
    sql`UPDATE sets SET is_linked_by_user = false WHERE model_id = ${modelId}`,
  );
}

/** Lists every model with `editedFields`, the fields that a collector's live revision set. */
export function listModelsForImport(database) {
  return queryRows(
    database,
    sql`
      SELECT ${MODEL_COLUMNS}, name_key AS "nameKey", imported_name_key AS "importedNameKey",
        ARRAY(
          SELECT DISTINCT jsonb_object_keys(diff) FROM model_revisions
          WHERE model_id = models.id AND status = 'live'
        ) AS "editedFields"
      FROM models WHERE removed_at IS NULL`,
  );
}
