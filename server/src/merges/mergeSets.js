import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { ApiError } from '../http/apiError.js';
import { listCurrentPurchases } from '../sets/deriveFindState.js';
import { deriveSet } from '../sets/deriveSet.js';
import { isEntryPublic } from '../sets/entryRules.js';
import { readSetRecords } from '../sets/recordQueries.js';
import { refreshSets } from '../sets/refreshSets.js';
import { resolveModels } from '../sets/resolveModels.js';

const OWNER_CONFLICT_MESSAGE =
  "These sets are in two different collections, so they can't be merged.";

/** Chooses only which id survives. What the set shows does not depend on it. */
function chooseDirection({ duplicate, original }) {
  const shouldKeepDuplicate =
    original.source === 'community' &&
    (duplicate.source === 'marketplace' || original.visibility === 'unlisted');
  return shouldKeepDuplicate
    ? { setId: original.id, intoSetId: duplicate.id }
    : { setId: duplicate.id, intoSetId: original.id };
}

function listOwnerIds({ purchases, sales }) {
  return listCurrentPurchases({ purchases: purchases.filter(isEntryPublic), sales })
    .map((purchase) => purchase.userId)
    .filter(Boolean);
}

function hasOwnerConflict(recordGroups) {
  const ownerIdLists = recordGroups.map(listOwnerIds);
  return ownerIdLists.every((ids) => ids.length > 0) && new Set(ownerIdLists.flat()).size > 1;
}

/** Returns `{result, refusal}`: what merging two sets would show, or else why it is refused. */
export async function previewMerge(database, { duplicate, original, now }) {
  const recordGroups = await readSetRecords(database, [duplicate.id, original.id]);
  if (hasOwnerConflict(recordGroups)) {
    return { result: null, refusal: OWNER_CONFLICT_MESSAGE };
  }
  const [{ setId, ...lists }] = await resolveModels(database, recordGroups);
  const records = Object.fromEntries(
    Object.keys(lists).map((name) => [
      name,
      recordGroups.flatMap((group) => group[name]).sort((first, second) => first.id - second.id),
    ]),
  );
  const merge = { ...chooseDirection({ duplicate, original }), mergedAt: now };
  const { searchTokens, listingId, ...set } = deriveSet({
    ...records,
    merges: [...records.merges, merge],
  });
  const listing = records.listings.find(({ id }) => id === listingId);
  const photos = [...(listing?.photos ?? []), ...set.photos];
  return {
    result: { ...set, id: merge.intoSetId, marketplace: listing?.marketplace ?? null, photos },
    refusal: null,
  };
}

/** Merges two sets and returns the surviving id. The caller holds `lockAllSets`. */
export async function mergeSets({ transaction, actionId, now }, { duplicate, original }) {
  // A report filed during the merge of its two sets names one set twice.
  if (duplicate.id === original.id) {
    return original.id;
  }
  if (hasOwnerConflict(await readSetRecords(transaction, [duplicate.id, original.id]))) {
    throw new ApiError(409, 'different_collections', OWNER_CONFLICT_MESSAGE);
  }
  const { setId, intoSetId } = chooseDirection({ duplicate, original });
  await transaction.query(sql`
    INSERT INTO set_merges (set_id, into_set_id, merged_at, action_id)
    VALUES (${setId}, ${intoSetId}, ${now}, ${actionId})`);
  await refreshSets(transaction, [intoSetId], { now });
  return intoSetId;
}

/** Undoes the merge of `actionId`. Records written since have the survivor's id, and stay with it. */
export async function unmergeSets({ transaction, actionId, now }) {
  const merges = await queryRows(
    transaction,
    sql`DELETE FROM set_merges WHERE action_id = ${actionId} RETURNING ARRAY[set_id, into_set_id] AS "setIds"`,
  );
  await refreshSets(
    transaction,
    merges.flatMap((merge) => merge.setIds),
    { now, isSilent: true },
  );
}
