export const EARTH_RADIUS_MI = 3958.7613;

export function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians) {
  return (radians * 180) / Math.PI;
}

/** Returns the haversine distance in miles between two `{lat, lng}` points. */
export function calculateDistanceMi(from, to) {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MI * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounds to 0.01 degrees, about 1 km. Only rounded coordinates of a find may be published. */
export function roundCoordinates({ lat, lng }) {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}

/** Maps any longitude to the range -180 to 180. */
export function wrapLongitude(lng) {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}
