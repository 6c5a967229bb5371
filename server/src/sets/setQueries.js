import { calculateDistanceMi } from '@scanline-scout/common/distance.js';
import { getCurrentStatus, getEndedAt } from '@scanline-scout/common/lifecycle.js';
import { MAX_PHOTO_COUNT } from '@scanline-scout/common/limits.js';
import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { createNotFoundError } from '../http/apiError.js';
import { buildPage } from '../http/pagination.js';

// The cover, and one more so that the carousel can be swiped before the detail has loaded.
const LIST_PHOTO_COUNT = 2;

/** Excludes hidden sets, and those that a merge has replaced. */
export const IS_SET_VISIBLE = sql`sets.hidden_at IS NULL AND sets.merged_into IS NULL`;

function getDistanceMi(set, origin) {
  return origin && set.lat !== null ? Math.round(calculateDistanceMi(origin, set) * 10) / 10 : null;
}

/** Reads the public form of the visible sets among `setIds`, in no particular order. */
export async function readSets(database, setIds, { now, origin, photoCount = MAX_PHOTO_COUNT }) {
  const sets = await queryRows(
    database,
    sql`
      SELECT sets.id, sets.source, listings.marketplace, listings.external_id AS "externalId",
        listings.external_url AS "externalUrl", sets.title, sets.model_id AS "modelId",
        (SELECT model_number FROM models WHERE models.id = sets.model_id) AS "modelNumber",
        sets.brand, sets.type, sets.price_cents AS "priceCents", sets.currency,
        listings.previous_price_cents AS "previousPriceCents", listings.bid_count AS "bidCount",
        to_json((coalesce(listings.photos, sets.photos))[1:${photoCount}]) AS photos,
        listings.thumbnail_url AS "thumbnailUrl", sets.lat, sets.lng, sets.locality,
        sets.postal_code AS "postalCode", sets.country,
        sets.is_location_approximate AS "isLocationApproximate", to_json(sets.ships_to) AS "shipsTo",
        sets.status, sets.auction_ends_at AS "auctionEndsAt",
        listings.ends_on_date_only IS TRUE AS "endsOnDateOnly", sets.ended_at AS "endedAt",
        sets.listed_at AS "listedAt", sets.first_seen_at AS "firstSeenAt",
        coalesce(
          listings.last_seen_at,
          (SELECT last_success_at FROM marketplaces WHERE name = listings.marketplace),
          sets.first_seen_at
        ) AS "lastSeenAt",
        sets.logged_by AS "loggedBy", sets.last_sighting AS "lastSighting"
      FROM sets LEFT JOIN listings ON listings.id = sets.listing_id
      WHERE sets.id = ANY(${setIds}::bigint[]) AND ${IS_SET_VISIBLE}`,
  );
  return sets.map((set) => ({
    ...set,
    status: getCurrentStatus(set, now),
    endedAt: getEndedAt(set, now),
    distanceMi: getDistanceMi(set, origin),
  }));
}

/**
 * Turns `rows`, each with a set's `id` and the sort column `timeKey`, into `{items, nextPage}` of
 * sets. A row's other columns are added to its set.
 */
export async function readSetPage(database, rows, { timeKey, now, origin }) {
  const { items, nextPage } = buildPage(rows, timeKey);
  const setIds = items.map((row) => row.id);
  const sets = await readSets(database, setIds, { now, origin, photoCount: LIST_PHOTO_COUNT });
  const setsById = new Map(sets.map((set) => [set.id, set]));
  return {
    items: items
      .filter((row) => setsById.has(row.id))
      .map((row) => ({ ...setsById.get(row.id), ...row })),
    nextPage,
  };
}

/** Returns the id that `setId` has after any merges. Throws a 404 for a missing or hidden set. */
export async function resolveSetId(database, setId) {
  const set = await queryFirstRow(
    database,
    sql`
      SELECT id FROM sets
      WHERE id = (SELECT coalesce(merged_into, id) FROM sets WHERE id = ${setId})
        AND ${IS_SET_VISIBLE}`,
  );
  if (!set) {
    throw createNotFoundError('set');
  }
  return set.id;
}

/** Reads the public form of one set after any merges. Throws a 404 for a missing or hidden set. */
export async function readSet(database, requestedId, { now, origin }) {
  const setId = await resolveSetId(database, requestedId);
  const [set] = await readSets(database, [setId], { now, origin });
  if (!set) {
    throw createNotFoundError('set');
  }
  return set;
}

/**
 * `resolveSetId` for a write: the set cannot be merged or deleted until `transaction` ends. It locks
 * only the surviving set, because locking the merged one first would deadlock with a merge.
 */
export async function lockSet(transaction, requestedId) {
  const setId = await resolveSetId(transaction, requestedId);
  const { rowCount } = await transaction.query(
    sql`SELECT FROM sets WHERE id = ${setId} AND ${IS_SET_VISIBLE} FOR NO KEY UPDATE`,
  );
  // No row matches when the set was merged, hidden or deleted since it was resolved.
  return rowCount === 1 ? setId : lockSet(transaction, setId);
}
