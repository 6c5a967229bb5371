import { convertToUsdCents } from '@scanline-scout/common/exchangeRates.js';
import { sortByKeys } from '../sortByKeys.js';

function chooseCheapestListing(listings) {
  const getCost = ({ priceCents, currency }) =>
    priceCents === null ? Infinity : (convertToUsdCents(priceCents, currency) ?? Number.MAX_VALUE);
  return sortByKeys(listings, (listing) => [getCost(listing), listing.priceCents])[0];
}

/** A sale explains why the listings beside it ended, but says nothing about a later relist. */
function chooseFinalListing(listings) {
  const latestFirst = sortByKeys(listings, (listing) => [-listing.endedAt]);
  const [last] = latestFirst;
  return (
    latestFirst.find(({ status, endedAt }) => status === 'sold' && endedAt > last.firstSeenAt) ??
    last
  );
}

/** The result is pickup only when every listing says so, and unknown when none says that it ships. */
function combineShipsTo(listings) {
  const countries = [...new Set(listings.flatMap((listing) => listing.shipsTo ?? []))];
  const isUnknown = countries.length === 0 && listings.some(({ shipsTo }) => shipsTo === null);
  return isUnknown ? null : countries;
}

/** Only listings at the shown price count, because the two amounts are shown as a sum. */
function getShippingCents(listings, shown) {
  const amounts = listings
    .filter(
      ({ priceCents, currency }) => priceCents === shown.priceCents && currency === shown.currency,
    )
    .map((listing) => listing.shippingCents)
    .filter((cents) => cents !== null);
  return amounts.length > 0 ? Math.min(...amounts) : null;
}

function getAvailableUntil(listings, shown) {
  if (shown.status !== 'active' || shown.isSuspended) {
    return null;
  }
  const endTimes = listings.map((listing) => listing.auctionEndsAt);
  return endTimes.includes(null) ? 'infinity' : new Date(Math.max(...endTimes));
}

/**
 * Returns what `listings` say about their set: the listings that count (`origins`), the one whose
 * price is `shown`, and the set's `fields`.
 */
export function deriveListingState(listings) {
  const isOver = (listing) => listing.status !== 'active';
  const [best] = sortByKeys(listings, (listing) => [isOver(listing), listing.isSuspended]);
  const origins = listings.filter(
    (listing) => isOver(listing) === isOver(best) && listing.isSuspended === best.isSuspended,
  );
  const shown = isOver(best) ? chooseFinalListing(origins) : chooseCheapestListing(origins);
  const fields = {
    source: 'marketplace',
    listingId: shown.id,
    marketplaces: [...new Set(origins.map((listing) => listing.marketplace))],
    priceCents: shown.priceCents,
    currency: shown.currency,
    shipsTo: combineShipsTo(origins),
    shippingCents: getShippingCents(origins, shown),
    status: shown.status,
    auctionEndsAt: shown.auctionEndsAt,
    endedAt: isOver(best) ? new Date(Math.max(...origins.map(({ endedAt }) => endedAt))) : null,
    availableUntil: getAvailableUntil(origins, shown),
    isSuspended: shown.isSuspended,
  };
  return { origins, shown, fields };
}
