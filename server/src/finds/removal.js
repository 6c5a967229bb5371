import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { releasePhotos } from '../media/photoQueries.js';
import { moveSetRecords } from '../moderation/mergeSets.js';
import { deleteEntries, deleteEntry } from './entries.js';
import { revokeFindPoints } from './findPoints.js';
import { restoreMergedSet } from './mergeFinds.js';
import { refreshSetStatus } from './setStatus.js';
import { markSubmissionWithdrawn } from './submissions.js';

// A community set, merged or not, lacks a position only after its find was deleted.

async function isSetAbandoned(transaction, setId) {
  const row = await queryFirstRow(
    transaction,
    sql`
      SELECT FROM sets WHERE id = ${setId} AND source = 'community' AND lat IS NULL
        AND NOT EXISTS (SELECT FROM collection_items WHERE set_id = sets.id)`,
  );
  return row !== null;
}

/** Returns the set id of the oldest undeleted find that was merged into `setId`, or null. */
async function findSuccessorSetId(transaction, setId) {
  const { id } = await queryFirstRow(
    transaction,
    sql`SELECT min(id) AS id FROM sets WHERE merged_into = ${setId} AND lat IS NOT NULL`,
  );
  return id;
}

/** Call after removing a record of a set. Deletes the set if its find and last owner are gone. */
export async function refreshOrDeleteSet(context, setId) {
  const { transaction } = context;
  if (await isSetAbandoned(transaction, setId)) {
    await deleteEntries(transaction, sql`set_id = ${setId}`);
    await transaction.query(sql`DELETE FROM sets WHERE id = ${setId}`);
  } else {
    await refreshSetStatus(context, setId);
  }
}

export async function withdrawEntry(context, { setId, eventId }) {
  await deleteEntry(context.transaction, eventId);
  await refreshOrDeleteSet(context, setId);
}

/**
 * Deletes a `find` from `lockOwnFind`. A find that was merged into its set replaces it. Without one,
 * the set stays only while it is in a collection.
 */
export async function deleteFind(context, find) {
  const { transaction, now } = context;
  const { setId, loggedEventId, acquiredEventId } = find;
  await markSubmissionWithdrawn(transaction, loggedEventId);
  // The rows of `finds` and `collection_items` cascade from their events.
  await deleteEntries(transaction, sql`id IN (${loggedEventId}, ${acquiredEventId})`);
  await releasePhotos(transaction, find.photos);
  await revokeFindPoints(context, find.id);
  await transaction.query(sql`
    UPDATE sets
    SET logged_by = NULL, photos = '{}', lat = NULL, lng = NULL, locality = NULL, country = NULL,
      is_location_approximate = false
    WHERE id = ${find.id}`);

  const successorSetId = find.isMerged ? null : await findSuccessorSetId(transaction, setId);
  if (successorSetId) {
    await restoreMergedSet(transaction, successorSetId);
    await moveSetRecords(transaction, { fromSetId: setId, toSetId: successorSetId }, now);
  } else {
    await refreshOrDeleteSet(context, setId);
  }
}
