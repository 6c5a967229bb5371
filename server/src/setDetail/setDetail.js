import { getCurrentStatus } from '@scanline-scout/common/lifecycle.js';
import sql from 'sql-template-tag';
import { buildUserSummary } from '../accounts/userSummary.js';
import { findCollectionItem } from '../collection/collectionQueries.js';
import { queryFirstRow, queryRows } from '../database/query.js';
import { findOwnFind } from '../finds/ownFind.js';
import { findModel } from '../models/modelQueries.js';
import { readEventPage } from '../sets/eventQueries.js';
import { readSet } from '../sets/setQueries.js';

async function readListings(database, setId, now) {
  const listings = await queryRows(
    database,
    sql`
      SELECT marketplace, external_url AS "externalUrl", price_cents AS "priceCents", currency,
        status, auction_ends_at AS "auctionEndsAt", ended_at AS "endedAt"
      FROM listings WHERE set_id = ${setId}
      ORDER BY status = 'active' DESC, price_cents, id`,
  );
  return listings.map((listing) => ({ ...listing, status: getCurrentStatus(listing, now) }));
}

async function readUserSummary(database, userId) {
  const row = await queryFirstRow(database, sql`SELECT ${buildUserSummary(userId)} AS summary`);
  return row.summary;
}

/** Returns the reply of `GET /sets/:id`. `viewerId` selects the private fields to add. */
export async function readSetDetail(database, { setId: requestedId, viewerId, origin, now }) {
  const set = await readSet(database, requestedId, { now, origin });
  const setId = set.id;
  const eventPage = await readEventPage(database, { setId });
  const ownership = { setId, userId: viewerId };
  return {
    ...set,
    model: set.modelId && (await findModel(database, set.modelId)),
    logger: set.loggedBy && (await readUserSummary(database, set.loggedBy)),
    listings: await readListings(database, setId, now),
    events: eventPage.items,
    eventsNextPage: eventPage.nextPage,
    collectionItem: viewerId ? await findCollectionItem(database, ownership) : null,
    ownFind: viewerId ? await findOwnFind(database, ownership) : null,
  };
}
