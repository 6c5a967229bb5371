import { MISS_COUNT_TO_END } from '@scanline-scout/common/lifecycle.js';
import { groupBySearches } from './absences.js';
import { listDetailBacklog, listUncheckedEndings } from './lookupQueries.js';
import { listRelistLookups } from './relists.js';
import { isLiveResult } from './validateListing.js';

function interleaveQueues(queues, roundCount) {
  return Array.from({ length: roundCount }, (_, index) => queues.map((queue) => queue[index]))
    .flat()
    .filter(Boolean);
}

function sortByLastCheck(absences) {
  const getLastCheckMs = ({ lastSeenAt, stored }) => Math.max(lastSeenAt, stored.lookedUpAt);
  return absences.toSorted((first, second) => getLastCheckMs(first) - getLastCheckMs(second));
}

/** Most changes to an auction or a listing with variations need no detail. The backlog has the rest. */
function needsDetail({ searchResult, stored }, now) {
  if (!searchResult || !isLiveResult(searchResult, now)) {
    return false;
  }
  return !stored || (searchResult.auctionEndsAt === null && !stored.hasVariations);
}

/**
 * Returns the external ids to look up with the rest of the budget. Absent listings come first.
 * The other queues share what remains in turns, so that none of them starves.
 */
export async function planLookups(run, { observations, absences, relists }) {
  const limit = run.budget.getRemainingCount();
  const sampleEachSearch = (isQueued) =>
    interleaveQueues(groupBySearches(sortByLastCheck(absences.filter(isQueued))), limit);

  const sharedQueues = [
    await listUncheckedEndings(run, limit),
    [...observations.values()].filter((observation) => needsDetail(observation, run.now)),
    await listDetailBacklog(run, limit),
    sortByLastCheck(absences.filter((absence) => absence.isUnswept)),
  ];
  const finalMisses = sampleEachSearch(
    ({ isMissed, stored }) => isMissed && stored.missCount + 1 >= MISS_COUNT_TO_END,
  );
  const listings = [
    ...interleaveQueues([finalMisses, listRelistLookups(relists)], limit),
    ...sampleEachSearch(({ isMissed, stored }) => isMissed || stored.missCount > 0),
    ...interleaveQueues(sharedQueues, limit),
  ];
  return [...new Set(listings.map((listing) => listing.externalId))].slice(0, limit);
}
