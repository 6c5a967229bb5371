import {
  EARTH_RADIUS_MI,
  convertToDegrees,
  convertToRadians,
  wrapLongitude,
} from '@scanline-scout/common/distance.js';
import sql from 'sql-template-tag';

/** Returns the box around a circle. `west > east` means that it crosses the antimeridian. */
function getBoundingBox({ lat, lng }, radiusMi) {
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

/** The edges are numbers or SQL. For numbers, the planner keeps only one of the two alternatives. */
function buildBoxCondition({ south, north, west, east }) {
  return sql`sets.lat BETWEEN ${south} AND ${north} AND (
    sets.lng BETWEEN ${west} AND ${east}
    OR ${west}::float8 > ${east}::float8 AND (sets.lng >= ${west} OR sets.lng <= ${east})
  )`;
}

export const SET_POINT = sql`point(sets.lng, sets.lat)`;

export function listLatitudeDegrees({ south, north }) {
  const length = Math.floor(north) - Math.floor(south) + 1;
  return Array.from({ length }, (_, index) => Math.floor(south) + index);
}

/** True for every set in `box`. The position index serves a box only with this condition. */
export function buildDegreeCondition(box) {
  return sql`floor(sets.lat) = ANY(${listLatitudeDegrees(box)}::float8[])`;
}

export function buildIndexedBoxCondition(box) {
  return sql`${buildBoxCondition(box)} AND ${buildDegreeCondition(box)}`;
}

export function getUnitVector(point) {
  const lat = convertToRadians(point.lat);
  const lng = convertToRadians(point.lng);
  return { x: Math.cos(lat) * Math.cos(lng), y: Math.cos(lat) * Math.sin(lng), z: Math.sin(lat) };
}

/** The cosine of the angle between a set and a unit vector. It falls as the distance grows. */
export function buildDotProduct({ x, y, z }) {
  return sql`(sets.unit_x * ${x} + sets.unit_y * ${y} + sets.unit_z * ${z})`;
}

/** Returns the operands of `buildCircleCondition`. */
export function getCircle(center, radiusMi) {
  return {
    ...getBoundingBox(center, radiusMi),
    ...getUnitVector(center),
    minDotProduct: Math.cos(radiusMi / EARTH_RADIUS_MI),
  };
}

/** Equals a haversine test. The box lets the position index narrow the scan. */
export function buildCircleCondition(circle) {
  return sql`${buildBoxCondition(circle)} AND ${buildDotProduct(circle)} >= ${circle.minDotProduct}`;
}
