import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';

const ENDED_STATUSES = ['ended', 'sold'];

function deriveStatus({ isInCollection, lastTransfer, lastSighting }) {
  if (isInCollection || lastTransfer === 'acquired') {
    return { status: 'owned', lastSighting: null };
  }
  if (lastTransfer === 'sold') {
    return { status: 'sold', lastSighting: null };
  }
  return { status: lastSighting === 'gone' ? 'ended' : 'spotted', lastSighting };
}

/**
 * Derives a community set's status from its history, so that entries may arrive late, or be
 * withdrawn or hidden. A marketplace set is left alone: only its listings decide its status.
 */
export async function refreshSetStatus({ transaction, now }, setId) {
  const facts = await queryFirstRow(
    transaction,
    sql`
      WITH events AS (SELECT * FROM set_events WHERE set_id = ${setId} AND hidden_at IS NULL)
      SELECT
        EXISTS (
          SELECT FROM collection_items JOIN events ON events.id = acquired_event_id
        ) AS "isInCollection",
        (
          SELECT kind FROM events WHERE kind IN ('acquired', 'sold') ORDER BY id DESC LIMIT 1
        ) AS "lastTransfer",
        (
          SELECT data ->> 'sighting' FROM events
          -- After a merge, the newer find supersedes the sightings that came before it.
          WHERE data ->> 'sighting' IS NOT NULL AND at >= ALL (
            SELECT first_seen_at FROM sets
            WHERE (id = ${setId} OR merged_into = ${setId}) AND lat IS NOT NULL
          )
          ORDER BY data ->> 'date' DESC, at DESC, id DESC LIMIT 1
        ) AS "lastSighting"`,
  );
  const { status, lastSighting } = deriveStatus(facts);
  // A second "gone" keeps the time of the first, so it does not extend the stay in the Feed.
  const endedAt = ENDED_STATUSES.includes(status)
    ? sql`CASE WHEN status = ${status} THEN ended_at ELSE ${now} END`
    : null;
  await transaction.query(sql`
    UPDATE sets SET status = ${status}, last_sighting = ${lastSighting}, ended_at = ${endedAt}
    WHERE id = ${setId} AND source = 'community'`);
}
