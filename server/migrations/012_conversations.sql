-- Deleting either member deletes the conversation and all of its messages.
CREATE TABLE conversations (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  lower_user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  higher_user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL until the first message, which keeps an empty conversation out of both inboxes.
  last_message_at timestamptz(3),
  UNIQUE (lower_user_id, higher_user_id),
  CHECK (lower_user_id < higher_user_id)
);
CREATE INDEX conversations_by_higher_user ON conversations (higher_user_id);

CREATE TABLE messages (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  conversation_id bigint NOT NULL REFERENCES conversations ON DELETE CASCADE,
  -- The conversation's two members, so neither needs a foreign key of its own.
  sender_id bigint NOT NULL,
  recipient_id bigint NOT NULL,
  -- The sender's optional idempotency key.
  client_id text,
  body text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  hidden_at timestamptz(3),
  UNIQUE (client_id, sender_id, conversation_id)
);
CREATE INDEX messages_by_conversation ON messages (conversation_id, created_at, id);
CREATE INDEX messages_unread_by_recipient ON messages (recipient_id, conversation_id)
  WHERE read_at IS NULL AND hidden_at IS NULL;

CREATE TABLE blocks (
  blocker_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_by_blocked_user ON blocks (blocked_id);
