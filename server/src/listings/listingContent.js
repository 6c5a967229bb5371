// A search result has these in part (one photo, no town, one country), and a detail in full.
const DETAIL_FIELD_NAMES = ['photos', 'location', 'shipsTo'];

/** A conversion moves with the exchange rate, so it never replaces the seller's own amount. */
function selectPriceSource(current, candidate) {
  const isConversionOfCurrent =
    candidate.sellerCurrency !== null && candidate.sellerCurrency === current.currency;
  return isConversionOfCurrent ? current : candidate;
}

/** True when the seller's amount differs. Conversions and different currencies do not compare. */
export function hasPriceChanged(before, after) {
  const isConversion = before.sellerCurrency !== null || after.sellerCurrency !== null;
  const isComparable =
    before.currency === after.currency || before.priceCents === null || after.priceCents === null;
  return !isConversion && isComparable && before.priceCents !== after.priceCents;
}

function getPreviousPriceCents(stored, price, auctionEndsAt) {
  if (stored.auctionEndsAt !== null || auctionEndsAt !== null) {
    return null;
  }
  if (stored.priceCents === price.priceCents && stored.currency === price.currency) {
    return stored.previousPriceCents;
  }
  const isDrop =
    hasPriceChanged(stored, price) &&
    price.priceCents !== null &&
    price.priceCents < stored.priceCents;
  return isDrop ? stored.priceCents : null;
}

/**
 * Returns the content fields of `stored` after a changed search result, a detail, or both.
 * `location` is null when the place of the set is to stay as it is.
 */
export function mergeContent(stored, { searchResult, detail }) {
  const base = searchResult ?? stored;
  const detailFields = DETAIL_FIELD_NAMES.filter(
    (name) => detail?.[name] || stored.detailFields.includes(name),
  );
  const getDetailField = (name) =>
    detail?.[name] ?? (detailFields.includes(name) ? stored[name] : base[name]) ?? null;

  const basePrice = selectPriceSource(stored, base);
  const price = detail?.priceCents == null ? basePrice : selectPriceSource(basePrice, detail);
  const { auctionEndsAt, endsOnDateOnly } = detail?.auctionEndsAt ? detail : base;

  return {
    title: base.title,
    externalUrl: searchResult?.externalUrl ?? stored.externalUrl ?? detail?.externalUrl ?? null,
    thumbnailUrl:
      detail?.thumbnailUrl ??
      base.thumbnailUrl ??
      (detailFields.includes('photos') ? stored.thumbnailUrl : null),
    photos: getDetailField('photos') ?? [],
    location: getDetailField('location'),
    shipsTo: getDetailField('shipsTo'),
    detailFields,
    priceCents: price.priceCents,
    currency: price.currency,
    sellerCurrency: price.sellerCurrency,
    previousPriceCents: getPreviousPriceCents(stored, price, auctionEndsAt),
    bidCount: detail?.bidCount ?? base.bidCount,
    auctionEndsAt,
    endsOnDateOnly,
  };
}
