import sql from 'sql-template-tag';
import { defineColumns } from '../database/columns.js';
import { hasPriceChanged } from './listingContent.js';

const PRICE_CHANGE_COLUMNS = defineColumns({
  listingId: 'bigint',
  fromCents: 'integer',
  toCents: 'integer',
  currency: 'text',
  isBid: 'boolean',
  at: 'timestamptz',
});

/** Records the price change of each `{before, after}` of `changes` that has one. */
export async function insertPriceChanges(transaction, changes, now) {
  const rows = changes
    .filter(({ before, after }) => hasPriceChanged(before, after))
    .map(({ before, after }) => ({
      listingId: after.id,
      fromCents: before.priceCents,
      toCents: after.priceCents,
      currency: after.priceCents === null ? before.currency : after.currency,
      isBid: after.auctionEndsAt !== null,
      // A final bid is learned after the auction's end, but was placed before it.
      at: after.endedAt ? new Date(Math.max(after.endedAt, after.listedAt)) : now,
    }));
  await transaction.query(sql`
    INSERT INTO price_changes (${PRICE_CHANGE_COLUMNS.names}) ${PRICE_CHANGE_COLUMNS.selectRows(rows)}`);
}
