import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';

/** Locks the user's row, so that simultaneous uploads are counted one after another. */
export async function countUnattachedPhotos(transaction, userId) {
  await transaction.query(sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
  const { count } = await queryFirstRow(
    transaction,
    sql`SELECT count(*)::integer FROM photos WHERE uploaded_by = ${userId} AND status = 'unattached'`,
  );
  return count;
}

export async function insertPhoto(transaction, { key, userId, now }) {
  await transaction.query(sql`
    INSERT INTO photos (key, uploaded_by, uploaded_at) VALUES (${key}, ${userId}, ${now})`);
}

/** Returns `{isHidden}`, or null. A hidden photo is visible only to its uploader. */
export function findVisiblePhoto(database, { key, viewerId = null }) {
  return queryFirstRow(
    database,
    sql`
      SELECT status = 'hidden' AS "isHidden" FROM photos
      WHERE key = ${key} AND status <> 'released'
        AND (status <> 'hidden' OR uploaded_by = ${viewerId})`,
  );
}

/** Returns those of `keys` that were unattached uploads of `userId`. */
export async function markPhotosAttached(transaction, { keys, userId }) {
  const rows = await queryRows(
    transaction,
    sql`
      UPDATE photos SET status = 'attached'
      WHERE key = ANY(${keys}) AND uploaded_by = ${userId} AND status = 'unattached'
      RETURNING key`,
  );
  return rows.map((row) => row.key);
}

/** Stops serving `keys` and queues their files for `deleteReleasedPhotos`. */
export async function releasePhotos(transaction, keys) {
  await transaction.query(sql`UPDATE photos SET status = 'released' WHERE key = ANY(${keys})`);
}

export async function releaseUnattachedPhotos(database, cutoff) {
  await database.query(sql`
    UPDATE photos SET status = 'released'
    WHERE status = 'unattached' AND uploaded_at <= ${cutoff}`);
}

/** Applies each `{key, isHidden}` of `photoStates` to an attached or hidden photo. */
export async function updatePhotoVisibility(transaction, photoStates) {
  if (photoStates.length === 0) {
    return;
  }
  const keys = photoStates.map((photo) => photo.key);
  const statuses = photoStates.map((photo) => (photo.isHidden ? 'hidden' : 'attached'));
  await transaction.query(sql`
    UPDATE photos SET status = input.status
    FROM unnest(${keys}::text[], ${statuses}::text[]) AS input(key, status)
    WHERE photos.key = input.key AND photos.status IN ('attached', 'hidden')
      AND photos.status <> input.status`);
}

export async function listReleasedKeys(database, limit) {
  const rows = await queryRows(
    database,
    sql`SELECT key FROM photos WHERE status = 'released' LIMIT ${limit}`,
  );
  return rows.map((row) => row.key);
}

export async function deletePhotoRows(database, keys) {
  await database.query(sql`DELETE FROM photos WHERE key = ANY(${keys})`);
}
