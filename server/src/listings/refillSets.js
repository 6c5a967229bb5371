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
export async function refillSets(transaction, setIds) {
  // Locking in a statement of its own lets the update see what the previous lock holder committed.
  await lockSets(transaction, setIds);
  // Amounts in different currencies do not compare, so the set's current currency is preferred.
  await transaction.query(sql`
    WITH ranked AS (
      SELECT listings.*, marketplaces.is_enabled IS FALSE AS is_suspended,
        rank() OVER (
          PARTITION BY set_id ORDER BY status <> 'active', marketplaces.is_enabled IS FALSE
        ) AS availability_rank
      FROM listings LEFT JOIN marketplaces ON marketplaces.name = listings.marketplace
      WHERE set_id = ANY(${setIds}::bigint[])
    ), candidates AS (
      SELECT * FROM ranked WHERE availability_rank = 1
    ), totals AS (
      SELECT set_id, array_agg(DISTINCT marketplace) AS marketplaces, max(ended_at) AS ended_at
      FROM candidates GROUP BY set_id
    ), shown AS (
      SELECT DISTINCT ON (set_id) candidates.*
      FROM candidates JOIN sets ON sets.id = set_id
      ORDER BY set_id, candidates.status <> 'sold', candidates.ended_at DESC,
        candidates.price_cents IS NULL, candidates.currency IS DISTINCT FROM sets.currency,
        candidates.price_cents, candidates.id
    )
    UPDATE sets SET listing_id = shown.id, marketplaces = totals.marketplaces,
      price_cents = shown.price_cents, currency = shown.currency, ships_to = shown.ships_to,
      status = shown.status, auction_ends_at = shown.auction_ends_at, ended_at = totals.ended_at,
      is_suspended = shown.is_suspended
    FROM shown JOIN totals USING (set_id)
    WHERE sets.id = set_id AND (
      sets.listing_id, sets.marketplaces, sets.price_cents, sets.currency, sets.ships_to,
      sets.status, sets.auction_ends_at, sets.ended_at, sets.is_suspended
    ) IS DISTINCT FROM (
      shown.id, totals.marketplaces, shown.price_cents, shown.currency, shown.ships_to,
      shown.status, shown.auction_ends_at, totals.ended_at, shown.is_suspended
    )`);
}
