import { getFeedCutoff } from '@scanline-scout/common/lifecycle.js';
import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';

/** Listings that ended without a lookup and are still in the Feed, and auctions just over. */
export function listUncheckedEndings({ connection, marketplace, now }, limit) {
  return queryRows(
    connection,
    sql`
      SELECT external_id AS "externalId" FROM listings
      WHERE marketplace = ${marketplace} AND (
        (needs_lookup AND ended_at > ${getFeedCutoff(now)})
        OR (status = 'active' AND auction_ends_at <= ${now})
      )
      ORDER BY ended_at DESC, id LIMIT ${limit}`,
  );
}

/** A failed lookup sets `looked_up_at` too, so that it cannot block the head of this queue. */
export function listDetailBacklog({ connection, marketplace }, limit) {
  return queryRows(
    connection,
    sql`
      SELECT external_id AS "externalId" FROM listings
      WHERE marketplace = ${marketplace} AND needs_lookup AND ended_at IS NULL
      ORDER BY looked_up_at NULLS FIRST, id LIMIT ${limit}`,
  );
}
