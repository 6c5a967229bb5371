import { isDeepStrictEqual } from 'node:util';
import { visitInTimeSlices } from '../listings/batches.js';
import { hasPriceChanged } from '../listings/listingContent.js';
import {
  buildChangeEvents,
  deleteEndingEvents,
  insertListingEvents,
  isEnding,
  isEndingAmended,
  isRevival,
} from '../listings/listingEvents.js';
import { lockListings, updateListings } from '../listings/listingQueries.js';
import { reconcileListing } from '../listings/reconcileListing.js';
import { syncSetsWithListings } from '../listings/syncSets.js';
import { queueAlertCandidates, updateSetPlaces, updateSetTitles } from './setWrites.js';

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

/** Locks the listings, and returns `{before, after, location, place, titleReading}` for each. */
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
    const { titleReading } = observation;
    changes.push({ before, after: { ...before, ...fields }, location, titleReading });
  });
  const places = await run.geocodeLocations(changes.map((change) => change.location));
  return changes.map((change, index) => ({ place: places[index], ...change }));
}

function hasFieldChanged({ before, after }, name) {
  return !isDeepStrictEqual(before[name], after[name]);
}

function hasGainedPlace({ before, place }) {
  return !before.isPlaced && place.lat !== null;
}

function hasVisibleChange(change) {
  return (
    hasGainedPlace(change) || VISIBLE_FIELD_NAMES.some((name) => hasFieldChanged(change, name))
  );
}

function isFirstMiss({ before, after }) {
  return before.missCount === 0 && after.missCount === 1 && after.status === 'active';
}

function listAlertCandidates(change) {
  const { before, after } = change;
  if (before.status !== 'active' || after.status !== 'active') {
    return [];
  }
  const candidates = [];
  const hasGainedShipping =
    !before.detailFields.includes('shipsTo') &&
    after.detailFields.includes('shipsTo') &&
    hasFieldChanged(change, 'shipsTo');
  // Until now the set failed every distance filter, so for those searches it is new.
  if (hasGainedPlace(change) || hasGainedShipping) {
    candidates.push({ listingId: after.id, setId: after.setId, previousPriceCents: null });
  }
  if (hasPriceChanged(before, after) && after.previousPriceCents !== null) {
    candidates.push({
      listingId: after.id,
      setId: after.setId,
      previousPriceCents: before.priceCents,
    });
  }
  return candidates;
}

async function updateSets({ transaction }, changes) {
  const changedSetIds = changes
    .filter((change) => hasVisibleChange(change) || hasFieldChanged(change, 'status'))
    .map(({ after }) => after.setId);
  await syncSetsWithListings(transaction, changedSetIds);
  const places = changes
    .filter((change) => change.location)
    .map(({ after, place }) => ({ setId: after.setId, listingId: after.id, ...place }));
  await updateSetPlaces(transaction, places);
  const titles = changes
    .filter((change) => hasFieldChanged(change, 'title'))
    .map(({ after, titleReading: { brand, type, model } }) => ({
      setId: after.setId,
      listingId: after.id,
      title: after.title,
      brand,
      type,
      modelId: model?.id,
    }));
  await updateSetTitles(transaction, titles);
}

/** Applies `observations` to stored listings. Returns the ids of the sets to check for duplicates. */
export async function updateStoredListings(run, observations) {
  if (observations.length === 0) {
    return [];
  }
  const { transaction, summary, now } = run;
  const changes = await buildChanges(run, observations);

  // The events are found by the stored end times, so this precedes the update.
  await deleteEndingEvents(
    transaction,
    changes.filter(isEndingAmended).map(({ after }) => after.id),
  );
  await updateListings(
    transaction,
    changes.map((change) => change.after),
  );
  await insertListingEvents(
    transaction,
    changes.flatMap((change) => buildChangeEvents(change, now)),
  );
  await updateSets(run, changes);
  await queueAlertCandidates(transaction, changes.flatMap(listAlertCandidates), now);

  const visibleChanges = changes.filter(hasVisibleChange);
  const revivals = changes.filter(isRevival);
  summary.changedCount += visibleChanges.length;
  summary.endedCount += changes.filter(isEnding).length;
  summary.revivedCount += revivals.length;
  summary.vanishedCount += changes.filter(isFirstMiss).length;
  return [...visibleChanges, ...revivals].map(({ after }) => after.setId);
}
