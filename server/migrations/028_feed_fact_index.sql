-- Facts that never occur together would otherwise take a scan of a whole covering index.
CREATE INDEX sets_in_feed_by_facts ON sets (screen_size_in, scan_type)
  INCLUDE (id, listed_at, ends_at, logged_by, input_keys)
  WHERE in_feed;

-- Nearly every set in the Feed is available. The planner would count the conditions as independent.
DROP STATISTICS sets_feed_membership;
CREATE STATISTICS sets_feed_membership (mcv) ON in_feed, ends_at, available_until FROM sets;
ANALYZE sets;
