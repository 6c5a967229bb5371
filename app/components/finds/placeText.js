/** Formats a place as its logger entered it. */
export function formatLocation({ lat, lng, postalCode, place }) {
  if (lat !== undefined && !place) {
    return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  }
  return postalCode ? `Postal code ${postalCode}` : place;
}

export function describePrecision(precision) {
  return `Others see only the town${precision === 'town' ? '' : ' and a rough pin'}.`;
}
