import { DAY_MS, HOUR_MS } from './durations.js';

// The life cycle of a set, shared by the server and the app's offline cache.
// `now` is a Date or epoch milliseconds. A set's timestamps are Dates or ISO strings.

const ENDED_RETENTION_MS = DAY_MS;
export const UNCONFIRMED_AFTER_MS = 6 * HOUR_MS;
export const MISS_COUNT_TO_END = 2;
const OPEN_STATUSES = ['active', 'spotted'];

function getEpochMs(time) {
  return new Date(time).getTime();
}

function isPast(time, now) {
  return Boolean(time) && getEpochMs(time) <= getEpochMs(now);
}

/** How long a spotted find counts as available after it was last seen. */
export function getFindLifetimeMs(venue) {
  return (venue === 'curb' ? 3 : 14) * DAY_MS;
}

/** True for a find that ended because nobody confirmed it, which does not mean that it is gone. */
export function hasLapsed(set, now) {
  return isPast(set.lapsesAt, now);
}

/** Returns when `set` ended, or null while it is live. Auctions end and finds lapse by the clock. */
export function getEndedAt(set, now) {
  const scheduledEnd = set.auctionEndsAt ?? set.lapsesAt;
  return set.endedAt ?? (isPast(scheduledEnd, now) ? scheduledEnd : null);
}

export function hasEnded(set, now) {
  return getEndedAt(set, now) !== null;
}

export function getCurrentStatus(set, now) {
  return OPEN_STATUSES.includes(set.status) && hasEnded(set, now) ? 'ended' : set.status;
}

/** True when a collector can expect to buy or fetch `set`. */
export function isAvailable(set, now) {
  return (
    OPEN_STATUSES.includes(getCurrentStatus(set, now)) &&
    !set.isSuspended &&
    !isPast(set.availableUntil, now)
  );
}

/** Sets that ended at or before the returned time are no longer in the Feed or on the Map. */
export function getFeedCutoff(now) {
  return new Date(getEpochMs(now) - ENDED_RETENTION_MS);
}

export function isInFeed(set, now) {
  const endedAt = getEndedAt(set, now);
  return endedAt === null || getEpochMs(endedAt) > getEpochMs(getFeedCutoff(now));
}

/** True for a live listing that its marketplace has not confirmed for `UNCONFIRMED_AFTER_MS`. */
export function isUnconfirmed(set, now) {
  return (
    set.source === 'marketplace' &&
    !hasEnded(set, now) &&
    getEpochMs(now) - getEpochMs(set.lastSeenAt) >= UNCONFIRMED_AFTER_MS
  );
}
