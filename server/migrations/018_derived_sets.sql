-- Only refreshSets writes this table. Dropping in_feed also drops the indexes that depend on it.
DROP STATISTICS sets_feed_membership;
ALTER TABLE sets
  DROP in_feed,
  DROP ends_at,
  DROP is_linked_by_user,
  ADD FOREIGN KEY (listing_id) REFERENCES listings,
  -- An unlisted set opens by its id but is in no list.
  ADD visibility text NOT NULL DEFAULT 'public'
    CHECK (visibility IN ('public', 'unlisted', 'private', 'hidden')),
  -- True once an ended set's time in the Feed is over, which drops it from the Feed's indexes.
  ADD is_expired boolean NOT NULL DEFAULT false,
  ADD screen_size_in double precision,
  ADD inputs text[],
  ADD scan_type scan_type,
  ADD weight_kg double precision,
  ADD condition set_condition,
  ADD is_lot boolean NOT NULL DEFAULT false,
  ADD shipping_cents integer,
  -- For comparing prices only. It is never shown.
  ADD price_usd_cents integer,
  ADD venue venue,
  ADD url text,
  ADD url_site_name text,
  -- Finds only. A listing's last check is read from the listing.
  ADD last_seen_at timestamptz(3),
  ADD lapses_at timestamptz(3),
  ADD available_until timestamptz(3) NOT NULL DEFAULT '-infinity',
  ADD changed_at timestamptz(3) NOT NULL DEFAULT 'epoch',
  ADD version integer NOT NULL DEFAULT 1;

-- The other new columns are filled when the server first refreshes every set.
UPDATE sets SET
  visibility = CASE WHEN hidden_at IS NULL THEN 'public' ELSE 'hidden' END,
  is_expired = (ended_at = expired_ended_at) IS TRUE,
  -- Search finds frequent prefixes only as tokens. The refresh removes the others again.
  search_tokens = CASE WHEN ended_at = expired_ended_at THEN search_tokens
    ELSE array_to_tsvector(ARRAY(
      SELECT left(token, generate_series(1, length(token)))
      FROM unnest(tsvector_to_array(search_tokens)) AS token
    ))
  END,
  price_usd_cents = CASE WHEN currency = 'USD' THEN price_cents END,
  available_until = CASE
    WHEN status IN ('active', 'spotted') THEN coalesce(auction_ends_at, 'infinity') ELSE '-infinity'
  END;

ALTER TABLE sets
  DROP hidden_at,
  DROP expired_ended_at,
  ADD in_feed boolean GENERATED ALWAYS AS (
    visibility = 'public' AND merged_into IS NULL AND NOT is_expired AND NOT is_suspended
  ) STORED,
  ADD ends_at timestamptz(3) GENERATED ALWAYS AS (
    coalesce(ended_at, auction_ends_at, lapses_at, 'infinity')
  ) STORED,
  ADD CHECK ((source = 'marketplace') = (listing_id IS NOT NULL)),
  ADD CHECK ((status IN ('ended', 'sold')) = (ended_at IS NOT NULL));

CREATE INDEX sets_in_feed_by_recency ON sets (listed_at, id)
  INCLUDE (ends_at, lat, lng, unit_x, unit_y, unit_z, type, price_cents, currency, brand_key,
    source, marketplaces, ships_to)
  WHERE in_feed;
CREATE INDEX sets_in_feed_by_position ON sets (lat, lng, id)
  INCLUDE (listed_at, ends_at, map_x, map_y, unit_x, unit_y, unit_z, type, price_cents,
    currency, brand_key, source, marketplaces, ships_to)
  WHERE in_feed;
CREATE INDEX sets_in_feed_by_coarse_cell ON sets (coarse_cell_key) INCLUDE (lat, lng, ends_at)
  WHERE in_feed;
CREATE INDEX sets_in_feed_by_brand ON sets (brand_key, listed_at, id) WHERE in_feed;
CREATE INDEX sets_in_feed_by_type_and_price ON sets (type, price_cents) WHERE in_feed;
CREATE INDEX sets_in_feed_by_ending ON sets (ends_at, id) WHERE in_feed AND ends_at < 'infinity';
CREATE STATISTICS sets_feed_membership (mcv) ON in_feed, ends_at FROM sets;

INSERT INTO set_changes (set_id, previous, queued_at)
SELECT sets.id,
  CASE WHEN previous_price_cents IS NOT NULL THEN
    to_jsonb(sets) || jsonb_build_object(
      'price_cents', previous_price_cents,
      'price_usd_cents', CASE WHEN currency = 'USD' THEN previous_price_cents END
    )
  END,
  queued_at
FROM version_1.alert_candidates AS candidates JOIN sets ON sets.id = candidates.set_id
ORDER BY candidates.id;

DROP SCHEMA version_1 CASCADE;

-- The first refresh starts before autovacuum has seen the new tables and columns.
ANALYZE sets, listings, finds, sightings, purchases, sales, model_links, set_merges, hidden_sets;

-- The progress of refreshing every set under one version of the rules. 0 means finished.
CREATE TABLE set_refreshes (
  version text PRIMARY KEY,
  next_set_id bigint NOT NULL
);
