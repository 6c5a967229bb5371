import sharp from 'sharp';
import { formatElement, formatSvg } from './scene.js';

export const NOISE_SIZE = 384;

const QUADRANT_SIZE = NOISE_SIZE / 2;

// Turbulence is slow to rasterize, so it is rendered once and tiled as an image. Values above the
// midpoint become translucent white, and those below it translucent black.
async function createNoiseDefinitions() {
  const size = { width: QUADRANT_SIZE, height: QUADRANT_SIZE };
  const matrices = [
    '0 0 0 0 1 0 0 0 0 1 0 0 0 0 1 2.2 0 0 0 -1.1',
    '0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 -4 0 0 0 2',
  ];
  const layers = matrices.map((values, index) => [
    formatElement(
      'filter',
      { id: `f${index}`, x: 0, y: 0, width: 1, height: 1, 'color-interpolation-filters': 'sRGB' },
      [
        formatElement('feTurbulence', {
          type: 'fractalNoise',
          baseFrequency: 0.0625,
          numOctaves: 4,
        }),
        formatElement('feColorMatrix', { values }),
      ],
    ),
    formatElement('rect', { ...size, filter: `url(#f${index})` }),
  ]);
  // Mirrored, the tile repeats without seams.
  const png = await sharp(formatSvg(size, layers))
    .extend({ right: QUADRANT_SIZE, bottom: QUADRANT_SIZE, extendWith: 'mirror' })
    .png({ colors: 16, dither: 0, effort: 1 })
    .toBuffer();
  const tileSize = { width: NOISE_SIZE, height: NOISE_SIZE };
  const href = `data:image/png;base64,${png.toString('base64')}`;
  return [
    formatElement('image', { id: 'noise', ...tileSize, href }),
    formatElement(
      'pattern',
      { id: 'noise-pattern', patternUnits: 'userSpaceOnUse', ...tileSize },
      formatElement('use', { href: '#noise' }),
    ),
  ];
}

export const NOISE_DEFINITIONS = await createNoiseDefinitions();
