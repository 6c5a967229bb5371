import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { isQuotaError } from '@scanline-scout/common/requestBudget.js';
import { findListings } from '../listings/listingQueries.js';
import { canCountMiss } from './absences.js';
import { runWithTimeout } from './runWithTimeout.js';
import { findTitleRejection, validateDetail } from './validateListing.js';

// For all the lookups of one run.
const LOOKUP_TIMEOUT_MS = 4 * MINUTE_MS;

async function fetchDetail(run, { externalId, searchResult, stored }, deadlineMs) {
  const { adapter, budget, now } = run;
  const sellerCurrency =
    searchResult?.sellerCurrency ?? searchResult?.currency ?? stored?.sellerCurrency;
  const hasVariations = searchResult ? searchResult.variationId !== null : stored.hasVariations;
  const rawDetail = await runWithTimeout(
    (signal) =>
      adapter.fetchDetail(externalId, { signal, budget, now, sellerCurrency, hasVariations }),
    { parentSignal: run.signal, timeoutMs: deadlineMs - Date.now() },
  );
  return validateDetail(rawDetail);
}

/** A detail whose title offers no CRT set is dropped, because its price is not that of the set. */
function readDetailTitle({ title }, titleReader) {
  const titleReading = titleReader.readTitle(title);
  const rejection = findTitleRejection(title, titleReading);
  return rejection ? { detail: null, ...rejection } : { detailTitle: title, titleReading };
}

/** Returns what a lookup adds to `observation`, or null when the quota is spent. */
async function lookUpListing(run, observation, deadlineMs) {
  const { marketplace, titleReader, logger, summary } = run;
  const { externalId, presence, stored } = observation;
  summary.lookupCount += 1;
  try {
    const detail = await fetchDetail(run, observation, deadlineMs);
    // A retitled listing usually drops out of the searches.
    const hasNewerTitle = presence !== 'seen' && detail.state === 'live' && detail.title;
    return { isLookedUp: true, detail, ...(hasNewerTitle && readDetailTitle(detail, titleReader)) };
  } catch (error) {
    run.signal?.throwIfAborted();
    logger.warn({ err: error, marketplace, externalId }, 'Listing lookup failed');
    summary.failedLookupCount += 1;
    if (isQuotaError(error)) {
      return null;
    }
    const isMiss =
      error.code === 'item_unavailable' && presence !== 'seen' && canCountMiss(run, stored);
    return { isLookedUp: true, detail: null, presence: isMiss ? 'missed' : presence };
  }
}

/**
 * Looks up `externalIds` in order until the budget or the time runs out, and adds each outcome to
 * the map `observations`.
 */
export async function lookUpListings(run, externalIds, observations) {
  const { connection, marketplace, budget } = run;
  const storedListings = await findListings(connection, marketplace, externalIds);
  const deadlineMs = Date.now() + LOOKUP_TIMEOUT_MS;

  for (const externalId of externalIds) {
    if (budget.getRemainingCount() === 0 || Date.now() >= deadlineMs) {
      break;
    }
    const stored = storedListings.get(externalId);
    const observation = observations.get(externalId) ?? {
      externalId,
      stored,
      presence: stored.lastSeenAt === null ? 'seen' : 'omitted',
    };
    const outcome = await lookUpListing(run, observation, deadlineMs);
    if (!outcome) {
      break;
    }
    observations.set(externalId, Object.assign(observation, outcome));
  }
}
