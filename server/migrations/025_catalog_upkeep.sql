-- Since when no set has referred to an unconfirmed model.
ALTER TABLE models ADD unused_since timestamptz(3);

-- Rises with each write by a person or an import. It tells servers when to rebuild the manifest.
ALTER TABLE catalog_state ADD write_count bigint NOT NULL DEFAULT 0;
