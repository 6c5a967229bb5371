import sql from 'sql-template-tag';
import { DERIVATION_VERSION } from '../sets/derivationVersion.js';
import { refreshInBatches } from '../sets/refreshInBatches.js';
import { lockAllSetsShared } from '../sets/setLocks.js';
import { addModelsForSets } from './unconfirmedModels.js';
import { defineVersionScan } from './versionScan.js';

const SET_SCAN = defineVersionScan({
  table: 'sets',
  columns: sql`id`,
  progressTable: 'set_refreshes',
  cursorColumn: 'next_set_id',
});

async function claimOutdatedBatch(transaction, now) {
  await lockAllSetsShared(transaction);
  const sets = await SET_SCAN.claimRows(transaction);
  await addModelsForSets(transaction, sets, now);
  return sets;
}

export async function markAllSetsOutdated(transaction) {
  await transaction.query(sql`DELETE FROM set_refreshes WHERE version = ${DERIVATION_VERSION}`);
}

/** Refreshes, newest first, every set that an earlier version of the rules derived. */
export async function refreshOutdatedSets(services, { signal } = {}) {
  await SET_SCAN.startScan(services.database);
  await refreshInBatches(services, {
    signal,
    claimBatch: (transaction) => claimOutdatedBatch(transaction, services.clock.now()),
  });
}
