-- These tables hold what only their user may see. The public side is in sets and set_events.

CREATE TABLE finds (
  -- The id of the set that the find created. It differs from set_id after a merge.
  id bigint PRIMARY KEY,
  set_id bigint NOT NULL REFERENCES sets ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  -- As entered: exact coordinates, a postal code or a town.
  location jsonb NOT NULL,
  logged_event_id bigint NOT NULL UNIQUE REFERENCES set_events ON DELETE CASCADE,
  -- NULL for a spotted find.
  acquired_event_id bigint UNIQUE REFERENCES set_events ON DELETE SET NULL
);
CREATE INDEX finds_by_set ON finds (set_id);
CREATE INDEX finds_by_user ON finds (user_id);

CREATE TABLE collection_items (
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  set_id bigint NOT NULL REFERENCES sets ON DELETE CASCADE,
  price_paid_cents integer,
  currency text,
  acquired_on date NOT NULL,
  acquired_event_id bigint NOT NULL UNIQUE REFERENCES set_events ON DELETE CASCADE,
  added_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, set_id),
  CHECK ((price_paid_cents IS NULL) = (currency IS NULL))
);
CREATE INDEX collection_items_by_recency ON collection_items (user_id, added_at, set_id);
CREATE INDEX collection_items_by_set ON collection_items (set_id);

-- One row per draft that a phone has sent, so that a retry is not applied twice.
CREATE TABLE submissions (
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  -- NULL when the draft was withdrawn before it arrived.
  type text CHECK (type IN ('find', 'sighting', 'acquisition')),
  revision integer NOT NULL DEFAULT 0,
  -- NULL once withdrawn or deleted. The row stays, so that a late retry creates nothing.
  set_id bigint REFERENCES sets ON DELETE SET NULL,
  -- The event that the submission created, if any.
  event_id bigint UNIQUE REFERENCES set_events ON DELETE SET NULL,
  PRIMARY KEY (user_id, client_id)
);
CREATE INDEX submissions_by_set ON submissions (set_id);
