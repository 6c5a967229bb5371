import sql, { raw } from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { lockSets, syncSetsWithListings } from './syncSets.js';

// Each entry is `[property, column, type]`.
const KEY_COLUMNS = [
  ['id', 'id', 'bigint'],
  ['setId', 'set_id', 'bigint'],
  ['marketplace', 'marketplace', 'text'],
  ['externalId', 'external_id', 'text'],
];
const VALUE_COLUMNS = [
  ['externalUrl', 'external_url', 'text'],
  ['title', 'title', 'text'],
  ['photos', 'photos', 'text[]'],
  ['thumbnailUrl', 'thumbnail_url', 'text'],
  ['priceCents', 'price_cents', 'integer'],
  ['previousPriceCents', 'previous_price_cents', 'integer'],
  ['currency', 'currency', 'text'],
  ['sellerCurrency', 'seller_currency', 'text'],
  ['bidCount', 'bid_count', 'integer'],
  ['shipsTo', 'ships_to', 'text[]'],
  ['status', 'status', 'text'],
  ['auctionEndsAt', 'auction_ends_at', 'timestamptz'],
  ['endsOnDateOnly', 'ends_on_date_only', 'boolean'],
  ['endedAt', 'ended_at', 'timestamptz'],
  ['lastSeenAt', 'last_seen_at', 'timestamptz'],
  ['missCount', 'miss_count', 'smallint'],
  ['contentHash', 'content_hash', 'text'],
  ['detailFields', 'detail_fields', 'text[]'],
  ['needsLookup', 'needs_lookup', 'boolean'],
  ['lookedUpAt', 'looked_up_at', 'timestamptz'],
];
const ALL_COLUMNS = [...KEY_COLUMNS, ...VALUE_COLUMNS];

function formatColumns(columns, formatColumn) {
  return raw(columns.map(formatColumn).join(', '));
}

const COLUMN_NAMES = formatColumns(ALL_COLUMNS, ([, column]) => column);
const SELECT_LIST = formatColumns(
  ALL_COLUMNS,
  ([property, column]) => `listings.${column} AS "${property}"`,
);
const RECORD_DEFINITION = formatColumns(
  ALL_COLUMNS,
  ([property, , type]) => `"${property}" ${type}`,
);
const ASSIGNMENTS = formatColumns(
  VALUE_COLUMNS,
  ([property, column]) => `${column} = input."${property}"`,
);

/** Maps each stored one of `externalIds` to its ids, and to what a lookup needs to know. */
export async function findListingKeys(database, marketplace, externalIds) {
  // LIMIT keeps this an index probe per id, also when the table's statistics are out of date.
  const rows = await queryRows(
    database,
    sql`
      SELECT found.* FROM json_array_elements_text(${JSON.stringify(externalIds)}) AS input(id),
      LATERAL (
        SELECT external_id AS "externalId", listings.id, set_id AS "setId",
          coalesce(seller_currency, currency) AS "sellerCurrency",
          last_seen_at IS NULL AS "wasInPreviousFetch"
        FROM listings WHERE marketplace = ${marketplace} AND external_id = input.id LIMIT 1
      ) AS found`,
  );
  return new Map(rows.map((row) => [row.externalId, row]));
}

/** Reserves `count` pairs of `{id, setId}`, since a new listing and its set refer to each other. */
export function allocateListingKeys(database, count) {
  return queryRows(
    database,
    sql`
      SELECT nextval('listings_id_seq') AS id, nextval('sets_id_seq') AS "setId"
      FROM generate_series(1, ${count})`,
  );
}

/** Locks and reads the listings of `keys`, each with its set's `listedAt` and `isPlaced`. */
export async function lockListings(transaction, keys) {
  // Sets are locked before listings, as in a merge.
  await lockSets(
    transaction,
    keys.map((key) => key.setId),
  );
  const listingIds = keys.map((key) => key.id);
  return queryRows(
    transaction,
    sql`
      WITH listings AS MATERIALIZED (
        SELECT * FROM listings WHERE id = ANY(${listingIds}::bigint[]) FOR NO KEY UPDATE
      )
      SELECT ${SELECT_LIST}, sets.listed_at AS "listedAt", sets.lat IS NOT NULL AS "isPlaced"
      FROM listings JOIN sets ON sets.id = listings.set_id`,
  );
}

export function buildListingsInsert(listings) {
  return sql`
    INSERT INTO listings (${COLUMN_NAMES})
    SELECT * FROM jsonb_to_recordset(${JSON.stringify(listings)}) AS input(${RECORD_DEFINITION})`;
}

export async function updateListings(transaction, listings) {
  await transaction.query(sql`
    UPDATE listings SET ${ASSIGNMENTS}
    FROM jsonb_to_recordset(${JSON.stringify(listings)}) AS input(${RECORD_DEFINITION})
    WHERE listings.id = input.id`);
}

export function countLiveListings(database, marketplace) {
  return queryFirstRow(
    database,
    sql`
      SELECT count(*) AS "liveCount", count(*) FILTER (WHERE needs_lookup) AS "backlogCount"
      FROM listings WHERE marketplace = ${marketplace} AND status = 'active'`,
  );
}

export async function moveListings(transaction, { fromSetId, toSetId }) {
  await transaction.query(sql`UPDATE listings SET set_id = ${toSetId} WHERE set_id = ${fromSetId}`);
  await syncSetsWithListings(transaction, [toSetId]);
}
