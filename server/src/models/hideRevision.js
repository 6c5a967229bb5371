import { updateModelLinkPoints } from './linkPoints.js';
import { lockCatalog, readModelRow, updateRemovalTime } from './modelQueries.js';
import { restoreValues, undoRevision } from './revertRevision.js';
import {
  listRevisionHistory,
  markRevisionHidden,
  markRevisionVisible,
  readRevision,
  updateRevisionStatus,
} from './revisionQueries.js';
import { buildLatestValues, redactHistory } from './revisionRules.js';
import { claimModelName, refreshModel } from './saveModel.js';

/**
 * Reverts a revision as far as that still fits, and drops it from the public history. It throws no
 * conflict, so that a ban always succeeds. `listRemnants` tells what is left of the revision.
 */
export async function hideRevision(transaction, { revisionId, user, now }) {
  const context = { transaction, user, now };
  await lockCatalog(transaction);
  const revision = await readRevision(transaction, revisionId);
  if (revision.isHidden) {
    return;
  }
  const isLive = revision.status === 'live';
  if (isLive) {
    await undoRevision(context, revision, { shouldSkipConflicts: true });
  }
  // Unhiding does not repeat a merge, since either model may be in another merge by then.
  const isRevertedByHide = isLive && revision.kind !== 'merge';
  await markRevisionHidden(transaction, revisionId, { isRevertedByHide, now });
  await refreshModel(context, revision.modelId);
}

/**
 * Undoes `hideRevision` and any strike, points included. Throws a 409 when the revision's values no
 * longer fit.
 */
export async function unhideRevision(transaction, { revisionId, user, now }) {
  const context = { transaction, user, now };
  await lockCatalog(transaction);
  const revision = await readRevision(transaction, revisionId);
  const { modelId, isRevertedByHide } = revision;
  if (!revision.isHidden) {
    return;
  }
  await markRevisionVisible(transaction, revisionId);
  if (isRevertedByHide) {
    await updateRevisionStatus(transaction, revisionId, 'live');
  }
  const model = await readModelRow(transaction, modelId);
  const history = redactHistory(await listRevisionHistory(transaction, modelId));
  const values = buildLatestValues(history, Object.keys(revision.diff));
  await restoreValues(context, model, values);
  if (isRevertedByHide && revision.kind === 'create') {
    await claimModelName(context, { ...model, ...values, isRemoved: false });
    await updateRemovalTime(transaction, modelId, null);
    await updateModelLinkPoints(transaction, modelId, { isRemoved: false, now });
  }
  await refreshModel(context, modelId);
}
