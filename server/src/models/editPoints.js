import { listAwards, replaceAwards } from '../points/ledger.js';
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
  const paidAwards = await listAwards(transaction, { reason: REASON, refIds });

  const isPaid = ({ id }) => paidAwards.some(({ refId }) => refId === id);
  const isPayable = ({ id, createdAt, hasActiveAuthor }) =>
    !model.isRemoved &&
    !model.mergedInto &&
    hasActiveAuthor &&
    now - createdAt >= POINTS_DELAY_MS &&
    hasContribution(history, id, model);

  const awards = history
    .filter(({ kind, status }) => kind !== 'merge' && status === 'live')
    .filter((revision) =>
      isPaid(revision) ? !isChangedBack(revision, model) : isPayable(revision),
    )
    .map(({ id, userId }) => ({ userId, refId: id }));
  await replaceAwards(transaction, { reason: REASON, refIds, awards, now });
}
