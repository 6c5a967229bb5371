import { isDeepStrictEqual } from 'node:util';
import { visitInTimeSlices } from '../listings/batches.js';
import { insertPriceChanges, isEnding, isRevival } from '../listings/listingEvents.js';
import { lockListings, updateListings } from '../listings/listingQueries.js';
import { reconcileListing } from '../listings/reconcileListing.js';
import { refreshSets } from '../sets/refreshSets.js';

const VISIBLE_FIELD_NAMES = [
  'title',
  'externalUrl',
  'photos',
  'priceCents',
  'currency',
  'bidCount',
  'shipsTo',
  'auctionEndsAt',
];

/** Locks the listings, and returns `{before, after}` for each. */
async function buildChanges(run, observations) {
  const listings = await lockListings(
    run.transaction,
    observations.map(({ key }) => key),
  );
  const listingsById = new Map(listings.map((listing) => [listing.id, listing]));
  const changes = [];
  await visitInTimeSlices(observations, (observation) => {
    const before = listingsById.get(observation.key.id);
    const { fields, location } = reconcileListing(before, observation, run);
    changes.push({ before, after: { ...before, ...fields }, location });
  });
  const places = await run.geocodeLocations(changes.map((change) => change.location));
  return changes.map(({ before, after, location }, index) => {
    // A position is never removed.
    const isMoved = location && (before.lat === null || places[index].lat !== null);
    return { before, after: isMoved ? { ...after, ...places[index] } : after };
  });
}

function hasFieldChanged({ before, after }, name) {
  return !isDeepStrictEqual(before[name], after[name]);
}

function hasGainedPlace({ before, after }) {
  return before.lat === null && after.lat !== null;
}

function hasVisibleChange(change) {
  return (
    hasGainedPlace(change) || VISIBLE_FIELD_NAMES.some((name) => hasFieldChanged(change, name))
  );
}

function isFirstMiss({ before, after }) {
  return before.missCount === 0 && after.missCount === 1 && after.status === 'active';
}

/** Applies `observations` to stored listings. Returns the ids of the sets to check for duplicates. */
export async function updateStoredListings(run, observations) {
  if (observations.length === 0) {
    return [];
  }
  const { transaction, summary, now } = run;
  const changes = await buildChanges(run, observations);

  await updateListings(
    transaction,
    changes.map((change) => change.after),
  );
  await insertPriceChanges(transaction, changes, now);
  await refreshSets(
    transaction,
    changes.map(({ after }) => after.setId),
    { now },
  );

  const visibleChanges = changes.filter(hasVisibleChange);
  const revivals = changes.filter(isRevival);
  summary.changedCount += visibleChanges.length;
  summary.endedCount += changes.filter(isEnding).length;
  summary.revivedCount += revivals.length;
  summary.vanishedCount += changes.filter(isFirstMiss).length;
  return [...visibleChanges, ...revivals].map(({ after }) => after.setId);
}
