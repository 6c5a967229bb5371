import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { BudgetExhaustedError } from '@scanline-scout/common/requestBudget.js';
import { findListingKeys } from '../listings/listingQueries.js';
import { parseCurrency } from './listingFields.js';
import { runWithTimeout } from './runWithTimeout.js';
import { validateDetail } from './validateListing.js';

// For all the lookups of one run.
const LOOKUP_TIMEOUT_MS = 4 * MINUTE_MS;

function isQuotaError(error) {
  return (
    error instanceof BudgetExhaustedError ||
    error.code === 'rate_limited' ||
    error.statusCode === 429
  );
}

async function fetchDetail(run, { externalId, rawListing }, { storedKey, deadlineMs }) {
  const { adapter, budget } = run;
  const sellerCurrency =
    parseCurrency(rawListing?.sellerCurrency ?? rawListing?.currency) ?? storedKey?.sellerCurrency;
  const rawDetail = await runWithTimeout(
    (signal) => adapter.fetchDetail(externalId, { signal, budget, sellerCurrency }),
    { parentSignal: run.signal, timeoutMs: deadlineMs - Date.now() },
  );
  return validateDetail(rawDetail);
}

/**
 * Looks up `externalIds` in order until the budget or the time runs out, and adds each outcome to
 * the map `observations`.
 */
export async function lookUpListings(run, externalIds, observations) {
  const { transaction, marketplace, budget, logger, summary } = run;
  const storedKeys = await findListingKeys(transaction, marketplace, externalIds);
  const deadlineMs = Date.now() + LOOKUP_TIMEOUT_MS;

  for (const externalId of externalIds) {
    if (budget.getRemainingCount() === 0 || Date.now() >= deadlineMs) {
      break;
    }
    const storedKey = storedKeys.get(externalId);
    // A listing with no observation is as present or absent as in the previous fetch.
    const observation = observations.get(externalId) ?? {
      externalId,
      presence: storedKey.wasInPreviousFetch ? 'seen' : 'omitted',
    };
    let detail = null;
    summary.lookupCount += 1;
    try {
      detail = await fetchDetail(run, observation, { storedKey, deadlineMs });
    } catch (error) {
      run.signal?.throwIfAborted();
      logger.warn({ err: error, marketplace, externalId }, 'Listing lookup failed');
      summary.failedLookupCount += 1;
      if (isQuotaError(error)) {
        break;
      }
    }
    observations.set(externalId, { ...observation, isLookedUp: true, detail });
  }
}
