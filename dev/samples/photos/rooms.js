import { insetRect, mapRange } from './geometry.js';
import {
  drawBricks,
  drawCarpet,
  drawCinderBlocks,
  drawConcrete,
  drawPaint,
  drawPaneling,
  drawPegboard,
  drawPlanks,
} from './materials.js';
import { PROPS, drawPowerCord, drawShelves } from './props.js';
import { CANVAS_HEIGHT, CANVAS_WIDTH, formatElement } from './scene.js';
import { drawBox, drawCastShadow } from './solids.js';
import { createFrontSurface, createLevelSurface, drawWoodGrain } from './surface.js';

const [Y_AXIS, Z_AXIS] = [1, 2];
const ROOM_HALF_WIDTH = 230;
const TABLE_HEIGHT = 42;
const WARM_TINT = [1.04, 0.99, 0.9];
const NEUTRAL_TINT = [1, 1, 1];
const COOL_TINT = [0.97, 1.01, 1.05];

// `wall` and `floor` are a material and the colors that it comes in.
export const ROOMS = {
  livingRoom: {
    wall: [drawPaint, ['#d9d2c3', '#a9b8a6', '#9db0c0', '#d8bfa3', '#5f7d80']],
    floor: [drawPlanks, ['#a9733f', '#7d5230']],
    tableColors: ['#8a5a32', '#c39a62', '#4f3422'],
    props: ['plant', 'speaker', 'tapes'],
    tint: WARM_TINT,
    hasSunlight: true,
  },
  apartment: {
    wall: [drawPaint, ['#e4e1d9', '#c8d0d4', '#dcd0b4']],
    floor: [drawPlanks, ['#bd8a4f', '#96643a', '#c9a777']],
    props: ['box', 'plant'],
    tint: NEUTRAL_TINT,
    hasBaseboard: true,
    hasSunlight: true,
  },
  den: {
    wall: [drawPaneling, ['#84542c', '#6a4224']],
    floor: [drawCarpet, ['#a8906a', '#80795c', '#9a5f36', '#8b8f96']],
    props: ['tapes', 'speaker', 'plant'],
    tint: WARM_TINT,
  },
  garage: {
    wall: [drawCinderBlocks, ['#c9c8c0', '#aeb0ae']],
    floor: [drawConcrete, ['#96948d', '#83868a']],
    props: ['box'],
    tint: COOL_TINT,
  },
  workshop: {
    wall: [drawPegboard, ['#b08b5b', '#dcdad2']],
    floor: [drawConcrete, ['#77756f']],
    tableColors: ['#c9a56f', '#a98250'],
    props: ['box', 'tapes'],
    tint: NEUTRAL_TINT,
  },
  loft: {
    wall: [drawBricks, ['#9c523a', '#dedad1', '#814636']],
    floor: [drawConcrete, ['#8a867e']],
    tableColors: ['#6d4a2e', '#b98d57'],
    props: ['plant', 'speaker', 'tapes'],
    tint: WARM_TINT,
    hasSunlight: true,
  },
  gameRoom: {
    wall: [drawPaint, ['#2b2733']],
    floor: [drawCarpet, ['#3a3a44']],
    tableColors: ['#4a3526', '#34302f'],
    props: ['tapes'],
    tint: [0.86, 0.84, 0.88],
    hasShelves: true,
    dimColors: ['#150b33', '#061a30', '#261005'],
  },
  curb: {
    wall: [drawPaneling, ['#a39a8a', '#b48a5c', '#dcdcd6']],
    floor: [drawConcrete, ['#b9b5aa']],
    props: ['box'],
    tint: [1.1, 1.08, 1.04],
    isOutdoors: true,
  },
};

function drawMaterial(scene, surface, rect, [draw, colors]) {
  return draw(scene, surface, rect, scene.random.pickItem(colors));
}

function drawGrass(scene, wallZ) {
  const { random } = scene;
  const rows = mapRange(14, (row) => {
    const surface = createFrontSurface(scene, wallZ + row * 2.6);
    return ['#3d5f22', '#5f8a33', '#93ac52'].map((color) => {
      const blades = mapRange(170, () => {
        const x = random.nextFloat(-150, 150);
        return [
          [x, 0],
          [x + random.nextFloat(-2, 2), random.nextFloat(2, 7)],
        ];
      });
      return surface.drawLines(blades, color, 3);
    });
  });
  return [
    createLevelSurface(scene, 0).drawRect(
      [-ROOM_HALF_WIDTH, wallZ, 2 * ROOM_HALF_WIDTH, 35],
      '#31451c',
    ),
    rows,
  ];
}

function drawSunlight(scene, wall) {
  const left = scene.random.nextFloat(-95, 35);
  const slant = -Math.sign(scene.light.position[0]) * 16;
  const slats = mapRange(7, (index) => {
    const y = 8 + index * 8;
    return wall.drawPolygon(
      [
        [left, y],
        [left + 62, y - slant],
        [left + 62, y - slant + 5],
        [left, y + 5],
      ],
      '#fff1d0',
    );
  });
  return scene.drawBlurred(8, slats, { opacity: scene.random.pickItem([0, 0.22, 0.34]) });
}

function drawTable(scene, color, [x, backZ, width, depth]) {
  const frontZ = backZ + depth;
  return [
    drawBox(
      scene,
      [x + 3, -TABLE_HEIGHT, width - 6, TABLE_HEIGHT - 3],
      [backZ, frontZ - 4],
      '#2a1d14',
    ),
    drawBox(scene, [x, -3.6, width, 3.6, 0.4], [backZ, frontZ], color),
    drawWoodGrain(scene, createLevelSurface(scene, 0), [x, backZ, width, depth]),
    drawWoodGrain(scene, createFrontSurface(scene, frontZ), [x, -3.6, width, 3.6]),
    createFrontSurface(scene, frontZ).drawLines(
      [
        [
          [x, 0],
          [x + width, 0],
        ],
      ],
      '#fff',
      2.5,
      0.25,
    ),
  ];
}

function drawBackground(scene, room, wallZ, floorY) {
  const wall = createFrontSurface(scene, wallZ);
  const floor = createLevelSurface(scene, floorY);
  const [left, width] = [-ROOM_HALF_WIDTH, 2 * ROOM_HALF_WIDTH];
  const wallRect = [left, floorY, width, 100 - floorY];
  const lightX = Math.sign(scene.light.position[0]) * 90;
  const falloff = wall.createGradient(
    [lightX, 60],
    [-lightX, 0],
    [
      [0, '#fff6e4', 0.14],
      [0.4, '#54483c', 0.06],
      [1, '#0a0806', 0.36],
    ],
  );
  return [
    drawMaterial(scene, floor, [left, wallZ, width, 55 - wallZ], room.floor),
    drawMaterial(scene, wall, wallRect, room.wall),
    room.hasBaseboard
      ? drawBox(scene, [left, floorY, width, 9], [wallZ, wallZ + 1.5], '#ffffff')
      : [],
    wall.drawRect(wallRect, falloff),
    room.hasSunlight ? drawSunlight(scene, wall) : [],
    room.hasShelves ? drawShelves(scene, wallZ) : [],
    room.isOutdoors ? drawGrass(scene, wallZ) : [],
  ];
}

/** Draws `room` around a set of `design`, with the shadows that the set casts in it. */
export function drawRoom(scene, room, { front, depth, taper = 0 }, { isUnplugged }) {
  const { random } = scene;
  const halfWidth = front[2] / 2;
  const wallZ = -depth - (room.isOutdoors ? 28 : 14);
  const ground = createLevelSurface(scene, 0);
  const wall = createFrontSurface(scene, wallZ);
  const tableRect = [
    -halfWidth - 48,
    wallZ + (room.hasShelves ? 10 : 0),
    2 * halfWidth + 96,
    depth + random.nextFloat(24, 36),
  ];
  const groundRect = room.tableColors
    ? tableRect
    : [-ROOM_HALF_WIDTH, wallZ, 2 * ROOM_HALF_WIDTH, 55 - wallZ];
  const shadowDepths = [-depth + taper, 0];
  const footprint = [front[0], -depth + 2 * taper, front[2], depth - 2 * taper, 2];
  const fullCanvas = { x: -100, y: -100, width: CANVAS_WIDTH + 200, height: CANVAS_HEIGHT + 200 };
  const drawProp = (sign) => PROPS[random.pickItem(room.props)](scene, sign * (halfWidth + 17));
  const farSign = -Math.sign(scene.camera.position[0]);

  return [
    scene.drawBlurred(
      room.hasShelves ? 5 : 2.6,
      drawBackground(scene, room, wallZ, room.tableColors ? -TABLE_HEIGHT : 0),
    ),
    room.dimColors
      ? formatElement('rect', {
          ...fullCanvas,
          fill: random.pickItem(room.dimColors),
          'fill-opacity': 0.42,
        })
      : [],
    room.tableColors ? drawTable(scene, random.pickItem(room.tableColors), tableRect) : [],
    scene.drawBlurred(
      20,
      [
        scene.drawClipped(
          wall.drawRect([-150, 0, 300, 100], '#000'),
          drawCastShadow(scene, front, shadowDepths, Z_AXIS, wallZ),
        ),
        scene.drawClipped(
          ground.drawRect(groundRect, '#000'),
          drawCastShadow(scene, front, shadowDepths, Y_AXIS, 0),
        ),
        ground.drawRect(insetRect(footprint, -4), '#000'),
        wall.drawRect([groundRect[0], -1, groundRect[2], 3], '#000'),
      ],
      { opacity: 0.5 },
    ),
    scene.drawBlurred(6, ground.drawRect(insetRect(footprint, front[1] - 1.2), '#000'), {
      opacity: 0.85,
    }),
    random.nextBoolean(0.8) ? drawProp(farSign) : [],
    isUnplugged ? drawPowerCord(scene, -farSign, halfWidth) : [],
  ];
}
