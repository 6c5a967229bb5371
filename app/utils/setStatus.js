import {
  getCurrentStatus,
  getEndedAt,
  hasLapsed,
  isAvailable,
} from '@scanline-scout/common/lifecycle.js';
import { formatMoney } from '@scanline-scout/common/money.js';
import { getEndedLabel } from '@scanline-scout/common/setFacts.js';
import { formatEndTime } from './auctionTime.js';
import { formatDate, formatLongAge } from './dates.js';

const SPOTTED_BADGE = { label: 'Spotted', tone: 'pink', icon: 'eye' };
const LINK_BADGE = { label: 'Shared link', tone: 'pink', icon: 'link' };
const OWNED_BADGE = { label: 'In a collection', tone: 'purple', icon: 'albums' };
const COMMUNITY_BADGE = { label: 'Community', tone: 'purple', icon: 'people' };
const PRIVATE_BADGE = { label: 'Only me', tone: 'neutral', icon: 'lock-closed' };

const VENUE_LABELS = { curb: 'On the curb', shop: 'In a shop', online: 'Online' };

/** False for a set that only the people with a record on it can open. */
export function isPublicSet({ visibility }) {
  return visibility !== 'private' && visibility !== 'hidden';
}

export function getFindBadge({ status, url, isPrivate }) {
  if (isPrivate) {
    return PRIVATE_BADGE;
  }
  if (status === 'spotted' || status === 'ended') {
    return url ? LINK_BADGE : SPOTTED_BADGE;
  }
  return status === 'owned' ? OWNED_BADGE : COMMUNITY_BADGE;
}

/** True for a find that has not ended, but is too old to count as available. */
export function isStaleFind(set, now) {
  return getCurrentStatus(set, now) === 'spotted' && !isAvailable(set, now);
}

/** Returns what is known about the state of a community find, in a few words. */
export function getFindHeadline(set, now) {
  const { status, lastSighting, venue } = set;
  if (status === 'owned') {
    return 'Not for sale';
  }
  if (status === 'sold') {
    return 'Sold by its owner';
  }
  if (hasLapsed(set, now) || isStaleFind(set, now)) {
    return 'Not seen lately';
  }
  if (status === 'ended') {
    return 'Reported gone';
  }
  return lastSighting === 'still_there'
    ? 'Still there'
    : (VENUE_LABELS[venue] ?? 'Seen by a collector');
}

/** Returns "Seen 40 min ago", a stale find's date, or null unless `set` is spotted or has lapsed. */
export function formatLastSighting(set, now) {
  if (isStaleFind(set, now)) {
    return `Seen ${formatDate(set.lastSeenAt)}`;
  }
  const isSpotted = set.status === 'spotted' || hasLapsed(set, now);
  return isSpotted ? `Seen ${formatLongAge(set.lastSeenAt, now)}` : null;
}

// The last fetched price is not necessarily the final one.
function appendLastPrice(outcome, { priceCents, currency }) {
  return priceCents > 0 ? `${outcome}, last seen at ${formatMoney(priceCents, currency)}` : outcome;
}

/** Returns `{title, detail}`: what happened to a `set` that has an ended label, and when. */
export function describeOutcome(set, now) {
  if (hasLapsed(set, now)) {
    return {
      title: appendLastPrice('Unconfirmed', set),
      detail: `Nobody has seen it since ${formatDate(set.lastSeenAt)}. It may still be there.`,
    };
  }
  const endedAt = getEndedAt(set, now);
  if (set.isSuspended && !endedAt) {
    return {
      title: appendLastPrice('No longer checked', set),
      detail:
        "We've stopped reading this marketplace. Open the listing to see if it's still for sale.",
    };
  }
  const outcome = set.source === 'community' ? getFindHeadline(set, now) : getEndedLabel(set, now);
  return {
    title: appendLastPrice(outcome, set),
    detail: endedAt && formatEndTime(set, endedAt),
  };
}
