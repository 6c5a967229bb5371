import { hasUnidentifiedListing } from './pagination.js';
import { splitPriceBand } from './priceBands.js';

/**
 * @typedef {object} Sweep One pass over every page of a search. It can span many cycles.
 * @property {string} startedAt ISO time of the cycle that read its first page.
 * @property {number[]} priceBounds See priceBands.js.
 * @property {number} bandIndex The band of the next page.
 * @property {*} cursor The adapter's name for the next page. Null for the first page of a band.
 * @property {number} readCount The results before the next page.
 * @property {number} failureCount The cycles in which the next page has failed.
 * @property {boolean} isTruncated Some results were unreachable or unreadable.
 * @property {boolean} isFinished
 */

// Leaves a band room to grow while it is read.
const MAX_BAND_FILL = 0.95;
// Price bands omit results that have no price, and a search's `matchCount` can be an estimate.
const MIN_COVERAGE = 0.9;
const MAX_PAGE_FAILURE_COUNT = 3;

/** The bands of `previousSweep` are reused while they are needed, since each split costs a request. */
export function startSweep(previousSweep, { matchCount, maxResultCount, now }) {
  const keepsBands = previousSweep?.isTruncated === false && matchCount > maxResultCount / 2;
  return {
    startedAt: now.toISOString(),
    priceBounds: keepsBands ? previousSweep.priceBounds : [],
    bandIndex: 0,
    cursor: null,
    readCount: 0,
    failureCount: 0,
    isTruncated: false,
    isFinished: false,
  };
}

function isPageTruncated({ listings, nextCursor, isTruncated }) {
  const isEmptyBeforeEnd = listings.length === 0 && nextCursor !== null;
  return isTruncated || isEmptyBeforeEnd || hasUnidentifiedListing(listings);
}

/** Returns `sweep` after its next `page`. `matchCount` is that of the whole search. */
export function advanceSweep(sweep, page, { matchCount, maxResultCount }) {
  const isBandTooLarge = sweep.cursor === null && page.matchCount > maxResultCount * MAX_BAND_FILL;
  const priceBounds = isBandTooLarge && splitPriceBand(sweep);
  if (priceBounds) {
    return { ...sweep, priceBounds };
  }

  const readCount = sweep.readCount + page.listings.length;
  const bandIndex = sweep.bandIndex + (page.nextCursor === null ? 1 : 0);
  const isFinished = bandIndex > sweep.priceBounds.length;
  // The adapter checks a last page against its own total, which can contradict the newest page's.
  const reachedCount = sweep.priceBounds.length > 0 ? readCount : page.matchCount;
  const hasUnreachedResults = isFinished && reachedCount < matchCount * MIN_COVERAGE;
  return {
    ...sweep,
    bandIndex,
    cursor: page.nextCursor,
    readCount,
    failureCount: 0,
    isTruncated: sweep.isTruncated || isPageTruncated(page) || hasUnreachedResults,
    isFinished,
  };
}

/** A page that keeps failing truncates the sweep, since its stored cursor may no longer be valid. */
export function recordPageFailure(sweep) {
  const failureCount = sweep.failureCount + 1;
  return failureCount === MAX_PAGE_FAILURE_COUNT
    ? { ...sweep, failureCount, isTruncated: true, isFinished: true }
    : { ...sweep, failureCount };
}
