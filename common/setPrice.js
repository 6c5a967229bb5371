import { formatMoney } from './money.js';

export function formatAskingPrice(priceCents, currency) {
  if (priceCents == null) {
    return 'No price';
  }
  return priceCents === 0 ? 'Free' : formatMoney(priceCents, currency);
}

function describeBid({ priceCents, currency, bidCount }, isEnded) {
  if (priceCents === 0 || (priceCents == null && bidCount === 0)) {
    return { kind: 'none', amount: isEnded ? 'No bids seen' : 'No bids yet' };
  }
  if (priceCents == null) {
    return { kind: 'none', amount: 'No bid shown' };
  }
  const bid = { kind: 'bid', amount: formatMoney(priceCents, currency) };
  if (bidCount == null) {
    return { ...bid, note: isEnded ? 'last bid' : 'current bid' };
  }
  if (bidCount === 0) {
    return { ...bid, note: 'starting bid' };
  }
  return { ...bid, note: bidCount === 1 ? '1 bid' : `${bidCount} bids` };
}

/**
 * Returns `{kind, amount, note?, previousAmount?}`, where `kind` is 'bid', 'asking', 'free' or
 * 'none'. Returns null for a community find that has no asking price, or that a collector took.
 */
export function describePrice(set, isEnded = false) {
  const { priceCents, previousPriceCents, currency } = set;
  const isTaken = set.status === 'owned' || set.status === 'sold';
  if (set.source === 'community' && (priceCents == null || isTaken)) {
    return null;
  }
  if (set.auctionEndsAt) {
    return describeBid(set, isEnded);
  }
  const amount = formatAskingPrice(priceCents, currency);
  if (priceCents == null) {
    return { kind: 'none', amount };
  }
  const price = { kind: priceCents === 0 ? 'free' : 'asking', amount };
  return previousPriceCents > priceCents
    ? { ...price, previousAmount: formatMoney(previousPriceCents, currency) }
    : price;
}

/** Returns "+ $145 shipping", or null when unknown. The stated cost is domestic, so unknown abroad. */
export function formatShippingCost({ shippingCents, currency, country }, viewerCountry) {
  if (shippingCents == null || (country && country !== viewerCountry)) {
    return null;
  }
  return `+ ${shippingCents === 0 ? 'free' : formatMoney(shippingCents, currency)} shipping`;
}
