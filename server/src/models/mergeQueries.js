import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';

export async function markModelMerged(transaction, modelId, survivorId) {
  await transaction.query(sql`
    UPDATE models
    SET merged_into = ${survivorId}, merge_target_id = coalesce(merge_target_id, ${survivorId})
    WHERE id = ${modelId} OR merged_into = ${modelId}`);
}

/** Makes a merged model stand alone again, with those that had been merged into it. */
export async function markModelUnmerged(transaction, modelId) {
  await transaction.query(sql`
    WITH RECURSIVE members AS (
      SELECT ${modelId}::bigint AS id
      UNION SELECT models.id FROM models JOIN members ON merge_target_id = members.id
    )
    UPDATE models
    SET merged_into = nullif(${modelId}::bigint, id),
      merge_target_id = CASE WHEN id <> ${modelId} THEN merge_target_id END
    WHERE id IN (TABLE members)`);
}

/** Returns `modelId` and the ids of the models that are merged into it. */
export async function listMemberModelIds(database, modelId) {
  const rows = await queryRows(database, sql`SELECT id FROM models WHERE merged_into = ${modelId}`);
  return [modelId, ...rows.map((row) => row.id)];
}

/** Returns `{id}` of the unconfirmed model that was absorbed to free `nameKey`, or null. */
export function findAbsorbedModel(database, nameKey) {
  return queryFirstRow(
    database,
    sql`
      SELECT id FROM models
      WHERE name_key = ${nameKey} AND merged_into IS NOT NULL AND removed_at IS NOT NULL`,
  );
}
