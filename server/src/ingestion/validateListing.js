import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import { CONDITIONS } from '@scanline-scout/common/enums.js';
import { hasEnded } from '@scanline-scout/common/lifecycle.js';
import { MAX_PHOTO_COUNT, MAX_TITLE_LENGTH } from '@scanline-scout/common/limits.js';
import { isPriceInRange } from '@scanline-scout/common/money.js';
import { collapseWhitespace } from '@scanline-scout/common/text.js';
import {
  parseBidCount,
  parseCurrency,
  parseExternalId,
  parseLocation,
  parseShipsTo,
  parseState,
  parseText,
  parseTimestamp,
  parseWebUrl,
} from './listingFields.js';

// An invalid value in one of these is dropped, and the listing is kept.
const OPTIONAL_FIELD_NAMES = [
  'thumbnailUrl',
  'location',
  'shipsTo',
  'shippingCents',
  'condition',
  'bidCount',
  'listedAt',
];

/** Undefined stays so, because a detail that lacks the field leaves the cost as it is. */
function parseShippingCents(value, currency) {
  return value === undefined || (currency && isPriceInRange(value, currency)) ? value : null;
}

function parseFields(rawListing) {
  const rawPhotos = Array.isArray(rawListing.photos) ? rawListing.photos : [];
  const photoUrls = rawPhotos.map(parseWebUrl);
  const photos = [...new Set(photoUrls.filter(Boolean))].slice(0, MAX_PHOTO_COUNT);
  const location = parseLocation(rawListing.location);
  const priceCents = rawListing.priceCents ?? null;
  const currency =
    parseCurrency(rawListing.currency) ??
    (priceCents === 0 ? getCountryCurrency(location?.country) : null);
  const sellerCurrency = parseCurrency(rawListing.sellerCurrency);
  return {
    title: parseText(rawListing.title, MAX_TITLE_LENGTH),
    externalUrl: parseWebUrl(rawListing.externalUrl),
    photos: photos.length > 0 ? photos : null,
    hasInvalidPhoto: photoUrls.includes(null),
    thumbnailUrl: parseWebUrl(rawListing.thumbnailUrl),
    priceCents,
    currency,
    sellerCurrency: sellerCurrency === currency ? null : sellerCurrency,
    variationId: parseExternalId(rawListing.variationId),
    shippingCents: parseShippingCents(rawListing.shippingCents, currency),
    condition: CONDITIONS.includes(rawListing.condition) ? rawListing.condition : null,
    bidCount: parseBidCount(rawListing.bidCount),
    location,
    shipsTo: parseShipsTo(rawListing.shipsTo),
    auctionEndsAt: parseTimestamp(rawListing.auctionEndsAt),
    endsOnDateOnly: rawListing.endsOnDateOnly === true,
    listedAt: parseTimestamp(rawListing.listedAt),
    originListedAt: parseTimestamp(rawListing.originListedAt),
    isRepost: rawListing.isRepost === true,
    state: parseState(rawListing.state),
  };
}

/** Returns the reason for a value that cannot be dropped without misleading a buyer, or null. */
function findRejectionReason(rawListing, fields) {
  if (fields.priceCents !== null && !isPriceInRange(fields.priceCents, fields.currency)) {
    return 'invalid_price';
  }
  if (fields.priceCents !== null && fields.currency === null) {
    return 'invalid_currency';
  }
  if (rawListing.externalUrl && fields.externalUrl === null) {
    return 'invalid_url';
  }
  if (rawListing.auctionEndsAt && fields.auctionEndsAt === null) {
    return 'invalid_end_time';
  }
  return null;
}

function listCleanedFields(rawListing, fields) {
  const names = OPTIONAL_FIELD_NAMES.filter((name) => rawListing[name] && fields[name] === null);
  if (fields.title !== rawListing.title && fields.title !== collapseWhitespace(rawListing.title)) {
    names.push('title');
  }
  if (fields.hasInvalidPhoto) {
    names.push('photos');
  }
  return names;
}

/** Returns `{rejectionReason, rejectedTitle}` when `title` offers no CRT set, else null. */
export function findTitleRejection(title, { isSet, reason }) {
  return isSet ? null : { rejectionReason: reason, rejectedTitle: title };
}

export function isLiveResult(searchResult, now) {
  return (searchResult.state ?? 'live') === 'live' && !hasEnded(searchResult, now);
}

/** Returns `{searchResult, titleReading, cleanedFields}` for a CRT set, else `{rejectionReason}`. */
export function validateSearchResult(rawListing, titleReader) {
  const fields = parseFields(rawListing);
  const rejectionReason = fields.title ? findRejectionReason(rawListing, fields) : 'unreadable';
  if (rejectionReason) {
    return { rejectionReason };
  }
  const titleReading = titleReader.readTitle(fields.title);
  return (
    findTitleRejection(fields.title, titleReading) ?? {
      searchResult: { ...fields, shippingCents: fields.shippingCents ?? null },
      titleReading,
      cleanedFields: listCleanedFields(rawListing, fields),
    }
  );
}

/** Returns the fields of a detail, null where unknown. Of an invalid one, only the state is kept. */
export function validateDetail(rawDetail) {
  const fields = parseFields(rawDetail);
  return findRejectionReason(rawDetail, fields) ? parseFields({ state: rawDetail.state }) : fields;
}
