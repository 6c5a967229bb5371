import { calculateDistanceMi } from '@scanline-scout/common/distance.js';
import { getCurrentStatus, getEndedAt } from '@scanline-scout/common/lifecycle.js';
import { MAX_PHOTO_COUNT } from '@scanline-scout/common/limits.js';
import sql from 'sql-template-tag';
import { prepareStatement } from '../database/preparedStatements.js';
import { queryFirstRow, queryRows } from '../database/query.js';
import { createNotFoundError } from '../http/apiError.js';
import { buildPage } from '../http/pagination.js';

// The cover, and one more so that the carousel can be swiped before the detail has loaded.
export const LIST_PHOTO_COUNT = 2;

/** The sets that lists and counts may show. */
export const IS_SET_VISIBLE = sql`sets.visibility = 'public' AND sets.merged_into IS NULL`;

// What a set that is no longer public withholds from everyone but its logger.
const REDACTED_FIELDS = {
  photos: [],
  thumbnailUrl: null,
  externalId: null,
  externalUrl: null,
  url: null,
  urlSiteName: null,
  lat: null,
  lng: null,
  locality: null,
  postalCode: null,
  country: null,
  distanceMi: null,
  loggedBy: null,
};

/** True when anyone who has the set's id may open it. */
export function isOpenToAll({ visibility }) {
  return visibility === 'public' || visibility === 'unlisted';
}

/** The SQL array of the surviving set `setId` and of every set that was merged into it. */
export function buildMemberSetIds(setId) {
  return sql`ARRAY(
    SELECT members.id FROM sets AS members WHERE members.id = ${setId} OR members.merged_into = ${setId}
  )`;
}

/** A private or hidden set opens only for those who logged or bought it. */
function buildReadableCondition(viewerId) {
  const isOpen = sql`sets.visibility IN ('public', 'unlisted')`;
  if (!viewerId) {
    return sql`sets.merged_into IS NULL AND ${isOpen}`;
  }
  const isViewersRecord = sql`user_id = ${viewerId} AND set_id = ANY(${buildMemberSetIds(sql`sets.id`)})`;
  return sql`sets.merged_into IS NULL AND (
    ${isOpen}
    OR EXISTS (SELECT FROM finds WHERE ${isViewersRecord} AND deleted_at IS NULL)
    OR EXISTS (SELECT FROM purchases WHERE ${isViewersRecord})
  )`;
}

function getDistanceMi(set, origin) {
  return origin && set.lat !== null ? Math.round(calculateDistanceMi(origin, set) * 10) / 10 : null;
}

/** Reads the sets among `setIds` that `viewerId` may open, in no particular order. */
export async function readSets(
  database,
  setIds,
  { now, origin, viewerId, photoCount = MAX_PHOTO_COUNT },
) {
  const sets = await queryRows(
    database,
    prepareStatement(sql`
      SELECT sets.id, sets.version, sets.visibility, sets.source, listings.marketplace,
        listings.external_id AS "externalId", listings.external_url AS "externalUrl", sets.title,
        sets.model_id AS "modelId",
        (SELECT model_number FROM models WHERE models.id = sets.model_id) AS "modelNumber",
        sets.brand, sets.type, sets.screen_size_in AS "screenSizeIn", to_json(sets.inputs) AS inputs,
        sets.scan_type AS "scanType", sets.weight_kg AS "weightKg", sets.condition,
        sets.is_lot AS "isLot", sets.price_cents AS "priceCents", sets.currency,
        sets.shipping_cents AS "shippingCents",
        listings.previous_price_cents AS "previousPriceCents", listings.bid_count AS "bidCount",
        to_json((listings.photos || sets.photos)[1:${photoCount}]) AS photos,
        listings.thumbnail_url AS "thumbnailUrl", sets.lat, sets.lng, sets.locality,
        sets.postal_code AS "postalCode", sets.country,
        sets.is_location_approximate AS "isLocationApproximate", to_json(sets.ships_to) AS "shipsTo",
        sets.status, sets.is_suspended AS "isSuspended", sets.auction_ends_at AS "auctionEndsAt",
        listings.ends_on_date_only IS TRUE AS "endsOnDateOnly", sets.ended_at AS "endedAt",
        sets.listed_at AS "listedAt", sets.first_seen_at AS "firstSeenAt",
        coalesce(
          listings.last_seen_at,
          (SELECT last_success_at FROM marketplaces WHERE name = listings.marketplace),
          sets.last_seen_at,
          sets.first_seen_at
        ) AS "lastSeenAt",
        sets.logged_by AS "loggedBy", sets.last_sighting AS "lastSighting", sets.venue, sets.url,
        sets.url_site_name AS "urlSiteName", sets.lapses_at AS "lapsesAt",
        CASE WHEN sets.status = 'spotted' THEN nullif(sets.available_until, 'infinity') END
          AS "availableUntil",
        sets.visibility = 'private' AS "isPrivate", NULL AS "distanceMi"
      FROM sets LEFT JOIN listings ON listings.id = sets.listing_id
      WHERE sets.id = ANY(${setIds}::bigint[]) AND ${buildReadableCondition(viewerId)}`),
  );
  // Every key is already a column, because V8 copies a row much more slowly when a key is added.
  return sets.map((set) => ({
    ...set,
    status: getCurrentStatus(set, now),
    endedAt: getEndedAt(set, now),
    distanceMi: getDistanceMi(set, origin),
    ...(!isOpenToAll(set) && set.loggedBy !== viewerId && REDACTED_FIELDS),
  }));
}

/** Returns the list form of the set of each of `rows`, with the row's other columns added. */
export async function readListedSets(database, rows, options) {
  const setIds = rows.map((row) => row.id);
  const sets = await readSets(database, setIds, { ...options, photoCount: LIST_PHOTO_COUNT });
  const setsById = new Map(sets.map((set) => [set.id, set]));
  return rows
    .filter((row) => setsById.has(row.id))
    .map((row) => ({ ...setsById.get(row.id), ...row }));
}

/** `readListedSets` for `rows` that are sorted by their `timeKey` column. Returns `{items, nextPage}`. */
export async function readSetPage(database, rows, { timeKey, ...options }) {
  const { items, nextPage } = buildPage(rows, timeKey);
  return { items: await readListedSets(database, items, options), nextPage };
}

/** Returns the id that `setId` has after any merges. Throws a 404 unless `viewerId` may open it. */
export async function resolveSetId(database, setId, { viewerId } = {}) {
  const set = await queryFirstRow(
    database,
    sql`
      SELECT id FROM sets
      WHERE id = (SELECT coalesce(merged_into, id) FROM sets WHERE id = ${setId})
        AND ${buildReadableCondition(viewerId)}`,
  );
  if (!set) {
    throw createNotFoundError('set');
  }
  return set.id;
}

/** Reads one set after any merges. Throws a 404 unless `options.viewerId` may open it. */
export async function readSet(database, requestedId, options) {
  const setId = await resolveSetId(database, requestedId, options);
  const [set] = await readSets(database, [setId], options);
  if (!set) {
    throw createNotFoundError('set');
  }
  return set;
}
