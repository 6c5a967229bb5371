import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PALETTE } from '../../app/assets/css/palette.js';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['accent', 'success', 'warning', 'danger', 'purple', 'pink', 'neutral'];
const SURFACES = ['bar', 'page', 'grouped', 'card', 'tile', 'inset', 'field'];
const TEXT_COLORS = ['primary', 'secondary'];

const COLOR_PAIRS = [
  ...SURFACES.flatMap((surface) => [...TEXT_COLORS, ...TONES].map((color) => [color, surface])),
  ...TONES.flatMap((tone) => [...TEXT_COLORS, tone].map((color) => [color, `${tone}-soft`])),
  ...TONES.map((tone) => ['white', `${tone}-fill`]),
  ['white', 'header'],
];

/** Returns the WCAG 2 relative luminance of a "#RRGGBB" color. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

for (const [scheme, colors] of Object.entries(PALETTE)) {
  test(`every ${scheme} text color has 4.5:1 contrast on its backgrounds`, () => {
    const failingPairs = COLOR_PAIRS.filter(
      (pair) => calculateContrastRatio(pair.map((name) => colors[name])) < MIN_CONTRAST_RATIO,
    );

    assert.deepEqual(failingPairs, []);
  });
}
