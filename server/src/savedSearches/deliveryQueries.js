import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { buildLiveMatchesSource } from './liveMatches.js';

const ALERT_INTERVAL = sql`interval '6 hours'`;
// 1, 2, 4 … 32 minutes.
const RETRY_DELAY = sql`interval '1 minute' * 2 ^ least(attempt_count, 5)`;
const CLAIM_BATCH_SIZE = 25;
const LISTED_MATCH_COUNT = 3;

/** Adds each missing search and device pair, starting from what the search has already pushed. */
export async function insertMissingDeliveries(database) {
  await database.query(sql`
    INSERT INTO alert_deliveries (search_id, device_id, notified_match_id, next_attempt_at)
    SELECT searches.id, devices.id, searches.notified_match_id,
      coalesce(searches.last_notified_at + ${ALERT_INTERVAL}, '-infinity')
    FROM saved_searches AS searches JOIN devices USING (user_id)
    WHERE searches.alerts_on AND NOT EXISTS (
      SELECT FROM alert_deliveries WHERE search_id = searches.id AND device_id = devices.id
    )
    ON CONFLICT DO NOTHING`);
}

/**
 * Returns due deliveries with their newest matches. The claim schedules the retry, so neither a
 * failure nor a crash needs a further write, and no other server takes the same delivery.
 */
export function claimDueDeliveries(database, now) {
  const pendingMatches = buildLiveMatchesSource({
    searchId: sql`deliveries.search_id`,
    afterMatchId: sql`deliveries.notified_match_id`,
    now,
  });
  return queryRows(
    database,
    sql`
      WITH due AS MATERIALIZED (
        SELECT search_id, device_id FROM alert_deliveries AS deliveries
        WHERE next_attempt_at <= ${now} AND EXISTS (SELECT ${pendingMatches})
        LIMIT ${CLAIM_BATCH_SIZE} FOR UPDATE SKIP LOCKED
      ), claimed AS (
        UPDATE alert_deliveries
        SET next_attempt_at = ${now}::timestamptz + ${RETRY_DELAY}, attempt_count = attempt_count + 1
        WHERE (search_id, device_id) IN (SELECT * FROM due)
        RETURNING *
      )
      SELECT search_id AS "searchId", device_id AS "deviceId", searches.name AS "searchName",
        devices.registration, totals.*, (
          SELECT json_agg(newest) FROM (
            SELECT sets.title, sets.price_cents AS "priceCents", sets.currency ${pendingMatches}
            ORDER BY matches.id DESC LIMIT ${LISTED_MATCH_COUNT}
          ) AS newest
        ) AS "newestSets"
      FROM claimed AS deliveries
      JOIN saved_searches AS searches ON searches.id = search_id
      JOIN devices ON devices.id = device_id
      CROSS JOIN LATERAL (
        SELECT count(*)::integer AS "matchCount", max(matches.id) AS "lastMatchId" ${pendingMatches}
      ) AS totals`,
  );
}

export async function recordDelivery(database, { searchId, deviceId, lastMatchId }, now) {
  await database.query(sql`
    WITH delivery AS (
      UPDATE alert_deliveries
      SET notified_match_id = ${lastMatchId}, attempt_count = 0,
        next_attempt_at = ${now}::timestamptz + ${ALERT_INTERVAL}
      WHERE search_id = ${searchId} AND device_id = ${deviceId}
    )
    UPDATE saved_searches
    SET last_notified_at = ${now}, notified_match_id = greatest(notified_match_id, ${lastMatchId})
    WHERE id = ${searchId}`);
}
