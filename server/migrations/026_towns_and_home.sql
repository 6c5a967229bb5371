ALTER TABLE towns ADD population integer NOT NULL DEFAULT 0;
-- The server then loads the bundled places again, and keeps imported postal codes.
DELETE FROM loaded_datasets WHERE name = 'places';
-- As getTownKey does: "Duesseldorf" and "Düsseldorf" share a key.
UPDATE postal_codes SET town_key = regexp_replace(town_key, '(a|o|(?<![aeq])u)e', '\1', 'g')
WHERE country IN ('AT', 'CH', 'DE', 'FI', 'LI', 'LU', 'SE');

-- A home is a postal code, or a position with the name of its town, or only a country.
ALTER TABLE users
  ADD home_lat double precision,
  ADD home_lng double precision,
  ADD home_locality text,
  ADD CHECK ((home_lat IS NULL) = (home_lng IS NULL));
