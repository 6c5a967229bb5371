-- Every foreign key to users is ON DELETE CASCADE (private data) or ON DELETE SET NULL (public
-- contributions) and has an index, so deleting the row deletes the account.
CREATE TABLE users (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  username text NOT NULL UNIQUE,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  -- The WebAuthn user handle. Authenticators store it, so it is random rather than the id.
  passkey_handle uuid NOT NULL DEFAULT gen_random_uuid(),
  home_postal_code text,
  home_country text NOT NULL DEFAULT 'US',
  points integer NOT NULL DEFAULT 0,
  role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'moderator')),
  created_at timestamptz(3) NOT NULL,
  banned_at timestamptz(3)
);
CREATE INDEX users_by_points ON users (points) WHERE banned_at IS NULL;

CREATE TABLE sessions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  token_hash bytea NOT NULL UNIQUE,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_last_use ON sessions (last_used_at);

-- One row per user: a new code replaces the previous one.
CREATE TABLE reset_codes (
  user_id bigint PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE passkeys (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  credential_id text NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  signature_count bigint NOT NULL,
  is_synced boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3)
);
CREATE INDEX passkeys_by_user ON passkeys (user_id);

-- user_id is the registering user, or NULL for a sign-in challenge.
CREATE TABLE passkey_challenges (
  challenge text PRIMARY KEY,
  user_id bigint REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX passkey_challenges_by_user ON passkey_challenges (user_id);
