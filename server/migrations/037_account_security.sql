-- When the session's user last gave a password, a passkey or a reset code. NULL counts as long ago.
ALTER TABLE sessions ADD COLUMN authenticated_at timestamptz(3);

-- Why a token no longer works. A row names no user, so it outlives a deleted account.
CREATE TABLE session_endings (
  token_hash bytea PRIMARY KEY,
  reason text NOT NULL
    CHECK (reason IN ('signed_out', 'password_changed', 'banned', 'account_deleted')),
  ended_at timestamptz(3) NOT NULL
);
CREATE INDEX session_endings_by_time ON session_endings (ended_at);

-- Codes sent by mail. A new code replaces the previous one of its user and purpose.
CREATE TABLE verification_codes (
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('password_reset', 'email_change', 'account_deletion')),
  -- The recipient.
  email text NOT NULL,
  code_hash text NOT NULL,
  -- The request's optional idempotency key.
  client_id text,
  attempt_count integer NOT NULL DEFAULT 0,
  -- A used code stays until it expires, so that a retried request is recognized.
  is_used boolean NOT NULL DEFAULT false,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

INSERT INTO verification_codes (user_id, purpose, email, code_hash, attempt_count, expires_at)
SELECT user_id, 'password_reset', email, code_hash, attempt_count, expires_at
FROM reset_codes JOIN users ON users.id = reset_codes.user_id;

DROP TABLE reset_codes;
