-- With sets_in_feed_by_token, lets a new model find the sets that name it, past ones included.
CREATE INDEX sets_outside_feed_by_token ON sets USING gin (search_tokens) WHERE NOT in_feed;
