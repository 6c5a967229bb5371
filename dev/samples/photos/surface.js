import { mapRange, traceRect } from './geometry.js';
import { NOISE_SIZE } from './noise.js';
import { formatElement } from './scene.js';

// Text is laid out at a large size and scaled down, because tiny font sizes lose their spacing.
const TEXT_LAYOUT_SIZE = 100;
// The near side of a surface in perspective reaches beyond its affine approximation.
const TEXTURE_OVERSCAN = 1.5;

function getRectCenter([u, v, width, height]) {
  return [u + width / 2, v + height / 2];
}

/** Draws 2D shapes in perspective. `getPoint(u, v)` maps them into space. */
export function createSurface(scene, getPoint) {
  const formatPath = (points) => scene.formatPath(points.map(([u, v]) => getPoint(u, v)));

  function drawPolygon(points, fill, attributes = {}) {
    return formatElement('path', { d: `${formatPath(points)}Z`, fill, ...attributes });
  }

  // SVG has no perspective transform, so this is the affine one that fits near `u`, `v`.
  function formatTransform(u, v, scaleU, scaleV) {
    const [origin, alongU, alongV] = [
      getPoint(u, v),
      getPoint(u + scaleU, v),
      getPoint(u, v - scaleV),
    ].map(scene.camera.projectPoint);
    const axes = [alongU, alongV].flatMap(([x, y]) => [x - origin[0], y - origin[1]]);
    return `matrix(${[...axes, ...origin].join(' ')})`;
  }

  return {
    getPoint,
    drawPolygon,
    drawRect: (rect, fill, attributes) => drawPolygon(traceRect(rect), fill, attributes),

    drawLines(lines, stroke, widthPx, opacity = 1) {
      return formatElement('path', {
        d: lines.map(formatPath).join(''),
        fill: 'none',
        stroke,
        'stroke-width': widthPx,
        'stroke-opacity': opacity,
        'stroke-linecap': 'round',
      });
    },

    drawText(text, [u, v], size, fill, attributes = {}) {
      const scale = size / TEXT_LAYOUT_SIZE;
      const style = {
        'font-family': 'sans-serif',
        'font-size': TEXT_LAYOUT_SIZE,
        'font-weight': 'bold',
        'text-anchor': 'middle',
      };
      const transform = formatTransform(u, v, scale, scale);
      return formatElement('text', { ...style, fill, transform, ...attributes }, text);
    },

    /** Covers `rect` with fine noise, one texel of which measures `scaleU` by `scaleV`. */
    drawSpeckles(rect, scales, opacity) {
      const patternTransform = formatTransform(...getRectCenter(rect), ...scales);
      const fill = scene.addDefinition('pattern', { href: '#noise-pattern', patternTransform });
      return drawPolygon(traceRect(rect), fill, { 'fill-opacity': opacity });
    },

    /** The same for coarse noise, where a pattern's enlarged tile would be slow to rasterize. */
    drawTexture(rect, scales, opacity) {
      const transform = formatTransform(...getRectCenter(rect), ...scales);
      const tileCount = Math.ceil((TEXTURE_OVERSCAN * rect[3]) / (scales[1] * NOISE_SIZE));
      const tiles = mapRange(tileCount, (index) =>
        formatElement('use', {
          href: '#noise',
          x: -NOISE_SIZE / 2,
          y: (index - tileCount / 2) * NOISE_SIZE,
        }),
      );
      const outline = drawPolygon(traceRect(rect), '#000');
      return scene.drawClipped(outline, formatElement('g', { transform, opacity }, tiles));
    },

    createGradient: (from, to, stops) =>
      scene.createLinearGradient(getPoint(...from), getPoint(...to), stops),
  };
}

/** A surface that faces the viewer, with coordinates x and y. */
export function createFrontSurface(scene, z) {
  return createSurface(scene, (x, y) => [x, y, z]);
}

/** A level surface, with coordinates x and z. */
export function createLevelSurface(scene, y) {
  return createSurface(scene, (x, z) => [x, y, z]);
}

/** A surface that faces sideways, with coordinates z and y. */
export function createSideSurface(scene, x) {
  return createSurface(scene, (z, y) => [x, y, z]);
}

/** Draws wood grain along the first axis of `surface`, over what is already in `rect`. */
export function drawWoodGrain(scene, surface, rect) {
  return surface.drawTexture(rect, [scene.random.nextFloat(2, 3.4), 0.1], 0.34);
}
