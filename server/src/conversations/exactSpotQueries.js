import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { buildSurvivingSetJoin } from '../notifications/referencedSets.js';
import { IS_SET_VISIBLE } from '../sets/setQueries.js';

/** Selects the public spotted finds of `userId` that were logged with a position, not a town. */
function buildExactSpotSelect(userId) {
  return sql`
    SELECT sets.id AS set_id, sets.title,
      (location ->> 'lat')::float8 AS lat, (location ->> 'lng')::float8 AS lng
    FROM finds
    JOIN find_locations ON find_locations.find_id = finds.id
    ${buildSurvivingSetJoin(sql`finds.set_id`)}
    WHERE finds.user_id = ${userId} AND finds.kind = 'spotted' AND finds.deleted_at IS NULL
      AND location ->> 'lat' IS NOT NULL AND location ->> 'place' IS NULL AND ${IS_SET_VISIBLE}`;
}

/** Returns `{lat, lng}` where `userId` spotted the set `setId`, or null. */
export function findExactSpot(database, { userId, setId }) {
  return queryFirstRow(
    database,
    sql`SELECT lat, lng FROM (${buildExactSpotSelect(userId)}) AS spots WHERE set_id = ${setId}`,
  );
}

/** Returns `{id, title}` of the thread's latest set whose exact spot `userId` has yet to send. */
export function findUnsentSpotSet(database, { conversationId, userId }) {
  return queryFirstRow(
    database,
    sql`
      WITH cards AS (
        SELECT messages.id, coalesce(sets.merged_into, sets.id) AS set_id, spot_lat, spot_lng
        FROM messages JOIN sets ON sets.id = messages.set_id
        WHERE conversation_id = ${conversationId} AND messages.set_id IS NOT NULL
      )
      SELECT set_id AS id, title
      FROM cards JOIN (${buildExactSpotSelect(userId)}) AS spots USING (set_id)
      WHERE NOT EXISTS (
        SELECT FROM cards AS sent
        WHERE sent.set_id = spots.set_id AND sent.spot_lat = lat AND sent.spot_lng = lng
      )
      ORDER BY cards.id DESC LIMIT 1`,
  );
}
