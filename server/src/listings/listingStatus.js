import { MISS_COUNT_TO_END } from '@scanline-scout/common/lifecycle.js';

/** Returns the state that the search implies: 'live', 'sold', 'ended', or null for none. */
function getSearchState(stored, { presence, searchResult }) {
  if (searchResult) {
    return searchResult.state ?? 'live';
  }
  // An unchanged or rejected result proves only presence, which refutes only an ending by absence.
  const hasEndedByAbsence = stored.status === 'ended' && stored.missCount >= MISS_COUNT_TO_END;
  return presence === 'seen' && (stored.status === 'active' || hasEndedByAbsence) ? 'live' : null;
}

/** A detail's 'ended' can be a transient 404, so a search that returns the listing overrides it. */
function getReportedState(stored, observation) {
  const detailState = observation.detail?.state ?? null;
  return detailState === 'sold' ? 'sold' : (getSearchState(stored, observation) ?? detailState);
}

function resolvePresence(stored, { presence, detail }, { now, previousSuccessAt }) {
  if (presence === 'seen') {
    return { missCount: 0, lastSeenAt: null };
  }
  if (detail?.state === 'live') {
    return { missCount: 0, lastSeenAt: now };
  }
  const isMiss = presence === 'missed' && stored.status === 'active';
  return {
    missCount: stored.missCount + (isMiss ? 1 : 0),
    lastSeenAt: stored.lastSeenAt ?? previousSuccessAt ?? now,
  };
}

/** An ending keeps its time, unless late bids moved the auction's end to a time that is also past. */
function resolveEndedAt(stored, { auctionEndsAt, isAuctionOver, now }) {
  if (stored.endedAt === null) {
    return isAuctionOver ? auctionEndsAt : now;
  }
  const hasEndedByTime = stored.endedAt.getTime() === stored.auctionEndsAt?.getTime();
  const isExtended = hasEndedByTime && isAuctionOver && auctionEndsAt > stored.endedAt;
  return isExtended ? auctionEndsAt : stored.endedAt;
}

/** Returns the `{status, endedAt, missCount, lastSeenAt}` of `stored` after `observation`. */
export function resolveStatus(stored, observation, { auctionEndsAt, now, previousSuccessAt }) {
  const { missCount, lastSeenAt } = resolvePresence(stored, observation, {
    now,
    previousSuccessAt,
  });
  const state = getReportedState(stored, observation);
  // `stored.endedAt` is later than `now` when the auction job ended the listing during this run.
  const isAuctionOver = auctionEndsAt !== null && auctionEndsAt <= Math.max(now, stored.endedAt);
  const isReportedLive = state === null ? stored.status === 'active' : state === 'live';

  if (isReportedLive && !isAuctionOver && missCount < MISS_COUNT_TO_END) {
    return { status: 'active', endedAt: null, missCount, lastSeenAt };
  }
  return {
    status: state === 'sold' || stored.status === 'sold' ? 'sold' : 'ended',
    endedAt: resolveEndedAt(stored, { auctionEndsAt, isAuctionOver, now }),
    missCount,
    lastSeenAt,
  };
}
