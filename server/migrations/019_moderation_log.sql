CREATE TABLE moderation_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  action text NOT NULL CHECK (action IN ('dismiss', 'hide', 'revert', 'ban', 'merge')),
  moderator_id bigint REFERENCES users ON DELETE SET NULL,
  -- These four are copied from the report.
  target_type text NOT NULL,
  target_id bigint NOT NULL,
  author_id bigint REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL,
  -- A ban hides its target only if that is still there.
  hides_target boolean NOT NULL CHECK (action = 'ban' OR hides_target = (action = 'hide')),
  created_at timestamptz(3) NOT NULL,
  undone_at timestamptz(3),
  undone_by bigint REFERENCES users ON DELETE SET NULL
);
CREATE INDEX moderation_actions_by_recency ON moderation_actions (created_at, id);
CREATE INDEX moderation_actions_by_moderator ON moderation_actions (moderator_id);
CREATE INDEX moderation_actions_by_author ON moderation_actions (author_id);
CREATE INDEX moderation_actions_by_undoer ON moderation_actions (undone_by);

-- NULL in rows from before the log.
ALTER TABLE hidden_sets ADD action_id bigint REFERENCES moderation_actions;
ALTER TABLE set_merges ADD action_id bigint UNIQUE REFERENCES moderation_actions;

ALTER TABLE reports
  ADD action_id bigint REFERENCES moderation_actions,
  -- What the reporter saw, in case its author edits or deletes it.
  ADD reported_text text,
  ADD CHECK (status = 'open' OR reported_text IS NULL);
CREATE INDEX reports_by_action ON reports (action_id) WHERE action_id IS NOT NULL;

UPDATE reports SET reported_text = CASE target_type
  WHEN 'comment' THEN (SELECT body FROM comments WHERE id = target_id)
  WHEN 'message' THEN (SELECT body FROM messages WHERE id = target_id)
  WHEN 'set' THEN (
    SELECT concat_ws(E'\n', sets.title, notes)
    FROM sets LEFT JOIN finds ON set_id = sets.id AND hidden_at IS NULL WHERE sets.id = target_id
  )
  WHEN 'entry' THEN (
    SELECT notes FROM finds WHERE id = target_id
    UNION ALL SELECT notes FROM sightings WHERE id = target_id
    UNION ALL SELECT notes FROM purchases WHERE id = target_id
  )
END
WHERE status = 'open' AND NOT is_automatic;
