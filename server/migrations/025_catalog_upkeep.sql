-- Since when no set has referred to an unconfirmed model.
ALTER TABLE models ADD unused_since timestamptz(3);

-- Rises with each write by a person or an import. It tells servers when to rebuild the manifest.
ALTER TABLE catalog_state ADD write_count bigint NOT NULL DEFAULT 0;

-- One per group of a model's sets, so that no count or page reads the model's whole history.
CREATE INDEX sets_available_by_model ON sets (model_id, available_until) INCLUDE (logged_by)
  WHERE model_id IS NOT NULL AND visibility = 'public' AND merged_into IS NULL;
CREATE INDEX sets_ending_by_model ON sets (model_id, ends_at, id)
  WHERE model_id IS NOT NULL AND ends_at < 'infinity';
CREATE INDEX sets_owned_by_model ON sets (model_id, listed_at, id) WHERE status = 'owned';
