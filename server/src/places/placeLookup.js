import { US_TERRITORIES, getCountryName } from '@scanline-scout/common/countries.js';
import { getPostalKey } from '@scanline-scout/common/postalCodes.js';
import { createFieldError } from '../http/apiError.js';
import { convertRowToPlace, getPlaceKey } from './placeNames.js';
import {
  findNearestPostalCodes,
  findNearestTowns,
  findPostalCode,
  findTownsByKeys,
  findTownsByPrefix,
  hasPostalCodes,
} from './placeQueries.js';
import { isTownInRegion } from './regions.js';
import { findTownKeysByAliasPrefix, getTownKey } from './townAliases.js';
import { filterTownsByRegion, selectUniqueTown } from './townMatching.js';

// Lookups of what a user typed. Each returns `{locality, country, postalCode, lat, lng}`.

const MAX_SUGGESTION_COUNT = 8;
const MAX_REGION_WORD_COUNT = 3;

/** Throws a 400 for an unknown code, or for a country whose codes have not been imported. */
export async function resolvePostalCode(database, { postalCode, country }) {
  const row = await findPostalCode(database, {
    country,
    postalKey: getPostalKey(postalCode, country),
  });
  if (row) {
    return convertRowToPlace(row);
  }
  if (await hasPostalCodes(database, country)) {
    throw createFieldError(
      'postalCode',
      "We couldn't find that postal code.",
      'unknown_postal_code',
    );
  }
  throw createFieldError(
    'postalCode',
    `We don't have postal codes for ${getCountryName(country)} yet.`,
    'unsupported_country',
  );
}

/** Returns the point that `filters` measure distances from, or null when they name no place. */
export async function resolveFilterOrigin(database, { lat, lng, postalCode, country }) {
  if (lat !== undefined) {
    return { lat, lng };
  }
  return postalCode ? resolvePostalCode(database, { postalCode, country }) : null;
}

/** A territory's ZIP codes are stored both under its own country code and under US. */
function getPostalCountry(country) {
  return US_TERRITORIES.includes(country) ? 'US' : country;
}

/** Returns the nearest town with the nearest postal code of its country, or null far from both. */
export async function findNearestPlace(database, point) {
  const [town] = await findNearestTowns(database, [point]);
  const [postalRow] = await findNearestPostalCodes(database, [point]);
  if (!town) {
    return postalRow && convertRowToPlace(postalRow);
  }
  const isSameCountry = getPostalCountry(postalRow?.country) === getPostalCountry(town.country);
  return convertRowToPlace({ ...town, postalKey: isSameCountry ? postalRow.postalKey : null });
}

/** Finds the towns that "Portland", "Portland, ME" or "portland maine" can mean. */
async function findNamedTowns(database, { text, country }) {
  const findTowns = (name) =>
    findTownsByKeys(database, [{ country, key: getTownKey(name, country) }]);
  const [name, region] = text.split(',').map((part) => part.trim());
  const towns = filterTownsByRegion(await findTowns(name), region);

  const words = name.split(/\s+/);
  for (
    let wordCount = 1;
    towns.length === 0 && wordCount <= MAX_REGION_WORD_COUNT;
    wordCount += 1
  ) {
    const trailingRegion = words.slice(-wordCount).join(' ');
    const candidates = await findTowns(words.slice(0, -wordCount).join(' '));
    towns.push(...candidates.filter((town) => isTownInRegion(town, trailingRegion)));
  }
  return towns;
}

/** Throws a 400 when `place` names no town, or several. */
export async function resolveTown(database, { place, country }) {
  const towns = await findNamedTowns(database, { text: place, country });
  if (towns.length === 0) {
    throw createFieldError('place', "We couldn't find that town.", 'unknown_place');
  }
  const town = selectUniqueTown(towns);
  if (!town) {
    const message = 'Several towns have that name. Add the state or region, or use a postal code.';
    throw createFieldError('place', message, 'ambiguous_place');
  }
  return convertRowToPlace(town);
}

function hasRegionPrefix(town, regionPrefix) {
  return [town.region, town.regionName].some((name) =>
    getPlaceKey(name ?? '').startsWith(regionPrefix),
  );
}

export async function suggestTowns(database, { query, country }) {
  const [name, region = ''] = query.split(',');
  const prefix = getTownKey(name, country);
  const regionPrefix = getPlaceKey(region);
  if (prefix === '') {
    return [];
  }
  const otherKeys = findTownKeysByAliasPrefix(prefix, country);
  const candidates = await findTownsByPrefix(database, { country, prefix, otherKeys });
  const completions = candidates.filter((town) => hasRegionPrefix(town, regionPrefix));
  const towns =
    completions.length > 0 ? completions : await findNamedTowns(database, { text: query, country });
  // Sorting after the cut keeps a small town whose whole name was typed.
  return towns
    .slice(0, MAX_SUGGESTION_COUNT)
    .sort((first, second) => second.population - first.population)
    .map(convertRowToPlace);
}
