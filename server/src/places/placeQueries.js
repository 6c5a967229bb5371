import { calculateDistanceMi } from '@scanline-scout/common/distance.js';
import sql from 'sql-template-tag';
import { prepareStatement } from '../database/preparedStatements.js';
import { queryFirstRow, queryRows } from '../database/query.js';

const MAX_NEAREST_DISTANCE_MI = 100;
const MAX_TOWN_PREFIX_MATCHES = 200;

const TOWN_COLUMNS = sql`
  country, town, town_key AS "townKey", region, region_name AS "regionName", lat, lng, population`;
const POSTAL_COLUMNS = sql`
  country, postal_key AS "postalKey", town, town_key AS "townKey", region, lat, lng`;

/** Runs `lookup` for each `{country, key}` of `inputs` in one statement. Rows carry their `key`. */
async function queryByKeys(database, inputs, lookup) {
  if (inputs.length === 0) {
    return [];
  }
  return queryRows(
    database,
    sql`
      SELECT input.key, found.*
      FROM (
        SELECT DISTINCT * FROM json_to_recordset(${JSON.stringify(inputs)})
          AS input(country text, key text)
      ) AS input, LATERAL (${lookup} OFFSET 0) AS found`,
  );
}

export function findPostalCodesByPrefixes(database, prefixes) {
  // "~" sorts after every digit and letter.
  const lookup = sql`
    SELECT ${POSTAL_COLUMNS} FROM postal_codes
    WHERE country = input.country AND postal_key >= input.key AND postal_key < input.key || '~'`;
  return queryByKeys(database, prefixes, lookup);
}

export function findTownsByKeys(database, townKeys) {
  const lookup = sql`
    SELECT ${TOWN_COLUMNS} FROM towns WHERE country = input.country AND town_key = input.key`;
  return queryByKeys(database, townKeys, lookup);
}

export function findPostalCode(database, { country, postalKey }) {
  return queryFirstRow(
    database,
    prepareStatement(sql`
      SELECT ${POSTAL_COLUMNS} FROM postal_codes
      WHERE country = ${country} AND postal_key = ${postalKey}`),
  );
}

export async function hasPostalCodes(database, country) {
  const row = await queryFirstRow(
    database,
    sql`SELECT min(postal_key) AS "firstKey" FROM postal_codes WHERE country = ${country}`,
  );
  return row.firstKey !== null;
}

/**
 * Returns the towns that start with `prefix` or have one of `otherKeys`: exact matches first, then
 * larger towns. `prefix` holds only letters and digits.
 */
export function findTownsByPrefix(database, { country, prefix, otherKeys }) {
  return queryRows(
    database,
    sql`
      SELECT ${TOWN_COLUMNS} FROM towns
      WHERE country = ${country} AND (town_key LIKE ${`${prefix}%`} OR town_key = ANY(${otherKeys}))
      ORDER BY town_key = ${prefix} DESC, population DESC, postal_code_count DESC, town_key, region
      LIMIT ${MAX_TOWN_PREFIX_MATCHES}`,
  );
}

// The indexes order by plain degrees. Their first few rows are then ordered by true distance.
const NEAREST_FIRST = sql`ORDER BY point(lng, lat) <-> point(input.lng, input.lat) LIMIT 4`;

async function findNearestRows(database, points, candidates) {
  if (points.length === 0) {
    return [];
  }
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  const rows = await queryRows(
    database,
    sql`
      SELECT nearest.*
      FROM unnest(${latitudes}::float8[], ${longitudes}::float8[])
        WITH ORDINALITY AS input(lat, lng, index),
      LATERAL (
        SELECT * FROM (${candidates}) AS candidates
        ORDER BY (lat - input.lat) ^ 2 + ((lng - input.lng) * cosd(input.lat)) ^ 2 LIMIT 1
      ) AS nearest
      ORDER BY input.index`,
  );
  return rows.map((row, index) =>
    calculateDistanceMi(row, points[index]) <= MAX_NEAREST_DISTANCE_MI ? row : null,
  );
}

/** Returns the nearest town of each point, or null where there is none in range. */
export function findNearestTowns(database, points) {
  // A US point gets the town of its mailing address ("Chicago"), not a neighborhood.
  const candidates = sql`
    (
      SELECT country, town, region, lat, lng FROM towns
      WHERE country <> 'US' OR postal_code_count > 0 ${NEAREST_FIRST}
    )
    UNION ALL
    SELECT country, towns.town, region, nearby.lat, nearby.lng
    FROM (SELECT * FROM postal_codes ${NEAREST_FIRST}) AS nearby
    JOIN towns USING (country, town_key, region)
    WHERE country = 'US'`;
  return findNearestRows(database, points, candidates);
}

export function findNearestPostalCodes(database, points) {
  return findNearestRows(
    database,
    points,
    sql`SELECT ${POSTAL_COLUMNS} FROM postal_codes ${NEAREST_FIRST}`,
  );
}
