import { EARTH_RADIUS_MI, convertToDegrees } from '@scanline-scout/common/distance.js';
import sql from 'sql-template-tag';

// Marketplaces place one address differently: by postal code, by its prefix, or by town.
const SAME_PLACE_RADIUS_MI = 10;
const SAME_PLACE_ANGLE = SAME_PLACE_RADIUS_MI / EARTH_RADIUS_MI;
const REPORT_REASON = 'Duplicate';

/** Reports each of `setIds` that has a likely duplicate, with at most one counterpart. */
export async function queueDuplicates(transaction, setIds, now) {
  // Held until commit: of two concurrent runs, the second then sees the sets of the first.
  await transaction.query(sql`SELECT pg_advisory_xact_lock(hashtext('queue-duplicates'))`);
  const latitudeMargin = convertToDegrees(SAME_PLACE_ANGLE);
  // MATERIALIZED keeps the planner from also scanning an index of the whole Feed for each batch.
  await transaction.query(sql`
    WITH batch AS MATERIALIZED (SELECT * FROM sets WHERE id = ANY(${setIds}::bigint[]))
    INSERT INTO reports (target_type, target_id, duplicate_of_set_id, is_automatic, reason, created_at)
    SELECT 'set', sets.id, counterpart.id, true, ${REPORT_REASON}, ${now}
    FROM batch AS sets, LATERAL (
      SELECT other.id FROM sets AS other
      WHERE other.model_id = sets.model_id AND other.status = 'active' AND other.in_feed
        AND other.price_cents = sets.price_cents AND other.currency = sets.currency
        AND other.lat BETWEEN sets.lat - ${latitudeMargin} AND sets.lat + ${latitudeMargin}
        AND other.unit_x * sets.unit_x + other.unit_y * sets.unit_y + other.unit_z * sets.unit_z
          >= ${Math.cos(SAME_PLACE_ANGLE)}
        AND NOT other.marketplaces && sets.marketplaces
      ORDER BY other.first_seen_at, other.id LIMIT 1
    ) AS counterpart
    WHERE sets.ended_at IS NULL AND sets.in_feed
    ON CONFLICT DO NOTHING`);
}
