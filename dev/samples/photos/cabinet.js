import { drawSlots } from './controls.js';
import { createCircle, insetRect, mapRange } from './geometry.js';
import { drawBox, drawLoft, drawSolid } from './solids.js';
import {
  createFrontSurface,
  createLevelSurface,
  createSideSurface,
  drawWoodGrain,
} from './surface.js';
import { drawTube } from './tube.js';

const BEZEL_DEPTH = 7;
const UNTAPERED_DEPTH = 23;
const RECESS_DEPTH = 1.5;
const STEEL_COLOR = '#9d9f9a';

function getVisibleSideSign(scene) {
  return Math.sign(scene.camera.position[0]);
}

function drawShell(scene, { front, depth, taper }, color) {
  const [x, y, width, height, radius] = front;
  const back = [x + taper, y + 0.3, width - 2 * taper, height - 1.4 * taper, radius + taper / 3];
  const sections = [
    { rect: back, z: -depth },
    { rect: insetRect(front, 0.3), z: taper > 1 ? -UNTAPERED_DEPTH : -BEZEL_DEPTH - 0.1 },
    { rect: insetRect(front, 0.3), z: -BEZEL_DEPTH },
  ];
  const seam = [-0.6, 0].map((offset) => ({
    rect: insetRect(front, 0.25),
    z: offset - BEZEL_DEPTH,
  }));
  return [drawLoft(scene, sections, color), drawLoft(scene, seam, '#1c1c1c')];
}

function drawBezel(scene, front, backZ, color) {
  const sections = [
    [0, backZ],
    [0, -0.8],
    [0.1, -0.4],
    [0.4, -0.1],
    [0.8, 0],
  ];
  return drawSolid(
    scene,
    sections.map(([margin, z]) => ({ rect: insetRect(front, margin), z })),
    color,
  );
}

/** Draws wood grain or wear, and the vents, on the faces that the camera sees. */
function drawFinish(scene, { front, depth, taper, hasWoodGrain }) {
  const [x, y, width, height, radius] = front;
  const flatDepth = taper > 1 ? UNTAPERED_DEPTH : depth;
  const [cameraX, cameraY] = scene.camera.position;
  const side = createSideSurface(scene, getVisibleSideSign(scene) * (width / 2 - 0.2));
  const isSideVisible = Math.abs(cameraX) > width / 2;
  const faces = [
    [createFrontSurface(scene, 0), insetRect(front, 0.5)],
    cameraY > y + height && [
      createLevelSurface(scene, y + height - 0.2),
      [x + radius, -flatDepth, width - 2 * radius, flatDepth - 1],
    ],
    isSideVisible && [side, [-flatDepth, y + radius, flatDepth - 1, height - 2 * radius]],
  ].filter(Boolean);
  const ventCount = isSideVisible && !hasWoodGrain ? Math.floor((flatDepth - 10) / 6) : 0;
  return [
    faces.map(([surface, rect]) =>
      hasWoodGrain
        ? drawWoodGrain(scene, surface, rect)
        : surface.drawTexture(rect, [0.6, 0.6], 0.045),
    ),
    mapRange(ventCount, (index) =>
      drawSlots(side, [-14.5 - index * 6, y + height * 0.52, 4.6, height * 0.28], 1),
    ),
  ];
}

function drawAntenna(scene, [, y, , height]) {
  const top = y + height;
  const surface = createFrontSurface(scene, -20);
  const rods = [-1, 1].map((sign) => [
    [sign, top + 2],
    [sign * scene.random.nextFloat(14, 34), top + 42],
  ]);
  return [
    surface.drawLines(rods, '#4c5054', 6),
    surface.drawLines(rods, '#e3e7ea', 2.4),
    drawBox(scene, [-5, top, 10, 2.8, 1.3], [-23, -16], '#26272a'),
  ];
}

function drawEnclosedSet(scene, design, { brand, picture, bezelColor, shellColor }) {
  const { front, opening, curvature } = design;
  const panel = createFrontSurface(scene, 0);
  const glassRect = insetRect(opening, 1.1);
  const tube = drawTube(scene, {
    rect: insetRect(glassRect, -0.2),
    z: -RECESS_DEPTH,
    curvature,
    picture,
  });
  const recess = [
    { rect: opening, z: 0 },
    { rect: glassRect, z: -RECESS_DEPTH },
  ];
  const antenna = design.hasAntenna ? drawAntenna(scene, front) : [];
  const isTopVisible = scene.camera.position[1] > front[1] + front[3];
  return [
    isTopVisible ? [] : antenna,
    design.hasPedestal
      ? [
          drawBox(scene, [-14, 0, 28, 1.8, 0.8], [-30, -1], bezelColor),
          drawBox(scene, [-9, 1.8, 18, 3.4, 1], [-25, -6], '#7d7768'),
        ]
      : [],
    design.hasWoodGrain ? [] : drawShell(scene, design, shellColor),
    drawBezel(scene, front, design.hasWoodGrain ? -design.depth : -BEZEL_DEPTH, bezelColor),
    drawFinish(scene, design),
    isTopVisible ? antenna : [],
    design.trimColor ? drawBox(scene, insetRect(opening, -0.6), [0, 0.1], design.trimColor) : [],
    scene.drawClipped(panel.drawRect(opening, '#000'), [
      panel.drawRect(opening, '#0c0d0e'),
      drawLoft(scene, recess, design.recessColor ?? bezelColor),
      tube.face,
    ]),
    design.drawPanel(scene, panel, { brand, isOn: picture !== 'off' }),
    tube.glow,
  ];
}

function drawCircuitBoard(scene) {
  const { random } = scene;
  return [
    drawBox(scene, [-21, 1.6, 42, 0.4], [-34, -8], '#1f7a45'),
    mapRange(24, (index) => {
      const x = getVisibleSideSign(scene) * random.nextFloat(10, 19);
      const color = random.pickItem(['#1d2024', '#27489c', '#c3c7ca', '#c9792b']);
      return drawBox(
        scene,
        [x, 2, 1.7, random.nextFloat(1.6, 6), 0.5],
        [index - 34, index - 32.4],
        color,
      );
    }),
  ];
}

/** An arcade monitor: a bare tube and its circuit board in a steel frame. */
function drawOpenFrameSet(scene, { front, opening, depth, curvature }, { picture }) {
  const tube = drawTube(scene, { rect: insetRect(opening, 0.2), z: 2, curvature, picture });
  const neck = createCircle(0, 22.5, 2);
  const funnel = [
    { rect: createCircle(0, 22.5, 5), z: -24 },
    { rect: [-13, 12.5, 26, 20, 8], z: -18 },
    { rect: [-19, 8, 38, 29, 6], z: -11 },
    { rect: opening, z: -5 },
    { rect: opening, z: -1 },
  ];
  const panel = createFrontSurface(scene, 0);
  const drawBrace = (sign) => {
    const side = createSideSurface(scene, sign * 23.8);
    return [
      side.drawPolygon(
        [
          [-depth, 1],
          [-depth + 5, 1],
          [-1, 27],
          [-1, 31],
        ],
        '#666865',
      ),
      drawBox(scene, [sign * 23.8 - 0.2, 0, 0.4, 3], [-depth, -1], STEEL_COLOR),
    ];
  };
  return [
    drawBox(scene, [-24, 0, 48, 0.8], [-depth, -1], STEEL_COLOR),
    drawBrace(-getVisibleSideSign(scene)),
    drawCircuitBoard(scene),
    drawBox(scene, neck, [-35, -28], '#9fb0b0'),
    drawBox(scene, insetRect(createCircle(0, 22.5, 6), 0.1), [-29, -23], '#c06a2c'),
    drawLoft(scene, funnel, '#34363a'),
    drawBrace(getVisibleSideSign(scene)),
    drawBox(scene, front, [-1.6, 0], STEEL_COLOR),
    panel.drawTexture(front, [0.25, 0.25], 0.2),
    [-22, 22].map((x) =>
      [5, 22, 39].map((y) => panel.drawRect(createCircle(x, y, 0.65), '#26251f')),
    ),
    panel.drawRect([6, 1.6, 10, 3], '#ece7d4'),
    drawSlots(panel, [7, 2.2, 8, 2], 0.7),
    drawBox(scene, opening, [0, 2], '#1b1c1f'),
    tube.face,
    tube.glow,
  ];
}

export function drawSet(scene, design, appearance) {
  const draw = design.isOpenFrame ? drawOpenFrameSet : drawEnclosedSet;
  return draw(scene, design, appearance);
}
