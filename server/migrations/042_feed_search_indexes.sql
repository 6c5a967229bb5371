-- With whole degrees first, a scan of a box reads one range of longitudes for each degree. With the
-- latitude first, it would read that latitude around the whole world.
DROP INDEX sets_in_feed_by_position;
CREATE INDEX sets_in_feed_by_position ON sets (floor(lat), lng, lat, screen_size_in, price_usd_cents)
  INCLUDE (id, listed_at, ends_at, available_until, map_x, map_y, unit_x, unit_y, unit_z, type,
    price_cents, auction_ends_at, logged_by, scan_type, condition, currency, brand_key, source,
    marketplaces, ships_to, input_keys)
  WHERE in_feed;
-- The planner ignores the statistics of a partial index.
CREATE STATISTICS sets_latitude_degree ON (floor(lat)) FROM sets;

-- The planner never combines two indexes with the same predicate, so with `in_feed` a search in a
-- radius would read every set with its words. Nearly all sets outside the Feed are expired.
DROP INDEX IF EXISTS sets_in_feed_by_token, sets_outside_feed_by_token;
CREATE INDEX sets_unexpired_by_token ON sets USING gin (search_tokens) WHERE NOT is_expired;
CREATE INDEX sets_expired_by_token ON sets USING gin (search_tokens) WHERE is_expired;
DROP STATISTICS sets_feed_membership;
CREATE STATISTICS sets_feed_membership (mcv) ON in_feed, is_expired, ends_at, available_until FROM sets;

-- The sets that lack a fact come first, so that a count of possible matches reaches its limit early.
DROP INDEX sets_in_feed_by_facts;
CREATE INDEX sets_in_feed_by_facts ON sets (screen_size_in NULLS FIRST, scan_type NULLS FIRST)
  INCLUDE (id, listed_at, ends_at, logged_by, input_keys)
  WHERE in_feed;

-- Most of a model's sets have left the Feed.
CREATE INDEX sets_in_feed_by_model ON sets (model_id)
  INCLUDE (id, listed_at, ends_at, available_until, price_usd_cents, auction_ends_at, logged_by)
  WHERE in_feed AND model_id IS NOT NULL;
-- Finds are a small share of the Feed.
CREATE INDEX sets_found_in_feed ON sets (listed_at, id) WHERE in_feed AND source = 'community';
-- A hundredth of the Feed in random order, for estimating how many sets a search text matches.
CREATE INDEX sets_in_feed_sample ON sets (hashint8(id)) WHERE in_feed AND id % 100 = 0;

ANALYZE sets;
