// Converts between the `location` of a draft and the values of the place fields.

function getPlaceMode({ lat, postalCode, place }, venue) {
  if (place || postalCode) {
    return place ? 'town' : 'postalCode';
  }
  if (lat !== undefined) {
    return 'gps';
  }
  return venue === 'online' ? 'town' : 'postalCode';
}

export function readPlaceValues({ location: savedLocation, kind, venue }, homeCountry) {
  const location = savedLocation ?? {};
  const { lat, lng, postalCode = '', place = '', country = homeCountry, precision } = location;
  const placeMode = getPlaceMode(location, venue);
  const point = lat === undefined ? null : { lat, lng };
  return {
    placeMode,
    position: placeMode === 'gps' ? point : null,
    precision: precision ?? (kind === 'bought' && placeMode === 'gps' ? 'pin' : null),
    postalCode,
    town: place,
    townCenter: placeMode === 'town' ? point : null,
    country,
  };
}

/** A bought set is often logged at home, so it publishes only the town until its owner chooses. */
export function getPrecision({ precision, kind }) {
  return precision ?? (kind === 'bought' ? 'town' : 'pin');
}

/** Returns undefined when no place was entered. */
export function buildLocation(values) {
  const { placeMode, position, postalCode, town, townCenter, country } = values;
  if (placeMode === 'gps' && position) {
    return getPrecision(values) === 'town' ? { ...position, precision: 'town' } : position;
  }
  if (placeMode === 'town' && town) {
    return { place: town, country, ...townCenter };
  }
  return placeMode === 'postalCode' && postalCode ? { postalCode, country } : undefined;
}
