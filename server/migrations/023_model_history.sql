ALTER TABLE models
  -- The fields that were decoded from the number. A live revision of one overrides this.
  ADD COLUMN decoded_fields text[] NOT NULL DEFAULT '{}',
  -- The model that this one was merged into. merged_into is the end of that chain.
  ADD COLUMN merge_target_id bigint REFERENCES models;
CREATE INDEX models_by_survivor ON models (merged_into) WHERE merged_into IS NOT NULL;
CREATE INDEX models_by_direct_merge_target ON models (merge_target_id)
  WHERE merge_target_id IS NOT NULL;

ALTER TABLE model_revisions
  DROP CONSTRAINT model_revisions_kind_check,
  ADD CHECK (kind IN ('create', 'edit', 'merge')),
  ADD COLUMN merged_model_id bigint REFERENCES models,
  ADD CHECK ((kind = 'merge') = (merged_model_id IS NOT NULL)),
  -- As its author saved it. diff is the public copy, without the text of hidden revisions.
  ADD COLUMN original_diff jsonb,
  ADD COLUMN is_reverted_by_hide boolean NOT NULL DEFAULT false,
  -- The newest revision from which a moderator has struck this hidden revision's text.
  ADD COLUMN struck_through_id bigint REFERENCES model_revisions,
  ADD CHECK (hidden_at IS NOT NULL OR (NOT is_reverted_by_hide AND struck_through_id IS NULL));
UPDATE model_revisions SET original_diff = diff;
ALTER TABLE model_revisions ALTER COLUMN original_diff SET NOT NULL;
