// A search with more results than its API pages through is read in price bands. `priceBounds` holds
// the lowest price of each band after the first, in ascending hundredths of a currency unit.

const FIRST_BOUND = 100_00;
const OPEN_BAND_FACTOR = 3;
const MAX_BAND_COUNT = 100;

/** Returns the inclusive `{min, max}` as decimal strings, or null for an unsplit search. */
export function getPriceBand({ priceBounds, bandIndex }) {
  if (priceBounds.length === 0) {
    return null;
  }
  const formatBound = (bound) => (bound / 100).toFixed(2);
  return {
    min: formatBound(priceBounds[bandIndex - 1] ?? 0),
    max: bandIndex < priceBounds.length ? formatBound(priceBounds[bandIndex] - 1) : null,
  };
}

/** Returns `priceBounds` with the band at `bandIndex` split in two, or null if it cannot be. */
export function splitPriceBand({ priceBounds, bandIndex }) {
  const lowerBound = priceBounds[bandIndex - 1] ?? 0;
  const newBound =
    bandIndex < priceBounds.length
      ? Math.floor((lowerBound + priceBounds[bandIndex]) / 2)
      : Math.max(FIRST_BOUND, lowerBound * OPEN_BAND_FACTOR);
  const canSplit = newBound > lowerBound && priceBounds.length + 1 < MAX_BAND_COUNT;
  return canSplit ? priceBounds.toSpliced(bandIndex, 0, newBound) : null;
}
