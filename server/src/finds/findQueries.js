import sql, { empty } from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { buildSearchTokens } from '../sets/searchText.js';

/** Inserts a community set with the status "spotted", and returns its id. */
export async function insertFindSet(transaction, { identity, place, photos, userId, now }) {
  const { id } = await queryFirstRow(
    transaction,
    sql`
      INSERT INTO sets (source, title, brand, type, model_id, is_linked_by_user, search_tokens,
        photos, logged_by, lat, lng, locality, country, is_location_approximate, status,
        listed_at, first_seen_at)
      VALUES ('community', ${identity.title}, ${identity.brand}, ${identity.type},
        ${identity.modelId}, ${identity.isLinkedByUser}, ${buildSearchTokens(identity)}::tsvector,
        ${photos}, ${userId}, ${place.lat}, ${place.lng}, ${place.locality}, ${place.country}, true,
        'spotted', ${now}, ${now})
      RETURNING id`,
  );
  return id;
}

export async function updateSetIdentity(transaction, setId, identity) {
  await transaction.query(sql`
    UPDATE sets SET title = ${identity.title}, brand = ${identity.brand}, type = ${identity.type},
      model_id = ${identity.modelId}, is_linked_by_user = ${identity.isLinkedByUser},
      search_tokens = ${buildSearchTokens(identity)}::tsvector
    WHERE id = ${setId}`);
}

export async function updateSetPlace(transaction, setId, { lat, lng, locality, country }) {
  await transaction.query(sql`
    UPDATE sets SET lat = ${lat}, lng = ${lng}, locality = ${locality}, country = ${country}
    WHERE id = ${setId}`);
}

export async function updateSetPhotos(transaction, setId, photos) {
  await transaction.query(sql`UPDATE sets SET photos = ${photos} WHERE id = ${setId}`);
}

export async function queueAlertCandidate(transaction, { setId, now }) {
  await transaction.query(
    sql`INSERT INTO alert_candidates (set_id, queued_at) VALUES (${setId}, ${now})`,
  );
}

export async function insertFind(transaction, { setId, userId, location, loggedEventId }) {
  await transaction.query(sql`
    INSERT INTO finds (id, set_id, user_id, location, logged_event_id)
    VALUES (${setId}, ${setId}, ${userId}, ${location}, ${loggedEventId})`);
}

export async function updateFindLocation(transaction, findId, location) {
  await transaction.query(sql`UPDATE finds SET location = ${location} WHERE id = ${findId}`);
}

export async function updateFindAcquiredEvent(transaction, findId, eventId) {
  // After a merge, the event can belong to the user's other find on the same set.
  await transaction.query(
    sql`UPDATE finds SET acquired_event_id = NULL WHERE acquired_event_id = ${eventId}`,
  );
  await transaction.query(
    sql`UPDATE finds SET acquired_event_id = ${eventId} WHERE id = ${findId}`,
  );
}

/**
 * Returns the find that `userId` logged on a set, or null. Merges can leave a user with several:
 * `loggedEventId` selects one, and the default is the find that created the set.
 */
export function readFind(database, { setId, userId, loggedEventId }) {
  return queryFirstRow(
    database,
    sql`
      SELECT finds.id, finds.set_id AS "setId", finds.id <> finds.set_id AS "isMerged", location,
        CASE WHEN acquired_event_id IS NULL THEN 'spotted' ELSE 'bought' END AS kind,
        logged_event_id AS "loggedEventId", acquired_event_id AS "acquiredEventId",
        data ->> 'date' AS date, data ->> 'notes' AS notes, data ->> 'locality' AS locality,
        CASE WHEN finds.id = finds.set_id THEN to_jsonb(sets.photos)
          ELSE coalesce(data -> 'photos', '[]') END AS photos,
        sets.title, model_id AS "modelId",
        CASE WHEN is_linked_by_user THEN model_id END AS "userLinkedModelId"
      FROM finds
      JOIN sets ON sets.id = finds.set_id
      JOIN set_events ON set_events.id = logged_event_id
      WHERE finds.set_id = ${setId} AND finds.user_id = ${userId}
        ${loggedEventId ? sql`AND logged_event_id = ${loggedEventId}` : empty}
      ORDER BY "isMerged", finds.id LIMIT 1`,
  );
}

export async function listLoggedEventIds(database, { setId, userId }) {
  const rows = await queryRows(
    database,
    sql`SELECT logged_event_id AS id FROM finds WHERE set_id = ${setId} AND user_id = ${userId}`,
  );
  return rows.map((row) => row.id);
}
