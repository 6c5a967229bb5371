import { runInTransaction } from '../database/transaction.js';
import { reconcileEditPoints } from './editPoints.js';
import { listModelIdsDueForRelink } from './linkQueries.js';
import { lockCatalog } from './modelQueries.js';
import { clearDuePoints, listModelIdsWithDuePoints } from './revisionQueries.js';
import { relinkSets } from './setLinks.js';

async function awardEditPoints({ database, clock }) {
  const now = clock.now();
  for (const modelId of await listModelIdsWithDuePoints(database, now)) {
    await runInTransaction(database, async (transaction) => {
      await lockCatalog(transaction);
      await clearDuePoints(transaction, modelId, now);
      await reconcileEditPoints(transaction, modelId, now);
    });
  }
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
