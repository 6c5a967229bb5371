import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { runInTransaction } from '../database/transaction.js';
import { refreshSets } from '../sets/refreshSets.js';
import { lockSets } from '../sets/setLocks.js';
import { BATCH_SIZE } from './batches.js';
import { buildLockedIds } from './listingWrites.js';

async function endAuctionBatch(transaction, now) {
  const isDue = sql`status = 'active' AND auction_ends_at <= ${now}`;
  const listings = await queryRows(
    transaction,
    sql`SELECT set_id AS "setId" FROM listings WHERE ${isDue} ORDER BY auction_ends_at LIMIT ${BATCH_SIZE}`,
  );
  const setIds = listings.map((listing) => listing.setId);
  await lockSets(transaction, setIds);
  await transaction.query(sql`
    UPDATE listings SET status = 'ended', ended_at = auction_ends_at, needs_lookup = true
    WHERE id = ANY(${buildLockedIds(sql`set_id = ANY(${setIds}::bigint[]) AND ${isDue}`)})`);
  await refreshSets(transaction, setIds, { now });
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
