import { calculateDistanceMi } from '@scanline-scout/common/distance.js';
import { compactPostalCode, getPostalKey } from '@scanline-scout/common/postalCodes.js';
import { groupByKey } from '../groupByKey.js';
import { getMedianPoint } from './medianPoint.js';
import { formatLocality, getNameKey } from './placeNames.js';
import { findNearestTowns, findPostalCodesByPrefixes, findTownsByKeys } from './placeQueries.js';
import { filterTownsByRegion, selectUniqueTown } from './townMatching.js';

// A shorter prefix of digits covers several states.
const MASKED_POSTAL_CODE = /^([A-Z\d]{3,}|[A-Z]\d)\*+$/;
const MAX_TOWN_TO_PREFIX_DISTANCE_MI = 75;

function hasCoordinates({ lat, lng }) {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return Number.isFinite(lat) && Number.isFinite(lng) && isInRange && (lat !== 0 || lng !== 0);
}

function parseLocation(location) {
  const { country = null, postalCode, city, region, lat, lng } = location ?? {};
  const postalKey = postalCode ? getPostalKey(postalCode, country) : null;
  const maskedPrefix = postalCode && MASKED_POSTAL_CODE.exec(compactPostalCode(postalCode))?.[1];
  return {
    country,
    town: city,
    townKey: city ? getNameKey(city) : null,
    region,
    postalKey,
    postalPrefix: postalKey ?? maskedPrefix,
    point: hasCoordinates({ lat, lng }) ? { lat, lng } : null,
  };
}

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

function findClosest(candidates, point) {
  return candidates.reduce((closest, candidate) =>
    calculateDistanceMi(candidate, point) < calculateDistanceMi(closest, point)
      ? candidate
      : closest,
  );
}

function matchWithinPrefix(location, postalRows, towns) {
  const rowsInTown = postalRows.filter((row) => row.townKey === location.townKey);
  if (rowsInTown.length > 0) {
    return { ...rowsInTown[0], ...getMedianPoint(rowsInTown) };
  }
  const center = getMedianPoint(postalRows);
  const nearbyTowns = towns.filter(
    (town) => calculateDistanceMi(town, center) <= MAX_TOWN_TO_PREFIX_DISTANCE_MI,
  );
  if (nearbyTowns.length > 0) {
    return findClosest(nearbyTowns, center);
  }
  const centralRow = findClosest(postalRows, center);
  return { ...centralRow, town: location.town || centralRow.town };
}

function matchLocation(location, { postalRows, towns, nearestTown }) {
  if (location.point) {
    return { ...(nearestTown ?? location), ...location.point, isExact: true };
  }
  if (location.postalKey) {
    const postalRow = postalRows.find((row) => row.postalKey === location.postalKey);
    if (postalRow) {
      return { ...postalRow, isExact: true };
    }
  } else if (postalRows.length > 0) {
    return matchWithinPrefix(location, postalRows, towns);
  }
  return selectUniqueTown(filterTownsByRegion(towns, location.region));
}

/** Returns a function like `geocodeLocations` that caches the rows it reads, for many batches. */
export function createGeocoder(database) {
  const loadPostalRows = createCandidateLoader(database, 'postalPrefix', findPostalCodesByPrefixes);
  const loadTowns = createCandidateLoader(database, 'townKey', findTownsByKeys);

  return async function geocodeBatch(rawLocations) {
    const locations = rawLocations.map(parseLocation);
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
        country: location.country ?? match?.country ?? null,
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
