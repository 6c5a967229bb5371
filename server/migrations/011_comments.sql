CREATE TABLE comments (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  set_id bigint NOT NULL REFERENCES sets ON DELETE CASCADE,
  user_id bigint REFERENCES users ON DELETE SET NULL,
  body text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  hidden_at timestamptz(3)
);
CREATE INDEX comments_by_set ON comments (set_id, created_at, id);
CREATE INDEX comments_by_user ON comments (user_id);
