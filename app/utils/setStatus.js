import { formatMoney } from '@scanline-scout/common/money.js';
import { formatEndTime } from './auctionTime.js';

const SPOTTED_BADGE = { label: 'Spotted', tone: 'pink', icon: 'eye' };
const OWNED_BADGE = { label: 'In a collection', tone: 'purple', icon: 'albums' };
const COMMUNITY_BADGE = { label: 'Community', tone: 'purple', icon: 'people' };
const FIND_BADGES = { spotted: SPOTTED_BADGE, ended: SPOTTED_BADGE, owned: OWNED_BADGE };

const SIGHTING_LABELS = { still_there: 'Still there', gone: 'Reported gone' };

export function getFindBadge(set) {
  return FIND_BADGES[set.status] ?? COMMUNITY_BADGE;
}

/** Returns the text that a community find shows where a listing shows its price. */
export function getFindHeadline({ status, lastSighting }) {
  if (status === 'owned') {
    return 'Not for sale';
  }
  if (status === 'sold') {
    return 'Sold by its owner';
  }
  return SIGHTING_LABELS[lastSighting] ?? 'Seen by a collector';
}

/** Returns "Ended", "Sold", "Gone" or "Hidden" for the current `status`, or null if it is live. */
export function getEndedLabel(set, status) {
  const labels = {
    ended: set.source === 'community' ? 'Gone' : 'Ended',
    sold: 'Sold',
    hidden: 'Hidden',
  };
  return labels[status] ?? null;
}

function formatListingOutcome({ status, priceCents, currency }) {
  const outcome = status === 'sold' ? 'Sold' : 'Ended';
  // The last fetched price is not necessarily the final one.
  return priceCents > 0 ? `${outcome}, last seen at ${formatMoney(priceCents, currency)}` : outcome;
}

/** Returns `{title, detail}`: what happened to a `set` that is no longer live, and when. */
export function describeOutcome(set) {
  if (set.status === 'hidden') {
    return {
      title: 'Hidden by a moderator',
      detail: 'It no longer appears in the Feed or on the Map.',
    };
  }
  const endedAt = set.endedAt ?? set.auctionEndsAt;
  return {
    title: set.source === 'community' ? getFindHeadline(set) : formatListingOutcome(set),
    detail: endedAt ? formatEndTime(set, endedAt) : null,
  };
}
