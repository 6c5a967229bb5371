import { groupByKey } from '../groupByKey.js';
import { getSlotStart } from './schedule.js';

/**
 * @typedef {object} Absence A live listing that this run's fetch did not return.
 * @property {string} externalId
 * @property {import('../listings/listingQueries.js').ListingState} stored
 * @property {Date} lastSeenAt
 * @property {boolean} isMissed Each of its searches has finished a sweep without it.
 * @property {boolean} isUnswept One of its searches fails or is truncated, so only a lookup can end it.
 */

const MIN_MASS_ABSENCE_COUNT = 5;
const MIN_LIVE_SAMPLE_FRACTION = 0.25;
const MIN_GROUP_SAMPLE_SIZE = 3;

/** A slot counts one miss at most, also when a crashed run is repeated. */
export function canCountMiss({ adapter, isRepeat, now }, stored) {
  return !isRepeat && !(stored.missedAt >= getSlotStart(now, adapter));
}

function buildAbsence(run, stored, allSearches) {
  const findingSearches = allSearches.filter(({ key }) => stored.searchKeys.includes(key));
  const searches = findingSearches.length > 0 ? findingSearches : allSearches;
  const lastSeenAt = stored.lastSeenAt ?? run.previousSuccessAt ?? run.now;
  const lastCountedMs = Math.max(lastSeenAt, stored.missedAt);
  const isSweptSince =
    searches.some((search) => search.isJustSwept) &&
    searches.every((search) => search.sweptAt > lastCountedMs);
  return {
    externalId: stored.externalId,
    stored,
    lastSeenAt,
    isMissed: isSweptSince && canCountMiss(run, stored),
    isUnswept: searches.some((search) => search.isTruncated || search.error),
  };
}

/** Adds an observation for each listing that the sweeps missed. Returns every Absence. */
export function addMisses(run, { absentListings, observations }, searches) {
  const absences = absentListings
    .filter((stored) => stored.isActive)
    .map((stored) => buildAbsence(run, stored, searches));
  for (const { externalId, stored } of absences.filter((absence) => absence.isMissed)) {
    observations.set(externalId, { externalId, stored, presence: 'missed' });
    run.summary.vanishedCount += stored.missCount === 0 ? 1 : 0;
  }
  return absences;
}

/** A faulty response affects the listings of one search, so each group is sampled on its own. */
export function groupBySearches(absences) {
  return [
    ...groupByKey(absences, ({ stored }) => stored.searchKeys.toSorted().join('\n')).values(),
  ];
}

/** Counts no misses where many listings vanished at once and lookups found a sample of them live. */
export function withdrawRefutedMisses({ summary }, observations, absences) {
  const listSampleStates = (group) =>
    group.flatMap(({ externalId }) => observations.get(externalId).detail?.state ?? []);

  function isRefuted(group) {
    const states = listSampleStates(group);
    const liveFraction = states.filter((state) => state === 'live').length / states.length;
    return group.length >= MIN_MASS_ABSENCE_COUNT && liveFraction >= MIN_LIVE_SAMPLE_FRACTION;
  }

  const misses = absences.filter((absence) => absence.isMissed);
  // There can be more groups than lookups, so the run's sample stands in for one that is too small.
  const isRunRefuted = isRefuted(misses);
  for (const group of groupBySearches(misses)) {
    const isSampleTooSmall = listSampleStates(group).length < MIN_GROUP_SAMPLE_SIZE;
    if (isRefuted(group) || (isRunRefuted && isSampleTooSmall)) {
      group.forEach(({ externalId }) => (observations.get(externalId).presence = 'omitted'));
      summary.refutedMissCount += group.length;
    }
  }
}
