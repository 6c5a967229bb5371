import { isDeepStrictEqual } from 'node:util';
import { isRevival } from '../listings/listingStatus.js';

const VISIBLE_FIELD_NAMES = [
  'title',
  'externalUrl',
  'photos',
  'priceCents',
  'currency',
  'bidCount',
  'condition',
  'shipsTo',
  'shippingCents',
  'lat',
  'auctionEndsAt',
];

/** The counts of one run, as stored in `ingestion_runs.summary`. */
export function createRunSummary({ rawListings, isComplete, searches }) {
  return {
    isComplete,
    fetchedCount: rawListings.length,
    failedSearchCount: searches.filter((search) => search.error).length,
    // New listings, and those of them that continue a set.
    newCount: 0,
    relistCount: 0,
    changedCount: 0,
    endedCount: 0,
    revivedCount: 0,
    // The listings that were live before the run, and those of them that a sweep first missed in it.
    liveCount: 0,
    vanishedCount: 0,
    // Misses that were not counted, because lookups found a sample of them live.
    refutedMissCount: 0,
    lookupCount: 0,
    failedLookupCount: 0,
    // Counts by rejection reason, and by the name of the cleaned field.
    rejections: {},
    cleanings: {},
  };
}

function hasVisibleChange({ before, after }) {
  return VISIBLE_FIELD_NAMES.some((name) => !isDeepStrictEqual(before[name], after[name]));
}

export function countChanges(summary, changes) {
  const updates = changes.filter(({ before }) => before);
  summary.newCount += changes.length - updates.length;
  summary.changedCount += updates.filter(hasVisibleChange).length;
  summary.endedCount += changes.filter(
    ({ before, after }) => !before?.endedAt && after.endedAt,
  ).length;
  summary.revivedCount += updates.filter(isRevival).length;
}

export function incrementCount(counts, key) {
  counts[key] = (counts[key] ?? 0) + 1;
}

export function hasMassVanish({ vanishedCount, liveCount }) {
  return vanishedCount > liveCount / 2;
}
