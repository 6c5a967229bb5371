import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { REFRESH_BATCH_SIZE, refreshInBatches } from '../sets/refreshInBatches.js';
import { refreshSets } from '../sets/refreshSets.js';
import { buildSearchQuery } from '../sets/searchText.js';
import { lockAllSetsShared } from '../sets/setLocks.js';
import { invalidateTitleReader } from '../titles/loadTitleReader.js';
import { addModelsForSets } from './unconfirmedModels.js';

/** Leaves out a prefix such as "PVM", which titles can omit and thousands of other sets share. */
function buildNumberQuery(modelNumber) {
  return buildSearchQuery(/\d.*/.exec(getNameKey(modelNumber))?.[0] ?? modelNumber);
}

/** Queues the sets that are linked to `modelIds`, and those whose titles may name one. */
async function queueRelinks(transaction, modelIds) {
  const models = await queryRows(
    transaction,
    sql`SELECT model_number AS "modelNumber" FROM models WHERE id = ANY(${modelIds}::bigint[])`,
  );
  const searchQueries = new Set(models.map((model) => buildNumberQuery(model.modelNumber)));
  // Each branch has its own partial index.
  await transaction.query(sql`
    WITH queries AS (SELECT unnest(${[...searchQueries]}::tsquery[]) AS query)
    INSERT INTO set_relinks
    SELECT id FROM sets WHERE model_id = ANY(${modelIds}::bigint[])
    UNION SELECT set_id FROM model_links WHERE model_id = ANY(${modelIds}::bigint[])
    UNION SELECT unnest(ARRAY(
      SELECT id FROM sets WHERE NOT is_expired AND search_tokens @@ query
      UNION ALL SELECT id FROM sets WHERE is_expired AND search_tokens @@ query
    )) FROM queries
    ON CONFLICT DO NOTHING`);
}

async function claimRelinkBatch(transaction, now) {
  await lockAllSetsShared(transaction);
  const sets = await queryRows(
    transaction,
    sql`
      DELETE FROM set_relinks WHERE set_id = ANY(ARRAY(
        SELECT set_id FROM set_relinks
        ORDER BY set_id DESC LIMIT ${REFRESH_BATCH_SIZE} FOR UPDATE SKIP LOCKED
      ))
      RETURNING set_id AS id`,
  );
  await addModelsForSets(transaction, sets, now);
  return sets;
}

/**
 * Updates sets after `modelIds` were added, removed, merged or changed. The catalog lock blocks
 * every set writer, so only the newest batch is refreshed here, and `relinkQueuedSets` does the rest.
 */
export async function propagateModelChanges(transaction, modelIds, now) {
  await invalidateTitleReader(transaction);
  await queueRelinks(transaction, modelIds);
  const setIds = (await claimRelinkBatch(transaction, now)).map((set) => set.id);
  await refreshSets(transaction, setIds, { now });
}

export function relinkQueuedSets(services, { signal } = {}) {
  return refreshInBatches(services, {
    signal,
    isSilent: false,
    claimBatch: (transaction) => claimRelinkBatch(transaction, services.clock.now()),
  });
}
