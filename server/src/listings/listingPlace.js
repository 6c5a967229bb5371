/** Returns `listing` at `place`, the geocoding of its location. A position is never removed. */
export function applyPlace(listing, { isApproximate, ...place }) {
  const losesPosition = listing.lat !== null && place.lat === null;
  return losesPosition || !listing.location
    ? listing
    : { ...listing, ...place, isLocationApproximate: isApproximate };
}
