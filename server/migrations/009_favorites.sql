CREATE TABLE favorites (
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  set_id bigint NOT NULL REFERENCES sets ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, set_id)
);
CREATE INDEX favorites_by_recency ON favorites (user_id, created_at, set_id);
CREATE INDEX favorites_by_set ON favorites (set_id);
