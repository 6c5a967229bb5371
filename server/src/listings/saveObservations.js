import { addUnconfirmedModels } from '../models/unconfirmedModels.js';
import { allocateSetIds, refreshSets } from '../sets/refreshSets.js';
import { lockAllSetsShared, lockSets } from '../sets/setLocks.js';
import { applyPlace } from './listingPlace.js';
import { isRevival } from './listingStatus.js';
import { insertListings, lockListings, updateListings } from './listingWrites.js';
import { insertPriceChanges } from './priceChanges.js';
import { EMPTY_LISTING, reconcileListing } from './reconcileListing.js';
import { endReplacedListings, separateLiveRelists } from './relistWrites.js';

/** A future `listedAt` would pin the set to the top of the Feed. A relist follows its predecessor. */
function getListedAt({ searchResult, predecessor }, { endedAt }, now) {
  const earliestTime = predecessor ? (predecessor.endedAt ?? now) : 0;
  return new Date(Math.min(Math.max(searchResult.listedAt ?? now, earliestTime), endedAt ?? now));
}

/** Returns the listing that each observation makes of `getStored(observation)`, with its place. */
async function reconcileListings({ geocodeLocations, now }, observations, getStored) {
  const listings = observations.map((observation) =>
    reconcileListing(getStored(observation), observation, now),
  );
  const places = await geocodeLocations(listings.map((listing) => listing.location));
  return listings.map((listing, index) => applyPlace(listing, places[index]));
}

async function saveNewListings(transaction, observations, context) {
  const { marketplace, now } = context;
  const listings = await reconcileListings(context, observations, () => EMPTY_LISTING);
  const newSetIds = await allocateSetIds(transaction, listings.length);
  const rows = listings.map((listing, index) => ({
    setId: observations[index].predecessor?.setId ?? newSetIds[index],
    marketplace,
    externalId: observations[index].externalId,
    listedAt: getListedAt(observations[index], listing, now),
    firstSeenAt: now,
    initialPriceCents: listing.priceCents,
    initialCurrency: listing.currency,
    initialIsBid: listing.auctionEndsAt !== null,
    ...listing,
  }));
  await insertListings(transaction, rows);
  const predecessorIds = observations.flatMap(({ predecessor }) => predecessor?.id ?? []);
  if (predecessorIds.length > 0) {
    await endReplacedListings(transaction, predecessorIds, now);
  }
  return rows.map((after) => ({ before: null, after }));
}

async function saveStoredListings(transaction, observations, context) {
  if (observations.length === 0) {
    return [];
  }
  const lockedListings = await lockListings(
    transaction,
    observations.map(({ stored }) => stored.id),
  );
  const listingsById = new Map(lockedListings.map((listing) => [listing.id, listing]));
  const listings = await reconcileListings(context, observations, ({ stored }) =>
    listingsById.get(stored.id),
  );
  const changes = listings.map((after) => ({ before: listingsById.get(after.id), after }));
  await updateListings(transaction, listings);
  await insertPriceChanges(transaction, changes, context.now);
  return changes;
}

/**
 * Writes one batch of observations and refreshes their sets. `context` is
 * `{marketplace, geocodeLocations, now}`. Returns `{before, after}` for each listing, where
 * `before` is null for a new one.
 */
export async function saveObservations(transaction, observations, context) {
  const { now } = context;
  await lockAllSetsShared(transaction);
  const titleReadings = observations.flatMap((observation) => observation.titleReading ?? []);
  await addUnconfirmedModels(transaction, titleReadings, now);
  await lockSets(
    transaction,
    observations.flatMap(({ stored, predecessor }) => (stored ?? predecessor)?.setId ?? []),
  );

  const storedObservations = observations.filter(({ stored }) => stored);
  const newObservations = observations.filter(({ stored }) => !stored);
  // A relist goes first, because it dates its predecessor's ending before its own listing.
  const insertions = await saveNewListings(transaction, newObservations, context);
  const updates = await saveStoredListings(transaction, storedObservations, context);
  const changes = [...insertions, ...updates];

  const getSetId = ({ after }) => after.setId;
  const revivedSetIds = updates.filter(isRevival).map(getSetId);
  const separatedSetIds =
    revivedSetIds.length > 0 ? await separateLiveRelists(transaction, revivedSetIds) : [];
  await refreshSets(transaction, [...changes.map(getSetId), ...separatedSetIds], { now });
  return changes;
}
