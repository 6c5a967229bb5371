import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { attachPhotos, releasePhotos } from '../media/attachments.js';
import { insertSetEvent } from '../sets/eventQueries.js';

// An entry is an event that a collector wrote. It owns the photos in its `data.photos`.

function omitEmptyValues(data) {
  return Object.fromEntries(Object.entries(data).filter(([, value]) => value?.length > 0));
}

/** Attaches the `keys` that are not among `previousKeys`, and releases those that were dropped. */
export async function replacePhotos({ transaction, user }, { previousKeys = [], keys = [] }) {
  const addedKeys = keys.filter((key) => !previousKeys.includes(key));
  try {
    await attachPhotos(transaction, { keys: addedKeys, userId: user.id });
  } catch (error) {
    if (error.code === 'unknown_photo') {
      // The client knows a photo by its index in `keys`, not in `addedKeys`.
      error.fields = Object.fromEntries(
        keys
          .map((key, index) => [
            `photos.${index}`,
            error.fields[`photos.${addedKeys.indexOf(key)}`],
          ])
          .filter(([, message]) => message),
      );
    }
    throw error;
  }
  await releasePhotos(
    transaction,
    previousKeys.filter((key) => !keys.includes(key)),
  );
}

/** Returns the new event's id. */
export async function insertEntry(context, { setId, kind, data, at = context.now }) {
  await replacePhotos(context, { keys: data.photos });
  return insertSetEvent(context.transaction, {
    setId,
    kind,
    data: omitEmptyValues(data),
    userId: context.user.id,
    at,
  });
}

/** Applies `changes` to an entry's data. Undefined keeps a value, and an empty value removes it. */
export async function updateEntry(context, eventId, changes) {
  const { transaction } = context;
  const event = await queryFirstRow(
    transaction,
    sql`SELECT data FROM set_events WHERE id = ${eventId}`,
  );
  const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
  const data = omitEmptyValues({ ...event.data, ...Object.fromEntries(definedChanges) });
  await replacePhotos(context, { previousKeys: event.data.photos, keys: data.photos });
  await transaction.query(sql`UPDATE set_events SET data = ${data} WHERE id = ${eventId}`);
}

/** Deletes the events that match the SQL `condition`, with their photos and dependent rows. */
export async function deleteEntries(transaction, condition) {
  const events = await queryRows(
    transaction,
    sql`DELETE FROM set_events WHERE ${condition} RETURNING data -> 'photos' AS photos`,
  );
  await releasePhotos(
    transaction,
    events.flatMap((event) => event.photos ?? []),
  );
}

export function deleteEntry(transaction, eventId) {
  return deleteEntries(transaction, sql`id = ${eventId}`);
}
