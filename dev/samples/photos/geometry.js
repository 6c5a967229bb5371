// Vectors are [x, y, z] in centimeters: x points right, y up and z toward the viewer.

const CORNER_SEGMENT_COUNT = 5;

export function mapRange(count, mapIndex) {
  return Array.from({ length: Math.ceil(count) }, (_, index) => mapIndex(index));
}

export function addVectors(...vectors) {
  return vectors.reduce((sum, vector) => sum.map((value, axis) => value + vector[axis]));
}

export function scaleVector(vector, factor) {
  return vector.map((value) => value * factor);
}

export function subtractVectors(a, b) {
  return addVectors(a, scaleVector(b, -1));
}

export function interpolateVectors(from, to, fraction) {
  return addVectors(scaleVector(from, 1 - fraction), scaleVector(to, fraction));
}

export function normalizeVector(vector) {
  return scaleVector(vector, 1 / Math.hypot(...vector));
}

export function getDotProduct(a, b) {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a, b) {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

/** Returns the counterclockwise outline of `[x, y, width, height, radius]`. */
export function traceRect([x, y, width, height, radius = 0]) {
  const cornerCenters = [
    [x + width - radius, y + height - radius],
    [x + radius, y + height - radius],
    [x + radius, y + radius],
    [x + width - radius, y + radius],
  ];
  if (radius === 0) {
    return cornerCenters;
  }
  return cornerCenters.flatMap(([centerX, centerY], cornerIndex) =>
    mapRange(CORNER_SEGMENT_COUNT + 1, (index) => {
      const angle = ((cornerIndex + index / CORNER_SEGMENT_COUNT) * Math.PI) / 2;
      return [centerX + radius * Math.cos(angle), centerY + radius * Math.sin(angle)];
    }),
  );
}

/** Returns the fully rounded rect that is the circle around `x`, `y`. */
export function createCircle(x, y, radius) {
  return [x - radius, y - radius, 2 * radius, 2 * radius, radius * 0.999];
}

/** Shrinks a rect on every side, or grows it when `margin` is negative. */
export function insetRect([x, y, width, height, radius = 0], margin) {
  const insetRadius = Math.max(0.05, radius - margin * 0.6);
  const [insetWidth, insetHeight] = [width - 2 * margin, height - 2 * margin];
  const maxRadius = Math.min(insetWidth, insetHeight) * 0.499;
  return [x + margin, y + margin, insetWidth, insetHeight, Math.min(insetRadius, maxRadius)];
}

/** Splits each edge of the closed outline `points`, so that it can bend over a curved surface. */
export function subdivideOutline(points, segmentCount) {
  return points.flatMap((point, index) =>
    mapRange(segmentCount, (step) =>
      interpolateVectors(point, points[(index + 1) % points.length], step / segmentCount),
    ),
  );
}
