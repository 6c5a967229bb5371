import { awardPoints, listAwardedRefIds, revokePoints } from '../points/ledger.js';
import { readModelRow } from './modelQueries.js';
import { POINTS_DELAY_MS, listRevisionHistory } from './revisionQueries.js';
import { hasContribution, isChangedBack } from './revisionRules.js';

const REASON = 'model_edit';

/**
 * Pays the revisions of a model that are old enough and still contribute to it, and takes back the
 * points of those that were reverted or changed back. The caller holds the catalog lock.
 */
export async function reconcileEditPoints(transaction, modelId, now) {
  const model = await readModelRow(transaction, modelId);
  const history = await listRevisionHistory(transaction, modelId);
  const refIds = history.map((revision) => revision.id);
  const paidIds = await listAwardedRefIds(transaction, { reason: REASON, refIds });

  for (const revision of history.filter(({ id }) => paidIds.includes(id))) {
    if (revision.status === 'reverted' || isChangedBack(revision, model)) {
      await revokePoints(transaction, { reason: REASON, refId: revision.id });
    }
  }
  if (model.isRemoved || model.mergedInto) {
    return;
  }
  const awards = history
    .filter(({ id, createdAt }) => !paidIds.includes(id) && now - createdAt >= POINTS_DELAY_MS)
    .filter(({ kind, status }) => kind !== 'merge' && status === 'live')
    .filter(({ id, hasActiveAuthor }) => hasActiveAuthor && hasContribution(history, id, model))
    .map(({ id, userId }) => ({ userId, refId: id }));
  await awardPoints(transaction, { reason: REASON, awards, now });
}
