import sql, { raw } from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { lockSets } from '../sets/setLocks.js';

// Each entry is `[property, column, type]`.
const KEY_COLUMNS = [
  ['setId', 'set_id', 'bigint'],
  ['marketplace', 'marketplace', 'text'],
  ['externalId', 'external_id', 'text'],
  ['listedAt', 'listed_at', 'timestamptz'],
  ['firstSeenAt', 'first_seen_at', 'timestamptz'],
  ['initialPriceCents', 'initial_price_cents', 'integer'],
  ['initialCurrency', 'initial_currency', 'text'],
  ['initialIsBid', 'initial_is_bid', 'boolean'],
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
  ['lat', 'lat', 'float8'],
  ['lng', 'lng', 'float8'],
  ['locality', 'locality', 'text'],
  ['postalCode', 'postal_code', 'text'],
  ['country', 'country', 'text'],
  ['isApproximate', 'is_location_approximate', 'boolean'],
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

/** Locks and reads the listings of `keys`. */
export async function lockListings(transaction, keys) {
  await lockSets(
    transaction,
    keys.map((key) => key.setId),
  );
  const listingIds = keys.map((key) => key.id);
  return queryRows(
    transaction,
    sql`SELECT id, ${SELECT_LIST} FROM listings WHERE id = ANY(${listingIds}::bigint[])`,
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
    FROM jsonb_to_recordset(${JSON.stringify(listings)}) AS input(id bigint, ${RECORD_DEFINITION})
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
