import sharp from 'sharp';
import { createRandom } from '../random.js';
import { drawSet } from './cabinet.js';
import { DESIGNS } from './designs.js';
import { NOISE_DEFINITIONS } from './noise.js';
import { ROOMS, drawRoom } from './rooms.js';
import { CANVAS_HEIGHT, CANVAS_WIDTH, createScene, formatElement, formatSvg } from './scene.js';

const CROP = { left: 8, top: 6 };

// The photos of one listing: its cover, from the front, the other side switched off, and close up.
const VIEWS = [
  { yawScale: 1, pitchScale: 1, distanceScale: 1 },
  { yawScale: 0.1, pitchScale: 0.45, distanceScale: 0.95 },
  { yawScale: -1.15, pitchScale: 1.3, distanceScale: 1.08, isSwitchedOff: true },
  { yawScale: 0.5, pitchScale: 0.4, distanceScale: 0.66 },
];

export const VIEW_COUNT = VIEWS.length;

function drawLensEffects(scene) {
  const canvas = { width: CANVAS_WIDTH, height: CANVAS_HEIGHT };
  const vignette = scene.createRadialGradient(
    [
      [0.55, '#000', 0],
      [1, '#0a0502', 0.36],
    ],
    { r: 0.75 },
  );
  const grain = scene.addDefinition('pattern', {
    href: '#noise-pattern',
    patternTransform: 'rotate(31) scale(0.3)',
  });
  return [
    formatElement('rect', { ...canvas, fill: vignette }),
    formatElement('rect', { ...canvas, fill: grain, 'fill-opacity': 0.06 }),
  ];
}

function drawPhoto({ design: designName, brand, seed, viewIndex = 0, room: roomName }) {
  const random = createRandom(seed);
  const design = DESIGNS[designName];
  const { yawScale, pitchScale, distanceScale, isSwitchedOff } = VIEWS[viewIndex];
  const room = ROOMS[roomName ?? random.pickItem(Object.keys(ROOMS))];
  const height = design.front[1] + design.front[3];
  const sideSign = random.pickItem([-1, 1]);
  const scene = createScene({
    random,
    view: {
      target: [random.nextFloat(-2, 2), height * 0.49, -9],
      distance: (height * random.nextFloat(2.1, 2.45) + 12) * distanceScale,
      yaw: sideSign * random.nextFloat(0.22, 0.66) * yawScale,
      pitch: random.nextFloat(0.16, 0.36) * pitchScale,
    },
    light: {
      position: [-sideSign * random.nextFloat(30, 110), random.nextFloat(110, 150), 140],
      tint: room.tint,
      isDaylight: room.isOutdoors,
    },
  });
  const bezelColor = design.bezelColors && random.pickItem(design.bezelColors);
  const shellColor = design.shellColors ? random.pickItem(design.shellColors) : bezelColor;
  const litPicture = random.pickItem(design.pictures);
  const picture = isSwitchedOff || room.isOutdoors ? 'off' : litPicture;
  // A handheld camera is never level.
  const center = `${CANVAS_WIDTH / 2} ${CANVAS_HEIGHT / 2}`;
  const tilt = `rotate(${random.nextFloat(-1.4, 1.4)} ${center})`;
  const content = [
    formatElement('g', { transform: tilt }, [
      drawRoom(scene, room, design, { isUnplugged: picture === 'off' }),
      drawSet(scene, design, { brand: brand.toUpperCase(), picture, bezelColor, shellColor }),
    ]),
    drawLensEffects(scene),
  ];
  return [formatElement('defs', {}, [NOISE_DEFINITIONS, scene.definitions]), content];
}

/**
 * Renders a JPEG, `width` pixels wide, of `{design, brand, seed, viewIndex, room}`. One seed gives
 * the same set in the same room from every view.
 */
export function renderPhoto(subject, width = CANVAS_WIDTH) {
  const size = { width, height: (width * CANVAS_HEIGHT) / CANVAS_WIDTH };
  const viewBox = `0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`;
  // A blur fades out at the edge of the canvas, so a margin is rendered and then cropped.
  const canvas = { width: width + 2 * CROP.left, height: size.height + 2 * CROP.top, viewBox };
  return sharp(formatSvg(canvas, drawPhoto(subject)))
    .extract({ ...CROP, ...size })
    .flatten({ background: '#3a332c' })
    .jpeg({ quality: 84 })
    .toBuffer();
}
