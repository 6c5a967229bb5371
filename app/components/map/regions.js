import {
  EARTH_RADIUS_MI,
  convertToDegrees,
  convertToRadians,
  wrapLongitude,
} from '@scanline-scout/common/distance.js';

const MAX_LATITUDE = 85;
const MIN_DELTA_DEGREES = 0.002;
const MAX_DELTA_DEGREES = 160;
const BOUNDS_PADDING_FACTOR = 1.8;
const MIN_CLUSTER_ZOOM_FACTOR = 2;

const UNITED_STATES_REGION = {
  latitude: 32,
  longitude: -96.5,
  latitudeDelta: 40,
  longitudeDelta: 66,
};
const WORLD_REGION = {
  latitude: 25,
  longitude: -40,
  latitudeDelta: 100,
  longitudeDelta: MAX_DELTA_DEGREES,
};

function clampValue(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

// MapKit throws on a region that reaches past a pole.
function createRegion(latitude, longitude, latitudeDelta, longitudeDelta) {
  const maxLatitudeDelta = Math.max(MIN_DELTA_DEGREES, 2 * (MAX_LATITUDE - Math.abs(latitude)));
  return {
    latitude,
    longitude,
    latitudeDelta: clampValue(latitudeDelta, MIN_DELTA_DEGREES, maxLatitudeDelta),
    longitudeDelta: clampValue(longitudeDelta, MIN_DELTA_DEGREES, MAX_DELTA_DEGREES),
  };
}

/** Returns what the map shows when it has no point to center on. */
export function getOverviewRegion(country) {
  return country === 'US' ? UNITED_STATES_REGION : WORLD_REGION;
}

export function getRegionAround({ lat, lng }, radiusMi) {
  const latitudeDelta = 2 * convertToDegrees(radiusMi / EARTH_RADIUS_MI);
  return createRegion(lat, lng, latitudeDelta, latitudeDelta / Math.cos(convertToRadians(lat)));
}

export function scaleRegion({ latitude, longitude, latitudeDelta, longitudeDelta }, factor) {
  return createRegion(latitude, longitude, latitudeDelta * factor, longitudeDelta * factor);
}

/** Returns a region that frames a cluster's bounds, and is always closer than `currentRegion`. */
export function getClusterRegion({ west, south, east, north }, currentRegion) {
  const widestRegion = scaleRegion(currentRegion, 1 / MIN_CLUSTER_ZOOM_FACTOR);
  return createRegion(
    (south + north) / 2,
    (west + east) / 2,
    Math.min((north - south) * BOUNDS_PADDING_FACTOR, widestRegion.latitudeDelta),
    Math.min((east - west) * BOUNDS_PADDING_FACTOR, widestRegion.longitudeDelta),
  );
}

/** Android reports a negative `longitudeDelta` while the antimeridian is in view. */
export function normalizeRegion(region) {
  return region.longitudeDelta < 0
    ? { ...region, longitudeDelta: region.longitudeDelta + 360 }
    : region;
}

/** Returns the viewport for GET /map. `west` exceeds `east` across the antimeridian. */
export function convertRegionToViewport({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  const isWholeWorld = longitudeDelta >= 360;
  return {
    west: isWholeWorld ? -180 : wrapLongitude(longitude - longitudeDelta / 2),
    east: isWholeWorld ? 180 : wrapLongitude(longitude + longitudeDelta / 2),
    south: Math.max(-90, latitude - latitudeDelta / 2),
    north: Math.min(90, latitude + latitudeDelta / 2),
  };
}
