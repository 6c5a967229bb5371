import sql from 'sql-template-tag';

export async function lockSets(transaction, setIds) {
  await transaction.query(
    sql`SELECT FROM sets WHERE id = ANY(${setIds}::bigint[]) ORDER BY id FOR NO KEY UPDATE`,
  );
}

/**
 * Copies price, shipping and status to each of `setIds` from its cheapest live listing. A set with
 * no live listing ended with its last one. A set with no listing at all is left as it is.
 */
export async function syncSetsWithListings(transaction, setIds) {
  // Locking in a statement of its own lets the update see what the previous lock holder committed.
  await lockSets(transaction, setIds);
  // Amounts in different currencies do not compare, so the set's current currency is preferred.
  await transaction.query(sql`
    UPDATE sets SET listing_id = shown.id, marketplaces = shown.marketplaces,
      price_cents = shown.price_cents, currency = shown.currency, ships_to = shown.ships_to,
      status = shown.status, auction_ends_at = shown.auction_ends_at, ended_at = shown.ended_at,
      is_suspended = shown.is_suspended
    FROM sets AS current, LATERAL (
      SELECT listings.id, price_cents, currency, ships_to, status, auction_ends_at,
        is_enabled IS FALSE AS is_suspended, max(ended_at) OVER peers AS ended_at,
        array_agg(marketplace) OVER peers AS marketplaces
      FROM listings LEFT JOIN marketplaces ON marketplaces.name = listings.marketplace
      WHERE set_id = current.id
      WINDOW peers AS (PARTITION BY status = 'active', is_enabled IS FALSE)
      ORDER BY status <> 'active', is_enabled IS FALSE, status <> 'sold', listings.ended_at DESC,
        price_cents IS NULL, currency IS DISTINCT FROM current.currency, price_cents, listings.id
      LIMIT 1
    ) AS shown
    WHERE current.id = ANY(${setIds}::bigint[]) AND sets.id = current.id AND (
      sets.listing_id, sets.marketplaces, sets.price_cents, sets.currency, sets.ships_to,
      sets.status, sets.auction_ends_at, sets.ended_at, sets.is_suspended
    ) IS DISTINCT FROM (
      shown.id, shown.marketplaces, shown.price_cents, shown.currency, shown.ships_to,
      shown.status, shown.auction_ends_at, shown.ended_at, shown.is_suspended
    )`);
}
