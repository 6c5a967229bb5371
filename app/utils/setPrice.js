import { formatMoney } from '@scanline-scout/common/money.js';
import { formatCount } from './plural.js';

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
  return { ...bid, note: bidCount === 0 ? 'starting bid' : formatCount(bidCount, 'bid') };
}

/**
 * Returns `{kind, amount, note?, previousAmount?}`, where `kind` is 'bid', 'asking', 'free' or
 * 'none'. Returns null for a community find, which is not for sale.
 */
export function describePrice(set, isEnded = false) {
  const { priceCents, previousPriceCents, currency } = set;
  if (set.source === 'community') {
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
