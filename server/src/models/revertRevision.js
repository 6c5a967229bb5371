import { canRevertRevision } from '@scanline-scout/common/schemas/models.js';
import { createForbiddenError, createNotFoundError } from '../http/apiError.js';
import { revokePoints } from '../points/ledger.js';
import { applyModelChanges } from './editModel.js';
import { findModel, lockCatalog, markModelRemoved } from './modelQueries.js';
import { buildRevertChanges, redactLaterRevisions } from './modelRules.js';
import {
  cancelPendingPoints,
  findRevision,
  listRevisionHistory,
  markRevisionHidden,
  markRevisionReverted,
  updateRevisionDiffs,
} from './revisionQueries.js';
import { propagateModelChanges } from './setLinks.js';

async function removeModel(transaction, { revision: { modelId }, now }) {
  await markModelRemoved(transaction, modelId, now);
  await cancelPendingPoints(transaction, modelId);
  await propagateModelChanges(transaction, [modelId], now);
}

async function restoreFields(transaction, { revision, user, now }) {
  const model = await findModel(transaction, revision.modelId);
  const history = await listRevisionHistory(transaction, revision.modelId);
  const changes = buildRevertChanges(history, revision.id);
  if (model && Object.keys(changes).length > 0) {
    await applyModelChanges(transaction, { model, changes, userId: user.id, now });
  }
}

async function hideRevision(transaction, { revision, now }) {
  const history = await listRevisionHistory(transaction, revision.modelId);
  await markRevisionHidden(transaction, revision.id, now);
  await updateRevisionDiffs(transaction, redactLaterRevisions(history, revision.id));
}

/**
 * Undoes a revision and takes back its points; a second call changes nothing. Reverting the
 * revision that added a model removes the model. `shouldHide` also drops it from public history.
 */
export async function revertRevision(transaction, { revisionId, user, now, shouldHide = false }) {
  await lockCatalog(transaction);
  const revision = await findRevision(transaction, revisionId);
  if (!revision) {
    throw createNotFoundError('edit');
  }
  if (!canRevertRevision(user, revision)) {
    throw createForbiddenError();
  }
  if (revision.status === 'live') {
    const undoRevision = revision.kind === 'create' ? removeModel : restoreFields;
    await undoRevision(transaction, { revision, user, now });
    await markRevisionReverted(transaction, revisionId);
    await revokePoints(transaction, { reason: 'model_edit', refId: revisionId });
  }
  if (shouldHide) {
    await hideRevision(transaction, { revision, now });
  }
}
