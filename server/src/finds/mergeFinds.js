import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { ApiError } from '../http/apiError.js';

async function assertNoOwnerConflict(transaction, { fromSetId, toSetId }) {
  const { hasConflict } = await queryFirstRow(
    transaction,
    sql`
      SELECT count(DISTINCT set_id) > 1 AND count(DISTINCT user_id) > 1 AS "hasConflict"
      FROM collection_items WHERE set_id IN (${fromSetId}, ${toSetId})`,
  );
  if (hasConflict) {
    const message = "These sets are in two different collections, so they can't be merged.";
    throw new ApiError(409, 'different_collections', message);
  }
}

async function moveCollectionItems(transaction, { fromSetId, toSetId }) {
  // An owner of both sets keeps the surviving item, which takes the other's price if it has none.
  await transaction.query(sql`
    WITH duplicates AS (
      DELETE FROM collection_items
      WHERE set_id = ${fromSetId}
        AND user_id IN (SELECT user_id FROM collection_items WHERE set_id = ${toSetId})
      RETURNING user_id, price_paid_cents, currency
    )
    UPDATE collection_items AS items
    SET price_paid_cents = duplicates.price_paid_cents, currency = duplicates.currency
    FROM duplicates
    WHERE items.set_id = ${toSetId} AND items.user_id = duplicates.user_id
      AND items.price_paid_cents IS NULL`);
  await transaction.query(
    sql`UPDATE collection_items SET set_id = ${toSetId} WHERE set_id = ${fromSetId}`,
  );
}

/**
 * Returns the SQL for the id of the `logged` event of the find that created `setId`. It does not use
 * `finds`, whose row is deleted with the logger's account.
 */
function buildLoggedEventId(setId) {
  return sql`(
    SELECT min(events.id)
    FROM sets JOIN set_events AS events ON events.set_id = coalesce(sets.merged_into, sets.id)
    WHERE sets.id = ${setId} AND events.kind = 'logged' AND events.at = sets.first_seen_at
      AND events.user_id IS NOT DISTINCT FROM sets.logged_by
  )`;
}

async function movePhotosToLoggedEvent(transaction, setId) {
  await transaction.query(sql`
    UPDATE set_events SET data = data || jsonb_build_object('photos', sets.photos)
    FROM sets
    WHERE sets.id = ${setId} AND sets.photos <> '{}'
      AND set_events.id = ${buildLoggedEventId(setId)}`);
  await transaction.query(sql`UPDATE sets SET photos = '{}' WHERE id = ${setId}`);
}

/** Makes the merged set `setId` visible again, with the photos that the merge moved to its event. */
export async function restoreMergedSet(transaction, setId) {
  const event = await queryFirstRow(
    transaction,
    sql`SELECT id, data FROM set_events WHERE id = ${buildLoggedEventId(setId)}`,
  );
  const { photos = [], ...data } = event.data;
  await transaction.query(sql`UPDATE set_events SET data = ${data} WHERE id = ${event.id}`);
  await transaction.query(
    sql`UPDATE sets SET merged_into = NULL, photos = ${photos} WHERE id = ${setId}`,
  );
}

/**
 * Moves the history, finds, photos and collection items of one locked set to another. Throws a 409
 * when the two sets are in different collections.
 */
export async function moveFindRecords(transaction, { fromSetId, toSetId }) {
  await assertNoOwnerConflict(transaction, { fromSetId, toSetId });
  await movePhotosToLoggedEvent(transaction, fromSetId);
  await transaction.query(
    sql`UPDATE set_events SET set_id = ${toSetId} WHERE set_id = ${fromSetId}`,
  );
  await transaction.query(sql`UPDATE finds SET set_id = ${toSetId} WHERE set_id = ${fromSetId}`);
  await moveCollectionItems(transaction, { fromSetId, toSetId });
}
