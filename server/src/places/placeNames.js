import { foldText } from '@scanline-scout/common/text.js';

const ABBREVIATIONS = { saint: 'st', sainte: 'ste', fort: 'ft', mount: 'mt' };
// Elsewhere "oe" stands for no umlaut, and folding it would confuse different towns.
const UMLAUT_COUNTRIES = ['AT', 'CH', 'DE', 'FI', 'LI', 'LU', 'SE'];

/** Folds "ae", "oe" and "ue" as `foldText` folds umlauts. The "ue" of "Neuen" or "Aue" is none. */
export function foldUmlautSpellings(foldedText) {
  return foldedText.replace(/(a|o|(?<![aeq])u)e/g, '$1');
}

/** Returns the key under which "St. Louis" and "saint louis" are equal. */
export function getPlaceKey(name) {
  return foldText(name)
    .replace(/\b(sainte?|fort|mount)\b/g, (word) => ABBREVIATIONS[word])
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the value of `town_key`, which is equal for "Köln", "Koeln" and "Koln". */
export function getStoredTownKey(name, country) {
  const key = getPlaceKey(name);
  return UMLAUT_COUNTRIES.includes(country) ? foldUmlautSpellings(key) : key;
}

/** Formats "Portland, ME". A region that repeats the town ("State of Berlin") is left out. */
export function formatLocality({ town, region }) {
  if (!town) {
    return region || null;
  }
  return !region || region.includes(town) ? town : `${town}, ${region}`;
}

/** Converts a row of `towns` or `postal_codes` to the API's place. */
export function convertRowToPlace(row) {
  const { country, postalKey = null, lat, lng } = row;
  return { locality: formatLocality(row), country, postalCode: postalKey, lat, lng };
}
