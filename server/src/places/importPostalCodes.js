import sql from 'sql-template-tag';
import { groupByKey } from '../groupByKey.js';
import { getMedianPoint } from './medianPoint.js';
import { findNearestTowns, findTownsByKeys } from './placeQueries.js';
import { getTownKey } from './townAliases.js';

async function loadKnownTownPredicate(database, rows) {
  const towns = await findTownsByKeys(
    database,
    rows.map(({ country, town }) => ({ country, key: getTownKey(town, country) })),
  );
  const knownKeys = new Set(towns.map(({ country, key }) => `${country}:${key}`));
  return ({ country, town }) => knownKeys.has(`${country}:${getTownKey(town, country)}`);
}

/** Stores one centroid per postal code of a parsed dump, and returns how many there are. */
export async function importPostalCodes(database, rows) {
  const groups = [...groupByKey(rows, (row) => `${row.country}:${row.postalKey}`).values()];
  const centroids = groups.map(getMedianPoint);
  const nearestTowns = await findNearestTowns(database, centroids);
  const isKnownTown = await loadKnownTownPredicate(database, rows);

  const postalCodes = groups.map((group, index) => {
    const [{ country, postalKey }] = group;
    const nearestTown = nearestTowns[index]?.country === country ? nearestTowns[index] : null;
    // Dumps also list companies and landmarks as place names.
    const { town } = group.find(isKnownTown) ?? nearestTown ?? group[0];
    return {
      country,
      postal_key: postalKey,
      town,
      town_key: getTownKey(town, country),
      region: nearestTown?.region,
      ...centroids[index],
    };
  });

  await database.query(sql`
    INSERT INTO postal_codes
    SELECT * FROM json_populate_recordset(NULL::postal_codes, ${JSON.stringify(postalCodes)})
    ON CONFLICT (country, postal_key) DO UPDATE
    SET (town, town_key, region, lat, lng) =
      (excluded.town, excluded.town_key, excluded.region, excluded.lat, excluded.lng)`);
  return postalCodes.length;
}
