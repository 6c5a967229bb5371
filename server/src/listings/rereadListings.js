import { isDeepStrictEqual } from 'node:util';
import { UNCONFIRMED_AFTER_MS, hasEnded } from '@scanline-scout/common/lifecycle.js';
import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { addUnconfirmedModels } from '../models/unconfirmedModels.js';
import { geocodeLocations } from '../places/geocodeLocations.js';
import { DERIVATION_VERSION } from '../sets/derivationVersion.js';
import { REFRESH_BATCH_SIZE, refreshInBatches } from '../sets/refreshInBatches.js';
import { lockAllSetsShared, lockSets } from '../sets/setLocks.js';
import { loadTitleReader } from '../titles/loadTitleReader.js';
import { applyPlace } from './listingPlace.js';
import { lockListings, updateListings } from './listingWrites.js';

/** Ends a live listing that is no CRT set, and restores one that only its title had ended. */
function applyVerdict(listing, { isSet }, now) {
  const { status, title, rejectedTitle, lastSeenAt, auctionEndsAt } = listing;
  if (status === 'active' && !isSet) {
    const ending = { status: 'ended', endedAt: now, needsLookup: false, contentHash: null };
    return { ...listing, ...ending, rejectedTitle: title };
  }
  const isStillOffered =
    now - (lastSeenAt ?? now) < UNCONFIRMED_AFTER_MS && !hasEnded({ auctionEndsAt }, now);
  // The price that goes with another title is not stored, so the next search restores that listing.
  if (status === 'ended' && rejectedTitle === title && isSet && isStillOffered) {
    return { ...listing, status: 'active', endedAt: null, rejectedTitle: null };
  }
  return listing;
}

/** Returns the next listings to read, newest first, and moves the stored progress past them. */
async function claimListings(transaction) {
  const progress = await queryFirstRow(
    transaction,
    sql`
      SELECT next_listing_id AS "nextListingId" FROM listing_rereads
      WHERE version = ${DERIVATION_VERSION} AND next_listing_id > 0 FOR UPDATE SKIP LOCKED`,
  );
  if (!progress) {
    return [];
  }
  const listings = await queryRows(
    transaction,
    sql`
      SELECT id, set_id AS "setId", title FROM listings
      WHERE id <= ${progress.nextListingId} ORDER BY id DESC LIMIT ${REFRESH_BATCH_SIZE}`,
  );
  const nextListingId = listings.length === REFRESH_BATCH_SIZE ? listings.at(-1).id - 1 : 0;
  await transaction.query(
    sql`UPDATE listing_rereads SET next_listing_id = ${nextListingId} WHERE version = ${DERIVATION_VERSION}`,
  );
  return listings;
}

/** Reads one batch of listings again, and returns their sets. */
async function rereadBatch(transaction, now) {
  const claimedListings = await claimListings(transaction);
  if (claimedListings.length === 0) {
    return [];
  }
  await lockAllSetsShared(transaction);
  const { readTitle } = await loadTitleReader(transaction);
  const readingsByTitle = new Map(claimedListings.map(({ title }) => [title, readTitle(title)]));
  const setReadings = [...readingsByTitle.values()].filter((reading) => reading.isSet);
  await addUnconfirmedModels(transaction, setReadings, now);
  await lockSets(
    transaction,
    claimedListings.map((listing) => listing.setId),
  );

  const listings = await lockListings(
    transaction,
    claimedListings.map((listing) => listing.id),
  );
  const places = await geocodeLocations(
    transaction,
    listings.map((listing) => listing.location),
  );
  const changedListings = listings
    .map((listing, index) => {
      // A run can have retitled the listing since it was claimed.
      const reading = readingsByTitle.get(listing.title) ?? readTitle(listing.title);
      return applyVerdict(applyPlace(listing, places[index]), reading, now);
    })
    .filter((listing, index) => !isDeepStrictEqual(listing, listings[index]));
  await updateListings(transaction, changedListings);
  return listings.map((listing) => ({ id: listing.setId }));
}

/**
 * Reads every stored listing again, without alerts, after the title reader or the place tables have
 * changed. A trigger on those tables deletes the stored progress.
 */
export async function rereadListings(services, { signal } = {}) {
  await services.database.query(sql`
    INSERT INTO listing_rereads SELECT ${DERIVATION_VERSION}, coalesce(max(id), 0) FROM listings
    ON CONFLICT DO NOTHING`);
  await refreshInBatches(services, {
    signal,
    claimBatch: (transaction) => rereadBatch(transaction, services.clock.now()),
  });
}
