-- A device belongs to a session, so signing out or a ban stops its alerts.
CREATE TABLE devices (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id bigint NOT NULL REFERENCES sessions ON DELETE CASCADE,
  -- The APNs token or the Web Push endpoint.
  address text NOT NULL UNIQUE,
  registration jsonb NOT NULL
);
CREATE INDEX devices_by_user ON devices (user_id);
CREATE INDEX devices_by_session ON devices (session_id);

CREATE TABLE saved_searches (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  filters jsonb NOT NULL,
  -- The centroid of the filters' postal code.
  origin jsonb,
  alerts_on boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  last_notified_at timestamptz(3),
  -- The latest match that was pushed to any device, and the latest that the user has opened.
  notified_match_id bigint NOT NULL DEFAULT 0,
  seen_match_id bigint NOT NULL DEFAULT 0
);
CREATE INDEX saved_searches_by_user ON saved_searches (user_id, created_at, id);

-- One transaction at a time inserts new matches, so ids commit in order and can be watermarks.
CREATE TABLE saved_search_matches (
  id bigint GENERATED ALWAYS AS IDENTITY,
  search_id bigint NOT NULL REFERENCES saved_searches ON DELETE CASCADE,
  set_id bigint NOT NULL,
  -- The search's maximum price, if it has one.
  max_price_cents bigint,
  -- False for a set that already matched when the search was saved.
  is_new boolean NOT NULL,
  matched_at timestamptz(3) NOT NULL,
  PRIMARY KEY (search_id, id),
  UNIQUE (search_id, set_id)
);
CREATE INDEX saved_search_matches_by_age ON saved_search_matches (matched_at);

-- Progress is kept per device, so that a retry for one device repeats nothing on another.
CREATE TABLE alert_deliveries (
  search_id bigint NOT NULL REFERENCES saved_searches ON DELETE CASCADE,
  device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
  notified_match_id bigint NOT NULL,
  next_attempt_at timestamptz(3) NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (search_id, device_id)
);
CREATE INDEX alert_deliveries_by_device ON alert_deliveries (device_id);
