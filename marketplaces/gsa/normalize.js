import { appendCrtHint } from '../core/crtHint.js';
import {
  readAmountCents,
  readCityName,
  readHtmlText,
  readId,
  readText,
  readTimestamp,
} from '../core/fields.js';

// Field names and types follow real responses, which differ from GSA's OpenAPI document.

const CURRENCY = 'USD';
const pacificOffsetFormatter = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/Los_Angeles',
  timeZoneName: 'longOffset',
});

/** Returns 20:00 UTC on the date `value`, which is daytime on that date in every US state. */
function readMidday(value) {
  return readTimestamp(`${readText(value)}T20:00:00Z`);
}

/** Returns the last millisecond of the date `value` (YYYY-MM-DD) in US Pacific time. */
function readEndOfPacificDay(value) {
  const midday = readMidday(value);
  if (midday === null) {
    return null;
  }
  // Daylight saving time changes at 02:00, so the offset at midday holds until midnight.
  const offset = pacificOffsetFormatter
    .formatToParts(new Date(midday))
    .find((part) => part.type === 'timeZoneName')
    .value.replace('GMT', '');
  return readTimestamp(`${readText(value)}T23:59:59.999${offset}`);
}

function readLotId(lot) {
  const saleNumber = readId(lot?.saleNo);
  const lotNumber = readId(lot?.lotNo);
  return saleNumber && lotNumber && `${saleNumber}-${lotNumber}`;
}

/** The `location*` fields describe the selling office, which is often in another state. */
function readPropertyLocation(lot) {
  return {
    country: 'US',
    postalCode: readText(lot.propertyZip)?.match(/^\d{5}/)?.[0] ?? null,
    city: readCityName(lot.propertyCity),
    region: readText(lot.propertyState),
  };
}

/** A lot in preview does not accept bids yet. */
export function isPreviewLot(lot) {
  return readText(lot?.auctionStatus)?.toLowerCase() === 'preview';
}

export function normalizeLot(lot) {
  const externalId = readLotId(lot);
  const itemName = readText(lot?.itemName);
  const auctionEndsAt = readEndOfPacificDay(lot?.aucEndDt);
  const priceCents = readAmountCents(lot?.highBidAmount ?? 0, CURRENCY);
  if (!externalId || !itemName || !auctionEndsAt || priceCents === null) {
    return { externalId };
  }

  const hasBid = priceCents > 0;
  const imageUrl = readText(lot.imageURL);
  return {
    externalId,
    externalUrl: readText(lot.itemDescURL),
    title: appendCrtHint(itemName, readHtmlText(lot.lotInfo)),
    priceCents: hasBid ? priceCents : null,
    currency: CURRENCY,
    photos: imageUrl ? [imageUrl] : [],
    location: readPropertyLocation(lot),
    shipsTo: [],
    auctionEndsAt,
    endsOnDateOnly: true,
    // `biddersCount` counts bidders, so the number of bids is known only when it is 0.
    bidCount: hasBid ? null : 0,
  };
}
