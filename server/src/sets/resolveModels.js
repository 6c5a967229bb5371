import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { loadTitleReader } from '../titles/loadTitleReader.js';
import { getModelKey } from '../titles/modelKey.js';

/** The `name_key` of the model that a title names although the reader does not know it. */
function getUnknownModelKey({ model, brand, modelNumber }) {
  return !model && brand && modelNumber ? getModelKey({ brand, modelNumber }) : null;
}

/** Reads the surviving model of each of `modelIds` and `nameKeys`. A removed one is left out. */
function readSurvivingModels(database, { modelIds, nameKeys }) {
  // LIMIT keeps the join an index probe per model, where a hash join would read the whole catalog.
  return queryRows(
    database,
    sql`
      SELECT requested.id AS "requestedId", requested.name_key AS "requestedKey", models.id,
        models.brand, models.model_number AS "modelNumber", models.type,
        models.screen_size_in AS "screenSizeIn", models.tube_type AS "tubeType", models.inputs,
        models.scan_type AS "scanType", models.weight_kg AS "weightKg"
      FROM models AS requested, LATERAL (
        SELECT * FROM models WHERE id = coalesce(requested.merged_into, requested.id) LIMIT 1
      ) AS models
      WHERE models.removed_at IS NULL AND (
        requested.id = ANY(${modelIds}::bigint[])
        OR (requested.name_key = ANY(${nameKeys}::text[]) AND requested.removed_at IS NULL)
      )`,
  );
}

/**
 * Completes `recordGroups` for `deriveSet`. Each listing and find gains the `reading` of its title,
 * and those and the model links gain their catalog `model`, or null.
 */
export async function resolveModels(database, recordGroups) {
  const titleReader = await loadTitleReader(database);
  const origins = recordGroups.flatMap(({ listings, finds }) => [...listings, ...finds]);
  const links = recordGroups.flatMap((records) => records.modelLinks);
  for (const origin of origins) {
    origin.reading = titleReader.readTitle(origin.title ?? '');
  }

  const modelIds = [
    ...origins.map((origin) => origin.reading.model?.id),
    ...links.map((link) => link.modelId),
  ];
  const models = await readSurvivingModels(database, {
    modelIds: modelIds.filter(Boolean),
    nameKeys: origins.map((origin) => getUnknownModelKey(origin.reading)).filter(Boolean),
  });
  const modelsById = new Map(models.map((model) => [model.requestedId, model]));
  const modelsByKey = new Map(models.map((model) => [model.requestedKey, model]));
  for (const origin of origins) {
    const { reading } = origin;
    origin.model =
      modelsById.get(reading.model?.id) ?? modelsByKey.get(getUnknownModelKey(reading)) ?? null;
  }
  for (const link of links) {
    link.model = modelsById.get(link.modelId) ?? null;
  }
  return recordGroups;
}
