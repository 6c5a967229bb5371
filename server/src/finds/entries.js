import sql from 'sql-template-tag';
import { buildUserSummary } from '../accounts/userSummary.js';
import { queryFirstRow, queryRows } from '../database/query.js';
import { attachPhotos } from '../media/attachments.js';
import { releasePhotos } from '../media/photoQueries.js';
import { insertSetEvent } from '../sets/eventQueries.js';

// An entry is a `logged`, `acquired` or `sold` event that a collector wrote. No other event has
// `data.date`. An entry owns the photos in its `data.photos`.

function omitEmptyValues(data) {
  return Object.fromEntries(Object.entries(data).filter(([, value]) => value?.length > 0));
}

/** Attaches the `keys` that are not among `previousKeys`, and releases those that were dropped. */
export async function replacePhotos({ transaction, user }, { previousKeys = [], keys = [] }) {
  await attachPhotos(transaction, { keys, previousKeys, userId: user.id });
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

/** Reads the publicly visible entries among `eventIds`, in no particular order. */
export function readEntries(database, eventIds) {
  return queryRows(
    database,
    sql`
      SELECT events.id, set_id AS "setId", kind, data, at, user_id AS "userId",
        ${buildUserSummary(sql`events.user_id`)} AS "user"
      FROM set_events AS events JOIN sets ON sets.id = events.set_id
      WHERE events.id = ANY(${eventIds}::bigint[]) AND data ->> 'date' IS NOT NULL
        AND events.hidden_at IS NULL AND sets.hidden_at IS NULL`,
  );
}

/** Hides an entry and releases its photos. The row stays, because private rows cascade from it. */
export async function hideEntry(transaction, { eventId, now }) {
  const [entry] = await readEntries(transaction, [eventId]);
  await releasePhotos(transaction, entry?.data.photos ?? []);
  await transaction.query(
    sql`UPDATE set_events SET hidden_at = ${now}, data = data - 'photos' WHERE id = ${eventId}`,
  );
}
