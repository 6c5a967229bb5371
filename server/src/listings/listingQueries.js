import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';

/**
 * @typedef {object} ListingState What a run needs to know about a stored listing before it writes.
 * @property {string} id
 * @property {string} setId
 * @property {string} externalId
 * @property {?string} contentHash
 * @property {boolean} isActive
 * @property {string[]} searchKeys
 * @property {?Date} lastSeenAt Null when the previous run saw it.
 * @property {number} missCount
 * @property {?Date} missedAt
 * @property {?Date} lookedUpAt
 * @property {?string} sellerCurrency
 * @property {boolean} hasVariations
 */
const STATE_COLUMNS = sql`
  listings.id, set_id AS "setId", external_id AS "externalId", content_hash AS "contentHash",
  status = 'active' AS "isActive", to_json(search_keys) AS "searchKeys",
  last_seen_at AS "lastSeenAt", miss_count AS "missCount", missed_at AS "missedAt",
  looked_up_at AS "lookedUpAt", coalesce(seller_currency, currency) AS "sellerCurrency",
  variation_id IS NOT NULL AS "hasVariations"`;

/** Returns the state of the listings that are live or that the previous run saw. */
export function listTrackedListings(database, marketplace) {
  return queryRows(
    database,
    sql`
      SELECT ${STATE_COLUMNS} FROM listings
      WHERE marketplace = ${marketplace} AND (status = 'active' OR last_seen_at IS NULL)`,
  );
}

/** Maps each stored one of `externalIds` to its state. */
export async function findListings(database, marketplace, externalIds) {
  // LIMIT keeps this an index probe per id, also when the table's statistics are out of date.
  const rows = await queryRows(
    database,
    sql`
      SELECT found.* FROM json_array_elements_text(${JSON.stringify(externalIds)}) AS input(id),
      LATERAL (
        SELECT ${STATE_COLUMNS} FROM listings
        WHERE marketplace = ${marketplace} AND external_id = input.id LIMIT 1
      ) AS found`,
  );
  return new Map(rows.map((row) => [row.externalId, row]));
}

/** `oldestSeenAt` is null when the previous run saw every live listing. */
export function summarizeLiveListings(database, marketplace) {
  return queryFirstRow(
    database,
    sql`
      SELECT count(*) AS "liveCount", count(*) FILTER (WHERE needs_lookup) AS "backlogCount",
        min(last_seen_at) AS "oldestSeenAt"
      FROM listings WHERE marketplace = ${marketplace} AND status = 'active'`,
  );
}
