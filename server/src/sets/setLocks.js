import sql from 'sql-template-tag';
import { resolveSetId } from './setQueries.js';

// The lock order. A transaction may skip a step, but never goes back to an earlier one:
//   1. all sets: shared by every writer, exclusive for a merge, a moderator or an account deletion
//   2. the user whose write it is
//   3. the catalog
//   4. rows of `sets`, in id order
//   5. records, photos and points
// An exclusive lock waits for every writer, so a job commits after each batch.

const ALL_SETS_KEY = sql`hashtext('all-sets')`;

/** While `transaction` lasts, no other transaction writes any set or record. */
export async function lockAllSets(transaction) {
  await transaction.query(sql`SELECT acquire_exclusive_lock(${ALL_SETS_KEY})`);
}

/** While `transaction` lasts, no set is merged, unmerged or hidden. */
export async function lockAllSetsShared(transaction) {
  await transaction.query(sql`SELECT pg_advisory_xact_lock_shared(${ALL_SETS_KEY})`);
}

/** Locks the surviving set of each of `setIds`, which guards the records of all its members. */
export async function lockSets(transaction, setIds) {
  await lockAllSetsShared(transaction);
  await transaction.query(sql`
    SELECT FROM sets
    WHERE id = ANY(ARRAY(
      SELECT coalesce(merged_into, id) FROM sets WHERE id = ANY(${setIds}::bigint[])
    ))
    ORDER BY id FOR NO KEY UPDATE`);
}

/** `resolveSetId` for a write: the set cannot change until `transaction` ends. */
export async function lockSet(transaction, requestedId, { viewerId } = {}) {
  await lockSets(transaction, [requestedId]);
  return resolveSetId(transaction, requestedId, { viewerId });
}
