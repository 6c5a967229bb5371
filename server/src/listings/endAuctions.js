import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { runInTransaction } from '../database/transaction.js';
import { BATCH_SIZE } from './batches.js';
import { buildEndingEvent, insertListingEvents } from './listingEvents.js';
import { syncSetsWithListings } from './syncSets.js';

async function endAuctionBatch(transaction, now) {
  // A row that a run has locked is left to the next tick. Reads already treat it as ended.
  const listings = await queryRows(
    transaction,
    sql`
      WITH due AS MATERIALIZED (
        SELECT listings.id, sets.listed_at FROM sets JOIN listings ON listings.set_id = sets.id
        WHERE listings.status = 'active' AND listings.auction_ends_at <= ${now}
        ORDER BY listings.auction_ends_at LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
      )
      UPDATE listings SET status = 'ended', ended_at = auction_ends_at, needs_lookup = true
      FROM due WHERE listings.id = due.id
      RETURNING set_id AS "setId", marketplace, status, price_cents AS "priceCents", currency,
        ended_at AS "endedAt", due.listed_at AS "listedAt"`,
  );
  if (listings.length > 0) {
    const events = listings.map((listing) => buildEndingEvent(listing, listing.listedAt));
    await insertListingEvents(transaction, events);
    await syncSetsWithListings(
      transaction,
      listings.map((listing) => listing.setId),
    );
  }
  return listings.length;
}

/** Ends every auction whose end time has passed, without contacting any marketplace. */
export async function endAuctions({ database, clock }) {
  const now = clock.now();
  let endedCount;
  do {
    endedCount = await runInTransaction(database, (transaction) =>
      endAuctionBatch(transaction, now),
    );
  } while (endedCount === BATCH_SIZE);
}
