import { calculateDistanceMi } from '@scanline-scout/common/distance.js';
import { hasStandardRegions, isTownInRegion } from './regions.js';

// The town table lists some towns twice, a few miles apart.
const SAME_TOWN_DISTANCE_MI = 10;

/** Narrows towns of one name and country to those that can be in `region`. */
export function filterTownsByRegion(towns, region) {
  if (!region || towns.length === 0) {
    return towns;
  }
  const townsInRegion = towns.filter((town) => isTownInRegion(town, region));
  return townsInRegion.length > 0 || hasStandardRegions(towns[0].country) ? townsInRegion : towns;
}

/** Returns the only town of `towns`, or null when there is none or the name is ambiguous. */
export function selectUniqueTown(towns) {
  const [firstTown = null] = towns;
  const isUnique = towns.every(
    (town) => calculateDistanceMi(town, firstTown) <= SAME_TOWN_DISTANCE_MI,
  );
  return isUnique ? firstTown : null;
}
