import { isDeepStrictEqual } from 'node:util';
import { EMPTY_MODEL, isFieldEmpty, isSameFieldValue } from '@scanline-scout/common/modelFields.js';
import { createEditConflictError } from '../http/apiError.js';
import { normalizeBrand } from '../titles/brands.js';
import { getBrandKey } from '../titles/modelKey.js';
import { findBrandSpelling, insertModels, lockCatalog, readModel } from './modelQueries.js';
import { affectsSets, buildDiff, omitFields } from './modelRules.js';
import { insertRevision, listRevisionHistory } from './revisionQueries.js';
import {
  createNameTakenError,
  findNameHolder,
  refreshModel,
  saveModelChanges,
} from './saveModel.js';

/** Gives `fields.brand` the catalog's spelling, so that "sony" does not become a second brand. */
async function applyBrandSpelling(transaction, fields, excludedModelId) {
  if (fields.brand === undefined) {
    return fields;
  }
  const brandKey = getBrandKey(fields.brand);
  const spelling = await findBrandSpelling(transaction, { brandKey, excludedModelId });
  return { ...fields, brand: spelling ?? normalizeBrand(fields.brand) };
}

function assertNoConflict(diff, expected) {
  const conflictingFields = Object.keys(diff).filter(
    (field) => field in expected && !isSameFieldValue(expected[field], diff[field].from),
  );
  if (conflictingFields.length > 0) {
    throw createEditConflictError(
      Object.fromEntries(conflictingFields.map((field) => [field, diff[field].from])),
    );
  }
}

async function isRepeatedCreation({ transaction, user }, modelId, diff) {
  const history = await listRevisionHistory(transaction, modelId);
  return history.some(
    ({ kind, userId, originalDiff }) =>
      kind === 'create' && userId === user.id && isDeepStrictEqual(originalDiff, diff),
  );
}

/** Stores `model` in the row of `unconfirmedModel`, or else in a new one. Returns the row's id. */
async function storeNewModel(context, model, unconfirmedModel) {
  if (unconfirmedModel) {
    const keptFields = unconfirmedModel.decodedFields.filter((field) => isFieldEmpty(model, field));
    await saveModelChanges(context, unconfirmedModel, omitFields(model, keptFields));
    return unconfirmedModel.id;
  }
  const [modelId] = await insertModels(context.transaction, [
    { ...model, updatedAt: context.now, updatedBy: context.user.id },
  ]);
  return modelId;
}

/**
 * Adds a model with its first revision, links the sets that name it, and returns its id. A retry by
 * the same user returns the same id.
 */
export async function createModel(transaction, { fields, user, now }) {
  const context = { transaction, user, now };
  await lockCatalog(transaction);
  const model = { ...EMPTY_MODEL, ...(await applyBrandSpelling(transaction, fields)) };
  const diff = buildDiff(EMPTY_MODEL, model);
  const holder = await findNameHolder(transaction, model);
  if (holder && !holder.isReplaceable) {
    if (await isRepeatedCreation(context, holder.id, diff)) {
      return holder.id;
    }
    throw await createNameTakenError(transaction, holder);
  }
  const modelId = await storeNewModel(context, model, holder);
  await insertRevision(transaction, { modelId, userId: user.id, kind: 'create', diff, now });
  await refreshModel(context, modelId);
  return modelId;
}

/**
 * Applies `fields` as one revision, which confirms the model, or does nothing when they change
 * nothing. Throws a 409 when a changed field no longer has the value in `expected`.
 */
export async function editModel(transaction, { modelId, fields, expected, user, now }) {
  const context = { transaction, user, now };
  await lockCatalog(transaction);
  const model = await readModel(transaction, modelId);
  const changes = await applyBrandSpelling(transaction, fields, model.id);
  const diff = buildDiff(model, changes);
  if (Object.keys(diff).length === 0) {
    return;
  }
  assertNoConflict(diff, expected);
  await saveModelChanges(context, model, changes);
  await insertRevision(transaction, {
    modelId: model.id,
    userId: user.id,
    kind: 'edit',
    diff,
    now,
  });
  await refreshModel(context, model.id, { isSetDataChanged: affectsSets(diff) });
}
