import { DAY_MS, HOUR_MS } from './durations.js';

// The life cycle of a set, shared by the server and the app's offline cache.
// `now` is a Date or epoch milliseconds. A set's timestamps are Dates or ISO strings.

const ENDED_RETENTION_MS = DAY_MS;
const UNCONFIRMED_AFTER_MS = 6 * HOUR_MS;
export const MISS_COUNT_TO_END = 2;

function getEpochMs(time) {
  return new Date(time).getTime();
}

/** Returns when `set` ended, or null while it is live. An auction ends by the clock alone. */
export function getEndedAt(set, now) {
  if (set.endedAt) {
    return set.endedAt;
  }
  const isAuctionOver = set.auctionEndsAt && getEpochMs(set.auctionEndsAt) <= getEpochMs(now);
  return isAuctionOver ? set.auctionEndsAt : null;
}

export function hasEnded(set, now) {
  return getEndedAt(set, now) !== null;
}

export function getCurrentStatus(set, now) {
  return set.status === 'active' && hasEnded(set, now) ? 'ended' : set.status;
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
