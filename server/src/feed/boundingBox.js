import {
  EARTH_RADIUS_MI,
  convertToDegrees,
  convertToRadians,
  wrapLongitude,
} from '@scanline-scout/common/distance.js';

/** Returns the box around a circle. `west > east` means that it crosses the antimeridian. */
export function getBoundingBox({ lat, lng }, radiusMi) {
  const angle = radiusMi / EARTH_RADIUS_MI;
  const south = lat - convertToDegrees(angle);
  const north = lat + convertToDegrees(angle);
  if (south <= -90 || north >= 90) {
    return { south, north, west: -180, east: 180 };
  }
  const halfWidth = convertToDegrees(Math.asin(Math.sin(angle) / Math.cos(convertToRadians(lat))));
  return {
    south,
    north,
    west: wrapLongitude(lng - halfWidth),
    east: wrapLongitude(lng + halfWidth),
  };
}
