import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { ApiError } from '../http/apiError.js';
import { refreshSetStatus } from './setStatus.js';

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

/** The event is not looked up through `finds`, whose row is deleted with the logger's account. */
async function movePhotosToLoggedEvent(transaction, setId) {
  await transaction.query(sql`
    UPDATE set_events SET data = data || jsonb_build_object('photos', sets.photos)
    FROM sets
    WHERE sets.id = ${setId} AND sets.photos <> '{}' AND set_events.id = (
      SELECT min(id) FROM set_events
      WHERE set_id = ${setId} AND kind = 'logged' AND at = sets.first_seen_at
        AND user_id IS NOT DISTINCT FROM sets.logged_by AND data -> 'photos' IS NULL
    )`);
  await transaction.query(sql`UPDATE sets SET photos = '{}' WHERE id = ${setId}`);
}

/**
 * Moves the history, finds, photos and collection items of one locked set to another. Throws a 409
 * when the two sets are in different collections.
 */
export async function moveFindRecords(transaction, { fromSetId, toSetId, now }) {
  await assertNoOwnerConflict(transaction, { fromSetId, toSetId });
  await movePhotosToLoggedEvent(transaction, fromSetId);
  await transaction.query(
    sql`UPDATE set_events SET set_id = ${toSetId} WHERE set_id = ${fromSetId}`,
  );
  await transaction.query(sql`UPDATE finds SET set_id = ${toSetId} WHERE set_id = ${fromSetId}`);
  await moveCollectionItems(transaction, { fromSetId, toSetId });
  await refreshSetStatus({ transaction, now }, toSetId);
}
