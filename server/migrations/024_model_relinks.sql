ALTER TABLE models DROP COLUMN relink_at;

-- The sets that a catalog change may affect and that have not been refreshed since.
CREATE TABLE set_relinks (
  set_id bigint PRIMARY KEY
);

-- The first collector who linked a set to a model. They hold its points while that link stands.
CREATE TABLE model_link_claims (
  set_id bigint NOT NULL REFERENCES sets ON DELETE CASCADE,
  model_id bigint NOT NULL REFERENCES models,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (set_id, model_id)
);
CREATE INDEX model_link_claims_by_user ON model_link_claims (user_id);

INSERT INTO model_link_claims
SELECT set_id, model_id, point_entries.user_id
FROM model_links JOIN point_entries ON (reason, ref_id) = ('set_link', set_id)
WHERE model_id IS NOT NULL;
