CREATE TABLE point_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  amount integer NOT NULL,
  reason text NOT NULL CHECK (
    reason IN ('model_edit', 'set_link', 'duplicate_flag_confirmed', 'find_logged')
  ),
  ref_id bigint NOT NULL,
  at timestamptz(3) NOT NULL,
  -- Nothing is rewarded twice.
  UNIQUE (reason, ref_id)
);
CREATE INDEX point_entries_by_user ON point_entries (user_id, reason, at);
