import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';

/**
 * @typedef {object} SetRecords The records of one surviving set and of those merged into it.
 * @property {string} setId The surviving set.
 * @property {string[]} memberIds That id and the merged ones.
 * @property {object[]} listings
 * @property {object[]} finds
 * @property {object[]} sightings
 * @property {object[]} purchases
 * @property {object[]} sales One row per purchase that the sale ends.
 * @property {object[]} modelLinks
 * @property {object[]} merges
 * @property {object[]} hides
 */

const RECORD_SOURCES = {
  listings: sql`
    SELECT id, set_id AS "setId", marketplace, external_url AS "externalUrl", title,
      to_json(photos) AS photos, price_cents AS "priceCents", currency,
      to_json(ships_to) AS "shipsTo", shipping_cents AS "shippingCents", condition, status,
      auction_ends_at AS "auctionEndsAt", ended_at AS "endedAt", listed_at AS "listedAt",
      first_seen_at AS "firstSeenAt", lat, lng, locality, postal_code AS "postalCode", country,
      is_location_approximate AS "isLocationApproximate",
      marketplace IN (SELECT name FROM marketplaces WHERE NOT is_enabled) AS "isSuspended"
    FROM listings`,
  finds: sql`
    SELECT id, set_id AS "setId", user_id AS "userId", kind, title, date, notes, photos, lat, lng,
      locality, country, venue, price_cents AS "priceCents", currency, url,
      url_site_name AS "urlSiteName", link_key AS "linkKey", is_private AS "isPrivate",
      logged_at AS "loggedAt", created_at AS "listedAt", created_at AS "firstSeenAt",
      hidden_at AS "hiddenAt", hidden_at IS NOT NULL AS "isHidden",
      is_content_hidden AS "isContentHidden", deleted_at IS NOT NULL AS "isDeleted",
      is_town_only AS "isTownOnly"
    FROM finds`,
  sightings: sql`
    SELECT id, set_id AS "setId", user_id AS "userId", sighting, date, notes, photos, locality,
      logged_at AS "loggedAt", hidden_at IS NOT NULL AS "isHidden"
    FROM sightings`,
  purchases: sql`
    SELECT id, set_id AS "setId", user_id AS "userId", find_id AS "findId", sale_id AS "saleId",
      date, notes, photos, is_private AS "isPrivate", is_dormant AS "isDormant",
      is_rejected AS "isRejected", logged_at AS "loggedAt", hidden_at IS NOT NULL AS "isHidden"
    FROM purchases`,
  sales: sql`
    SELECT sales.id, set_id AS "setId", user_id AS "userId", sales.date, is_private AS "isPrivate",
      is_rejected AS "isRejected", sales.logged_at AS "loggedAt",
      sales.hidden_at IS NOT NULL AS "isHidden"
    FROM purchases JOIN sales ON sales.id = sale_id`,
  modelLinks: sql`
    SELECT set_id AS "setId", model_id AS "modelId", user_id AS "userId", linked_at AS "linkedAt"
    FROM model_links`,
  hides: sql`SELECT set_id AS "setId" FROM hidden_sets`,
};

/** Reads every merge that connects, in either direction, to one of `setIds`. */
function readMerges(database, setIds) {
  return queryRows(
    database,
    sql`
      WITH RECURSIVE merges AS (
        SELECT * FROM set_merges
        WHERE set_id = ANY(${setIds}::bigint[]) OR into_set_id = ANY(${setIds}::bigint[])
        UNION
        SELECT other.* FROM merges JOIN set_merges AS other
          ON other.set_id = merges.into_set_id
            OR other.into_set_id IN (merges.set_id, merges.into_set_id)
      )
      SELECT set_id AS "setId", into_set_id AS "intoSetId", merged_at AS "mergedAt",
        prefers_survivor AS "prefersSurvivor"
      FROM merges`,
  );
}

function createEmptyRecords(setId) {
  const lists = ['memberIds', 'merges', ...Object.keys(RECORD_SOURCES)].map((name) => [name, []]);
  return { setId, ...Object.fromEntries(lists) };
}

/** @returns {Promise<SetRecords[]>} One entry per surviving set. Each list is in id order. */
export async function readSetRecords(database, setIds) {
  const merges = await readMerges(database, setIds);
  const mergeTargets = new Map(merges.map((merge) => [merge.setId, merge.intoSetId]));
  const getSurvivorId = (id) => (mergeTargets.has(id) ? getSurvivorId(mergeTargets.get(id)) : id);
  const memberIds = [
    ...new Set([...setIds.map(String), ...mergeTargets.keys(), ...mergeTargets.values()]),
  ];

  const survivorIds = memberIds.filter((id) => !mergeTargets.has(id));
  const recordsBySetId = new Map(survivorIds.map((id) => [id, createEmptyRecords(id)]));
  const getRecords = (memberId) => recordsBySetId.get(getSurvivorId(memberId));
  memberIds.forEach((id) => getRecords(id).memberIds.push(id));
  merges.forEach((merge) => getRecords(merge.setId).merges.push(merge));
  for (const [name, source] of Object.entries(RECORD_SOURCES)) {
    const rows = await queryRows(
      database,
      sql`${source} WHERE set_id = ANY(${memberIds}::bigint[]) ORDER BY 1`,
    );
    rows.forEach((row) => getRecords(row.setId)[name].push(row));
  }
  return [...recordsBySetId.values()];
}
