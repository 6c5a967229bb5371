import { YEAR_ORDER_MESSAGE } from '@scanline-scout/common/schemas/models.js';
import { ApiError, createFieldError } from '../http/apiError.js';
import { normalizeBrand } from '../titles/brands.js';
import {
  findBrandSpelling,
  findModelByName,
  insertModels,
  lockCatalog,
  readModel,
  updateModels,
} from './modelQueries.js';
import {
  EMPTY_MODEL,
  affectsSets,
  buildDiff,
  getBrandKey,
  hasOrderedYears,
  listConflictingFields,
} from './modelRules.js';
import { insertRevision } from './revisionQueries.js';
import { propagateModelChanges } from './setLinks.js';

/** Gives `fields.brand` the catalog's spelling, so that "sony" does not become a second brand. */
async function applyBrandSpelling(transaction, fields, excludedModelId) {
  if (fields.brand === undefined) {
    return fields;
  }
  const brandKey = getBrandKey(fields.brand);
  const spelling = await findBrandSpelling(transaction, { brandKey, excludedModelId });
  return { ...fields, brand: spelling ?? normalizeBrand(fields.brand) };
}

async function assertValidModel(transaction, model) {
  if (!hasOrderedYears(model)) {
    throw createFieldError('yearTo', YEAR_ORDER_MESSAGE);
  }
  const duplicate = await findModelByName(transaction, model);
  if (duplicate && duplicate.id !== model.id) {
    const message = `${duplicate.brand} ${duplicate.modelNumber} is already in the catalog.`;
    throw new ApiError(409, 'model_exists', message, { modelNumber: message });
  }
}

function assertNoConflict(diff, expected) {
  const conflictingFields = listConflictingFields(diff, expected);
  if (conflictingFields.length > 0) {
    const message = 'Someone else changed this while you were editing.';
    const fields = Object.fromEntries(conflictingFields.map((field) => [field, message]));
    throw new ApiError(409, 'edit_conflict', message, fields);
  }
}

/** Validates and stores `changes` to `model`. The caller holds the catalog lock. */
export async function applyModelChanges(transaction, { model, changes, userId, now }) {
  const changedModel = { ...model, ...changes };
  await assertValidModel(transaction, changedModel);
  await updateModels(transaction, [changedModel], { userId, now });
  if (affectsSets(buildDiff(model, changes))) {
    await propagateModelChanges(transaction, [model.id], now);
  }
}

/** Adds a model with its first revision, links the sets that name it, and returns its id. */
export async function createModel(transaction, { fields, userId, now }) {
  await lockCatalog(transaction);
  const model = { ...EMPTY_MODEL, ...(await applyBrandSpelling(transaction, fields)) };
  await assertValidModel(transaction, model);
  const [modelId] = await insertModels(transaction, [model], { userId, now });
  const diff = buildDiff(EMPTY_MODEL, model);
  await insertRevision(transaction, { modelId, userId, kind: 'create', diff, now });
  await propagateModelChanges(transaction, [modelId], now);
  return modelId;
}

/**
 * Applies `fields` as one revision, or does nothing when they change nothing. Throws a 409 when a
 * changed field no longer has the value in `expected`.
 */
export async function editModel(transaction, { modelId, fields, expected, userId, now }) {
  await lockCatalog(transaction);
  const model = await readModel(transaction, modelId);
  const changes = await applyBrandSpelling(transaction, fields, modelId);
  const diff = buildDiff(model, changes);
  if (Object.keys(diff).length === 0) {
    return;
  }
  assertNoConflict(diff, expected);
  await applyModelChanges(transaction, { model, changes, userId, now });
  await insertRevision(transaction, { modelId, userId, kind: 'edit', diff, now });
}
