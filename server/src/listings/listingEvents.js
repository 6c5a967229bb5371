import sql from 'sql-template-tag';
import { hasPriceChanged } from './listingContent.js';

export function buildListedEvent(listing, listedAt) {
  const { setId, marketplace, priceCents, currency, auctionEndsAt } = listing;
  const data = { marketplace, priceCents, currency, isBid: auctionEndsAt !== null };
  return { setId, kind: 'listed', at: listedAt, data };
}

/** A marketplace can report an end time before `listedAt`. The history still starts with `listed`. */
function getEndingEventTime({ endedAt }, listedAt) {
  return endedAt > listedAt ? endedAt : listedAt;
}

export function buildEndingEvent(listing, listedAt) {
  const { setId, status, marketplace, priceCents, currency } = listing;
  const at = getEndingEventTime(listing, listedAt);
  return { setId, kind: status, at, data: { marketplace, priceCents, currency } };
}

function buildPriceEvent(before, after, now) {
  return {
    setId: after.setId,
    kind: 'price_changed',
    // A final bid is learned after the auction's end, but was placed before it.
    at: after.endedAt ? getEndingEventTime(after, before.listedAt) : now,
    data: {
      marketplace: after.marketplace,
      fromCents: before.priceCents,
      toCents: after.priceCents,
      currency: after.priceCents === null ? before.currency : after.currency,
      isBid: after.auctionEndsAt !== null,
    },
  };
}

export function isEnding({ before, after }) {
  return before.status === 'active' && after.status !== 'active';
}

export function isRevival({ before, after }) {
  return before.status !== 'active' && after.status === 'active';
}

/** True when the outcome, the final price or the final time of an earlier ending has become known. */
export function isEndingAmended({ before, after }) {
  const staysEnded = before.status !== 'active' && after.status !== 'active';
  return (
    staysEnded &&
    (before.status !== after.status ||
      after.endedAt > before.endedAt ||
      hasPriceChanged(before, after))
  );
}

/** Returns the events of a stored listing's `change`, which is `{before, after}`, oldest first. */
export function buildChangeEvents(change, now) {
  const { before, after } = change;
  const events = [];
  if (hasPriceChanged(before, after)) {
    events.push(buildPriceEvent(before, after, now));
  }
  if (isEnding(change) || isEndingAmended(change)) {
    events.push(buildEndingEvent(after, before.listedAt));
  }
  return events;
}

export function buildEventsInsert(events) {
  return sql`
    INSERT INTO set_events (set_id, kind, data, at)
    SELECT * FROM jsonb_to_recordset(${JSON.stringify(events)})
      AS input("setId" bigint, kind text, data jsonb, at timestamptz)`;
}

export async function insertListingEvents(transaction, events) {
  await transaction.query(buildEventsInsert(events));
}

/** Deletes the event of each listing's stored ending, so that an amended one can replace it. */
export async function deleteEndingEvents(transaction, listingIds) {
  await transaction.query(sql`
    DELETE FROM set_events WHERE id IN (
      SELECT (
        SELECT max(id) FROM set_events
        WHERE set_id = listings.set_id AND kind IN ('ended', 'sold')
          AND data ->> 'marketplace' = listings.marketplace
          AND at = greatest(listings.ended_at, sets.listed_at)
      )
      FROM listings JOIN sets ON sets.id = listings.set_id
      WHERE listings.id = ANY(${listingIds}::bigint[])
    )`);
}
