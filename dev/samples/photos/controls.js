import { createCircle, insetRect, mapRange } from './geometry.js';
import { drawBox, drawSolid } from './solids.js';
import { createFrontSurface } from './surface.js';

// Parts of a front panel, which lies in the plane z = 0.

const SHADOW = { 'fill-opacity': 0.45 };

export function drawKnob(scene, [x, y], radius, color) {
  const base = createCircle(x, y, radius);
  const height = Math.min(1.8, radius * 1.4);
  const angle = scene.random.nextFloat(0, Math.PI);
  const pointer = [
    [x, y],
    [x + Math.cos(angle) * radius * 0.7, y + Math.sin(angle) * radius * 0.7],
  ];
  const sections = [
    { rect: base, z: 0 },
    { rect: insetRect(base, radius * 0.08), z: height * 0.85 },
    { rect: insetRect(base, radius * 0.22), z: height },
  ];
  return [
    createFrontSurface(scene, 0).drawRect(
      createCircle(x, y - radius * 0.25, radius * 1.15),
      '#000',
      SHADOW,
    ),
    drawSolid(scene, sections, color),
    createFrontSurface(scene, height).drawLines([pointer], '#16181a', 2.5, 0.8),
  ];
}

export function drawButton(scene, rect, color) {
  return [
    createFrontSurface(scene, 0).drawRect(insetRect(rect, -0.13), '#000', SHADOW),
    drawBox(scene, rect, [0, 0.3], color),
  ];
}

export function drawIndicator(scene, [x, y], color, isOn) {
  const panel = createFrontSurface(scene, 0.1);
  const halo = scene.createRadialGradient([
    [0, '#fff'],
    [0.25, color],
    [0.4, color, 0.35],
    [1, color, 0],
  ]);
  return isOn
    ? panel.drawRect(createCircle(x, y, 0.9), halo)
    : panel.drawRect(createCircle(x, y, 0.25), '#1c241e');
}

/** Draws horizontal slots over `rect`, for a speaker or a vent. */
export function drawSlots(surface, [x, y, width, height], pitch) {
  return mapRange(height / pitch, (index) => [
    surface.drawRect([x, y + index * pitch, width, pitch * 0.45], '#000', { 'fill-opacity': 0.62 }),
    surface.drawRect([x, y + (index - 0.14) * pitch, width, pitch * 0.14], '#fff', {
      'fill-opacity': 0.14,
    }),
  ]);
}

export function drawInputJacks(scene, [x, y]) {
  const panel = createFrontSurface(scene, 0.2);
  return ['#e3c230', '#e8e8e4', '#cf2f2a'].map((color, index) => [
    panel.drawRect(createCircle(x + index * 1.8, y, 0.55), color),
    panel.drawRect(createCircle(x + index * 1.8, y, 0.25), '#111'),
  ]);
}
