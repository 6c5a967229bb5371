import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { ApiError } from '../http/apiError.js';
import { awardPoints } from '../points/ledger.js';
import { buildSearchQuery } from '../sets/searchText.js';
import { lockSet } from '../sets/setQueries.js';
import { invalidateTitleReader, loadTitleReader } from '../titles/loadTitleReader.js';
import { listModelNames } from '../titles/modelIndex.js';
import {
  lockLinkCandidates,
  readSetLink,
  updateRelinkTime,
  updateSetLinks,
} from './linkQueries.js';
import { lockCatalogForReading, readModel } from './modelQueries.js';

// Longer than an ingestion run, which may have read its titles before the catalog changed.
const SECOND_PASS_DELAY_MS = 30 * MINUTE_MS;

function attachModel(set, model) {
  return { ...set, modelId: model.id, brand: model.brand, type: model.type };
}

function detachModel(set, { brand, type }) {
  return { ...set, modelId: null, brand, type };
}

function resolveLink(set, { titleReader, changedModelsById }) {
  const changedModel = changedModelsById.get(set.modelId);
  if (set.isLinkedByUser) {
    return changedModel ? attachModel(set, changedModel) : set;
  }
  const reading = titleReader.readTitle(set.title);
  if (reading.model) {
    return attachModel(set, reading.model);
  }
  return set.modelId ? detachModel(set, reading) : set;
}

/** Reads again the titles that name `modelIds` or are linked to them. A person's link stays. */
export async function relinkSets(transaction, modelIds, { nextPassAt }) {
  const models = await updateRelinkTime(transaction, modelIds, nextPassAt);
  const searchQueries = models
    .flatMap((model) => listModelNames(model.modelNumber))
    .map(buildSearchQuery);
  const candidates = await lockLinkCandidates(transaction, { modelIds, searchQueries });
  if (candidates.length === 0) {
    return;
  }
  const context = {
    titleReader: await loadTitleReader(transaction),
    changedModelsById: new Map(models.map((model) => [model.id, model])),
  };
  await updateSetLinks(
    transaction,
    candidates.map((set) => resolveLink(set, context)),
  );
}

/** Updates sets after `modelIds` were added or removed, or changed their name or type. */
export async function propagateModelChanges(transaction, modelIds, now) {
  await invalidateTitleReader(transaction);
  await relinkSets(transaction, modelIds, {
    nextPassAt: new Date(now.getTime() + SECOND_PASS_DELAY_MS),
  });
}

function canChangeLink(user, set) {
  const isProtected = set.source === 'community' && set.isLinkedByUser && set.modelId !== null;
  return !isProtected || set.loggedBy === user.id || user.role === 'moderator';
}

/** Links a set to `modelId` on behalf of `user`, or unlinks it when `modelId` is null. */
export async function linkSetToModel(transaction, { setId: requestedSetId, modelId, user, now }) {
  await lockCatalogForReading(transaction);
  const model = modelId && (await readModel(transaction, modelId));
  const setId = await lockSet(transaction, requestedSetId);
  const set = await readSetLink(transaction, setId);
  if (set.modelId === modelId) {
    return { setId, model };
  }
  if (!canChangeLink(user, set)) {
    const message = 'Only the collector who logged this set can change its model.';
    throw new ApiError(403, 'forbidden', message);
  }

  const titleReader = await loadTitleReader(transaction);
  const link = model ? attachModel(set, model) : detachModel(set, titleReader.readTitle(set.title));
  await updateSetLinks(transaction, [{ ...link, isLinkedByUser: true }]);
  if (model && !set.isLinkedByUser) {
    const awards = [{ userId: user.id, refId: setId }];
    await awardPoints(transaction, { reason: 'set_link', awards, now });
  }
  return { setId, model };
}
