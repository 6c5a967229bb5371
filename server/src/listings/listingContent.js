// A search result has these in part (one photo, no town, one country), and a detail in full.
const DETAIL_FIELD_NAMES = ['photos', 'location', 'shipsTo'];

/** A conversion moves with the exchange rate, so it never replaces the seller's own amount. */
function selectPriceSource(current, candidate) {
  const isConversionOfCurrent =
    candidate.sellerCurrency !== null && candidate.sellerCurrency === current.currency;
  return isConversionOfCurrent ? current : candidate;
}

/** A search returns any one variation of a listing, each with its own price and photo. */
export function isOtherVariation(stored, { variationId }) {
  return stored.variationId !== null && variationId !== null && variationId !== stored.variationId;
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

/** Returns the cost from the latest of `sources` that states one, or states none, in `currency`. */
function selectShippingCents(sources, currency) {
  const source = sources.find(
    (candidate) => candidate?.shippingCents !== undefined && candidate.currency === currency,
  );
  return source?.shippingCents ?? null;
}

function selectBase(stored, searchResult) {
  const isSameOffer = searchResult && !isOtherVariation(stored, searchResult);
  return isSameOffer ? searchResult : stored;
}

/** Returns the content fields of `stored` after a changed search result, a detail, or both. */
export function mergeContent(stored, { searchResult, detail, detailTitle }) {
  const base = selectBase(stored, searchResult);
  const detailFields = DETAIL_FIELD_NAMES.filter(
    (name) => detail?.[name] || stored.detailFields.includes(name),
  );
  const getDetailField = (name) =>
    detail?.[name] ?? (detailFields.includes(name) ? stored[name] : null) ?? base[name] ?? null;

  const basePrice = selectPriceSource(stored, base);
  const price = detail?.priceCents == null ? basePrice : selectPriceSource(basePrice, detail);
  const { auctionEndsAt, endsOnDateOnly } = detail?.auctionEndsAt ? detail : base;
  const shipsTo = getDetailField('shipsTo');
  const isPickupOnly = shipsTo?.length === 0;

  return {
    title: searchResult?.title ?? detailTitle ?? stored.title,
    externalUrl: searchResult?.externalUrl ?? stored.externalUrl ?? detail?.externalUrl ?? null,
    thumbnailUrl:
      detail?.thumbnailUrl ??
      base.thumbnailUrl ??
      (detailFields.includes('photos') ? stored.thumbnailUrl : null),
    photos: getDetailField('photos') ?? [],
    location: getDetailField('location'),
    shipsTo,
    shippingCents: isPickupOnly
      ? null
      : selectShippingCents([detail, base, stored], price.currency),
    condition: detail?.condition ?? base.condition,
    detailFields,
    priceCents: price.priceCents,
    currency: price.currency,
    sellerCurrency: price.sellerCurrency,
    variationId: price.variationId,
    previousPriceCents: getPreviousPriceCents(stored, price, auctionEndsAt),
    bidCount: detail?.bidCount ?? base.bidCount,
    originListedAt: base.originListedAt,
    auctionEndsAt,
    endsOnDateOnly,
  };
}
