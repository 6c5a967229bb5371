import { runInTransaction } from '../database/transaction.js';
import { awardPoints } from '../points/ledger.js';
import { listModelIdsDueForRelink } from './linkQueries.js';
import { lockCatalog } from './modelQueries.js';
import { claimDueAwards } from './revisionQueries.js';
import { relinkSets } from './setLinks.js';

async function awardEditPoints({ database, clock }) {
  const now = clock.now();
  await runInTransaction(database, async (transaction) => {
    const awards = await claimDueAwards(transaction, now);
    await awardPoints(transaction, { reason: 'model_edit', awards, now });
  });
}

/** The second pass after a catalog change, for sets that were being written during the first. */
async function relinkChangedModels({ database, clock }) {
  await runInTransaction(database, async (transaction) => {
    await lockCatalog(transaction);
    const modelIds = await listModelIdsDueForRelink(transaction, clock.now());
    if (modelIds.length > 0) {
      await relinkSets(transaction, modelIds, { nextPassAt: null });
    }
  });
}

export const modelJobs = [
  { name: 'award-edit-points', run: awardEditPoints },
  { name: 'relink-changed-models', run: relinkChangedModels },
];
