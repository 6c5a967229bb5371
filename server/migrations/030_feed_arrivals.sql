-- Every open Feed asks each minute for the sets that changed lately. With `WHERE in_feed`, the
-- planner would prefer this small index to the covering ones, and read every row of the Feed.
CREATE INDEX sets_by_change ON sets (changed_at);
