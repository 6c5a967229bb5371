import { convertToDegrees, convertToRadians } from '@scanline-scout/common/distance.js';
import sql from 'sql-template-tag';
import { buildIndexedBoxCondition } from './geometry.js';

// A cell is `{shift, x, y}`: the sets whose `map_x >> shift` is x and `map_y >> shift` is y.
// The projection below is that of the `map_x` and `map_y` columns.
const WORLD_SIZE = 2 ** 24;
const MAX_MERCATOR_LATITUDE = 85;
// A cell is then about the size of a pin. The app merges the pins that still overlap.
const MAX_CELLS_PER_VIEWPORT = 200;
const MAX_CELLS_PER_SIDE = 24;
// A cell's key is `y * CELL_KEY_STRIDE + x`. The `coarse_cell_key` column stores it for one shift.
const CELL_KEY_STRIDE = 2 ** 25;
const COARSE_CELL_SHIFT = 17;
const CELL_ID_PATTERN = /^(1?\d|2[0-4])_(\d{1,8})_(-?\d{1,9})$/;

function projectLatitude(lat) {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return (Math.asinh(Math.tan(convertToRadians(clampedLat))) / (2 * Math.PI)) * WORLD_SIZE;
}

function unprojectLatitude(mapY) {
  return convertToDegrees(Math.atan(Math.sinh((mapY / WORLD_SIZE) * 2 * Math.PI)));
}

function unprojectLongitude(mapX) {
  return (mapX / WORLD_SIZE) * 360 - 180;
}

/** Returns the shift of the cells that the sets in `viewport` are counted by. */
export function chooseCellShift({ west, south, east, north }) {
  const widthDegrees = west <= east ? east - west : east - west + 360;
  const width = (widthDegrees / 360) * WORLD_SIZE;
  const height = projectLatitude(north) - projectLatitude(south);
  const cellSize = Math.max(
    1,
    Math.sqrt((width * height) / MAX_CELLS_PER_VIEWPORT),
    Math.max(width, height) / MAX_CELLS_PER_SIDE,
  );
  return Math.min(Math.ceil(Math.log2(cellSize)), COARSE_CELL_SHIFT);
}

export function buildCellKeyExpression(shift) {
  return shift === COARSE_CELL_SHIFT
    ? sql`sets.coarse_cell_key`
    : sql`(sets.map_y >> ${shift}) * ${CELL_KEY_STRIDE}::bigint + (sets.map_x >> ${shift})`;
}

export function convertKeyToCell(cellKey, shift) {
  const y = Math.floor(cellKey / CELL_KEY_STRIDE);
  return { shift, x: cellKey - y * CELL_KEY_STRIDE, y };
}

export function getParentCell({ shift, x, y }) {
  return { shift: shift + 1, x: x >> 1, y: y >> 1 };
}

export function formatCellId({ shift, x, y }) {
  return `${shift}_${x}_${y}`;
}

/** Returns the cell of `cellId`, or null when it is malformed. */
export function parseCellId(cellId) {
  const match = CELL_ID_PATTERN.exec(cellId);
  return match && { shift: Number(match[1]), x: Number(match[2]), y: Number(match[3]) };
}

/** Returns a box that contains the cell, with one unit of margin for rounding. */
function getCellBox({ shift, x, y }) {
  const cellSize = 2 ** shift;
  return {
    west: unprojectLongitude(x * cellSize - 1),
    east: unprojectLongitude((x + 1) * cellSize + 1),
    south: unprojectLatitude(y * cellSize - 1),
    north: unprojectLatitude((y + 1) * cellSize + 1),
  };
}

export function buildCellCondition(cell) {
  // The box lets the position index narrow the scan.
  return sql`${buildIndexedBoxCondition(getCellBox(cell))}
    AND sets.map_x >> ${cell.shift} = ${cell.x} AND sets.map_y >> ${cell.shift} = ${cell.y}`;
}
