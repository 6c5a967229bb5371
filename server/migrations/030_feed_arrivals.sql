-- Every open Feed asks each minute for the sets that changed lately.
CREATE INDEX sets_in_feed_by_change ON sets (changed_at) WHERE in_feed;
