import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from './geometry.js';

export const CANVAS_WIDTH = 1200;
export const CANVAS_HEIGHT = 900;

const FOCAL_LENGTH = 1350;

/** Formats an SVG element. `children` may be nested arrays of markup. */
export function formatElement(name, attributes, children = []) {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => `${key}="${value}"`)
    .join(' ');
  return `<${name} ${attributeText}>${[children].flat(Infinity).join('')}</${name}>`;
}

export function formatSvg(attributes, children) {
  return Buffer.from(
    formatElement('svg', { xmlns: 'http://www.w3.org/2000/svg', ...attributes }, children),
  );
}

function createCamera({ target, distance, yaw, pitch }) {
  const backward = [
    Math.sin(yaw) * Math.cos(pitch),
    Math.sin(pitch),
    Math.cos(yaw) * Math.cos(pitch),
  ];
  const right = normalizeVector(getCrossProduct([0, 1, 0], backward));
  const up = getCrossProduct(backward, right);
  const position = addVectors(target, scaleVector(backward, distance));

  function projectPoint(point) {
    const offset = subtractVectors(point, position);
    const scale = FOCAL_LENGTH / Math.max(1, -getDotProduct(offset, backward));
    return [
      CANVAS_WIDTH / 2 + getDotProduct(offset, right) * scale,
      CANVAS_HEIGHT / 2 - getDotProduct(offset, up) * scale,
    ];
  }

  return { position, projectPoint };
}

/** Holds the camera, the light and the SVG definitions of one photo. */
export function createScene({ random, view, light }) {
  const camera = createCamera(view);
  const definitions = [];

  function addDefinition(name, attributes, children) {
    const id = `d${definitions.length}`;
    definitions.push(formatElement(name, { id, ...attributes }, children));
    return `url(#${id})`;
  }

  function formatStops(stops) {
    return stops.map(([offset, color, opacity = 1]) =>
      formatElement('stop', { offset, 'stop-color': color, 'stop-opacity': opacity }),
    );
  }

  return {
    random,
    camera,
    light,
    definitions,
    addDefinition,

    formatPath(points) {
      const coordinates = points.flatMap(camera.projectPoint).map((value) => value.toFixed(1));
      return `M${coordinates.join(' ')}`;
    },

    /** `from` and `to` are points in space, and each stop is `[offset, color, opacity]`. */
    createLinearGradient(from, to, stops) {
      const [[x1, y1], [x2, y2]] = [from, to].map(camera.projectPoint);
      const attributes = { gradientUnits: 'userSpaceOnUse', x1, y1, x2, y2 };
      return addDefinition('linearGradient', attributes, formatStops(stops));
    },

    createRadialGradient(stops, attributes = {}) {
      return addDefinition('radialGradient', attributes, formatStops(stops));
    },

    drawBlurred(stdDeviation, children, attributes = {}) {
      const filter = addDefinition(
        'filter',
        { x: -0.5, y: -1, width: 2, height: 3, 'color-interpolation-filters': 'sRGB' },
        formatElement('feGaussianBlur', { stdDeviation }),
      );
      return formatElement('g', { filter, ...attributes }, children);
    },

    drawClipped(shapes, children) {
      return formatElement('g', { 'clip-path': addDefinition('clipPath', {}, shapes) }, children);
    },
  };
}
