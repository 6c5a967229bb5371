import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { DERIVATION_VERSION } from '../sets/derivationVersion.js';
import { REFRESH_BATCH_SIZE, refreshInBatches } from '../sets/refreshInBatches.js';
import { lockAllSetsShared } from '../sets/setLocks.js';
import { addModelsForSets } from './unconfirmedModels.js';

async function claimOutdatedBatch(transaction, now) {
  await lockAllSetsShared(transaction);
  const progress = await queryFirstRow(
    transaction,
    sql`
      SELECT next_set_id AS "nextSetId" FROM set_refreshes
      WHERE version = ${DERIVATION_VERSION} AND next_set_id > 0 FOR UPDATE SKIP LOCKED`,
  );
  if (!progress) {
    return [];
  }
  const sets = await queryRows(
    transaction,
    sql`SELECT id FROM sets WHERE id <= ${progress.nextSetId} ORDER BY id DESC LIMIT ${REFRESH_BATCH_SIZE}`,
  );
  const nextSetId = sets.length === REFRESH_BATCH_SIZE ? sets.at(-1).id - 1 : 0;
  await transaction.query(
    sql`UPDATE set_refreshes SET next_set_id = ${nextSetId} WHERE version = ${DERIVATION_VERSION}`,
  );
  await addModelsForSets(transaction, sets, now);
  return sets;
}

export async function markAllSetsOutdated(transaction) {
  await transaction.query(sql`DELETE FROM set_refreshes WHERE version = ${DERIVATION_VERSION}`);
}

/** Refreshes, newest first, every set that an earlier version of the rules derived. */
export async function refreshOutdatedSets(services, { signal } = {}) {
  await services.database.query(sql`
    INSERT INTO set_refreshes SELECT ${DERIVATION_VERSION}, coalesce(max(id), 0) FROM sets
    ON CONFLICT DO NOTHING`);
  await refreshInBatches(services, {
    signal,
    claimBatch: (transaction) => claimOutdatedBatch(transaction, services.clock.now()),
  });
}
