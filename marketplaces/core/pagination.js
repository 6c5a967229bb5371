import { BudgetExhaustedError } from '@scanline-scout/common/requestBudget.js';

const DETAIL_BUDGET_FRACTION = 0.3;

/**
 * Reads searches that fit one cycle, breadth-first, and stops when only `DETAIL_BUDGET_FRACTION` of
 * `budget` remains. Larger ones need `sweepSearches`.
 * `fetchPage(cursor)` returns `{items, nextCursor, isTruncated}`, where `isTruncated` means that
 * the search has results that no cursor reaches.
 */
export async function fetchSearchPages({ firstCursors, fetchPage, budget }) {
  const reservedCount = Math.floor(budget.getRemainingCount() * DETAIL_BUDGET_FRACTION);
  const cursorQueue = [...firstCursors];
  const items = [];
  let isTruncated = false;

  try {
    while (cursorQueue.length > 0 && budget.getRemainingCount() > reservedCount) {
      const page = await fetchPage(cursorQueue.shift());
      items.push(...page.items);
      isTruncated ||= page.isTruncated;
      if (page.nextCursor) {
        cursorQueue.push(page.nextCursor);
      }
    }
  } catch (error) {
    if (!(error instanceof BudgetExhaustedError)) {
      throw error;
    }
    isTruncated = true;
  }
  return { items, complete: !isTruncated && cursorQueue.length === 0 };
}

/** A result with no id could be any stored listing, so its fetch proves no absence. */
export function hasUnidentifiedListing(listings) {
  return listings.some(({ externalId }) => externalId === null);
}

/** Keeps the first listing of each id. Listings with no id stay, so that the server counts them. */
export function removeDuplicateListings(listings) {
  const seenIds = new Set();
  return listings.filter(({ externalId }) => {
    const isDuplicate = externalId !== null && seenIds.has(externalId);
    seenIds.add(externalId);
    return !isDuplicate;
  });
}
