import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { visitInTimeSlices } from '../listings/batches.js';
import { parseExternalId } from './listingFields.js';
import { runWithTimeout } from './runWithTimeout.js';

const SEARCH_TIMEOUT_MS = 6 * MINUTE_MS;

/** Runs the search of `adapter` and returns `{rawListings, isComplete}`. A failure throws. */
export async function fetchListings(adapter, { signal: parentSignal, budget }) {
  const result = await runWithTimeout((signal) => adapter.fetchListings({ signal, budget }), {
    parentSignal,
    timeoutMs: SEARCH_TIMEOUT_MS,
  });
  const rawListings = Array.isArray(result) ? result : result?.listings;
  if (!Array.isArray(rawListings)) {
    throw new Error('fetchListings returned neither an array nor {listings, complete}');
  }
  return { rawListings, isComplete: result.complete !== false };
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
