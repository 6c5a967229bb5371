import { drawSlots } from './controls.js';
import { createCircle, mapRange } from './geometry.js';
import { drawBox } from './solids.js';
import { createFrontSurface, createLevelSurface } from './surface.js';

// Objects that stand beside a set, centered on `x`, at the height of its base.

const SPINE_COLORS = [
  '#b5352f',
  '#1f2227',
  '#e2ddd0',
  '#2b5797',
  '#d9a62e',
  '#2f6f52',
  '#1f2227',
  '#74787d',
];

function drawFootprint(scene, rect) {
  return scene.drawBlurred(9, createLevelSurface(scene, 0).drawRect(rect, '#000'), {
    opacity: 0.6,
  });
}

function drawTapeStack(scene, x) {
  const { random } = scene;
  return [
    drawFootprint(scene, [x - 11, -27, 22, 14]),
    mapRange(random.nextInteger(3, 8), (index) => {
      const left = x - 9.5 + random.nextFloat(-1, 1);
      const z = -15 + random.nextFloat(-0.8, 0.8);
      return [
        drawBox(scene, [left, index * 2.7, 19, 2.55], [z - 10.5, z], random.pickItem(SPINE_COLORS)),
        drawBox(
          scene,
          [left + 3, index * 2.7 + 0.7, random.nextFloat(7, 13), 1.2],
          [z, z + 0.02],
          '#e9e4d6',
        ),
      ];
    }),
  ];
}

function drawCardboardBox(scene, x) {
  const height = scene.random.nextFloat(18, 30);
  const front = createFrontSurface(scene, -16);
  return [
    drawFootprint(scene, [x - 13.5, -43, 27, 29]),
    drawBox(scene, [x - 12, 0, 24, height, 0.3], [-42, -16], '#a9855a'),
    front.drawTexture([x - 12, 0, 24, height], [0.4, 0.4], 0.08),
    createLevelSurface(scene, height).drawRect([x - 2.2, -42, 4.4, 26], '#a57a42'),
    front.drawRect([x - 2.2, height - 7, 4.4, 7], '#8d6636'),
    drawBox(scene, [x - 9, 3, 9, 6], [-16, -15.98], '#efeae0'),
    drawSlots(front, [x - 8, 4.2, 6.5, 3.6], 1.2),
  ];
}

function drawSpeaker(scene, x) {
  const front = createFrontSurface(scene, -13);
  const cone = scene.createRadialGradient([
    [0, '#61656a'],
    [0.28, '#101112'],
    [0.75, '#3b3e42'],
    [0.86, '#0b0b0c'],
    [1, '#4a4d51'],
  ]);
  return [
    drawFootprint(scene, [x - 10.5, -35, 21, 24]),
    drawBox(scene, [x - 9, 0, 18, 31, 0.4], [-34, -13.3], '#6b4426'),
    drawBox(scene, [x - 8, 1, 16, 29, 0.4], [-13.3, -13], '#222326'),
    front.drawRect(createCircle(x, 10, 6.4), cone),
    front.drawRect(createCircle(x, 23.5, 2.9), cone),
  ];
}

function drawPlant(scene, x) {
  const { random } = scene;
  const leaves = mapRange(22, (index) => {
    const surface = createFrontSurface(scene, -29 + index * 0.3);
    const [lean, length] = [random.nextFloat(-17, 17), random.nextFloat(20, 44)];
    const traceEdge = (sign) =>
      mapRange(9, (step) => {
        const fraction = step / 8;
        const halfWidth = 1.9 * Math.sin(Math.PI * (0.12 + 0.88 * fraction));
        return [x + lean * (0.15 + fraction ** 2) + sign * halfWidth, 12 + length * fraction];
      });
    const stops = [
      [0, '#0f2412'],
      [1, random.pickItem(['#5b8f43', '#38692f', '#7aa653'])],
    ];
    return surface.drawPolygon(
      [...traceEdge(-1), ...traceEdge(1).reverse()],
      surface.createGradient([x, 10], [x + lean, 10 + length], stops),
    );
  });
  return [
    drawFootprint(scene, [x - 8, -33, 16, 16]),
    drawBox(scene, [x - 6.5, 0, 13, 13, 1], [-32, -19], random.pickItem(['#b9663f', '#e6e2d8'])),
    createLevelSurface(scene, 13).drawRect([x - 5.3, -31, 10.6, 11], '#21160e'),
    leaves,
  ];
}

/** Fills the wall at `wallZ` with shelves of games and tapes. */
export function drawShelves(scene, wallZ) {
  const { random, camera } = scene;
  const direction = Math.sign(camera.position[0]);
  return mapRange(4, (row) => {
    const y = row * 25 - 26;
    return [
      drawBox(scene, [-170, y - 2, 340, 2], [wallZ, wallZ + 9], '#5a3d27'),
      mapRange(90, (index) => {
        const rect = [direction * (index * 2.9 - 165), y, 2.5, random.pickItem([13, 17, 19, 19])];
        return random.nextBoolean(0.88)
          ? drawBox(scene, rect, [wallZ, wallZ + 7], random.pickItem(SPINE_COLORS))
          : [];
      }),
    ];
  });
}

export function drawPowerCord(scene, sideSign, halfWidth) {
  const reach = scene.random.nextFloat(8, 15);
  const points = mapRange(30, (step) => [
    sideSign * (halfWidth - 4 + reach * Math.sin(step / 14) + 3 * Math.sin(step / 3) + step / 5),
    -36 + step * 1.3,
  ]);
  const [plugX, plugZ] = points.at(-1);
  return [
    createLevelSurface(scene, 0).drawLines([points], '#000', 12, 0.18),
    createLevelSurface(scene, 0.4).drawLines([points], '#141516', 7),
    createLevelSurface(scene, 0.55).drawLines([points], '#6d7175', 1.4, 0.7),
    drawBox(scene, [plugX - 1.1, 0, 2.2, 1.4, 0.4], [plugZ, plugZ + 3], '#1c1d1f'),
  ];
}

export const PROPS = {
  tapes: drawTapeStack,
  box: drawCardboardBox,
  speaker: drawSpeaker,
  plant: drawPlant,
};
