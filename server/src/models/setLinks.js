import { canChangeModel } from '@scanline-scout/common/schemas/models.js';
import { ApiError } from '../http/apiError.js';
import { listUnhiddenLinks } from '../sets/chooseModel.js';
import { deriveState } from '../sets/deriveState.js';
import { readSetRecords } from '../sets/recordQueries.js';
import { refreshSets } from '../sets/refreshSets.js';
import { resolveModels } from '../sets/resolveModels.js';
import { lockSet } from '../sets/setLocks.js';
import { readSet } from '../sets/setQueries.js';
import { insertLinkClaim, reconcileLinkPoints } from './linkPoints.js';
import { saveModelLinks } from './linkQueries.js';
import { readModel } from './modelQueries.js';

/** True for a find whose model a person chose. */
export function isModelLocked(set, records, origins = deriveState(records).origins) {
  const links = listUnhiddenLinks(records, origins);
  return set.source === 'community' && set.modelId !== null && links.some((link) => link.modelId);
}

/** Links a set to `modelId` on behalf of `user`, or unlinks it when `modelId` is null. */
export async function linkSetToModel(transaction, { user, now, ...request }) {
  const setId = await lockSet(transaction, request.setId, { viewerId: user.id });
  const model = request.modelId && (await readModel(transaction, request.modelId));
  const link = { setId, modelId: model?.id ?? null, userId: user.id };
  const set = await readSet(transaction, setId, { now, viewerId: user.id });
  if (set.modelId === link.modelId) {
    return { setId, model };
  }
  const [records] = await resolveModels(transaction, await readSetRecords(transaction, [setId]));
  if (!canChangeModel(user, { ...set, isModelLocked: isModelLocked(set, records) })) {
    const message = 'Only the collector who logged this set can change its model.';
    throw new ApiError(403, 'forbidden', message);
  }

  await saveModelLinks(transaction, [link], now);
  await refreshSets(transaction, [setId], { now });
  const isNamedByTitle = [...records.listings, ...records.finds].some(
    (record) => record.model?.id === link.modelId,
  );
  if (model && !isNamedByTitle && !set.isPrivate) {
    await insertLinkClaim(transaction, link);
  }
  await reconcileLinkPoints(transaction, records.memberIds, now);
  return { setId, model };
}
