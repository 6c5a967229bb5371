import { readFileSync } from 'node:fs';
import { readStarterCatalog } from '../../../server/src/models/starterCatalog.js';

export const { models: STARTER_MODELS } = await readStarterCatalog();

/** Returns the `|`-separated cells of each line of a fixture. An empty cell is null. */
export function readFixtureRows(fileName) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => line.split('|').map((cell) => cell.trim() || null));
}
