CREATE TYPE set_type AS ENUM ('tv', 'broadcast', 'computer', 'arcade', 'other');

CREATE TABLE models (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  brand text NOT NULL,
  model_number text NOT NULL,
  type set_type NOT NULL,
  screen_size_in double precision,
  tube_type text,
  inputs text[] NOT NULL DEFAULT '{}',
  year_from integer,
  year_to integer,
  notes text NOT NULL DEFAULT '',
  updated_at timestamptz(3) NOT NULL,
  updated_by bigint REFERENCES users ON DELETE SET NULL,
  -- "<brand> <model number>" without case, accents or punctuation.
  name_key text COLLATE "C" NOT NULL,
  -- The name_key under which a file added the model, so that an import finds it after a rename.
  imported_name_key text,
  -- When the job next matches sets against this model.
  relink_at timestamptz(3),
  removed_at timestamptz(3)
);
CREATE UNIQUE INDEX models_by_name ON models (name_key) WHERE removed_at IS NULL;
CREATE INDEX models_by_editor ON models (updated_by) WHERE updated_by IS NOT NULL;
CREATE INDEX models_by_relink_time ON models (relink_at) WHERE relink_at IS NOT NULL;

-- One row. Catalog writes lock it, and the version tells servers when to rebuild the title reader.
CREATE TABLE catalog_state (
  version uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO catalog_state DEFAULT VALUES;

CREATE TABLE model_revisions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  model_id bigint NOT NULL REFERENCES models,
  user_id bigint REFERENCES users ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('create', 'edit')),
  -- {"tubeType": {"from": null, "to": "Trinitron"}}
  diff jsonb NOT NULL,
  status text NOT NULL DEFAULT 'live' CHECK (status IN ('live', 'reverted')),
  created_at timestamptz(3) NOT NULL,
  -- NULL once the points are paid or forfeited.
  points_due_at timestamptz(3),
  hidden_at timestamptz(3)
);
CREATE INDEX model_revisions_by_model ON model_revisions (model_id, created_at, id);
CREATE INDEX model_revisions_by_user ON model_revisions (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX model_revisions_by_due_time ON model_revisions (points_due_at)
  WHERE points_due_at IS NOT NULL;
