import { runInTransaction } from '../database/transaction.js';
import { deleteUnusedModels } from './deleteUnusedModels.js';
import { reconcileEditPoints } from './editPoints.js';
import { lockCatalog } from './modelQueries.js';
import { refreshOutdatedSets } from './refreshOutdatedSets.js';
import { relinkQueuedSets } from './relinkSets.js';
import { clearDuePoints, listModelIdsWithDuePoints } from './revisionQueries.js';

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

export const modelJobs = [
  { name: 'award-edit-points', run: awardEditPoints },
  { name: 'relink-queued-sets', run: relinkQueuedSets },
  { name: 'refresh-outdated-sets', run: refreshOutdatedSets },
  { name: 'delete-unused-models', run: deleteUnusedModels },
];
