import { calculateDistanceMi } from '@scanline-scout/common/distance.js';
import { compactPostalCode, getPostalKey } from '@scanline-scout/common/postalCodes.js';
import { getMedianPoint } from './medianPoint.js';
import { getTownKey } from './townAliases.js';
import { filterTownsByRegion, selectUniqueTown } from './townMatching.js';

// A shorter prefix of digits covers several states.
const MASKED_POSTAL_CODE = /^([A-Z\d]{3,}|[A-Z]\d)\*+$/;
const MAX_TOWN_TO_PREFIX_DISTANCE_MI = 75;

function hasCoordinates({ lat, lng }) {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return Number.isFinite(lat) && Number.isFinite(lng) && isInRange && (lat !== 0 || lng !== 0);
}

/** Returns the parts of a marketplace's `location`, with the keys to look them up by. */
export function normalizeLocation(location) {
  const { country = null, postalCode, city, region, lat, lng } = location ?? {};
  // Sellers also type the region into the city field: "Portland, OR".
  const [town, typedRegion] = (city ?? '').split(',').map((part) => part.trim());
  const postalKey = postalCode ? getPostalKey(postalCode, country) : null;
  const maskedPrefix = postalCode && MASKED_POSTAL_CODE.exec(compactPostalCode(postalCode))?.[1];
  return {
    country,
    town,
    townKey: town ? getTownKey(town, country) : null,
    region: region ?? typedRegion,
    postalKey,
    postalPrefix: postalKey ?? maskedPrefix,
    point: hasCoordinates({ lat, lng }) ? { lat, lng } : null,
  };
}

function findClosest(candidates, point) {
  return candidates.reduce((closest, candidate) =>
    calculateDistanceMi(candidate, point) < calculateDistanceMi(closest, point)
      ? candidate
      : closest,
  );
}

function matchWithinPrefix(location, postalRows, towns) {
  const rowsInTown = postalRows.filter((row) => row.townKey === location.townKey);
  if (rowsInTown.length > 0) {
    return { ...rowsInTown[0], ...getMedianPoint(rowsInTown) };
  }
  const center = getMedianPoint(postalRows);
  const nearbyTowns = towns.filter(
    (town) => calculateDistanceMi(town, center) <= MAX_TOWN_TO_PREFIX_DISTANCE_MI,
  );
  if (nearbyTowns.length > 0) {
    return findClosest(nearbyTowns, center);
  }
  const centralRow = findClosest(postalRows, center);
  return { ...centralRow, town: location.town || centralRow.town };
}

/** Returns the most precise candidate for a normalized `location`, or null. */
export function matchLocation(location, { postalRows, towns, nearestTown }) {
  if (location.point) {
    return { ...(nearestTown ?? location), ...location.point, isExact: true };
  }
  if (location.postalKey) {
    const postalRow = postalRows.find((row) => row.postalKey === location.postalKey);
    if (postalRow) {
      return { ...postalRow, isExact: true };
    }
  } else if (postalRows.length > 0) {
    return matchWithinPrefix(location, postalRows, towns);
  }
  return selectUniqueTown(filterTownsByRegion(towns, location.region));
}
