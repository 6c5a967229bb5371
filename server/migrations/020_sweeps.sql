-- The progress and health of each search of a marketplace.
CREATE TABLE marketplace_searches (
  marketplace text NOT NULL REFERENCES marketplaces,
  key text NOT NULL,
  -- The adapter's own record of its latest sweep.
  sweep jsonb,
  -- As the marketplace states it.
  match_count bigint,
  -- Of the latest finished sweep. A truncated one did not reach every result.
  read_count integer,
  is_truncated boolean NOT NULL,
  -- When the latest sweep that reached every result began.
  swept_at timestamptz(3),
  error text,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (marketplace, key)
);

ALTER TABLE marketplaces
  -- When a running server last had it in its settings.
  ADD named_at timestamptz(3) NOT NULL DEFAULT now(),
  -- is_enabled has changed, and not all of its sets show that yet.
  ADD needs_refresh boolean NOT NULL DEFAULT false;

ALTER TABLE listings
  -- The searches that have returned it. Empty stands for all of its marketplace's.
  ADD search_keys text[] NOT NULL DEFAULT '{}',
  ADD missed_at timestamptz(3),
  -- The variation whose price it has, when it has several.
  ADD variation_id text,
  -- When the marketplace first listed the item, under this id or an earlier one.
  ADD origin_listed_at timestamptz(3),
  -- As the marketplace gave it, before geocoding.
  ADD location jsonb,
  -- The title that ended it by offering no CRT set.
  ADD rejected_title text CHECK (rejected_title IS NULL OR status <> 'active');
CREATE INDEX listings_by_ending ON listings (marketplace, ended_at) WHERE ended_at IS NOT NULL;

UPDATE listings SET location = jsonb_build_object(
  'country', country,
  'postalCode', postal_code,
  'city', split_part(locality, ', ', 1),
  'region', nullif(split_part(locality, ', ', 2), '')
)
WHERE lat IS NULL AND country IS NOT NULL;

-- The progress of reading every listing again under one version of the rules. 0 means finished.
CREATE TABLE listing_rereads (
  version text PRIMARY KEY,
  next_listing_id bigint NOT NULL
);
CREATE FUNCTION restart_listing_rereads() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM listing_rereads;
  RETURN NULL;
END $$;
CREATE TRIGGER restart_listing_rereads AFTER INSERT OR UPDATE OR DELETE ON postal_codes
  FOR EACH STATEMENT EXECUTE FUNCTION restart_listing_rereads();
CREATE TRIGGER restart_listing_rereads AFTER INSERT OR UPDATE OR DELETE ON towns
  FOR EACH STATEMENT EXECUTE FUNCTION restart_listing_rereads();
