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

export async function isPhotoVisible(database, key) {
  const row = await queryFirstRow(
    database,
    sql`SELECT FROM photos WHERE key = ${key} AND status IN ('unattached', 'attached')`,
  );
  return row !== null;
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

/** Stops serving the photos of a set, of the sets merged into it, and of its timeline. */
export async function hideSetPhotos(transaction, setId) {
  await transaction.query(sql`
    UPDATE photos SET status = 'hidden'
    WHERE status = 'attached' AND key = ANY(ARRAY(
      SELECT unnest(sets.photos) FROM sets WHERE id = ${setId} OR merged_into = ${setId}
      UNION
      SELECT jsonb_array_elements_text(data -> 'photos') FROM set_events
      WHERE set_id = ${setId} AND jsonb_typeof(data -> 'photos') = 'array'
    ))`);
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
