import sql from 'sql-template-tag';
import { defineColumns } from '../database/columns.js';
import { queryRows } from '../database/query.js';

const LINK_COLUMNS = defineColumns({
  setId: 'bigint',
  modelId: 'bigint',
  userId: 'bigint',
  linkedAt: 'timestamptz',
});

/** Stores each `{setId, modelId, userId}` of `links`. A null `modelId` records a removal. */
export async function saveModelLinks(transaction, links, now) {
  const rows = links.map((link) => ({ ...link, linkedAt: now }));
  await transaction.query(sql`
    INSERT INTO model_links (${LINK_COLUMNS.names}) ${LINK_COLUMNS.selectRows(rows)}
    ON CONFLICT (set_id) DO UPDATE SET ${LINK_COLUMNS.conflictAssignments}`);
}

/** Returns the ids of the sets that are linked to `modelIds` or match one of `searchQueries`. */
export async function listLinkCandidateIds(database, { modelIds, searchQueries }) {
  // Each branch has its own partial index.
  const rows = await queryRows(
    database,
    sql`
      WITH queries AS (SELECT unnest(${searchQueries}::tsquery[]) AS query)
      SELECT id FROM sets WHERE model_id = ANY(${modelIds}::bigint[])
      UNION SELECT set_id FROM model_links WHERE model_id = ANY(${modelIds}::bigint[])
      UNION SELECT id FROM queries JOIN sets ON in_feed AND search_tokens @@ query
      UNION SELECT id FROM queries JOIN sets ON NOT in_feed AND search_tokens @@ query`,
  );
  return rows.map((row) => row.id);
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
