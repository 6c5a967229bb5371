import sql from 'sql-template-tag';
import { moveComments } from '../comments/commentQueries.js';
import { moveFavorites } from '../favorites/favoriteQueries.js';
import { moveFindRecords } from '../finds/mergeFinds.js';
import { refreshSetStatus } from '../finds/setStatus.js';
import { moveListings } from '../listings/listingQueries.js';
import { lockSets } from '../listings/syncSets.js';
import { moveMatches } from '../savedSearches/moveMatches.js';
import { refreshSearchTokens } from '../sets/refreshSearchTokens.js';

/** A user's link replaces an automatic one, and any link replaces none. */
async function copyModelLink(transaction, { fromSetId, toSetId }) {
  await transaction.query(sql`
    UPDATE sets SET model_id = merged.model_id, brand = merged.brand, type = merged.type,
      is_linked_by_user = merged.is_linked_by_user
    FROM sets AS merged
    WHERE sets.id = ${toSetId} AND merged.id = ${fromSetId} AND merged.model_id IS NOT NULL
      AND NOT sets.is_linked_by_user AND (sets.model_id IS NULL OR merged.is_linked_by_user)`);
  await refreshSearchTokens(transaction, [toSetId]);
}

/** Earlier redirects are updated too, so that `merged_into` is always the surviving set. */
async function redirectSet(transaction, { fromSetId, toSetId }) {
  await transaction.query(sql`
    UPDATE sets SET merged_into = ${toSetId} WHERE id = ${fromSetId} OR merged_into = ${fromSetId}`);
}

/** Moves everything from one locked set to another, and redirects `fromSetId` to `toSetId`. */
export async function moveSetRecords(transaction, direction, now) {
  await moveFindRecords(transaction, direction);
  await moveComments(transaction, direction);
  await moveFavorites(transaction, direction);
  await moveListings(transaction, direction);
  await moveMatches(transaction, direction);
  await copyModelLink(transaction, direction);
  await redirectSet(transaction, direction);
  await refreshSetStatus({ transaction, now }, direction.toSetId);
}

/** A community set cannot hold listings, and has no position once its find is deleted. */
function chooseMergeDirection({ duplicate, original }) {
  const shouldKeepDuplicate =
    original.source === 'community' &&
    (duplicate.source === 'marketplace' || original.lat === null);
  return shouldKeepDuplicate
    ? { fromSetId: original.id, toSetId: duplicate.id }
    : { fromSetId: duplicate.id, toSetId: original.id };
}

/** Merges the sets `duplicate` and `original`, and returns the id of the surviving set. */
export async function mergeSets(transaction, { duplicate, original, now }) {
  // A report filed during the merge of its two sets names one set twice.
  if (duplicate.id === original.id) {
    return original.id;
  }
  const direction = chooseMergeDirection({ duplicate, original });
  await lockSets(transaction, [duplicate.id, original.id]);
  await moveSetRecords(transaction, direction, now);
  return direction.toSetId;
}
