import { YEAR_ORDER_MESSAGE } from '@scanline-scout/common/schemas/modelValues.js';
import { ApiError, createFieldError } from '../http/apiError.js';
import { getModelKey } from '../titles/modelKey.js';
import { reconcileEditPoints } from './editPoints.js';
import {
  findAbsorbedModel,
  listMemberModelIds,
  markModelMerged,
  markModelUnmerged,
} from './mergeQueries.js';
import {
  findModel,
  listModelsByName,
  updateConfirmation,
  updateModels,
  updateRemovalTime,
} from './modelQueries.js';
import {
  NAME_FIELDS,
  buildDiff,
  hasOrderedYears,
  omitFields,
  omitUnorderedYears,
} from './modelRules.js';
import { propagateModelChanges } from './relinkSets.js';
import { listRevisionHistory, updateRevisionDiffs } from './revisionQueries.js';
import { redactHistory } from './revisionRules.js';
import { invalidateManifest } from './snapshotQueries.js';

// `context` is `{transaction, user, now}`, and its transaction holds the catalog lock.

/** Returns the other model that has the name of `model`. An unconfirmed one `isReplaceable`. */
export async function findNameHolder(database, model) {
  const [holder] = await listModelsByName(database, [model]);
  if (!holder || holder.id === model.id || model.isRemoved) {
    return null;
  }
  return { ...holder, isReplaceable: !holder.isConfirmed && !holder.mergedInto };
}

export async function createNameTakenError(database, holder) {
  const survivor = holder.mergedInto && (await findModel(database, holder.id));
  const suffix = survivor ? `, as ${survivor.brand} ${survivor.modelNumber}` : '';
  const message = `${holder.brand} ${holder.modelNumber} is already in the catalog${suffix}.`;
  return new ApiError(409, 'model_exists', message, { modelNumber: message });
}

/** Returns `changes` without a name that is taken, and without years that are out of order. */
export async function omitConflictingChanges(database, model, changes) {
  const holder = await findNameHolder(database, { ...model, ...changes });
  const isNameTaken = holder && !holder.isReplaceable;
  return omitUnorderedYears(model, isNameTaken ? omitFields(changes, NAME_FIELDS) : changes);
}

/** Frees the name of `model` by absorbing the unconfirmed model that has it, or throws a 409. */
export async function claimModelName({ transaction, now }, model) {
  const holder = await findNameHolder(transaction, model);
  if (!holder) {
    return;
  }
  if (!holder.isReplaceable) {
    throw await createNameTakenError(transaction, holder);
  }
  await markModelMerged(transaction, holder.id, model.mergedInto ?? model.id);
  await updateRemovalTime(transaction, holder.id, now);
}

/** Undoes `claimModelName` once `model` has been renamed or removed. */
export async function releaseModelName({ transaction, now }, model) {
  const absorbedModel = await findAbsorbedModel(transaction, getModelKey(model));
  if (absorbedModel && !model.isRemoved) {
    await markModelUnmerged(transaction, absorbedModel.id);
    await updateRemovalTime(transaction, absorbedModel.id, null);
    await propagateModelChanges(transaction, [absorbedModel.id], now);
  }
}

/** Validates and stores `changes` to `model`. */
export async function saveModelChanges(context, model, changes) {
  if (Object.keys(buildDiff(model, changes)).length === 0) {
    return;
  }
  const changedModel = { ...model, ...changes, updatedAt: context.now, updatedBy: context.user.id };
  if (!hasOrderedYears(changedModel)) {
    throw createFieldError('yearTo', YEAR_ORDER_MESSAGE);
  }
  await claimModelName(context, changedModel);
  await updateModels(context.transaction, [changedModel]);
  if (getModelKey(changedModel) !== getModelKey(model)) {
    await releaseModelName(context, model);
  }
}

/**
 * Ends a write to a model or its revisions by updating what follows from them: the public history,
 * the points, the confirmation and the sets. `isSetDataChanged: false` can skip the last.
 */
export async function refreshModel(
  { transaction, now },
  modelId,
  { isSetDataChanged = true } = {},
) {
  const history = await listRevisionHistory(transaction, modelId);
  await updateRevisionDiffs(transaction, redactHistory(history));
  await reconcileEditPoints(transaction, modelId, now);
  await invalidateManifest(transaction);
  const isConfirmationChanged = await updateConfirmation(transaction, modelId);
  if (isSetDataChanged || isConfirmationChanged) {
    await propagateModelChanges(transaction, await listMemberModelIds(transaction, modelId), now);
  }
}
