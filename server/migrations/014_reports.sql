CREATE TABLE reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  target_type text NOT NULL CHECK (
    target_type IN ('comment', 'message', 'set', 'entry', 'revision', 'user')
  ),
  -- A merge does not rewrite set ids here: readers follow sets.merged_into.
  target_id bigint NOT NULL,
  -- For a report on a set: the other set that it may duplicate.
  duplicate_of_set_id bigint REFERENCES sets ON DELETE CASCADE,
  -- Copied from the target, so that its author cannot avoid a ban by deleting it.
  author_id bigint REFERENCES users ON DELETE SET NULL,
  reporter_id bigint REFERENCES users ON DELETE SET NULL,
  -- True for a likely duplicate that ingestion found.
  is_automatic boolean NOT NULL DEFAULT false,
  reason text NOT NULL,
  note text NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
  created_at timestamptz(3) NOT NULL,
  resolved_by bigint REFERENCES users ON DELETE SET NULL,
  resolved_at timestamptz(3)
);
-- Resolved reports count too, so that ingestion never queues a dismissed pair again.
CREATE UNIQUE INDEX reports_by_automatic_pair
  ON reports (least(target_id, duplicate_of_set_id), greatest(target_id, duplicate_of_set_id))
  WHERE is_automatic;
CREATE UNIQUE INDEX reports_open_by_target
  ON reports (target_type, target_id, reporter_id, coalesce(duplicate_of_set_id, 0))
  WHERE status = 'open';
CREATE INDEX reports_open_by_recency ON reports (created_at, id) WHERE status = 'open';
CREATE INDEX reports_by_duplicate_set ON reports (duplicate_of_set_id);
CREATE INDEX reports_by_author ON reports (author_id);
CREATE INDEX reports_by_reporter ON reports (reporter_id);
CREATE INDEX reports_by_resolver ON reports (resolved_by);
