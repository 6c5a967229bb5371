import { groupByKey } from '../groupByKey.js';
import { matchLocation, normalizeLocation } from './locationMatching.js';
import { formatLocality } from './placeNames.js';
import { findNearestTowns, findPostalCodesByPrefixes, findTownsByKeys } from './placeQueries.js';

/**
 * Returns a loader that looks up the `keyName` of all its locations at once, and returns a getter
 * for one's rows. It looks up each key only once.
 */
function createCandidateLoader(database, keyName, findRows) {
  const rowsByKey = new Map();
  const getCacheKey = (location) => `${location.country}:${location[keyName]}`;

  return async function loadCandidates(locations) {
    const uncachedLocations = locations.filter(
      (location) => location[keyName] && !location.point && !rowsByKey.has(getCacheKey(location)),
    );
    const rows = await findRows(
      database,
      uncachedLocations.map((location) => ({ country: location.country, key: location[keyName] })),
    );
    const foundRowsByKey = groupByKey(rows, (row) => `${row.country}:${row.key}`);
    for (const cacheKey of uncachedLocations.map(getCacheKey)) {
      rowsByKey.set(cacheKey, foundRowsByKey.get(cacheKey) ?? []);
    }
    return (location) => rowsByKey.get(getCacheKey(location)) ?? [];
  };
}

async function loadNearestTowns(database, locations) {
  const unnamedLocations = locations.filter(
    ({ point, town, country }) => point && !(town && country),
  );
  const towns = await findNearestTowns(
    database,
    unnamedLocations.map(({ point }) => point),
  );
  return new Map(unnamedLocations.map((location, index) => [location, towns[index]]));
}

/** Returns a function like `geocodeLocations` that caches the rows it reads, for many batches. */
export function createGeocoder(database) {
  const loadPostalRows = createCandidateLoader(database, 'postalPrefix', findPostalCodesByPrefixes);
  const loadTowns = createCandidateLoader(database, 'townKey', findTownsByKeys);

  return async function geocodeBatch(rawLocations) {
    const locations = rawLocations.map(normalizeLocation);
    const getPostalRows = await loadPostalRows(locations);
    const getTowns = await loadTowns(locations);
    const nearestTowns = await loadNearestTowns(database, locations);

    return locations.map((location) => {
      const match = matchLocation(location, {
        postalRows: getPostalRows(location),
        towns: getTowns(location),
        nearestTown: nearestTowns.get(location),
      });
      return {
        lat: match?.lat ?? null,
        lng: match?.lng ?? null,
        locality: formatLocality(match ?? location),
        postalCode: location.postalKey,
        country: match?.country ?? location.country,
        isApproximate: match !== null && !match.isExact,
      };
    });
  };
}

/**
 * Geocodes each `{country, postalCode?, city?, region?, lat?, lng?}` in at most three statements.
 * Returns `{lat, lng, locality, postalCode, country, isApproximate}` for each, in order, with null
 * coordinates where the location is unknown or ambiguous.
 */
export function geocodeLocations(database, rawLocations) {
  return createGeocoder(database)(rawLocations);
}
