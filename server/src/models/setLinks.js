import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { ApiError } from '../http/apiError.js';
import { awardPoints } from '../points/ledger.js';
import { readSetRecords } from '../sets/recordQueries.js';
import { refreshSets } from '../sets/refreshSets.js';
import { buildSearchQuery } from '../sets/searchText.js';
import { lockSet } from '../sets/setLocks.js';
import { readSet } from '../sets/setQueries.js';
import { invalidateTitleReader } from '../titles/loadTitleReader.js';
import { listModelNames } from '../titles/modelIndex.js';
import { listLinkCandidateIds, saveModelLinks, updateRelinkTime } from './linkQueries.js';
import { readModel } from './modelQueries.js';

// Longer than an ingestion run, which may have read its titles before the catalog changed.
const SECOND_PASS_DELAY_MS = 30 * MINUTE_MS;

/** Reads again the titles that name `modelIds` or are linked to them. A person's link stays. */
export async function relinkSets(transaction, modelIds, { nextPassAt, now = new Date() }) {
  const models = await updateRelinkTime(transaction, modelIds, nextPassAt);
  const searchQueries = models
    .flatMap((model) => listModelNames(model.modelNumber))
    .map(buildSearchQuery);
  const setIds = await listLinkCandidateIds(transaction, { modelIds, searchQueries });
  await refreshSets(transaction, setIds, { now });
}

/** Updates sets after `modelIds` were added or removed, or changed their name or type. */
export async function propagateModelChanges(transaction, modelIds, now) {
  await invalidateTitleReader(transaction);
  await relinkSets(transaction, modelIds, {
    now,
    nextPassAt: new Date(now.getTime() + SECOND_PASS_DELAY_MS),
  });
}

/** Links a set to `modelId` on behalf of `user`, or unlinks it when `modelId` is null. */
export async function linkSetToModel(transaction, { setId: requestedSetId, modelId, user, now }) {
  const setId = await lockSet(transaction, requestedSetId, { viewerId: user.id });
  const model = modelId && (await readModel(transaction, modelId));
  const set = await readSet(transaction, setId, { now, viewerId: user.id });
  if (set.modelId === modelId) {
    return { setId, model };
  }
  const [{ modelLinks }] = await readSetRecords(transaction, [setId]);
  const isLinkedByUser = modelLinks.some((link) => link.modelId === set.modelId);
  const isProtected = set.source === 'community' && isLinkedByUser && set.modelId !== null;
  if (isProtected && set.loggedBy !== user.id && user.role !== 'moderator') {
    const message = 'Only the collector who logged this set can change its model.';
    throw new ApiError(403, 'forbidden', message);
  }

  await saveModelLinks(transaction, [{ setId, modelId, userId: user.id }], now);
  await refreshSets(transaction, [setId], { now });
  if (model && !isLinkedByUser && !set.isPrivate) {
    const awards = [{ userId: user.id, refId: setId }];
    await awardPoints(transaction, { reason: 'set_link', awards, now });
  }
  return { setId, model };
}
