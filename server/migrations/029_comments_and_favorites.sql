ALTER TABLE comments ADD client_id text;
CREATE UNIQUE INDEX comments_by_client_id ON comments (user_id, client_id);
DROP INDEX comments_by_user;

-- A favorite outlives its set, so that it can say that the set was removed. Set ids are not reused.
ALTER TABLE favorites DROP CONSTRAINT favorites_set_id_fkey;
