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

/**
 * Looks up `externalIds` in order until the budget or the time runs out. Returns a map from each
 * id that was asked for to its detail, or to null when the lookup failed.
 */
export async function lookUpListings(run, externalIds, rawListingsById) {
  const { adapter, transaction, marketplace, budget, logger, summary } = run;
  const storedKeys = await findListingKeys(transaction, marketplace, externalIds);
  const deadlineMs = Date.now() + LOOKUP_TIMEOUT_MS;
  const details = new Map();

  async function fetchDetail(externalId) {
    const rawListing = rawListingsById.get(externalId);
    const sellerCurrency =
      parseCurrency(rawListing?.sellerCurrency ?? rawListing?.currency) ??
      storedKeys.get(externalId)?.sellerCurrency;
    const rawDetail = await runWithTimeout(
      (signal) => adapter.fetchDetail(externalId, { signal, budget, sellerCurrency }),
      { parentSignal: run.signal, timeoutMs: deadlineMs - Date.now() },
    );
    return validateDetail(rawDetail);
  }

  for (const externalId of externalIds) {
    if (budget.getRemainingCount() === 0 || Date.now() >= deadlineMs) {
      break;
    }
    summary.lookupCount += 1;
    try {
      details.set(externalId, await fetchDetail(externalId));
    } catch (error) {
      run.signal?.throwIfAborted();
      logger.warn({ err: error, marketplace, externalId }, 'Listing lookup failed');
      summary.failedLookupCount += 1;
      if (isQuotaError(error)) {
        break;
      }
      details.set(externalId, null);
    }
  }
  return details;
}
