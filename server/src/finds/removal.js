import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { releasePhotos } from '../media/attachments.js';
import { deleteEntries, deleteEntry } from './entries.js';
import { revokeFindPoint } from './findPoints.js';
import { refreshSetStatus } from './setStatus.js';
import { markSubmissionWithdrawn } from './submissions.js';

// A community set lacks a position only after its find was deleted.
async function isSetAbandoned(transaction, setId) {
  const row = await queryFirstRow(
    transaction,
    sql`
      SELECT FROM sets WHERE id = ${setId} AND source = 'community' AND lat IS NULL
        AND NOT EXISTS (SELECT FROM collection_items WHERE set_id = sets.id)
        AND NOT EXISTS (SELECT FROM finds WHERE set_id = sets.id)
        AND NOT EXISTS (SELECT FROM listings WHERE set_id = sets.id)`,
  );
  return row !== null;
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

/** Deletes a `find` from `lockOwnFind`. Its set stays only while another record refers to it. */
export async function deleteFind(context, find) {
  const { transaction } = context;
  const { setId, loggedEventId, acquiredEventId } = find;
  await markSubmissionWithdrawn(transaction, loggedEventId);
  // The rows of `finds` and `collection_items` cascade from their events.
  await deleteEntries(transaction, sql`id IN (${loggedEventId}, ${acquiredEventId})`);
  await releasePhotos(transaction, find.photos);
  await revokeFindPoint(transaction, find.id);
  if (!find.isMerged) {
    await transaction.query(sql`
      UPDATE sets
      SET logged_by = NULL, photos = '{}', lat = NULL, lng = NULL, locality = NULL, country = NULL,
        is_location_approximate = false
      WHERE id = ${setId}`);
  }
  await refreshOrDeleteSet(context, setId);
}
