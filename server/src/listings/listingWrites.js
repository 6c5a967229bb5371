import sql from 'sql-template-tag';
import { defineColumns } from '../database/columns.js';
import { queryRows } from '../database/query.js';

const VALUE_TYPES = {
  externalUrl: 'text',
  title: 'text',
  rejectedTitle: 'text',
  photos: 'text[]',
  thumbnailUrl: 'text',
  priceCents: 'integer',
  previousPriceCents: 'integer',
  currency: 'text',
  sellerCurrency: 'text',
  variationId: 'text',
  bidCount: 'integer',
  condition: 'set_condition',
  shipsTo: 'text[]',
  shippingCents: 'integer',
  location: 'jsonb',
  lat: 'float8',
  lng: 'float8',
  locality: 'text',
  postalCode: 'text',
  country: 'text',
  isLocationApproximate: 'boolean',
  status: 'text',
  originListedAt: 'timestamptz',
  auctionEndsAt: 'timestamptz',
  endsOnDateOnly: 'boolean',
  endedAt: 'timestamptz',
  searchKeys: 'text[]',
  lastSeenAt: 'timestamptz',
  missCount: 'smallint',
  missedAt: 'timestamptz',
  contentHash: 'text',
  detailFields: 'text[]',
  needsLookup: 'boolean',
  lookedUpAt: 'timestamptz',
};
const VALUE_COLUMNS = defineColumns({ setId: 'bigint', ...VALUE_TYPES });
const UPDATE_COLUMNS = defineColumns({ id: 'bigint', setId: 'bigint', ...VALUE_TYPES });
const INSERT_COLUMNS = defineColumns({
  setId: 'bigint',
  marketplace: 'text',
  externalId: 'text',
  listedAt: 'timestamptz',
  firstSeenAt: 'timestamptz',
  initialPriceCents: 'integer',
  initialCurrency: 'text',
  initialIsBid: 'boolean',
  ...VALUE_TYPES,
});

/**
 * Selects and locks the ids of the listings that match `condition`. Every writer locks listings
 * through this, in id order, because a run records their presence without locking their sets.
 */
export function buildLockedIds(condition) {
  return sql`ARRAY(SELECT id FROM listings WHERE ${condition} ORDER BY id FOR NO KEY UPDATE)`;
}

/** Locks and reads the listings `listingIds`. The caller has locked their sets. */
export function lockListings(transaction, listingIds) {
  return queryRows(
    transaction,
    sql`
      SELECT ${UPDATE_COLUMNS.selectList}, listed_at AS "listedAt" FROM listings
      WHERE id = ANY(${buildLockedIds(sql`id = ANY(${listingIds}::bigint[])`)})`,
  );
}

export async function insertListings(transaction, listings) {
  await transaction.query(
    sql`INSERT INTO listings (${INSERT_COLUMNS.names}) ${INSERT_COLUMNS.selectRows(listings)}`,
  );
}

export async function updateListings(transaction, listings) {
  await transaction.query(sql`
    UPDATE listings SET (${VALUE_COLUMNS.names}) = (${VALUE_COLUMNS.qualifyNames('changed')})
    FROM (${UPDATE_COLUMNS.selectRows(listings)}) AS changed(${UPDATE_COLUMNS.names})
    WHERE listings.id = changed.id`);
}

// A set is not derived from the columns that these two write, so they need no refresh.

/** Records that a search returned each `{id, searchKeys}` of `listings`, which are live. */
export async function markListingsSeen(database, listings) {
  const listingIds = listings.map((listing) => listing.id);
  await database.query(sql`
    UPDATE listings SET last_seen_at = NULL, miss_count = 0, search_keys = seen."searchKeys"
    FROM json_to_recordset(${JSON.stringify(listings)}) AS seen(id bigint, "searchKeys" text[])
    WHERE listings.id = seen.id
      AND listings.id = ANY(${buildLockedIds(sql`id = ANY(${listingIds}::bigint[])`)})`);
}

/** Records that the listings `listingIds` were last returned by the run at `lastSeenAt`. */
export async function markListingsUnseen(database, listingIds, lastSeenAt) {
  await database.query(sql`
    UPDATE listings SET last_seen_at = ${lastSeenAt}
    WHERE id = ANY(${buildLockedIds(sql`id = ANY(${listingIds}::bigint[])`)})`);
}
