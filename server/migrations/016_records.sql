-- Records are the truth, and a row of sets is derived from them. A record keeps the set_id that it
-- was written to. Its foreign key is deferred, because a new set is written after its first record.

-- Every row of a set's history takes its id from this sequence, whichever table holds it.
CREATE SEQUENCE event_ids;
SELECT setval('event_ids', nextval('set_events_id_seq'));

CREATE DOMAIN scan_type AS text CHECK (VALUE IN ('15khz', 'multiformat', 'upscaling', '31khz'));
CREATE DOMAIN set_condition AS text CHECK (VALUE IN ('working', 'untested', 'for_parts'));
CREATE DOMAIN venue AS text CHECK (VALUE IN ('curb', 'shop', 'online'));

ALTER TABLE models
  ADD scan_type scan_type,
  ADD tv_lines integer,
  ADD weight_kg double precision,
  ADD is_confirmed boolean NOT NULL DEFAULT true,
  -- Always the surviving model.
  ADD merged_into bigint REFERENCES models;

ALTER TABLE listings
  ALTER CONSTRAINT listings_set_id_fkey DEFERRABLE INITIALLY DEFERRED,
  ADD lat double precision,
  ADD lng double precision,
  ADD locality text,
  ADD postal_code text,
  ADD country text,
  ADD is_location_approximate boolean NOT NULL DEFAULT false,
  ADD shipping_cents integer,
  ADD condition set_condition,
  ADD listed_at timestamptz(3),
  ADD first_seen_at timestamptz(3),
  -- The offer as it was first seen, for the `listed` event.
  ADD initial_price_cents integer,
  ADD initial_currency text,
  ADD initial_is_bid boolean NOT NULL DEFAULT false,
  ADD listed_event_id bigint NOT NULL DEFAULT nextval('event_ids'),
  ADD ending_event_id bigint NOT NULL DEFAULT nextval('event_ids'),
  ADD CHECK ((status = 'active') = (ended_at IS NULL));

CREATE TABLE price_changes (
  id bigint PRIMARY KEY DEFAULT nextval('event_ids'),
  listing_id bigint NOT NULL REFERENCES listings ON DELETE CASCADE,
  from_cents integer,
  to_cents integer,
  currency text,
  is_bid boolean NOT NULL,
  at timestamptz(3) NOT NULL
);
CREATE INDEX price_changes_by_listing ON price_changes (listing_id, at, id);

ALTER TABLE comments ADD event_id bigint NOT NULL DEFAULT nextval('event_ids');

-- The next migration converts and drops these.
CREATE SCHEMA version_1;
ALTER TABLE finds SET SCHEMA version_1;
ALTER TABLE collection_items SET SCHEMA version_1;
ALTER TABLE set_events SET SCHEMA version_1;
ALTER TABLE alert_candidates SET SCHEMA version_1;

CREATE TABLE finds (
  id bigint PRIMARY KEY DEFAULT nextval('event_ids'),
  set_id bigint NOT NULL UNIQUE REFERENCES sets ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  user_id bigint REFERENCES users ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('spotted', 'bought')),
  title text,
  -- An imported set may have no date.
  date date CHECK (date IS NOT NULL OR is_private),
  notes text,
  photos text[] NOT NULL DEFAULT '{}',
  -- The public place. The position is rounded.
  lat double precision,
  lng double precision,
  locality text,
  country text,
  venue venue,
  -- The asking price.
  price_cents integer,
  currency text,
  url text,
  url_site_name text,
  -- Equal for every form of one listing's URL.
  link_key text,
  is_private boolean NOT NULL DEFAULT false,
  -- When the phone saved it, and when it was uploaded.
  logged_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  hidden_at timestamptz(3),
  -- A hidden find leaves the history. With this, its title, photos and place are hidden as well.
  is_content_hidden boolean NOT NULL DEFAULT false,
  -- A deleted find still names its set while other people have records on it.
  deleted_at timestamptz(3),
  CHECK ((price_cents IS NULL) = (currency IS NULL)),
  UNIQUE (id, set_id),
  CHECK (num_nulls(url, url_site_name, link_key) IN (0, 3)),
  CHECK (kind = 'bought' OR NOT is_private),
  CHECK (lat IS NOT NULL OR is_private OR deleted_at IS NOT NULL),
  CHECK (hidden_at IS NOT NULL OR NOT is_content_hidden),
  CHECK (deleted_at IS NULL OR (photos = '{}' AND num_nonnulls(notes, lat, locality, url) = 0))
);
CREATE INDEX finds_by_user ON finds (user_id, created_at, id);
CREATE INDEX finds_by_link ON finds (link_key) WHERE link_key IS NOT NULL;

-- Private: exact coordinates, a postal code or a town, as entered.
CREATE TABLE find_locations (
  find_id bigint PRIMARY KEY REFERENCES finds ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  location jsonb NOT NULL
);
CREATE INDEX find_locations_by_user ON find_locations (user_id);

CREATE TABLE sightings (
  id bigint PRIMARY KEY DEFAULT nextval('event_ids'),
  set_id bigint NOT NULL REFERENCES sets ON DELETE CASCADE,
  user_id bigint REFERENCES users ON DELETE SET NULL,
  sighting text CHECK (sighting IN ('still_there', 'gone')),
  date date NOT NULL,
  notes text,
  photos text[] NOT NULL DEFAULT '{}',
  locality text,
  logged_at timestamptz(3) NOT NULL,
  hidden_at timestamptz(3)
);
CREATE INDEX sightings_by_set ON sightings (set_id);
CREATE INDEX sightings_by_user ON sightings (user_id);

-- A sale belongs to the purchases that it ends. After a merge there can be several.
CREATE TABLE sales (
  id bigint PRIMARY KEY DEFAULT nextval('event_ids'),
  date date NOT NULL,
  logged_at timestamptz(3) NOT NULL,
  hidden_at timestamptz(3)
);

CREATE TABLE purchases (
  id bigint PRIMARY KEY DEFAULT nextval('event_ids'),
  set_id bigint NOT NULL REFERENCES sets DEFERRABLE INITIALLY DEFERRED,
  user_id bigint REFERENCES users ON DELETE SET NULL,
  -- The buyer's own find, when it was logged as bought.
  find_id bigint UNIQUE,
  sale_id bigint REFERENCES sales ON DELETE SET NULL,
  date date CHECK (date IS NOT NULL OR is_private),
  notes text,
  photos text[] NOT NULL DEFAULT '{}',
  is_private boolean NOT NULL DEFAULT false,
  -- Its find was switched to spotted. Switching back restores the purchase.
  is_dormant boolean NOT NULL DEFAULT false,
  -- The logger disputes it, so it stays in its buyer's collection only.
  is_rejected boolean NOT NULL DEFAULT false,
  logged_at timestamptz(3) NOT NULL,
  hidden_at timestamptz(3),
  FOREIGN KEY (find_id, set_id) REFERENCES finds (id, set_id)
);
CREATE INDEX purchases_by_set ON purchases (set_id);
CREATE INDEX purchases_by_user ON purchases (user_id);
CREATE INDEX purchases_by_sale ON purchases (sale_id) WHERE sale_id IS NOT NULL;

-- The private side of a purchase.
CREATE TABLE collection_items (
  purchase_id bigint PRIMARY KEY REFERENCES purchases ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  price_paid_cents integer,
  currency text,
  serial_number text,
  manufactured_on text CHECK (manufactured_on ~ '^\d{4}(-\d\d)?$'),
  item_condition text,
  hours integer,
  repair_notes text,
  CHECK ((price_paid_cents IS NULL) = (currency IS NULL))
);
CREATE INDEX collection_items_by_user ON collection_items (user_id);

CREATE TABLE model_links (
  set_id bigint PRIMARY KEY REFERENCES sets ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  -- NULL when a person removed the link, which stops the title from restoring it.
  model_id bigint REFERENCES models,
  user_id bigint REFERENCES users ON DELETE SET NULL,
  linked_at timestamptz(3) NOT NULL
);
CREATE INDEX model_links_by_model ON model_links (model_id);
CREATE INDEX model_links_by_user ON model_links (user_id);

CREATE TABLE set_merges (
  set_id bigint PRIMARY KEY REFERENCES sets ON DELETE CASCADE,
  -- The survivor at the time. It may have been merged since.
  into_set_id bigint NOT NULL REFERENCES sets ON DELETE CASCADE,
  merged_at timestamptz(3) NOT NULL,
  -- Format version 1 showed the survivor, whatever its age. Its merges go on doing so.
  prefers_survivor boolean NOT NULL DEFAULT false,
  CHECK (set_id <> into_set_id)
);
CREATE INDEX set_merges_by_survivor ON set_merges (into_set_id);

-- Hiding a merged set adds a row for each member, so that undoing the merge reveals nothing.
CREATE TABLE hidden_sets (
  set_id bigint PRIMARY KEY REFERENCES sets ON DELETE CASCADE,
  hidden_at timestamptz(3) NOT NULL
);

-- The queue that saved searches and favorites read.
CREATE TABLE set_changes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  set_id bigint NOT NULL,
  -- The row of sets before the change, or NULL for a new set.
  previous jsonb,
  queued_at timestamptz(3) NOT NULL
);

ALTER TABLE submissions
  DROP CONSTRAINT submissions_type_check,
  ADD CHECK (type IN ('find', 'sighting', 'acquisition', 'edit')),
  ADD find_id bigint UNIQUE REFERENCES finds ON DELETE SET NULL,
  ADD sighting_id bigint UNIQUE REFERENCES sightings ON DELETE SET NULL,
  -- Not unique: a later submission can restore a dormant purchase.
  ADD purchase_id bigint REFERENCES purchases ON DELETE SET NULL,
  ADD CHECK (num_nonnulls(find_id, sighting_id, purchase_id) <= 1);
CREATE INDEX submissions_by_purchase ON submissions (purchase_id);
