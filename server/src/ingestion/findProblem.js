import { UNCONFIRMED_AFTER_MS } from '@scanline-scout/common/lifecycle.js';
import { formatAge } from './formatReports.js';
import { MAX_ATTEMPTS_PER_SLOT } from './schedule.js';

// The rejection reasons that point to a changed API. The others are verdicts on a valid result.
const INVALID_RESULT_PATTERN = /^(unreadable$|invalid_)/;

function isFinished({ status }) {
  return status === 'succeeded' || status === 'failed';
}

function findRunFailure({ recentRuns, latestRun }) {
  const latestAttempts = recentRuns.slice(0, MAX_ATTEMPTS_PER_SLOT);
  const isCrashLoop =
    latestAttempts.length === MAX_ATTEMPTS_PER_SLOT && !latestAttempts.some(isFinished);
  const { status, summary } = recentRuns.find(isFinished) ?? latestRun;
  if (isCrashLoop || status === 'failed') {
    return 'failing';
  }
  const invalidCount = Object.entries(summary?.rejections ?? {})
    .filter(([reason]) => INVALID_RESULT_PATTERN.test(reason))
    .reduce((sum, [, count]) => sum + count, 0);
  return summary && invalidCount > summary.fetchedCount / 2
    ? `failing, ${invalidCount} of ${summary.fetchedCount} results are invalid`
    : null;
}

function findSearchFailure({ searches }) {
  const failedCount = searches.filter((search) => search.error).length;
  return failedCount > 0 ? `failing in ${failedCount} of ${searches.length} searches` : null;
}

/** Sweeps that finish on time can still confirm nothing, so the listings' own checks count too. */
function findLag({ latestRun, searches, oldestSeenAt }, now) {
  const sweepTimes = searches.map((search) => search.sweptAt ?? search.createdAt);
  const oldestCheckMs = Math.min(latestRun.startedAt, oldestSeenAt ?? now, ...sweepTimes);
  return now - oldestCheckMs > UNCONFIRMED_AFTER_MS
    ? `behind by ${formatAge(oldestCheckMs, now)}`
    : null;
}

/**
 * Returns why a marketplace is failing or too far behind, or null. `marketplace` is
 * `{recentRuns, latestRun, searches, oldestSeenAt}`, with the newest run first.
 */
export function findProblem(marketplace, now) {
  return findRunFailure(marketplace) ?? findSearchFailure(marketplace) ?? findLag(marketplace, now);
}
