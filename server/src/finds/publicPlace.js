import { roundCoordinates } from '@scanline-scout/common/distance.js';
import { findNearestPlace, resolvePostalCode, resolveTown } from '../places/placeLookup.js';

async function resolvePosition(database, location) {
  const point = roundCoordinates(location);
  // With `place`, the position is a suggested town's center and names that town. Otherwise the town
  // comes from the rounded point, or a town border would narrow down the exact one.
  const town = await findNearestPlace(database, location.place ? location : point);
  return { ...point, locality: town?.locality ?? null, country: town?.country ?? null };
}

/** Returns the only form of `location` that may be published: `{lat, lng, locality, country}`. */
export async function resolvePublicPlace(database, location) {
  if (location.lat !== undefined) {
    return resolvePosition(database, location);
  }
  const place = location.postalCode
    ? await resolvePostalCode(database, location)
    : await resolveTown(database, location);
  return { ...roundCoordinates(place), locality: place.locality, country: place.country };
}
