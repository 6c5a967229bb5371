-- Ingestion commits in batches, so a scan no longer meets long runs of uncommitted sets.
DROP FUNCTION record_set_id_watermark CASCADE;
DROP TABLE set_id_watermarks;

-- Inputs are free text, so "S-Video" and "svideo" get one key. Its length keeps index rows small.
CREATE FUNCTION get_input_keys(inputs text[]) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ARRAY(
  SELECT left(translate(lower(input), ' -_/.', ''), 12) FROM unnest(inputs) AS input
);
ALTER TABLE sets ADD input_keys text[] GENERATED ALWAYS AS (get_input_keys(inputs)) STORED;

-- The wide indexes hold every filtered column but the model and the search tokens, so a scan never
-- visits the table.
DROP INDEX sets_in_feed_by_recency, sets_in_feed_by_position, sets_in_feed_by_coarse_cell,
  sets_in_feed_by_type_and_price, sets_in_feed_by_brand;
CREATE INDEX sets_in_feed_by_recency ON sets (listed_at, id)
  INCLUDE (ends_at, available_until, lat, lng, unit_x, unit_y, unit_z, type, price_cents,
    price_usd_cents, screen_size_in, auction_ends_at, logged_by, scan_type, condition, currency,
    brand_key, source, marketplaces, ships_to, input_keys)
  WHERE in_feed;
-- A key column is tested before the entry is copied, which is most of a wide entry's cost.
CREATE INDEX sets_in_feed_by_position ON sets (lat, lng, screen_size_in, price_usd_cents, id)
  INCLUDE (listed_at, ends_at, available_until, map_x, map_y, unit_x, unit_y, unit_z, type,
    price_cents, auction_ends_at, logged_by, scan_type, condition, currency, brand_key, source,
    marketplaces, ships_to, input_keys)
  WHERE in_feed;
CREATE INDEX sets_in_feed_by_coarse_cell ON sets (coarse_cell_key)
  INCLUDE (lat, lng, ends_at, logged_by)
  WHERE in_feed;

CREATE INDEX sets_in_feed_by_type_and_price ON sets (type, price_usd_cents)
  INCLUDE (id, listed_at, ends_at, available_until, lat, lng, unit_x, unit_y, unit_z, price_cents,
    screen_size_in, auction_ends_at, logged_by, scan_type, condition, currency, brand_key, source,
    marketplaces, ships_to, input_keys)
  WHERE in_feed;
CREATE INDEX sets_in_feed_by_brand ON sets (brand_key, listed_at, id)
  INCLUDE (ends_at, type, price_cents, price_usd_cents, logged_by, currency)
  WHERE in_feed;
CREATE INDEX sets_in_feed_by_price ON sets (price_usd_cents, listed_at DESC, id DESC)
  WHERE in_feed AND price_usd_cents IS NOT NULL;
CREATE INDEX sets_in_feed_by_auction_end ON sets (auction_ends_at)
  WHERE in_feed AND auction_ends_at IS NOT NULL;
-- For the order of distance, which a b-tree cannot give.
CREATE INDEX sets_in_feed_by_point ON sets USING spgist (point(lng, lat)) WHERE in_feed;
