import { MINUTE_MS } from '@scanline-scout/common/durations.js';

// Two ingestion cycles, the time that the server can take to learn of an extension.
const EXTENSION_WINDOW_MS = 30 * MINUTE_MS;
const MAX_RECHECK_COUNT = 5;

/** Returns the auctions among `sets` that have just ended and that a late bid may have extended. */
export function selectAuctionsToRecheck(sets, now) {
  return sets
    .filter((set) => set.auctionEndsAt)
    .filter((set) => {
      const elapsedMs = now - Date.parse(set.auctionEndsAt);
      return elapsedMs >= 0 && elapsedMs <= EXTENSION_WINDOW_MS;
    })
    .slice(0, MAX_RECHECK_COUNT);
}

/** Counts the `latestSets` that the server first saw after all of `loadedSets`. */
export function countNewSets(latestSets, loadedSets) {
  return latestSets.filter((latestSet) =>
    loadedSets.every((loadedSet) => latestSet.firstSeenAt > loadedSet.firstSeenAt),
  ).length;
}

// A set's detail also has the viewer's private fields, which must stay out of the Feed's cache.
const LISTING_STATE_FIELDS = [
  'status',
  'endedAt',
  'auctionEndsAt',
  'priceCents',
  'previousPriceCents',
  'currency',
  'bidCount',
  'lastSeenAt',
  'lastSighting',
];

function pickListingState(set) {
  return Object.fromEntries(LISTING_STATE_FIELDS.map((field) => [field, set[field]]));
}

/** Copies the price and status of `updatedSets` into `pages`, without adding or moving a card. */
export function applySetUpdates(pages, updatedSets) {
  const statesById = new Map(updatedSets.map((set) => [set.id, pickListingState(set)]));
  return pages.map((page) => ({
    ...page,
    items: page.items.map((set) => ({ ...set, ...statesById.get(set.id) })),
  }));
}
