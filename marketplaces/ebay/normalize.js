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

/** Removes the tracking parameters, which vary by search. `var` selects a variation and stays. */
function readItemUrl(item) {
  const href = readText(item.itemWebUrl);
  if (!href || !URL.canParse(href)) {
    return null;
  }
  const url = new URL(href);
  const variationId = url.searchParams.get('var');
  url.search = variationId ? new URLSearchParams({ var: variationId }).toString() : '';
  return url.href;
}

/** Prefers the seller's own amount, since a converted one changes with the exchange rate. */
function readPrice(amount) {
  const isConverted = amount?.convertedFromCurrency != null;
  const currency = readText(isConverted ? amount.convertedFromCurrency : amount?.currency);
  const value = isConverted ? amount.convertedFromValue : amount?.value;
  return { priceCents: currency && readAmountCents(value, currency), currency };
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
  const externalId = readId(item?.itemId);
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

  return {
    externalId,
    externalUrl: readItemUrl(item),
    title,
    priceCents,
    currency,
    photos: readPhotos(item),
    thumbnailUrl: readImageUrl(item.image, THUMBNAIL_SIZE_PX),
    location: readLocation(item.itemLocation),
    shipsTo: readShipsTo(item, siteCountry),
    auctionEndsAt,
    bidCount: isAuction ? readNonNegativeInteger(item.bidCount) : null,
    // `itemOriginDate` is not used, because a relisting keeps the original's.
    listedAt: readTimestamp(item.itemCreationDate),
  };
}
