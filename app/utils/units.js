import { US_TERRITORIES } from '@scanline-scout/common/countries.js';

const UNITS_PER_MILE = { mi: 1, km: 1.609344 };
const UNITS_PER_KILOGRAM = { kg: 1, lb: 2.20462 };

function formatAmount(amount, unit) {
  return `${Math.max(1, Math.round(amount)).toLocaleString('en-US')} ${unit}`;
}

function createUnits(distanceUnit, weightUnit) {
  const unitsPerMile = UNITS_PER_MILE[distanceUnit];
  const unitsPerKilogram = UNITS_PER_KILOGRAM[weightUnit];

  /** Formats "12 mi", or "~19 km" when approximate. Returns null when the distance is unknown. */
  const formatDistance = (distanceMi, isApproximate = false) => {
    if (distanceMi == null) {
      return null;
    }
    const text = formatAmount(distanceMi * unitsPerMile, distanceUnit);
    if (isApproximate) {
      return `~${text}`;
    }
    return distanceMi * unitsPerMile < 1 ? `<${text}` : text;
  };

  const formatWeight = (weightKg) => formatAmount(weightKg * unitsPerKilogram, weightUnit);

  return { distanceUnit, weightUnit, unitsPerMile, unitsPerKilogram, formatDistance, formatWeight };
}

const UNIT_SYSTEMS = { metric: createUnits('km', 'kg'), imperial: createUnits('mi', 'lb') };
const UNITS_BY_COUNTRY = {
  GB: createUnits('mi', 'kg'),
  ...Object.fromEntries(['US', ...US_TERRITORIES].map((code) => [code, UNIT_SYSTEMS.imperial])),
};

/** Returns the units and formatters of `unitSystem`, or else those in use in `country`. */
export function getUnits(country, unitSystem) {
  return UNIT_SYSTEMS[unitSystem] ?? UNITS_BY_COUNTRY[country] ?? UNIT_SYSTEMS.metric;
}
