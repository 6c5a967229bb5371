-- Every foreign key to users is ON DELETE CASCADE (private data) or ON DELETE SET NULL (public
-- contributions) and has an index, so deleting the row deletes the account.
CREATE TABLE users (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  username text NOT NULL UNIQUE,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  home_postal_code text,
  home_country text NOT NULL DEFAULT 'US',
  points integer NOT NULL DEFAULT 0,
  role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'moderator')),
  created_at timestamptz(3) NOT NULL,
  banned_at timestamptz(3)
);

CREATE TABLE sessions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  token_hash bytea NOT NULL UNIQUE,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);
