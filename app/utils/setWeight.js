const TWO_PERSON_WEIGHT_KG = 25;

// Kilograms, for about nine in ten table sets. docs/catalog.md gives the sources.
// A monitor's metal case and shielding make it heavier than a television.
const WEIGHT_RANGES = [
  { maxSizeIn: 6, television: [2, 5], monitor: [2, 7] },
  { maxSizeIn: 10, television: [4, 10], monitor: [4, 12] },
  { maxSizeIn: 15, television: [8, 15], monitor: [8, 25] },
  { maxSizeIn: 18, television: [11, 24], monitor: [14, 23] },
  { maxSizeIn: 22, television: [16, 28], monitor: [20, 38] },
  { maxSizeIn: 25, television: [25, 45], monitor: [35, 55] },
  { maxSizeIn: 29, television: [30, 52], monitor: [40, 60] },
  { maxSizeIn: 33, television: [48, 80], monitor: [55, 95] },
  { maxSizeIn: 37, television: [65, 110], monitor: [65, 110] },
  { maxSizeIn: 40, television: [90, 140], monitor: [90, 140] },
];

/** Rounds large amounts to 5, because "71 to 115 lb" would read as a measurement. */
function formatRange(rangeKg, { unitsPerKilogram, weightUnit }) {
  const amounts = rangeKg
    .map((weightKg) => weightKg * unitsPerKilogram)
    .map((amount) => (amount < 15 ? Math.round(amount) : Math.round(amount / 5) * 5));
  return `${amounts.join(' to ')} ${weightUnit}`;
}

/** Returns `{title, detail}` for the weight of `set`, or null when nothing supports a figure. */
export function describeWeight({ weightKg, screenSizeIn, type, isLot }, units) {
  const addAdvice = (weight, typicalKg) =>
    typicalKg >= TWO_PERSON_WEIGHT_KG ? `${weight} · Takes two people` : weight;

  if (weightKg) {
    return {
      title: addAdvice(units.formatWeight(weightKg), weightKg),
      detail: isLot ? 'For each set' : null,
    };
  }
  const ranges = screenSizeIn && WEIGHT_RANGES.find(({ maxSizeIn }) => screenSizeIn <= maxSizeIn);
  if (!ranges) {
    return null;
  }
  const [minKg, maxKg] =
    type === 'broadcast' || type === 'computer' ? ranges.monitor : ranges.television;
  return {
    title: addAdvice(formatRange([minKg, maxKg], units), (minKg + maxKg) / 2),
    detail: 'An estimate from the screen size',
  };
}
