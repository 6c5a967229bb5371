CREATE TABLE towns (
  country text NOT NULL,
  town text NOT NULL,
  town_key text COLLATE "C" NOT NULL,
  -- The form shown after the town: an abbreviation where the country uses them, else the name.
  region text,
  region_name text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- A proxy for population, which ranks suggestions.
  postal_code_count integer NOT NULL
);
CREATE INDEX towns_by_name ON towns (country, town_key);
CREATE INDEX towns_by_position ON towns USING spgist (point(lng, lat));

CREATE TABLE postal_codes (
  country text NOT NULL,
  postal_key text COLLATE "C" NOT NULL,
  town text NOT NULL,
  town_key text COLLATE "C" NOT NULL,
  region text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (country, postal_key)
);
CREATE INDEX postal_codes_by_position ON postal_codes USING spgist (point(lng, lat));
