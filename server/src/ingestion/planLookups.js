import { MISS_COUNT_TO_END, hasEnded } from '@scanline-scout/common/lifecycle.js';
import { visitInTimeSlices } from '../listings/batches.js';
import { listDetailBacklog, listUncheckedEndings } from './lookupQueries.js';
import { validateSearchResult } from './validateListing.js';

function isLiveResult(searchResult, now) {
  return (searchResult.state ?? 'live') === 'live' && !hasEnded(searchResult, now);
}

/** Returns the first `limit` new or changed results among `observations` that are live CRT sets. */
async function listLiveObservations({ titleReader, now }, observations, limit) {
  const liveObservations = [];
  await visitInTimeSlices(observations.values(), (observation) => {
    if (liveObservations.length < limit && observation.rawListing) {
      const { searchResult } = validateSearchResult(observation.rawListing, titleReader);
      if (searchResult && isLiveResult(searchResult, now)) {
        liveObservations.push(observation);
      }
    }
  });
  return liveObservations;
}

function interleaveQueues(queues, roundCount) {
  return Array.from({ length: roundCount }, (_, index) => queues.map((queue) => queue[index]))
    .flat()
    .filter(Boolean);
}

/**
 * Returns the external ids to look up with the rest of the budget. Listings at their last miss
 * come first. The other queues share what remains in turns, so that none of them starves.
 */
export async function planLookups(run, { observations, absentListings }) {
  const { budget, absentPresence, now } = run;
  const limit = budget.getRemainingCount();
  const missedListings = absentPresence === 'missed' ? absentListings : [];
  const omittedListings = absentPresence === 'omitted' ? absentListings : [];

  const sharedQueues = [
    await listUncheckedEndings(run, limit),
    await listLiveObservations(run, observations, limit),
    await listDetailBacklog(run, limit),
    omittedListings.toSorted(
      (first, second) => (first.uncheckedSince ?? now) - (second.uncheckedSince ?? now),
    ),
  ];
  const listings = [
    ...missedListings.filter(({ missCount }) => missCount + 1 >= MISS_COUNT_TO_END).slice(0, limit),
    ...interleaveQueues(sharedQueues, limit),
  ];
  return [...new Set(listings.map((listing) => listing.externalId))].slice(0, limit);
}
