import { mapRange } from './geometry.js';
import { createSurface, drawWoodGrain } from './surface.js';

// Each material covers `rect` of `surface`.

function drawToneVariation({ random }, surface, rect, maxOpacity) {
  return surface.drawRect(rect, random.pickItem(['#000', '#000', '#ffe9c9']), {
    'fill-opacity': random.nextFloat(0, maxOpacity).toFixed(3),
  });
}

export function drawPaint(_scene, surface, rect, color) {
  return [surface.drawRect(rect, color), surface.drawTexture(rect, [2.5, 2.5], 0.04)];
}

export function drawConcrete(_scene, surface, rect, color) {
  return [
    surface.drawRect(rect, color),
    surface.drawTexture(rect, [1.4, 1.4], 0.2),
    surface.drawSpeckles(rect, [0.11, 0.11], 0.16),
  ];
}

export function drawCarpet(_scene, surface, rect, color) {
  return [
    surface.drawRect(rect, color),
    surface.drawTexture(rect, [0.9, 0.9], 0.12),
    surface.drawSpeckles(rect, [0.06, 0.09], 0.42),
  ];
}

export function drawPlanks(scene, surface, [u, v, length, breadth], color, plankWidth = 13) {
  const plankCount = Math.max(1, Math.round(breadth / plankWidth));
  const pitch = breadth / plankCount;
  return [
    surface.drawRect([u, v, length, breadth], color),
    drawWoodGrain(scene, surface, [u, v, length, breadth]),
    mapRange(plankCount, (index) => [
      drawToneVariation(scene, surface, [u, v + index * pitch, length, pitch], 0.17),
      surface.drawRect([u, v + index * pitch, length, 0.35], '#140b04', { 'fill-opacity': 0.55 }),
    ]),
  ];
}

export function drawPaneling(scene, surface, [u, v, width, height], color) {
  const turnedSurface = createSurface(scene, (along, across) => surface.getPoint(across, along));
  return drawPlanks(scene, turnedSurface, [v, u, height, width], color, 15);
}

function drawMasonry(scene, surface, rect, { color, mortarColor, size: [length, height] }) {
  const [u, v, wallWidth, wallHeight] = rect;
  return [
    surface.drawRect(rect, mortarColor),
    mapRange(wallHeight / height, (row) =>
      mapRange(wallWidth / length, (column) => {
        const block = [
          u + (column - (row % 2) / 2) * length,
          v + row * height,
          length - 0.9,
          height - 0.9,
        ];
        return [
          surface.drawRect(block, color),
          drawToneVariation(scene, surface, block, 2 / height),
        ];
      }),
    ),
    surface.drawTexture(rect, [1.2, 1.2], 0.16),
    surface.drawSpeckles(rect, [0.16, 0.16], 0.16),
  ];
}

export function drawBricks(scene, surface, rect, color) {
  return drawMasonry(scene, surface, rect, { color, mortarColor: '#a59c8f', size: [21, 7.5] });
}

export function drawCinderBlocks(scene, surface, rect, color) {
  return drawMasonry(scene, surface, rect, { color, mortarColor: '#8f8e88', size: [40, 20] });
}

export function drawPegboard(scene, surface, rect, color) {
  const holes = mapRange(22, (row) =>
    mapRange(70, (column) => {
      const [x, y] = [column * 4 - 140, row * 4 - 8];
      return [
        [x, y],
        [x + 0.1, y],
      ];
    }),
  );
  return [
    drawPaint(scene, surface, rect, color),
    surface.drawLines(holes.flat(), '#1c130a', 6, 0.7),
  ];
}
