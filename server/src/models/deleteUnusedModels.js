import { DAY_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { runInTransaction } from '../database/transaction.js';
import { lockCatalog } from './modelQueries.js';

/** An offline draft can still name a model that has left the catalog. */
export const UNUSED_MODEL_RETENTION_MS = 30 * DAY_MS;

const IS_UNUSED = sql`(
  NOT is_confirmed AND NOT EXISTS (SELECT FROM sets WHERE model_id = models.id OFFSET 0)
)`;

const HAS_NO_USER_RECORD = sql`
  merged_into IS NULL
  AND NOT EXISTS (SELECT FROM models AS merged WHERE merged.merge_target_id = models.id)
  AND NOT EXISTS (SELECT FROM model_revisions WHERE model_id = models.id)
  AND NOT EXISTS (SELECT FROM model_revisions WHERE merged_model_id = models.id)
  AND NOT EXISTS (SELECT FROM model_links WHERE model_id = models.id)
  AND NOT EXISTS (SELECT FROM saved_searches WHERE filters ->> 'modelId' = models.id::text)`;

/** Deletes the unconfirmed models that have had no set for `UNUSED_MODEL_RETENTION_MS`. */
export async function deleteUnusedModels({ database, clock }) {
  const now = clock.now();
  await database.query(sql`
    UPDATE models SET unused_since = CASE WHEN unused_since IS NULL THEN ${now}::timestamptz END
    WHERE id = ANY(ARRAY(
      SELECT id FROM models WHERE (unused_since IS NULL) = ${IS_UNUSED} FOR NO KEY UPDATE SKIP LOCKED
    ))`);

  const expiredIds = sql`
    SELECT id FROM models
    WHERE unused_since <= ${new Date(now - UNUSED_MODEL_RETENTION_MS)}
      AND ${IS_UNUSED} AND ${HAS_NO_USER_RECORD}`;
  // The catalog lock blocks every set writer, so it is taken only when there is work.
  if (await queryFirstRow(database, expiredIds)) {
    await runInTransaction(database, async (transaction) => {
      await lockCatalog(transaction);
      await transaction.query(sql`DELETE FROM model_link_claims WHERE model_id IN (${expiredIds})`);
      await transaction.query(sql`DELETE FROM models WHERE id IN (${expiredIds})`);
    });
  }
}
