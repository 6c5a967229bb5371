import { MISS_COUNT_TO_END } from '@scanline-scout/common/lifecycle.js';
import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { allocateSetIds } from '../sets/refreshSets.js';
import { buildLockedIds, lockListings, updateListings } from './listingWrites.js';

// Listings that share a set_id are an item and its relists. At most one of them is live.

/** Ends the listings that a relist replaces, as by absence, so that a search can still refute it. */
export async function endReplacedListings(transaction, listingIds, now) {
  // The relist is listed at `now`, and comes after this ending in the history.
  const endedAt = new Date(now - 1);
  await transaction.query(sql`
    UPDATE listings SET status = 'ended', ended_at = least(auction_ends_at, ${endedAt}),
      miss_count = ${MISS_COUNT_TO_END}, needs_lookup = false
    WHERE id = ANY(${buildLockedIds(sql`id = ANY(${listingIds}::bigint[]) AND status = 'active'`)})`);
}

/** Gives a set of its own to each live relist whose predecessor is live too. Returns those sets. */
export async function separateLiveRelists(transaction, setIds) {
  const rows = await queryRows(
    transaction,
    sql`
      SELECT DISTINCT relist.id FROM listings AS relist JOIN listings AS earlier USING (set_id, status)
      WHERE set_id = ANY(${setIds}::bigint[]) AND status = 'active' AND earlier.id < relist.id`,
  );
  if (rows.length === 0) {
    return [];
  }
  const relists = await lockListings(
    transaction,
    rows.map((row) => row.id),
  );
  const newSetIds = await allocateSetIds(transaction, relists.length);
  await updateListings(
    transaction,
    relists.map((relist, index) => ({ ...relist, setId: newSetIds[index] })),
  );
  return newSetIds;
}
