-- The public position is the center of a town or a postal code, which can be miles from the set.
ALTER TABLE finds ADD is_town_only boolean;
UPDATE finds
SET is_town_only = location ->> 'lat' IS NULL
  OR num_nonnulls(location ->> 'place', location ->> 'precision') > 0
FROM find_locations WHERE find_id = finds.id;
