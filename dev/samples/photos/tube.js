import { insetRect, mapRange, subdivideOutline, traceRect } from './geometry.js';
import { FULL_RASTER, PICTURES, RASTER_HEIGHT, RASTER_WIDTH } from './pictures.js';
import { formatElement } from './scene.js';
import { createSurface } from './surface.js';

const SCANLINE_COUNT = 80;
const SCREEN_BLEND = 'mix-blend-mode:screen';

/** Maps the raster onto glass that bulges toward the viewer. `curvature` runs from 0 to 1. */
function createGlassSurface(scene, [x, y, width, height], z, curvature) {
  return createSurface(scene, (rasterX, rasterY) => {
    const u = (2 * rasterX) / RASTER_WIDTH - 1;
    const v = (2 * rasterY) / RASTER_HEIGHT - 1;
    return [
      x + (width / 2) * (1 + u * (1 - 0.04 * curvature * v * v)),
      y + (height / 2) * (1 + v * (1 - 0.055 * curvature * u * u)),
      z + curvature * width * 0.022 * (1.6 - u * u - v * v),
    ];
  });
}

function drawScanlines(glass) {
  const lines = mapRange(SCANLINE_COUNT, (row) =>
    mapRange(9, (step) => [(step * RASTER_WIDTH) / 8, (row * RASTER_HEIGHT) / SCANLINE_COUNT]),
  );
  return glass.drawLines(lines, '#000', 1.9, 0.36);
}

function drawReflections(scene, glass, strength) {
  const { random, light } = scene;
  const left = light.position[0] < 0 ? random.nextFloat(22, 60) : random.nextFloat(180, 220);
  const bottom = random.nextFloat(105, 130);
  const bendPoint = ([x, y]) => [
    x - ((x - 160) * (y - 100) ** 2) / 1e5,
    y - ((y - 100) * (x - 160) ** 2) / 1.4e5,
  ];
  const paneFill = glass.createGradient(
    [left, 230],
    [left, 90],
    [
      [0, '#f2f8ff'],
      [1, '#cfe0f0', 0.25],
    ],
  );
  const windowPanes = mapRange(4, (index) => {
    const pane = [left + (index % 2) * 40, bottom + Math.floor(index / 2) * 48, 35, 43];
    return glass.drawPolygon(subdivideOutline(traceRect(pane), 5).map(bendPoint), paneFill);
  });
  const sheen = scene.createRadialGradient(
    [
      [0, '#e6f0f5', 0.55 * strength],
      [1, '#e6f0f5', 0],
    ],
    { cx: (left + 50) / 360, cy: 0.2, r: 0.7 },
  );
  return [
    glass.drawRect(FULL_RASTER, sheen),
    scene.drawBlurred(light.isDaylight ? 26 : random.nextFloat(3, 13), windowPanes, {
      opacity: strength,
    }),
  ];
}

/** Draws the glass in `rect`, showing `picture` or switched off. Returns `{face, glow}` markup. */
export function drawTube(scene, { rect, z, curvature, picture }) {
  const glass = createGlassSurface(scene, rect, z, curvature);
  const rasterRect = [0, 0, RASTER_WIDTH, RASTER_HEIGHT, 5 + 22 * curvature ** 2];
  const drawOutline = (margin, fill, attributes) =>
    glass.drawPolygon(
      subdivideOutline(traceRect(insetRect(rasterRect, margin)), 6),
      fill,
      attributes,
    );
  const isOn = picture !== 'off';

  const image = isOn
    ? [
        formatElement(
          'g',
          { id: 'picture' },
          scene.drawClipped(drawOutline(6, '#000'), PICTURES[picture](glass, scene.random)),
        ),
        drawScanlines(glass),
      ]
    : [
        drawOutline(5, scene.random.pickItem(['#2b3432', '#22282c', '#3a433d'])),
        glass.drawTexture(FULL_RASTER, [9, 14], 0.09),
      ];
  const vignette = scene.createRadialGradient(
    [
      [0.5, '#000', 0],
      [1, '#000', 0.62],
    ],
    { r: 0.74 },
  );

  const face = scene.drawClipped(drawOutline(0, '#000'), [
    drawOutline(0, '#0b0e0f'),
    image,
    drawOutline(0, vignette),
    drawReflections(scene, glass, isOn ? 0.17 : 0.5),
    drawOutline(0, 'none', { stroke: '#000', 'stroke-width': 7, 'stroke-opacity': 0.6 }),
  ]);
  const pictureCopy = formatElement('use', { href: '#picture' });
  const glow = isOn
    ? [
        scene.drawBlurred(5, pictureCopy, { opacity: 0.32, style: SCREEN_BLEND }),
        scene.drawBlurred(42, pictureCopy, { opacity: 0.26, style: SCREEN_BLEND }),
      ]
    : [];
  return { face, glow };
}
