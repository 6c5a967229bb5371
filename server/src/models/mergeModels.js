import { MODEL_FIELD_NAMES, isFieldEmpty } from '@scanline-scout/common/modelFields.js';
import { createFieldError } from '../http/apiError.js';
import { markModelMerged } from './mergeQueries.js';
import { lockCatalog, readModel } from './modelQueries.js';
import { buildDiff, omitUnorderedYears } from './modelRules.js';
import { insertRevision } from './revisionQueries.js';
import { refreshModel, saveModelChanges } from './saveModel.js';

/** Returns the values that only `duplicate` has. What its number told says nothing of `survivor`. */
function selectMissingValues(survivor, duplicate) {
  const fields = MODEL_FIELD_NAMES.filter(
    (field) => isFieldEmpty(survivor, field) && !duplicate.decodedFields.includes(field),
  );
  const values = Object.fromEntries(fields.map((field) => [field, duplicate[field]]));
  return omitUnorderedYears(survivor, values);
}

/**
 * Makes the id and number of `modelId` stand for `intoModelId`. The merge is a revision of the
 * survivor, and reverting it separates the two again. A second call changes nothing.
 */
export async function mergeModels(transaction, { modelId, intoModelId, user, now }) {
  if (modelId === intoModelId) {
    throw createFieldError('intoModelId', 'Choose another model to merge this one into.');
  }
  const context = { transaction, user, now };
  await lockCatalog(transaction);
  const duplicate = await readModel(transaction, modelId);
  const survivor = await readModel(transaction, intoModelId);
  if (duplicate.id === survivor.id) {
    return;
  }
  const changes = selectMissingValues(survivor, duplicate);
  await markModelMerged(transaction, duplicate.id, survivor.id);
  await saveModelChanges(context, survivor, changes);
  await insertRevision(transaction, {
    modelId: survivor.id,
    userId: user.id,
    kind: 'merge',
    diff: buildDiff(survivor, changes),
    mergedModelId: duplicate.id,
    now,
  });
  await refreshModel(context, survivor.id);
}
