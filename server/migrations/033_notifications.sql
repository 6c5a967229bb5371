-- Activity lists every kind but two, which exist only to be pushed: `message`, and `search_digest`,
-- which announces the matches that a saved search has gathered.
CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN (
    'search_match', 'price_drop', 'auction_ending', 'comment', 'sighting', 'moderation',
    'message', 'search_digest'
  )),
  set_id bigint REFERENCES sets ON DELETE CASCADE,
  actor_id bigint REFERENCES users ON DELETE SET NULL,
  comment_id bigint REFERENCES comments ON DELETE CASCADE,
  sighting_id bigint REFERENCES sightings ON DELETE CASCADE,
  purchase_id bigint REFERENCES purchases ON DELETE CASCADE,
  message_id bigint REFERENCES messages ON DELETE CASCADE,
  -- The search that a digest announces.
  search_id bigint REFERENCES saved_searches ON DELETE CASCADE,
  -- The user's searches that the set meets. A row for each would double the cost of a match. The
  -- id of a deleted search may remain, and is never used again.
  search_ids bigint[] NOT NULL DEFAULT '{}',
  data jsonb NOT NULL DEFAULT '{}',
  -- The set's price when the notification was recorded.
  price_cents integer,
  currency text,
  created_at timestamptz(3) NOT NULL,
  -- When a gateway last accepted a digest.
  pushed_at timestamptz(3),
  -- Seen in Activity, or opened.
  read_at timestamptz(3),
  -- The user opened the set, or ran a search that it matched.
  opened_at timestamptz(3) CHECK (opened_at IS NULL OR read_at IS NOT NULL)
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at, id);
CREATE INDEX notifications_by_set ON notifications (set_id, user_id) WHERE set_id IS NOT NULL;
CREATE INDEX notifications_by_age ON notifications (created_at);
CREATE INDEX notifications_by_actor ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_by_comment ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX notifications_by_sighting ON notifications (sighting_id) WHERE sighting_id IS NOT NULL;
CREATE INDEX notifications_by_purchase ON notifications (purchase_id) WHERE purchase_id IS NOT NULL;
CREATE INDEX notifications_by_message ON notifications (message_id) WHERE message_id IS NOT NULL;
CREATE INDEX notifications_by_search ON notifications (search_id) WHERE search_id IS NOT NULL;

-- The matches that a digest has taken, each with the price that it told. They are apart from
-- `notifications`, so that marking a match as read never waits for the job that writes digests.
CREATE TABLE digest_matches (
  notification_id bigint PRIMARY KEY REFERENCES notifications ON DELETE CASCADE,
  digest_id bigint REFERENCES notifications ON DELETE SET NULL,
  price_cents integer,
  currency text
);
CREATE INDEX digest_matches_by_digest ON digest_matches (digest_id);

-- A row per push that is still to be sent, so that a retry for one device repeats nothing on another.
CREATE TABLE push_deliveries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  notification_id bigint NOT NULL REFERENCES notifications ON DELETE CASCADE,
  device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
  next_attempt_at timestamptz(3) NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  UNIQUE (notification_id, device_id)
);
CREATE INDEX push_deliveries_by_device ON push_deliveries (device_id);
CREATE INDEX push_deliveries_by_due_time ON push_deliveries (next_attempt_at, id);

CREATE TABLE muted_push_kinds (
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  PRIMARY KEY (user_id, kind)
);
