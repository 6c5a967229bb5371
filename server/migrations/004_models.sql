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
  updated_by bigint REFERENCES users ON DELETE SET NULL
);
