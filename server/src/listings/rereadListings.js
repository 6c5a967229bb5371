import { isDeepStrictEqual } from 'node:util';
import { UNCONFIRMED_AFTER_MS, hasEnded } from '@scanline-scout/common/lifecycle.js';
import sql from 'sql-template-tag';
import { addUnconfirmedModels } from '../models/unconfirmedModels.js';
import { defineVersionScan } from '../models/versionScan.js';
import { geocodeLocations } from '../places/geocodeLocations.js';
import { refreshInBatches } from '../sets/refreshInBatches.js';
import { lockAllSetsShared, lockSets } from '../sets/setLocks.js';
import { loadTitleReader } from '../titles/loadTitleReader.js';
import { applyPlace } from './listingPlace.js';
import { lockListings, updateListings } from './listingWrites.js';

const LISTING_SCAN = defineVersionScan({
  table: 'listings',
  columns: sql`id, set_id AS "setId", title`,
  progressTable: 'listing_rereads',
  cursorColumn: 'next_listing_id',
});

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

/** Reads one batch of listings again, and returns their sets. */
async function rereadBatch(transaction, now) {
  const claimedListings = await LISTING_SCAN.claimRows(transaction);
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
  await LISTING_SCAN.startScan(services.database);
  await refreshInBatches(services, {
    signal,
    claimBatch: (transaction) => rereadBatch(transaction, services.clock.now()),
  });
}
