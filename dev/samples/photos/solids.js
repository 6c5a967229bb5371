import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  interpolateVectors,
  normalizeVector,
  subtractVectors,
  traceRect,
} from './geometry.js';
import { formatElement } from './scene.js';

const MIN_GRADIENT_SIZE_CM = 6;

function parseHexColor(color) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

/** Returns `color` as lit at `point` on a face with `normal` (Blinn-Phong, one point light). */
function shadeColor({ light, camera }, color, point, normal) {
  const lightOffset = subtractVectors(light.position, point);
  const toLight = normalizeVector(lightOffset);
  const toCamera = normalizeVector(subtractVectors(camera.position, point));
  const falloff = Math.min(1.4, (Math.hypot(...light.position) / Math.hypot(...lightOffset)) ** 2);
  const diffuse = Math.max(0, getDotProduct(normal, toLight)) * falloff;
  const halfway = normalizeVector(addVectors(toLight, toCamera));
  const specular =
    Math.max(0, getDotProduct(normal, halfway)) ** 14 * 62 + Math.max(0, normal[1]) * 14;
  const brightness = 0.46 + 0.16 * normal[1] + 0.56 * diffuse;
  const channels = parseHexColor(color).map((channel, index) =>
    Math.min(255, Math.round((channel * brightness + specular) * light.tint[index])),
  );
  return `rgb(${channels.join()})`;
}

function drawFace(scene, points, color) {
  const [first, second, third, fourth] = [0, 1, 2, 3].map(
    (quarter) => points[(quarter * points.length) / 4],
  );
  const diagonal = subtractVectors(third, first);
  const normal = normalizeVector(getCrossProduct(diagonal, subtractVectors(fourth, second)));
  if (!(getDotProduct(normal, subtractVectors(scene.camera.position, first)) > 0)) {
    return '';
  }
  const shadeAt = (point) => shadeColor(scene, color, point, normal);
  const getLightDistance = (point) => Math.hypot(...subtractVectors(scene.light.position, point));
  const [nearest, , , farthest] = [first, second, third, fourth].sort(
    (a, b) => getLightDistance(a) - getLightDistance(b),
  );
  const fill =
    Math.hypot(...diagonal) < MIN_GRADIENT_SIZE_CM
      ? shadeAt(interpolateVectors(first, third, 0.5))
      : scene.createLinearGradient(nearest, farthest, [
          [0, shadeAt(nearest)],
          [1, shadeAt(farthest)],
        ]);
  // The stroke closes the antialiased seams between neighboring faces.
  const seam = { stroke: fill, 'stroke-width': 1.2, 'stroke-linejoin': 'round' };
  return formatElement('path', { d: `${scene.formatPath(points)}Z`, fill, ...seam });
}

function traceSection({ rect, z }) {
  return traceRect(rect).map(([x, y]) => [x, y, z]);
}

function listSideFaces(from, to) {
  const [fromPoints, toPoints] = [from, to].map(traceSection);
  return fromPoints.map((point, index) => {
    const nextIndex = (index + 1) % fromPoints.length;
    return [point, fromPoints[nextIndex], toPoints[nextIndex], toPoints[index]];
  });
}

/** Draws the lit skin that joins the cross sections `{rect, z}`, given from back to front. */
export function drawLoft(scene, sections, color) {
  return sections
    .slice(1)
    .flatMap((section, index) => listSideFaces(sections[index], section))
    .map((face) => drawFace(scene, face, color));
}

/** Draws a loft and closes its front. */
export function drawSolid(scene, sections, color) {
  return [drawLoft(scene, sections, color), drawFace(scene, traceSection(sections.at(-1)), color)];
}

/** Draws `rect` extruded from `backZ` to `frontZ`. */
export function drawBox(scene, rect, [backZ, frontZ], color) {
  return drawSolid(
    scene,
    [
      { rect, z: backZ },
      { rect, z: frontZ },
    ],
    color,
  );
}

/** Draws the shadow that a box casts on the plane where coordinate `axis` equals `planeValue`. */
export function drawCastShadow(scene, rect, [backZ, frontZ], axis, planeValue) {
  const direction = scene.light.position;
  const castPoint = (point) => {
    const distance = (point[axis] - planeValue) / direction[axis];
    return point.map((value, index) => value - direction[index] * distance);
  };
  const sharpRect = rect.slice(0, 4);
  return listSideFaces({ rect: sharpRect, z: backZ }, { rect: sharpRect, z: frontZ }).map((face) =>
    formatElement('path', { d: `${scene.formatPath(face.map(castPoint))}Z`, fill: '#0a0806' }),
  );
}
