import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { visitInTimeSlices } from '../visitInTimeSlices.js';
import { parseExternalId } from './listingFields.js';
import { runWithTimeout } from './runWithTimeout.js';

const SEARCH_TIMEOUT_MS = 6 * MINUTE_MS;

/** An adapter that reports no searches has a single one, which it sweeps in every fetch. */
function buildWholeFetchReport(rawListings, isComplete, now) {
  return {
    key: 'all listings',
    externalIds: [],
    matchCount: isComplete ? rawListings.length : null,
    finishedSweep: { startedAt: now, readCount: rawListings.length, isComplete },
  };
}

/** Returns the row of `marketplace_searches` after an adapter's `report` on that search. */
function applySearchReport(stored, report, now) {
  const { key, sweep, matchCount, finishedSweep, error = null } = report;
  return {
    key,
    sweep,
    error,
    matchCount: matchCount ?? (finishedSweep ? null : stored?.matchCount),
    readCount: finishedSweep?.readCount ?? stored?.readCount,
    isTruncated: finishedSweep ? !finishedSweep.isComplete : Boolean(stored?.isTruncated),
    sweptAt: finishedSweep?.isComplete ? new Date(finishedSweep.startedAt) : stored?.sweptAt,
    createdAt: stored?.createdAt ?? now,
    isJustSwept: Boolean(finishedSweep?.isComplete),
  };
}

function indexSearchKeys(reports) {
  const searchKeysById = new Map();
  for (const { key, externalIds } of reports) {
    for (const externalId of externalIds) {
      searchKeysById.set(externalId, [...(searchKeysById.get(externalId) ?? []), key]);
    }
  }
  return searchKeysById;
}

/**
 * Continues the searches of `adapter` from `storedSearches`. Returns `{rawListings, isComplete,
 * searches, searchKeysById}`, or throws when the fetch failed as a whole.
 */
export async function fetchListings(
  adapter,
  { storedSearches, signal: parentSignal, budget, now },
) {
  const sweeps = new Map(storedSearches.map(({ key, sweep }) => [key, sweep]));
  const result = await runWithTimeout(
    (signal) => adapter.fetchListings({ signal, budget, sweeps, now }),
    { parentSignal, timeoutMs: SEARCH_TIMEOUT_MS },
  );
  const rawListings = Array.isArray(result) ? result : result?.listings;
  if (!Array.isArray(rawListings)) {
    throw new Error('fetchListings returned neither an array nor {listings, complete}');
  }
  const isComplete = result.complete !== false;
  const reports = result.searches ?? [buildWholeFetchReport(rawListings, isComplete, now)];
  const searches = reports.map((report) => {
    const stored = storedSearches.find(({ key }) => key === report.key);
    return applySearchReport(stored, report, now);
  });
  return { rawListings, isComplete, searches, searchKeysById: indexSearchKeys(reports) };
}

/** Maps each id to its first listing. Calls `onReject(rawListing, reason)` for the others. */
export async function indexByExternalId(rawListings, onReject) {
  const rawListingsById = new Map();
  await visitInTimeSlices(rawListings, (rawListing) => {
    const externalId = parseExternalId(rawListing?.externalId);
    if (externalId === null) {
      onReject(rawListing, 'invalid_id');
    } else if (rawListingsById.has(externalId)) {
      onReject(rawListing, 'duplicate_id');
    } else {
      rawListingsById.set(externalId, rawListing);
    }
  });
  return rawListingsById;
}
