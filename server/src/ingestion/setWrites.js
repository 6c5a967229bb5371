import sql from 'sql-template-tag';
import { refreshSearchTokens } from '../sets/refreshSearchTokens.js';

const PLACE_DEFINITION = sql`
  lat float8, lng float8, locality text, "postalCode" text, country text, "isApproximate" boolean`;

export function buildSetsInsert(sets, { marketplace, now }) {
  return sql`
    INSERT INTO sets (
      source, marketplaces, first_seen_at, id, listing_id, title, brand, type, model_id,
      search_tokens, price_cents, currency, ships_to, status, auction_ends_at, ended_at, listed_at,
      lat, lng, locality, postal_code, country, is_location_approximate
    )
    SELECT 'marketplace', ${[marketplace]}::text[], ${now}::timestamptz, input.*
    FROM jsonb_to_recordset(${JSON.stringify(sets)}) AS input(
      id bigint, "listingId" bigint, title text, brand text, type set_type, "modelId" bigint,
      "searchTokens" tsvector, "priceCents" integer, currency text, "shipsTo" text[], status text,
      "auctionEndsAt" timestamptz, "endedAt" timestamptz, "listedAt" timestamptz,
      ${PLACE_DEFINITION}
    )`;
}

/** Moves each set to the place of the listing that it shows. A position is never removed. */
export async function updateSetPlaces(transaction, places) {
  await transaction.query(sql`
    UPDATE sets SET lat = input.lat, lng = input.lng, locality = input.locality,
      postal_code = input."postalCode", country = input.country,
      is_location_approximate = input."isApproximate"
    FROM jsonb_to_recordset(${JSON.stringify(places)})
      AS input("setId" bigint, "listingId" bigint, ${PLACE_DEFINITION})
    WHERE sets.id = input."setId" AND sets.source = 'marketplace'
      AND (sets.lat IS NULL OR (input.lat IS NOT NULL AND sets.listing_id = input."listingId"))
      AND (sets.lat, sets.lng, sets.locality, sets.postal_code, sets.country) IS DISTINCT FROM
        (input.lat, input.lng, input.locality, input."postalCode", input.country)`);
}

/** Retitles each set after the listing that it shows. A user's link keeps its brand and type. */
export async function updateSetTitles(transaction, titles) {
  if (titles.length === 0) {
    return;
  }
  await transaction.query(sql`
    UPDATE sets SET title = input.title,
      model_id = CASE WHEN is_linked_by_user THEN sets.model_id ELSE input."modelId" END,
      brand = CASE WHEN is_linked_by_user THEN sets.brand ELSE input.brand END,
      type = CASE WHEN is_linked_by_user THEN sets.type ELSE input.type END
    FROM jsonb_to_recordset(${JSON.stringify(titles)}) AS input(
      "setId" bigint, "listingId" bigint, title text, brand text, type set_type, "modelId" bigint
    )
    WHERE sets.id = input."setId" AND sets.source = 'marketplace'
      AND sets.listing_id = input."listingId"`);
  await refreshSearchTokens(
    transaction,
    titles.map((title) => title.setId),
  );
}

/** Queues each candidate whose listing is the one that its set shows in the Feed. */
export async function queueAlertCandidates(transaction, candidates, now) {
  await transaction.query(sql`
    INSERT INTO alert_candidates (set_id, previous_price_cents, queued_at)
    SELECT sets.id, input."previousPriceCents", ${now}
    FROM jsonb_to_recordset(${JSON.stringify(candidates)})
      AS input("setId" bigint, "listingId" bigint, "previousPriceCents" integer)
    JOIN sets ON sets.id = input."setId" AND sets.listing_id = input."listingId" AND sets.in_feed`);
}
