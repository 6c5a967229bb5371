import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { BudgetExhaustedError } from '@scanline-scout/common/requestBudget.js';
import { MarketplaceError } from './marketplaceError.js';
import { removeDuplicateListings } from './pagination.js';
import { getPriceBand } from './priceBands.js';
import { advanceSweep, recordPageFailure, startSweep } from './sweep.js';

const LOOKUP_BUDGET_FRACTION = 0.15;
// The server discards a fetch that takes 6 minutes, and one page with its retries can take 2.
const MAX_SWEEP_DURATION_MS = 3.5 * MINUTE_MS;

/** Adds a page to `progress` and returns it. Returns null after a failure or with no budget left. */
async function readPage({ fetchPage }, progress, position) {
  try {
    const page = await fetchPage(progress.search, position);
    progress.listings.push(...page.listings);
    return page;
  } catch (error) {
    const isBudgetExhausted = error instanceof BudgetExhaustedError;
    if (!isBudgetExhausted && !(error instanceof MarketplaceError)) {
      throw error;
    }
    // A sweep can wait for the next cycle's budget, but the newest page cannot.
    if (!isBudgetExhausted || !progress.newestPage) {
      progress.error = error;
    }
    return null;
  }
}

/** Continues the sweep of one search, or starts its next one, while `canContinue()`. */
async function continueSweep(source, progress, { canContinue, now }) {
  const { newestPage } = progress;
  const { maxResultCount = Infinity } = source;
  const limits = { matchCount: newestPage.matchCount, maxResultCount };
  const fitsOnePage = newestPage.nextCursor === null && !newestPage.isTruncated;
  if (!fitsOnePage && !canContinue()) {
    return;
  }

  let { sweep } = progress;
  if (!sweep || sweep.isFinished) {
    sweep = startSweep(sweep, { ...limits, now });
    if (sweep.priceBounds.length === 0) {
      sweep = advanceSweep(sweep, newestPage, limits);
    }
  }
  const earlierSweeps = [];
  while (!sweep.isFinished && canContinue()) {
    const position = { priceBand: getPriceBand(sweep), cursor: sweep.cursor };
    const page = await readPage(source, progress, position);
    if (!page) {
      sweep = recordPageFailure(sweep);
      break;
    }
    earlierSweeps.push(sweep);
    sweep = advanceSweep(sweep, page, limits);
  }
  // Sales before the next cycle move unread results onto the last page read, so it is read again.
  const repeatsLastPage = sweep.cursor !== null && earlierSweeps.length > 1;
  progress.sweep = repeatsLastPage ? earlierSweeps.at(-1) : sweep;
}

/** An unfinished sweep goes first, then a search that has had none, then the oldest. */
function getSweepRank({ sweep }) {
  if (!sweep) {
    return 1;
  }
  return sweep.isFinished ? Date.parse(sweep.startedAt) : 0;
}

function buildSearchReport({ search, listings, newestPage, sweep, error }, storedSweep) {
  const hasFinished = sweep !== storedSweep && sweep.isFinished;
  return {
    key: search.key,
    externalIds: listings.map((listing) => listing.externalId),
    matchCount: newestPage?.matchCount ?? null,
    sweep,
    finishedSweep: hasFinished
      ? { startedAt: sweep.startedAt, readCount: sweep.readCount, isComplete: !sweep.isTruncated }
      : null,
    error: error?.message ?? null,
  };
}

/**
 * Implements `fetchListings`: reads the newest page of every search, then continues their sweeps
 * in turn until only the lookups' share of the budget remains, or the time is up. It throws only if
 * no page was read.
 *
 * `source` is `{searches, fetchPage, maxResultCount?}`. Each search has a unique `key`, and one with
 * more than `maxResultCount` matches is split by price. `fetchPage(search, {priceBand, cursor})`
 * returns `{listings, matchCount, nextCursor, isTruncated}`.
 */
export async function sweepSearches(source, { budget, sweeps = new Map(), now = new Date() }) {
  const reservedCount = Math.floor(budget.getRemainingCount() * LOOKUP_BUDGET_FRACTION);
  const deadlineMs = Date.now() + MAX_SWEEP_DURATION_MS;
  const canContinue = () => budget.getRemainingCount() > reservedCount && Date.now() < deadlineMs;
  const searchesByKey = new Map(source.searches.map((search) => [search.key, search]));
  const progresses = [...searchesByKey].map(([key, search]) => ({
    search,
    sweep: sweeps.get(key),
    listings: [],
  }));

  for (const progress of progresses) {
    progress.newestPage = await readPage(source, progress, { priceBand: null, cursor: null });
  }
  const readableProgresses = progresses.filter((progress) => progress.newestPage);
  const firstError = progresses.find((progress) => progress.error)?.error;
  if (firstError && readableProgresses.length === 0) {
    throw firstError;
  }
  readableProgresses.sort((first, second) => getSweepRank(first) - getSweepRank(second));
  for (const progress of readableProgresses) {
    await continueSweep(source, progress, { canContinue, now });
  }

  const searches = progresses.map((progress) =>
    buildSearchReport(progress, sweeps.get(progress.search.key)),
  );
  return {
    listings: removeDuplicateListings(progresses.flatMap((progress) => progress.listings)),
    complete: searches.every(
      ({ finishedSweep }) =>
        finishedSweep?.startedAt === now.toISOString() && finishedSweep.isComplete,
    ),
    searches,
  };
}
