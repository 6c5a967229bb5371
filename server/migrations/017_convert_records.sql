-- Converts the sets and events of format version 1 to records. Events keep their ids.

SET CONSTRAINTS ALL IMMEDIATE;

CREATE TABLE version_1.entries AS
SELECT id, set_id, kind, user_id, at, hidden_at, (data ->> 'date')::date AS date,
  data ->> 'notes' AS notes, data ->> 'locality' AS locality, data ->> 'sighting' AS sighting,
  ARRAY(SELECT jsonb_array_elements_text(data -> 'photos')) AS photos
FROM version_1.set_events WHERE data ? 'date';
CREATE INDEX ON version_1.entries (set_id);
ANALYZE version_1.entries;

-- A merge moved listings and their events to the survivor. A listing, its first set and its
-- `listed` event took their ids in the same order, so equal ranks pair them again.
CREATE TABLE version_1.listing_origins AS
SELECT listing.id, listing.set_id AS survivor_id, listing.marketplace, origin.id AS set_id,
  event.id AS event_id, event.data
FROM (
  SELECT id, set_id, marketplace, row_number() OVER (PARTITION BY set_id ORDER BY id) AS rank,
    row_number() OVER (PARTITION BY set_id, marketplace ORDER BY id) AS marketplace_rank
  FROM listings
) AS listing
JOIN (
  SELECT id, coalesce(merged_into, id) AS survivor_id,
    row_number() OVER (PARTITION BY coalesce(merged_into, id) ORDER BY id) AS rank
  FROM sets WHERE source = 'marketplace'
) AS origin ON (origin.survivor_id, origin.rank) = (listing.set_id, listing.rank)
LEFT JOIN (
  SELECT id, set_id, data,
    row_number() OVER (PARTITION BY set_id, data ->> 'marketplace' ORDER BY id) AS rank
  FROM version_1.set_events WHERE kind = 'listed'
) AS event ON (event.set_id, event.data ->> 'marketplace', event.rank)
  = (listing.set_id, listing.marketplace, listing.marketplace_rank);
CREATE INDEX ON version_1.listing_origins (survivor_id);
ANALYZE version_1.listing_origins;

UPDATE listings SET set_id = sets.id, lat = sets.lat, lng = sets.lng, locality = sets.locality,
  postal_code = sets.postal_code, country = sets.country,
  is_location_approximate = sets.is_location_approximate, listed_at = sets.listed_at,
  first_seen_at = sets.first_seen_at, initial_price_cents = (data ->> 'priceCents')::integer,
  initial_currency = data ->> 'currency', initial_is_bid = (data ->> 'isBid')::boolean IS TRUE,
  listed_event_id = coalesce(event_id, listed_event_id)
FROM version_1.listing_origins AS origins JOIN sets ON sets.id = origins.set_id
WHERE listings.id = origins.id;

UPDATE listings SET ending_event_id = endings.event_id
FROM (
  SELECT DISTINCT ON (events.id) events.id AS event_id, listings.id
  FROM version_1.set_events AS events
  JOIN version_1.listing_origins AS origins
    ON (origins.survivor_id, origins.marketplace) = (events.set_id, events.data ->> 'marketplace')
  JOIN listings ON listings.id = origins.id AND listings.status = events.kind
  WHERE events.at >= listings.ended_at
  ORDER BY events.id, listings.ended_at DESC, listings.id
) AS endings
WHERE listings.id = endings.id;

-- An event named only its marketplace. Among several listings there, a matching price decides.
INSERT INTO price_changes (id, listing_id, from_cents, to_cents, currency, is_bid, at)
SELECT DISTINCT ON (events.id) events.id, listings.id, change."fromCents", change."toCents",
  change.currency, change."isBid" IS TRUE, at
FROM version_1.set_events AS events
CROSS JOIN jsonb_to_record(events.data)
  AS change(marketplace text, "fromCents" integer, "toCents" integer, currency text, "isBid" boolean)
JOIN version_1.listing_origins AS origins
  ON (origins.survivor_id, origins.marketplace) = (events.set_id, change.marketplace)
JOIN listings ON listings.id = origins.id
WHERE kind = 'price_changed'
ORDER BY events.id,
  (price_cents = change."toCents" OR initial_price_cents = change."fromCents") IS NOT TRUE, listings.id;

UPDATE comments SET event_id = events.id FROM version_1.set_events AS events
WHERE events.kind = 'comment' AND (events.data ->> 'commentId')::bigint = comments.id;

-- A deleted account left no row in finds. Its event is the one written with the set.
WITH anonymous_sets AS (
  SELECT id, coalesce(merged_into, id) AS survivor_id, first_seen_at,
    row_number() OVER (PARTITION BY coalesce(merged_into, id), first_seen_at ORDER BY id) AS rank
  FROM sets WHERE source = 'community' AND lat IS NOT NULL AND logged_by IS NULL
), anonymous_events AS (
  SELECT id, set_id, at, kind, row_number() OVER (PARTITION BY set_id, at, kind ORDER BY id) AS rank
  FROM version_1.entries WHERE user_id IS NULL
)
SELECT id AS set_id, logged_event_id, acquired_event_id INTO version_1.find_events
FROM version_1.finds
UNION ALL
SELECT sets.id, max(events.id) FILTER (WHERE kind = 'logged'),
  max(events.id) FILTER (WHERE kind = 'acquired')
FROM anonymous_sets AS sets JOIN anonymous_events AS events
  ON (events.set_id, events.at, events.rank) = (sets.survivor_id, sets.first_seen_at, sets.rank)
GROUP BY sets.id;

-- A merge moved a find's photos to its event. A deleted find's set had no position.
INSERT INTO finds (id, set_id, user_id, kind, title, date, notes, photos, lat, lng, locality,
  country, logged_at, created_at, hidden_at, is_content_hidden, deleted_at)
SELECT coalesce(entries.id, nextval('event_ids')), sets.id, logged_by,
  CASE WHEN acquired_event_id IS NULL THEN 'spotted' ELSE 'bought' END, title,
  coalesce(date, first_seen_at::date), notes, sets.photos || entries.photos, lat, lng,
  sets.locality, country, first_seen_at, first_seen_at, entries.hidden_at,
  entries.hidden_at IS NOT NULL AND merged_into IS NOT NULL,
  CASE WHEN lat IS NULL THEN first_seen_at END
FROM sets
LEFT JOIN version_1.find_events ON find_events.set_id = sets.id
LEFT JOIN version_1.entries ON entries.id = logged_event_id
WHERE source = 'community';

INSERT INTO find_locations SELECT logged_event_id, user_id, location FROM version_1.finds;

INSERT INTO sightings (id, set_id, user_id, sighting, date, notes, photos, locality, logged_at, hidden_at)
SELECT id, set_id, user_id, sighting, date, notes, photos, locality, at, hidden_at
FROM version_1.entries
WHERE kind = 'logged' AND NOT EXISTS (SELECT FROM finds WHERE finds.id = entries.id);

INSERT INTO sales (id, date, logged_at, hidden_at)
SELECT id, date, at, hidden_at FROM version_1.entries WHERE kind = 'sold';

-- A bought find's purchase returns with it from the survivor of a merge.
INSERT INTO purchases (id, set_id, user_id, find_id, sale_id, date, notes, photos, logged_at, hidden_at)
SELECT entries.id, coalesce(find_events.set_id, entries.set_id), entries.user_id, logged_event_id,
  (
    SELECT min(id) FROM version_1.entries AS sale
    WHERE sale.kind = 'sold' AND sale.set_id = entries.set_id AND sale.id > entries.id
      AND sale.user_id IS NOT DISTINCT FROM entries.user_id AND items.user_id IS NULL
  ),
  coalesce(acquired_on, date), notes, photos, at, hidden_at
FROM version_1.entries
LEFT JOIN version_1.find_events ON find_events.acquired_event_id = entries.id
LEFT JOIN version_1.collection_items AS items ON items.acquired_event_id = entries.id
WHERE kind = 'acquired';

-- The event outlived an item that its owner had removed, or that a merge had dropped.
UPDATE purchases SET is_dormant = true, find_id = NULL
WHERE user_id IS NOT NULL AND sale_id IS NULL
  AND NOT EXISTS (SELECT FROM version_1.collection_items WHERE acquired_event_id = purchases.id);

-- Its notes and photos stay while its author owns the set. The new id sorts it after their item.
UPDATE purchases SET is_dormant = false, id = nextval('event_ids')
FROM version_1.entries JOIN version_1.collection_items USING (set_id, user_id)
WHERE is_dormant AND entries.id = purchases.id
  AND (entries.notes IS NOT NULL OR entries.photos <> '{}');

-- Switching a sold find to spotted deleted its purchase and kept its sale.
INSERT INTO purchases (set_id, user_id, sale_id, date, is_dormant, logged_at)
SELECT set_id, user_id, id, date, true, at FROM version_1.entries
WHERE kind = 'sold' AND NOT EXISTS (SELECT FROM purchases WHERE sale_id = entries.id);

INSERT INTO collection_items (purchase_id, user_id, price_paid_cents, currency)
SELECT purchases.id, purchases.user_id, price_paid_cents, currency
FROM purchases LEFT JOIN version_1.collection_items ON acquired_event_id = purchases.id
WHERE purchases.user_id IS NOT NULL;

UPDATE submissions SET
  find_id = (SELECT id FROM finds WHERE id = event_id),
  sighting_id = (SELECT id FROM sightings WHERE id = event_id),
  purchase_id = (SELECT id FROM purchases WHERE id = event_id);
ALTER TABLE submissions DROP event_id;

-- The points name the first person who linked a set. A find's logger earned none for choosing one.
INSERT INTO model_links (set_id, model_id, user_id, linked_at)
SELECT sets.id, model_id, coalesce(points.user_id, logged_by), coalesce(points.at, first_seen_at)
FROM sets LEFT JOIN point_entries AS points ON (reason, ref_id) = ('set_link', sets.id)
WHERE is_linked_by_user AND merged_into IS NULL;

INSERT INTO set_merges
SELECT id, merged_into, first_seen_at, true FROM sets WHERE merged_into IS NOT NULL;

INSERT INTO hidden_sets
SELECT sets.id, survivor.hidden_at
FROM sets JOIN sets AS survivor ON survivor.id = coalesce(sets.merged_into, sets.id)
WHERE survivor.hidden_at IS NOT NULL;
