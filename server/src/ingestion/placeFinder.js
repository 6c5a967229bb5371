import { geocodeLocations } from '../places/geocodeLocations.js';

/** Returns `findPlaces(locations)`, which geocodes each distinct location once per run. */
export function createPlaceFinder(database) {
  const placesByKey = new Map();

  return async function findPlaces(locations) {
    const keys = locations.map((location) => JSON.stringify(location));
    const uncachedKeys = [...new Set(keys.filter((key) => !placesByKey.has(key)))];
    const places = await geocodeLocations(
      database,
      uncachedKeys.map((key) => JSON.parse(key)),
    );
    uncachedKeys.forEach((key, index) => placesByKey.set(key, places[index]));
    return keys.map((key) => placesByKey.get(key));
  };
}
