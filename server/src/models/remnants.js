import { modelChangesSchema } from '@scanline-scout/common/schemas/models.js';
import { ApiError } from '../http/apiError.js';
import { traceChange } from './changeTracing.js';
import { lockCatalog, readModelRow } from './modelQueries.js';
import { listRevisionHistory, markRevisionStruck, readRevision } from './revisionQueries.js';
import { omitConflictingChanges, refreshModel, saveModelChanges } from './saveModel.js';

// A remnant is what a hidden revision added to a field, and the model or a later revision still shows.

/** Returns the valid changes that remove the remnants of `revision` from `model`. */
function buildStrikeChanges(database, model, revision) {
  const changes = {};
  for (const [field, change] of Object.entries(revision.originalDiff)) {
    const { fragments, struckValue } = traceChange(change, model[field]);
    const { value, error } = modelChangesSchema.validate({ [field]: struckValue });
    if (fragments.length > 0 && !error) {
      Object.assign(changes, value);
    }
  }
  return omitConflictingChanges(database, model, changes);
}

async function listRevisionRemnants(database, { model, revision, laterRevisions }) {
  const changes = await buildStrikeChanges(database, model, revision);
  const remnants = Object.entries(revision.originalDiff).map(([field, change]) => {
    const modelFragments = traceChange(change, model[field]).fragments;
    const historyFragments = laterRevisions
      .filter(({ isHidden }) => !isHidden)
      .flatMap(({ diff }) => Object.values(diff[field] ?? {}))
      .flatMap((value) => traceChange(change, value).fragments);
    const isInModel = modelFragments.length > 0;
    return {
      revisionId: revision.id,
      field,
      fragments: [...new Set([...modelFragments, ...historyFragments])],
      isInModel,
      canStrike: !isInModel || field in changes,
      struckValue: { ...model, ...changes }[field],
    };
  });
  return remnants.filter(({ fragments }) => fragments.length > 0);
}

/** Lists `{revisionId, field, fragments, isInModel, canStrike, struckValue}` for a model. */
export async function listRemnants(database, model) {
  const history = await listRevisionHistory(database, model.id);
  const remnants = [];
  for (const [index, revision] of history.entries()) {
    if (revision.isHidden) {
      const laterRevisions = history.slice(0, index);
      remnants.push(...(await listRevisionRemnants(database, { model, revision, laterRevisions })));
    }
  }
  return remnants;
}

/** Removes the remnants of a hidden revision from its model, where that fits, and from the history. */
export async function strikeRemnants(transaction, { revisionId, user, now }) {
  const context = { transaction, user, now };
  await lockCatalog(transaction);
  const revision = await readRevision(transaction, revisionId);
  if (!revision.isHidden) {
    throw new ApiError(409, 'not_hidden', 'This edit is no longer hidden.');
  }
  const model = await readModelRow(transaction, revision.modelId);
  const remnants = await listRemnants(transaction, model);
  if (!remnants.some((remnant) => remnant.revisionId === revisionId)) {
    return;
  }
  await saveModelChanges(context, model, await buildStrikeChanges(transaction, model, revision));
  await markRevisionStruck(transaction, revision);
  await refreshModel(context, model.id);
}
