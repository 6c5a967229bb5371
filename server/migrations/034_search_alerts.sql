ALTER TABLE saved_searches
  ADD client_id text,
  -- The operands of the filters, which the matcher reads as columns. It computes them again when
  -- their version is not its own.
  ADD filter_values jsonb,
  ADD filter_values_version text NOT NULL DEFAULT '',
  -- Changes up to this one were already in the Feed when the search was saved.
  ADD last_known_change_id bigint NOT NULL DEFAULT 0,
  -- A job deletes the row later, because deleting it would wait for the matcher's foreign key locks.
  ADD deleted_at timestamptz(3),
  ADD UNIQUE (user_id, client_id),
  ADD CHECK (deleted_at IS NULL OR NOT alerts_on);
CREATE INDEX saved_searches_alerting_by_user ON saved_searches (user_id) WHERE alerts_on;
CREATE INDEX saved_searches_by_deletion ON saved_searches (deleted_at) WHERE deleted_at IS NOT NULL;

UPDATE saved_searches SET last_known_change_id = known.change_id
FROM (
  SELECT search_id, max(set_changes.id) AS change_id
  FROM saved_search_matches JOIN set_changes USING (set_id)
  WHERE NOT is_new AND queued_at <= matched_at GROUP BY search_id
) AS known
WHERE known.search_id = saved_searches.id;

CREATE TEMPORARY TABLE released_matches AS
SELECT matches.id, search_id, user_id, set_id, matched_at,
  matches.id <= seen_match_id AS is_seen, matches.id <= notified_match_id AS is_pushed
FROM saved_search_matches AS matches JOIN saved_searches ON saved_searches.id = search_id
WHERE is_new;

DROP TABLE saved_search_matches, alert_deliveries;

-- The searches that have matches to push.
CREATE TABLE waiting_searches (
  search_id bigint PRIMARY KEY REFERENCES saved_searches ON DELETE CASCADE,
  due_at timestamptz(3) NOT NULL
);
CREATE INDEX waiting_searches_by_due_time ON waiting_searches (due_at, search_id);

INSERT INTO notifications (user_id, kind, set_id, actor_id, price_cents, currency, search_ids,
  created_at, read_at, opened_at)
SELECT user_id, 'search_match', sets.id, sets.logged_by, sets.price_cents, sets.currency,
  coalesce(array_agg(search_id) FILTER (WHERE NOT is_seen), array_agg(search_id)), min(matched_at),
  CASE WHEN bool_and(is_seen) THEN min(matched_at) END,
  CASE WHEN bool_and(is_seen) THEN min(matched_at) END
FROM released_matches JOIN sets ON sets.id = set_id
GROUP BY user_id, sets.id ORDER BY min(released_matches.id);

INSERT INTO digest_matches (notification_id)
SELECT DISTINCT notifications.id FROM released_matches JOIN notifications USING (user_id, set_id)
WHERE is_seen OR is_pushed OR actor_id = user_id;

INSERT INTO waiting_searches (search_id, due_at)
SELECT searches.id, min(created_at) FROM notifications, unnest(search_ids) AS searches(id)
WHERE NOT EXISTS (SELECT FROM digest_matches WHERE notification_id = notifications.id)
GROUP BY searches.id;

INSERT INTO notifications (user_id, kind, search_id, created_at, pushed_at)
SELECT user_id, 'search_digest', id, last_notified_at, last_notified_at
FROM saved_searches WHERE last_notified_at IS NOT NULL;

DROP TABLE released_matches;
ALTER TABLE saved_searches DROP last_notified_at, DROP notified_match_id, DROP seen_match_id;
