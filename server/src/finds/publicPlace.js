import { roundCoordinates } from '@scanline-scout/common/distance.js';
import { findNearestPlace, resolvePostalCode, resolveTown } from '../places/placeLookup.js';

async function resolvePosition(database, location) {
  const point = roundCoordinates(location);
  // With `place`, the position is a suggested town's center and names that town. Otherwise the town
  // comes from the rounded point, or a town border would narrow down the exact one.
  const town = await findNearestPlace(database, location.place ? location : point);
  return { ...point, locality: town?.locality ?? null, country: town?.country ?? null };
}

async function resolveRoundedPlace(database, location) {
  if (location.lat !== undefined) {
    return resolvePosition(database, location);
  }
  const place = location.postalCode
    ? await resolvePostalCode(database, location)
    : await resolveTown(database, location);
  return { ...roundCoordinates(place), locality: place.locality, country: place.country };
}

/**
 * Returns the only form of `location` that may be published: `{lat, lng, locality, country,
 * isTownOnly}`. With `isTownOnly`, the position is the center of a town or a postal code.
 */
export async function resolvePublicPlace(database, location) {
  const place = await resolveRoundedPlace(database, location);
  if (location.precision !== 'town') {
    return { ...place, isTownOnly: location.lat === undefined || Boolean(location.place) };
  }
  const town = await findNearestPlace(database, place);
  // Far from every town, whole degrees reveal as little.
  const center = town ?? { lat: Math.round(place.lat), lng: Math.round(place.lng) };
  return { ...place, ...roundCoordinates(center), isTownOnly: true };
}
