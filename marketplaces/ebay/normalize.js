import {
  readAmountCents,
  readArray,
  readCityName,
  readId,
  readNonNegativeInteger,
  readText,
  readTimestamp,
} from '../core/fields.js';
import { readShipsTo } from './shipping.js';

const SIZED_IMAGE_PATTERN =
  /^https:\/\/i\.ebayimg\.com\/(?:thumbs\/)?images\/g\/([^/]+)\/s-l\d+\.(\w+)$/;
const PHOTO_SIZE_PX = 1600;
const THUMBNAIL_SIZE_PX = 500;
const VARIATION_ID_PATTERN = /^(v1\|\d+)\|([1-9]\d*)$/;
const FOR_PARTS_CONDITION_ID = '7000';
// New, open box and refurbished. Sellers choose "Used" (3000) for untested sets too.
const WORKING_CONDITION_ID_PATTERN = /^(1000|1500|2\d{3})$/;

/** Searches return any one variation of a listing, so the id of the listing itself is the key. */
function readIds(item) {
  const itemId = readId(item?.itemId);
  const [, listingPrefix, variationId] = VARIATION_ID_PATTERN.exec(itemId) ?? [];
  return { externalId: variationId ? `${listingPrefix}|0` : itemId, variationId };
}

/** Search summaries link 225 px images. The same picture id serves the other sizes. */
function readImageUrl(image, sizePx) {
  const imageUrl = readText(image?.imageUrl);
  const replacement = `https://i.ebayimg.com/images/g/$1/s-l${sizePx}.$2`;
  return imageUrl && imageUrl.replace(SIZED_IMAGE_PATTERN, replacement);
}

function readPhotos(item) {
  // Despite its name, `thumbnailImages` holds the large version of `image`.
  const [largeImage] = readArray(item.thumbnailImages);
  const primaryUrl = readText(largeImage?.imageUrl) ?? readImageUrl(item.image, PHOTO_SIZE_PX);
  const additionalUrls = readArray(item.additionalImages).map((image) =>
    readImageUrl(image, PHOTO_SIZE_PX),
  );
  return [...new Set([primaryUrl, ...additionalUrls])].filter(Boolean);
}

/** Removes the tracking and variation parameters, which vary by search. */
function readItemUrl(item) {
  const href = readText(item.itemWebUrl);
  if (!href || !URL.canParse(href)) {
    return null;
  }
  const url = new URL(href);
  url.search = '';
  return url.href;
}

/** Prefers the seller's own amount, since a converted one changes with the exchange rate. */
function readPrice(amount) {
  const isConverted = amount?.convertedFromCurrency != null;
  const currency = readText(isConverted ? amount.convertedFromCurrency : amount?.currency);
  const value = isConverted ? amount.convertedFromValue : amount?.value;
  return { priceCents: currency && readAmountCents(value, currency), currency };
}

/** A calculated cost depends on the buyer's address, and a free pickup is not free shipping. */
function readShippingCents(item, currency) {
  const costs = readArray(item.shippingOptions)
    .filter(({ shippingCostType }) => shippingCostType !== 'CALCULATED')
    .filter(({ type, shippingServiceCode }) =>
      [type, shippingServiceCode].every((name) => !/pickup/i.test(readText(name))),
    )
    .map(({ shippingCost }) => readPrice(shippingCost))
    .filter((cost) => cost.priceCents !== null && cost.currency === currency);
  return costs.length > 0 ? Math.min(...costs.map((cost) => cost.priceCents)) : null;
}

function readCondition(item) {
  const conditionId = readId(item.conditionId);
  if (conditionId === FOR_PARTS_CONDITION_ID) {
    return 'for_parts';
  }
  return WORKING_CONDITION_ID_PATTERN.test(conditionId) ? 'working' : null;
}

/** Keeps a partly masked code ("941**"), which the server places by its prefix. */
function readPostalCode(value) {
  const postalCode = readText(value)?.replaceAll(' ', '');
  return postalCode && !postalCode.startsWith('*') ? postalCode : null;
}

function readLocation(itemLocation) {
  const country = readText(itemLocation?.country);
  if (!country) {
    return null;
  }
  return {
    country,
    postalCode: readPostalCode(itemLocation.postalCode),
    city: readCityName(itemLocation.city),
    region: readText(itemLocation.stateOrProvince),
  };
}

function isAuctionItem(item) {
  return readArray(item.buyingOptions).includes('AUCTION');
}

/** Returns 'live', 'sold' or 'ended'. getItem keeps answering 200 after a listing has finished. */
export function readState(item, nowMs) {
  const [availability] = readArray(item.estimatedAvailabilities);
  const endDate = readTimestamp(item.itemEndDate);
  const isPastEndDate = endDate !== null && Date.parse(endDate) <= nowMs;
  const isOutOfStock = availability?.estimatedAvailabilityStatus === 'OUT_OF_STOCK';
  if (!isPastEndDate && !isOutOfStock) {
    return 'live';
  }
  const hasSale = readNonNegativeInteger(availability?.estimatedSoldQuantity) > 0;
  if (isAuctionItem(item)) {
    return hasSale && item.reservePriceMet !== false ? 'sold' : 'ended';
  }
  // A multi-quantity listing that is withdrawn with stock left can have earlier sales.
  return hasSale && isOutOfStock ? 'sold' : 'ended';
}

/** Normalizes a search summary or a getItem response. */
export function normalizeItem(item, siteCountry) {
  const { externalId, variationId } = readIds(item);
  const title = readText(item?.title);
  if (!externalId || !title) {
    return { externalId };
  }

  const isAuction = isAuctionItem(item);
  // An auction's `price` is absent, or is its Buy It Now amount.
  const amount = isAuction ? item.currentBidPrice : item.price;
  const { priceCents, currency } = readPrice(amount);
  const isPriceMalformed = amount != null && priceCents === null;
  // A fixed-price listing also gains an `itemEndDate` when it ends.
  const auctionEndsAt = isAuction ? readTimestamp(item.itemEndDate) : null;
  if (isPriceMalformed || (isAuction && auctionEndsAt === null)) {
    return { externalId };
  }

  const location = readLocation(item.itemLocation);
  const shipsTo = readShipsTo(item, siteCountry);
  // The stated costs are for delivery to `siteCountry`.
  const shipsDomestically = location?.country === siteCountry && shipsTo?.length !== 0;
  const listedAt = readTimestamp(item.itemCreationDate);
  // A relist keeps the `itemOriginDate` of the first listing.
  const originListedAt = readTimestamp(item.itemOriginDate);
  return {
    externalId,
    externalUrl: readItemUrl(item),
    title,
    priceCents,
    currency,
    shippingCents: shipsDomestically ? readShippingCents(item, currency) : null,
    condition: readCondition(item),
    photos: readPhotos(item),
    thumbnailUrl: readImageUrl(item.image, THUMBNAIL_SIZE_PX),
    location,
    shipsTo,
    auctionEndsAt,
    bidCount: isAuction ? readNonNegativeInteger(item.bidCount) : null,
    listedAt,
    originListedAt,
    ...(variationId && { variationId }),
  };
}
