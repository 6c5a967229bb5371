import { formatMoney } from '@scanline-scout/common/money.js';
import { formatAskingPrice } from '@scanline-scout/common/setPrice.js';
import { formatEndTime } from './auctionTime.js';
import { formatCalendarDate, formatDateTime } from './dates.js';

const SIGHTING_ROWS = {
  still_there: { action: 'Seen still there', icon: 'eye-outline', tone: 'success' },
  gone: { action: 'Reported gone', icon: 'eye-off-outline', tone: 'neutral' },
};
const LOGGED_ROW = { action: 'Logged', icon: 'eye-outline', tone: 'pink' };

function isBidEvent(event) {
  return event?.kind === 'price_changed' && event.data.isBid;
}

function isEnding({ kind }) {
  return kind === 'ended' || kind === 'sold';
}

function isSameAuction(first, second) {
  return (
    first.data.listingId === second.data.listingId && first.data.currency === second.data.currency
  );
}

/** Merges each run of bids in `events` (newest first) into one event with a `mergedCount`. */
export function mergeBidEvents(events) {
  const mergedEvents = [];
  for (const event of events) {
    const newerEvent = mergedEvents.at(-1);
    if (isBidEvent(event) && isBidEvent(newerEvent) && isSameAuction(event, newerEvent)) {
      newerEvent.mergedCount += 1;
      newerEvent.data = { ...newerEvent.data, fromCents: event.data.fromCents };
    } else {
      mergedEvents.push({ ...event, mergedCount: 1 });
    }
  }
  return mergedEvents;
}

function getAuthorName({ user }) {
  return user?.username ?? 'a collector';
}

/** True when the same marketplace had an earlier listing of the set, which has ended. */
function isRelist(listedEvent, events) {
  const endedListingIds = events.filter(isEnding).map(({ data }) => data.listingId);
  return events
    .slice(events.indexOf(listedEvent) + 1)
    .some(
      ({ kind, data }) =>
        kind === 'listed' &&
        data.marketplace === listedEvent.data.marketplace &&
        endedListingIds.includes(data.listingId),
    );
}

function describeListed(event, { marketplaceSuffix, events }) {
  const { priceCents, currency, isBid } = event.data;
  const row = isRelist(event, events)
    ? { icon: 'repeat', tone: 'accent', title: `Listed again${marketplaceSuffix}` }
    : { icon: 'pricetag-outline', tone: 'accent', title: `Listed${marketplaceSuffix}` };
  if (priceCents > 0) {
    return {
      ...row,
      detail: `${isBid ? 'Bidding at' : 'Asking'} ${formatMoney(priceCents, currency)}`,
    };
  }
  return priceCents === 0 && !isBid ? { ...row, detail: 'Offered free' } : row;
}

function describeBidChange({ data: { fromCents, toCents, currency }, mergedCount }) {
  const formatBid = (cents) => (cents ? formatMoney(cents, currency) : 'No bid');
  const title = toCents > fromCents ? 'Bidding rose' : 'Bidding changed';
  return {
    icon: 'gavel',
    tone: 'warning',
    title: mergedCount > 1 ? `${title} ${mergedCount} times` : title,
    detail: `${formatBid(fromCents)} → ${formatBid(toCents)}`,
  };
}

function describePriceChange(event) {
  const { fromCents, toCents, currency, isBid } = event.data;
  if (isBid) {
    return describeBidChange(event);
  }
  const detail = `${formatAskingPrice(fromCents, currency)} → ${formatAskingPrice(toCents, currency)}`;
  if (fromCents == null || toCents == null) {
    return { icon: 'swap-horizontal', tone: 'neutral', title: 'Price changed', detail };
  }
  return toCents < fromCents
    ? { icon: 'trending-down', tone: 'success', title: 'Price dropped', detail }
    : { icon: 'trending-up', tone: 'warning', title: 'Price raised', detail };
}

function formatLastPrice({ priceCents, currency }) {
  return priceCents > 0 ? `Last seen at ${formatMoney(priceCents, currency)}` : undefined;
}

function describeEnded({ data }, { marketplaceSuffix }) {
  return {
    icon: 'flag-outline',
    tone: 'neutral',
    title: `Ended${marketplaceSuffix}`,
    detail: formatLastPrice(data),
  };
}

function describeSold(event, { marketplaceSuffix }) {
  return {
    icon: 'checkmark-done',
    tone: 'success',
    title: event.user ? `Sold by ${getAuthorName(event)}` : `Sold${marketplaceSuffix}`,
    detail: formatLastPrice(event.data),
  };
}

function describeLogged(event, { set }) {
  const { action, icon, tone } = SIGHTING_ROWS[event.data.sighting] ?? LOGGED_ROW;
  const { notes } = event.data;
  // The summary already shows the set's own note.
  const detail = event.entryType === 'find' && notes === set?.notes ? null : notes;
  return { icon, tone, title: `${action} by ${getAuthorName(event)}`, detail };
}

function describeAcquired(event) {
  return {
    icon: 'albums-outline',
    tone: 'purple',
    title: `Acquired by ${getAuthorName(event)}`,
    detail: event.data.notes,
  };
}

// Comments have a section of their own below History.
const EVENT_DESCRIBERS = {
  listed: describeListed,
  price_changed: describePriceChange,
  ended: describeEnded,
  sold: describeSold,
  logged: describeLogged,
  acquired: describeAcquired,
};

function formatEventTime({ kind, at, data }, set) {
  if (data.date) {
    return formatCalendarDate(data.date);
  }
  return isEnding({ kind }) ? formatEndTime(set, at) : formatDateTime(at);
}

/**
 * Converts the `events` of `set` to rows of `{id, icon, tone, title, detail, caption, photos,
 * event}`. Kinds that a newer server may add are skipped.
 */
export function buildTimelineRows(events, set, marketplaces = []) {
  const shownEvents = mergeBidEvents(events.filter(({ kind }) => kind in EVENT_DESCRIBERS));
  return shownEvents.map((event) => {
    const marketplace = marketplaces.find(({ name }) => name === event.data.marketplace);
    const marketplaceSuffix = marketplace ? ` on ${marketplace.label}` : '';
    return {
      id: event.id,
      event,
      caption: [formatEventTime(event, set), event.data.locality].filter(Boolean).join(' · '),
      photos: event.data.photos ?? [],
      ...EVENT_DESCRIBERS[event.kind](event, { set, events: shownEvents, marketplaceSuffix }),
    };
  });
}
