import { YEAR_ORDER_MESSAGE } from '@scanline-scout/common/schemas/modelValues.js';
import { canRevertRevision } from '@scanline-scout/common/schemas/models.js';
import { ApiError, createForbiddenError } from '../http/apiError.js';
import { updateModelLinkPoints } from './linkPoints.js';
import { markModelUnmerged } from './mergeQueries.js';
import { lockCatalog, readModelRow, updateRemovalTime } from './modelQueries.js';
import { affectsSets, hasOrderedYears } from './modelRules.js';
import {
  listLiveMerges,
  listRevisionHistory,
  readRevision,
  updateRevisionStatus,
} from './revisionQueries.js';
import { buildRevertChanges } from './revisionRules.js';
import {
  omitConflictingChanges,
  refreshModel,
  releaseModelName,
  saveModelChanges,
} from './saveModel.js';

/** Stores values from a model's history. Throws a 409 when they no longer fit its other values. */
export async function restoreValues(context, model, values) {
  if (!hasOrderedYears({ ...model, ...values })) {
    throw new ApiError(409, 'years_out_of_order', YEAR_ORDER_MESSAGE);
  }
  await saveModelChanges(context, model, values);
}

/**
 * Undoes a live `revision`. The caller holds the catalog lock, and then calls `refreshModel`.
 * With `shouldSkipConflicts`, a value that no longer fits is left alone instead of causing a 409.
 */
export async function undoRevision(context, revision, { shouldSkipConflicts }) {
  const { transaction, now } = context;
  if (revision.kind === 'create') {
    // Otherwise its number would live on in a survivor, and models merged into it would disappear.
    for (const merge of await listLiveMerges(transaction, revision.modelId)) {
      await undoRevision(context, merge, { shouldSkipConflicts: true });
      await refreshModel(context, merge.modelId);
    }
    const model = await readModelRow(transaction, revision.modelId);
    await updateRemovalTime(transaction, model.id, now);
    await releaseModelName(context, model);
    await updateModelLinkPoints(transaction, revision.modelId, { isRemoved: true, now });
  } else {
    const model = await readModelRow(transaction, revision.modelId);
    const history = await listRevisionHistory(transaction, revision.modelId);
    const values = buildRevertChanges(history, revision.id);
    await restoreValues(
      context,
      model,
      shouldSkipConflicts ? await omitConflictingChanges(transaction, model, values) : values,
    );
  }
  if (revision.kind === 'merge') {
    await markModelUnmerged(transaction, revision.mergedModelId);
    await refreshModel(context, revision.mergedModelId);
  }
  await updateRevisionStatus(transaction, revision.id, 'reverted');
}

/**
 * Undoes a revision and takes back its points; a second call changes nothing. Reverting the
 * revision that added a model removes the model.
 */
export async function revertRevision(transaction, { revisionId, user, now }) {
  const context = { transaction, user, now };
  await lockCatalog(transaction);
  const revision = await readRevision(transaction, revisionId);
  if (!canRevertRevision(user, revision)) {
    throw createForbiddenError();
  }
  if (revision.status === 'live') {
    await undoRevision(context, revision, { shouldSkipConflicts: false });
    const isSetDataChanged = revision.kind !== 'edit' || affectsSets(revision.diff);
    await refreshModel(context, revision.modelId, { isSetDataChanged });
  }
}
