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
  if (detailState === 'sold') {
    return 'sold';
  }
  return observation.rejectedTitle ? 'ended' : (getSearchState(stored, observation) ?? detailState);
}

function resolvePresence({ status, missCount, missedAt, lastSeenAt }, { presence, detail }, now) {
  if (presence === 'seen' || detail?.state === 'live') {
    return { missCount: 0, missedAt: null, lastSeenAt: presence === 'seen' ? null : now };
  }
  return presence === 'missed' && status === 'active'
    ? { missCount: missCount + 1, missedAt: now, lastSeenAt }
    : { missCount, missedAt, lastSeenAt };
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

/** Returns the `{status, endedAt, missCount, missedAt, lastSeenAt}` of `stored` after `observation`. */
export function resolveStatus(stored, observation, { auctionEndsAt, now }) {
  const presence = resolvePresence(stored, observation, now);
  const state = getReportedState(stored, observation);
  // `stored.endedAt` is later than `now` when the auction job ended the listing during this run.
  const isAuctionOver = auctionEndsAt !== null && auctionEndsAt <= Math.max(now, stored.endedAt);
  const isReportedLive = state === null ? stored.status === 'active' : state === 'live';

  if (isReportedLive && !isAuctionOver && presence.missCount < MISS_COUNT_TO_END) {
    return { status: 'active', endedAt: null, ...presence };
  }
  return {
    status: state === 'sold' || stored.status === 'sold' ? 'sold' : 'ended',
    endedAt: resolveEndedAt(stored, { auctionEndsAt, isAuctionOver, now }),
    ...presence,
  };
}

export function isRevival({ before, after }) {
  return before.status !== 'active' && after.status === 'active';
}
