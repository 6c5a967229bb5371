CREATE TABLE reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  target_type text NOT NULL CHECK (
    target_type IN ('comment', 'message', 'set', 'revision', 'user')
  ),
  target_id bigint NOT NULL,
  -- For a report on a set: the other set that it may duplicate.
  duplicate_of_set_id bigint REFERENCES sets ON DELETE CASCADE,
  reporter_id bigint REFERENCES users ON DELETE SET NULL,
  -- True for a likely duplicate that ingestion found.
  is_automatic boolean NOT NULL DEFAULT false,
  reason text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX reports_by_automatic_pair
  ON reports (least(target_id, duplicate_of_set_id), greatest(target_id, duplicate_of_set_id))
  WHERE is_automatic;
