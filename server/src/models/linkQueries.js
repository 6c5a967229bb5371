import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { refreshSearchTokens } from '../sets/refreshSearchTokens.js';

const LINK_COLUMNS = sql`
  id, source, title, brand, type, model_id AS "modelId", is_linked_by_user AS "isLinkedByUser",
  logged_by AS "loggedBy"`;

export function readSetLink(database, setId) {
  return queryFirstRow(database, sql`SELECT ${LINK_COLUMNS} FROM sets WHERE id = ${setId}`);
}

/**
 * Locks and returns the sets that are linked to `modelIds` or match one of `searchQueries`.
 * Sets that another transaction holds are skipped, so this never deadlocks with ingestion.
 */
export function lockLinkCandidates(transaction, { modelIds, searchQueries }) {
  // Each branch has its own partial index.
  return queryRows(
    transaction,
    sql`
      WITH queries AS (SELECT unnest(${searchQueries}::tsquery[]) AS query)
      SELECT ${LINK_COLUMNS} FROM sets
      WHERE id = ANY(ARRAY(
        SELECT id FROM sets WHERE model_id = ANY(${modelIds}::bigint[])
        UNION SELECT id FROM queries JOIN sets ON in_feed AND search_tokens @@ query
        UNION SELECT id FROM queries JOIN sets ON NOT in_feed AND search_tokens @@ query
      ))
      FOR NO KEY UPDATE SKIP LOCKED`,
  );
}

/** Writes the `modelId`, `brand`, `type` and `isLinkedByUser` of `sets`, and their search tokens. */
export async function updateSetLinks(transaction, sets) {
  await transaction.query(sql`
    UPDATE sets
    SET (model_id, brand, type, is_linked_by_user) =
      ("modelId", input.brand, input.type, "isLinkedByUser")
    FROM json_to_recordset(${JSON.stringify(sets)})
      AS input(id bigint, "modelId" bigint, brand text, type set_type, "isLinkedByUser" boolean)
    WHERE sets.id = input.id
      AND (model_id, sets.brand, sets.type, is_linked_by_user)
        IS DISTINCT FROM ("modelId", input.brand, input.type, "isLinkedByUser")`);
  await refreshSearchTokens(
    transaction,
    sets.map((set) => set.id),
  );
}

/** Sets `relink_at` of `modelIds`, and returns their `{id, brand, modelNumber, type}`. */
export function updateRelinkTime(transaction, modelIds, relinkAt) {
  return queryRows(
    transaction,
    sql`
      UPDATE models SET relink_at = ${relinkAt} WHERE id = ANY(${modelIds}::bigint[])
      RETURNING id, brand, model_number AS "modelNumber", type`,
  );
}

export async function listModelIdsDueForRelink(database, now) {
  const rows = await queryRows(database, sql`SELECT id FROM models WHERE relink_at <= ${now}`);
  return rows.map((row) => row.id);
}
