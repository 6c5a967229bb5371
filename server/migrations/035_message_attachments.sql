ALTER TABLE messages
  -- The set whose card the message carries.
  ADD set_id bigint REFERENCES sets ON DELETE SET NULL,
  -- A copy of the find's exact position, so that a later edit of the find discloses nothing new.
  ADD spot_lat double precision,
  ADD spot_lng double precision,
  ADD CHECK ((spot_lat IS NULL) = (spot_lng IS NULL));
CREATE INDEX messages_by_set ON messages (set_id) WHERE set_id IS NOT NULL;
CREATE INDEX messages_with_set_by_conversation ON messages (conversation_id, id)
  WHERE set_id IS NOT NULL;
